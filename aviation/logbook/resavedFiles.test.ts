import { readFileSync } from "node:fs";
import Papa from "papaparse";
import { importLogbook } from "@/test/support/logbookImport";
import { countDaysBetween, formatCalendarDate, isCalendarDate } from "@/utils/calendar";

const readSample = (fileName) => readFileSync(`test/cases/logbooks/${fileName}`, "utf8");

const SAMPLES = [
	{
		name: "ForeFlight",
		text: readSample("foreflight.csv"),
		expected: [
			"2026-12-20 instrument 2 hold track",
			"2026-12-01 night 2/2",
			"2026-11-02 night 1/1",
			"2026-11-02 instrument 4 track",
			"2026-11-02 review",
		],
	},
	{
		name: "MyFlightbook",
		text: readSample("myflightbook.csv"),
		expected: ["2026-12-05 night 3/3", "2026-12-05 instrument 6 hold track"],
	},
	{
		name: "LogTen",
		text: readSample("logten.txt"),
		delimiter: "\t",
		expected: [
			"2026-10-20 day 1/1",
			"2026-10-20 night 3/3",
			"2026-10-20 instrument 6 hold track",
			"2026-10-20 review",
		],
	},
	{
		name: "Tiedown",
		text: [
			'\uFEFFDate,Tiedown Entry,Count,Takeoffs,Holding,Intercept/Track,Valid Months,"Note"',
			'2026-03-04,medical,0,0,no,no,60,""',
			'2026-12-05,instrument,2,0,yes,no,,""',
			"",
		].join("\r\n"),
		expected: ["2026-03-04 medical", "2026-12-05 instrument 2 hold"],
	},
];

const saveWith =
	(config, prefix = "") =>
	(rows) =>
		prefix + Papa.unparse(rows, config);
const mapCells = (transform) => (rows) => Papa.unparse(rows.map((row) => row.map(transform)));
const mapDates = (transform) => mapCells((cell) => (isCalendarDate(cell) ? transform(cell) : cell));
const formatDates = (pattern) => mapDates((date) => formatCalendarDate(date, pattern));

const VARIANTS = [
	["semicolons", saveWith({ delimiter: ";" })],
	["tabs", saveWith({ delimiter: "\t" })],
	["every cell quoted", saveWith({ quotes: true })],
	["CR line endings", saveWith({ newline: "\r" })],
	["a byte-order mark", saveWith({ quotes: true }, "\uFEFF")],
	["a sep= line", saveWith({ delimiter: ";" }, "sep=;\r\n")],
	["a title", saveWith({ delimiter: ";" }, "My flights, 2026\nDate;2027-01-02\n\n")],
	["empty rows", (rows) => Papa.unparse(rows.flatMap((row) => [row, row.map(() => "")]))],
	["a totals row", (rows) => Papa.unparse([...rows, ["Total", "", "9", "9", "9", "9"]])],
	["reversed columns", (rows) => Papa.unparse(rows.map((row) => [...row].reverse()))],
	["upper case", mapCells((cell) => cell.toUpperCase())],
	["padded cells", mapCells((cell) => ` ${cell} `)],
	["counts like 3.0", mapCells((cell) => cell.replace(/^\d+$/, "$&.0"))],
	["counts like 3,0", mapCells((cell) => cell.replace(/^\d+$/, "$&,0"))],
	["German booleans", mapCells((cell) => cell.replace(/^(true|yes)$/i, "WAHR"))],
	["month names", formatDates("d-MMM-yy")],
	["serial dates", mapDates((date) => countDaysBetween("1899-12-30", date))],
	["month-first dates", formatDates("M/d/yy"), { dateOrder: "monthFirst" }],
	["day-first dates", formatDates("dd.MM.yyyy"), { dateOrder: "dayFirst" }],
];

describe.each(SAMPLES)("a $name file", ({ text, delimiter = ",", expected }) => {
	const rows = Papa.parse(text, { delimiter }).data;

	test.each(VARIANTS.map(([name, save, answers]) => ({ name, save, answers })))(
		"gives the same entries with $name",
		async ({ save, answers }) => {
			expect(await importLogbook(save(rows), { answers })).toMatchObject({
				entries: expected,
				skippedRows: [],
			});
		},
	);
});

test.each(["PilotComments", "Comments", "Note"])(
	"an added Remarks column does not replace %s",
	async (name) => {
		const { newEntries } = await importLogbook([
			`Remarks,Date,Landings,${name}`,
			"checked,2026-12-05,1,Smooth",
			"checked,2026-12-06,1,",
		]);
		expect(newEntries.map((entry) => entry.note)).toEqual(["Smooth", ""]);
	},
);

test("a delimiter at the end of each data row is accepted", async () => {
	const { entries } = await importLogbook(["Date,Landings", "2026-12-05,1,", "2026-12-06,2,"]);
	expect(entries).toEqual(["2026-12-05 day 1/1", "2026-12-06 day 2/2"]);
});
