import {
	createDayEntry,
	createEntry,
	createInstrumentEntry,
	createNightEntry,
	createStaggeredInstrumentLog,
	evaluateLog,
} from "@/test/support/logFixtures";
import { explainStatus } from "./explanation";

const explainLog = (key, log, today) => explainStatus(evaluateLog(key, log, today), log);

test.each([
	[
		"the latest three night landings",
		"night",
		[
			createNightEntry("2026-06-20"),
			createNightEntry("2026-07-01", 2),
			createNightEntry("2026-08-01", 1),
		],
		["2026-08-01", "2026-07-01"],
	],
	[
		"an older entry that supplies a takeoff",
		"night",
		[createNightEntry("2026-07-01", 1), createNightEntry("2026-08-01", 3, 2)],
		["2026-08-01", "2026-07-01"],
	],
	[
		"no landing older than 90 days",
		"night",
		[createNightEntry("2026-01-01"), createNightEntry("2026-08-01", 1)],
		["2026-08-01"],
	],
	[
		"night landings toward day",
		"day",
		[createNightEntry("2026-07-01"), createDayEntry("2026-08-01", 1)],
		["2026-08-01", "2026-07-01"],
	],
	[
		"the flights that still count in grace",
		"ifr",
		createStaggeredInstrumentLog(),
		["2026-05-20", "2026-03-15"],
	],
	[
		"an IPC without the flights before it",
		"ifr",
		[createInstrumentEntry("2026-06-01"), createEntry("ipc", "2026-07-01")],
		["2026-07-01"],
	],
	[
		"no flight after grace ended",
		"ifr",
		[createEntry("ipc", "2020-07-01"), createInstrumentEntry("2026-08-01")],
		[],
	],
	[
		"the deciding anchor",
		"review",
		[createEntry("review", "2024-07-01"), createEntry("review", "2026-07-01")],
		["2026-07-01"],
	],
	["no entry dated after today", "night", [createNightEntry("2026-09-02")], []],
])("lists %s", (_, key, log, expectedDates) => {
	expect(explainLog(key, log, "2026-09-01").entries.map(({ date }) => date)).toEqual(expectedDates);
});

test("says when entries are dated after today", () => {
	expect(
		explainLog("night", [createNightEntry("2026-09-02")], "2026-09-01").futureEntriesNote,
	).toBe("Your log has 1 entry dated after today. Nothing counts before its date.");
});

test("a lapsed instructor is told that a refresher course reinstates for 3 months only", () => {
	const log = [createEntry("refresher", "2024-01-15")];
	expect(explainLog("refresher", log, "2026-08-01").nextStep).toContain(
		"only in the 3 calendar months after that. Later, you need a practical test.",
	);
});
