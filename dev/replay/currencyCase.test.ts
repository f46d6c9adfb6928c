import { execFileSync } from "node:child_process";
import { defineCaseTests } from "@/test/support/replayCases";
import { readCaseFile } from "./caseFile";
import { runCurrencyCase } from "./currencyCase";

const CASE_FILE_PATH = "test/cases/currency.jsonl";

const replayLog = (log) => runCurrencyCase({ given: { today: "2027-01-07", log } });

describe.each(["currency.jsonl", "currency-edges.jsonl"])("%s", (fileName) => {
	defineCaseTests(fileName, { currency: runCurrencyCase });
});

test.each([
	["Pacific/Honolulu", -10],
	["Pacific/Auckland", 13],
])("the cases pass in a process whose time zone is %s", (timeZoneId, utcOffsetHours) => {
	const output = execFileSync(
		process.execPath,
		["--import", "tsx", "test/support/printCurrencyResults.ts", CASE_FILE_PATH],
		{ env: { ...process.env, TZ: timeZoneId }, encoding: "utf8" },
	);
	const results = readCaseFile(CASE_FILE_PATH).map((replayCase) => replayCase.expect);
	expect(JSON.parse(output)).toMatchObject({ utcOffsetHours, results });
});

test("an empty log yields every field of the five standing items", () => {
	const unknown = { state: "unknown", expiresOn: null, daysLeft: null, reminders: [] };
	expect(replayLog([])).toEqual({
		night: { ...unknown, state: "lapsed" },
		ifr: unknown,
		medical: unknown,
		review: unknown,
		refresher: unknown,
	});
});

test("a current instrument status lists only the countdown to its expiry", () => {
	expect(replayLog([{ date: "2026-12-01", type: "ipc" }]).ifr.reminders).toEqual([
		"2027-05-31",
		"2027-06-23",
		"2027-06-29",
		"2027-06-30",
	]);
});

test("an impossible date is an error", () => {
	expect(() => replayLog([{ date: "2026-02-30", type: "ipc" }])).toThrow("2026-02-30");
});
