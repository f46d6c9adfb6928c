import {
	createDayEntry,
	createEntry,
	createInstrumentEntry,
	createNightEntry,
} from "@/test/support/logFixtures";
import { describeEntry } from "./entryText";

const DATE = "2026-12-28";

test.each([
	["3 takeoffs and full-stop landings", createNightEntry(DATE)],
	["2 takeoffs and 3 full-stop landings", createNightEntry(DATE, 3, 2)],
	["1 full-stop landing • No takeoff", createNightEntry(DATE, 1, 0)],
	["1 takeoff • No landing", createNightEntry(DATE, 0, 1)],
	["1 takeoff and landing", createDayEntry(DATE, 1)],
	["1 approach, a hold and an intercept/track", createInstrumentEntry(DATE, { count: 1 })],
	["A hold", createEntry("instrument", DATE, { holding: true })],
	["Proficiency check or instrument checkride", createEntry("ipc", DATE)],
	["24 months, through 31 Dec 2028", createEntry("review", DATE)],
	["No length entered", createEntry("medical", DATE)],
])("describes an entry as %s", (expected, entry) => {
	expect(describeEntry(entry)).toBe(expected);
});
