import { createDayEntry, createNightEntry, evaluateLog } from "@/test/support/logFixtures";
import { getCurrencyStatuses } from "./statuses";
import { summarizeLog } from "./summary";

const TODAY = "2027-01-07";

describe("night", () => {
	test("three landings 10 days ago leave 80 days", () => {
		expect(evaluateLog("night", [createNightEntry("2026-12-28")], TODAY)).toMatchObject({
			state: "current",
			expiresOn: "2027-03-28",
			daysLeft: 80,
			meterFraction: 80 / 90,
		});
	});

	test.each([
		["an empty log", []],
		["two landings", [createNightEntry("2026-12-28", 2, 3)]],
		["two takeoffs", [createNightEntry("2026-12-28", 3, 2)]],
		["day landings", [createDayEntry("2026-12-28")]],
	])("is lapsed with %s", (_, entries) => {
		expect(evaluateLog("night", entries, TODAY)).toMatchObject({
			state: "lapsed",
			expiresOn: null,
			daysLeft: null,
			meterFraction: null,
		});
	});

	test.each([
		["takeoff", createNightEntry("2026-12-28", 3, 2)],
		["landing", createNightEntry("2026-12-28", 2, 3)],
	])("an older third-latest %s sets the expiry", (_, entry) => {
		const entries = [createNightEntry("2026-11-02", 1), entry];
		expect(evaluateLog("night", entries, TODAY).expiresOn).toBe("2027-01-31");
	});

	test.each([
		["2027-03-28", "current"],
		["2027-03-29", "lapsed"],
	])("with an expiry of 28 March, the state on %s is %s", (today, state) => {
		expect(evaluateLog("night", [createNightEntry("2026-12-28")], today)).toMatchObject({
			state,
			expiresOn: "2027-03-28",
		});
	});

	test("the 90 days include a leap day", () => {
		expect(evaluateLog("night", [createNightEntry("2027-12-28")], "2028-01-07").expiresOn).toBe(
			"2028-03-27",
		);
	});
});

describe("day", () => {
	test("night takeoffs and landings count toward it", () => {
		const entries = [createNightEntry("2026-12-28", 2), createDayEntry("2027-01-02", 1)];
		expect(evaluateLog("day", entries, TODAY)).toMatchObject({
			state: "current",
			expiresOn: "2027-03-28",
		});
	});

	test.each([
		["night landings", createNightEntry(TODAY), false],
		["a day takeoff", createDayEntry(TODAY, 0, 1), false],
		["a day landing", createDayEntry(TODAY, 1), true],
	])("is listed only after a day landing: %s", (_, entry, expected) => {
		const statuses = getCurrencyStatuses(summarizeLog([entry], TODAY), TODAY, null);
		expect(statuses.some(({ key }) => key === "day")).toBe(expected);
	});
});
