import {
	createDayEntry,
	createEntry,
	createInstrumentEntry,
	createNightEntry,
} from "@/test/support/logFixtures";
import { describeDraftEffect } from "./draftEffect";

const TODAY = "2026-12-28";

test.each([
	["Night current through 28 March", createNightEntry(TODAY), []],
	["Night not current: needs 1 takeoff", createNightEntry(TODAY, 3, 2), []],
	["Day current through 1 March", createDayEntry(TODAY, 1), [createNightEntry("2026-12-01")]],
	["Instrument current through 30 June", createEntry("ipc", TODAY), []],
	["Instrument not current: needs your answer to one question", createInstrumentEntry(TODAY), []],
	[
		"Instrument not current: needs an IPC",
		createInstrumentEntry(TODAY),
		[createEntry("ipc", "2020-01-01")],
	],
	[
		"Instrument in grace, not current: needs 2 approaches",
		createInstrumentEntry(TODAY, { count: 4 }),
		[createEntry("ipc", "2026-03-01")],
	],
	["Flight review current through 31 December 2028", createEntry("review", TODAY), []],
	["Flight review not current: ended 31 January 2022", createEntry("review", "2020-01-01"), []],
])("previews %s", (expected, draft, entries) => {
	expect(describeDraftEffect(draft, { entries, today: TODAY, ifrAnswer: null })).toBe(expected);
});

test("an edit replaces the saved entry instead of adding to it", () => {
	const saved = createNightEntry(TODAY, 3);
	const context = { entries: [saved], editedId: saved.id, today: TODAY, ifrAnswer: null };
	expect(describeDraftEffect(createNightEntry(TODAY, 2), context)).toBe(
		"Night not current: needs 1 takeoff and full-stop landing",
	);
});
