import { createEntry, evaluateLog } from "@/test/support/logFixtures";

const TODAY = "2027-01-07";

const createMedical = (date, validMonths) => createEntry("medical", date, { validMonths });

test.each([
	["2026-08-31", 6, "2027-02-28"],
	["2026-02-01", 24, "2028-02-29"],
	["2026-12-15", 60, "2031-12-31"],
])("a medical of %s for %i months expires on %s", (date, validMonths, expected) => {
	expect(evaluateLog("medical", [createMedical(date, validMonths)], TODAY).expiresOn).toBe(
		expected,
	);
});

test.each([
	["2027-02-28", "current"],
	["2027-03-01", "lapsed"],
])("with an expiry of 28 February, the state on %s is %s", (today, expected) => {
	expect(evaluateLog("medical", [createMedical("2026-08-03", 6)], today).state).toBe(expected);
});

test.each(["review", "refresher"])("a %s defaults to 24 months", (key) => {
	expect(evaluateLog(key, [createEntry(key, "2026-03-10")], TODAY).expiresOn).toBe("2028-03-31");
});

test("the latest entry decides even when an older one lasts longer", () => {
	const entries = [createMedical("2026-03-10", 6), createMedical("2025-03-10", 60)];
	expect(evaluateLog("medical", entries, TODAY)).toMatchObject({
		state: "lapsed",
		expiresOn: "2026-09-30",
	});
});

test.each([
	[12, 60],
	[60, 12],
])("of %i and %i months on one date, the shorter decides", (first, second) => {
	const entries = [createMedical("2026-03-10", first), createMedical("2026-03-10", second)];
	expect(evaluateLog("medical", entries, TODAY).expiresOn).toBe("2027-03-31");
});

test("a medical without a length is unknown", () => {
	const entries = [createMedical("2025-03-10", 60), createMedical("2026-03-10", null)];
	expect(evaluateLog("medical", entries, TODAY)).toMatchObject({
		state: "unknown",
		reason: "missingValidity",
	});
});

test("an IPC is not a flight review", () => {
	expect(evaluateLog("review", [createEntry("ipc", TODAY)], TODAY)).toMatchObject({
		state: "unknown",
		reason: "notLogged",
	});
});
