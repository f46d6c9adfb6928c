import * as fc from "fast-check";
import Papa from "papaparse";
import {
	EMPTY_ENTRY_FIELDS,
	LOG_ENTRY_TYPES,
	MAX_ENTRY_COUNT_VALUE,
	MAX_VALID_MONTHS,
} from "@/aviation/currency/logEntry";
import { importLogbook, TODAY } from "@/test/support/logbookImport";
import { addCalendarDays } from "@/utils/calendar";
import { exportLogCsv } from ".";

const SPECIAL_TEXTS = [..."'=+-@ \t\r\n\",;\0\uFEFF\uFFFDa", "Total", "Date"];
const entryArbitrary = fc.record({
	date: fc.nat(20_000).map((dayCount) => addCalendarDays(TODAY, -dayCount)),
	type: fc.constantFrom(...LOG_ENTRY_TYPES),
	count: fc.nat(MAX_ENTRY_COUNT_VALUE),
	takeoffs: fc.nat(MAX_ENTRY_COUNT_VALUE),
	holding: fc.boolean(),
	interceptTrack: fc.boolean(),
	validMonths: fc.option(fc.integer({ min: 1, max: MAX_VALID_MONTHS })),
	note: fc.oneof(
		fc.string({ unit: "binary" }),
		fc.string({ unit: fc.constantFrom(...SPECIAL_TEXTS), maxLength: 5 }),
	),
});
const logArbitrary = fc.array(entryArbitrary, { minLength: 1 });

async function getExportedNote(note) {
	const csv = await exportLogCsv([{ ...EMPTY_ENTRY_FIELDS, date: TODAY, type: "ipc", note }]);
	return Papa.parse(csv, { header: true, delimiter: "," }).data[0].Note;
}

test("export then import gives the same log", async () => {
	await fc.assert(
		fc.asyncProperty(logArbitrary, async (log) => {
			expect((await importLogbook(await exportLogCsv(log))).newEntries).toEqual(log);
		}),
		{ numRuns: 500 },
	);
});

test("importing an export into its own log adds nothing", async () => {
	await fc.assert(
		fc.asyncProperty(logArbitrary, async (log) => {
			const existingEntries = [...log].reverse();
			expect((await importLogbook(await exportLogCsv(log), { existingEntries })).entries).toEqual(
				[],
			);
		}),
	);
});

test.each(["=1+1", "+1", "-5 °C", "@home", "\tx", "\rx", "=1\n+1", " =1"])(
	"a spreadsheet reads the note %j as text",
	async (note) => {
		expect(await getExportedNote(note)).toBe(`'${note}`);
	},
);

test.each(["Smooth", "'twas smooth", "1+1=2"])("leaves the note %j unchanged", async (note) => {
	expect(await getExportedNote(note)).toBe(note);
});

test.each([
	["2026-12-05,glide,3,3,no,no,,", "“glide” is not one of"],
	["2026-12-05,night,,3,no,no,,", "no count"],
	["2026-12-05,medical,0,0,no,no,600,", "from 1 to 120"],
	[`2026-12-05,ipc,0,0,no,no,,${"x".repeat(2001)}`, "over 2,000 characters"],
])("reports edited row %#", async (row, reason) => {
	expect(await importLogbook((await exportLogCsv([])) + row)).toMatchObject({
		entries: [],
		skippedRows: [{ lineNumber: 2, reason: expect.stringContaining(reason) }],
	});
});
