import { gzipSync, strToU8, zipSync } from "fflate";
import { createSampleLogbook } from "@/dev/sampleLogbook";
import { importLogbook, TODAY } from "@/test/support/logbookImport";
import { LogbookError, MAX_LOGBOOK_BYTES, readLogbook } from ".";
import { MAX_ROW_COUNT } from "./refusals";

const LOGBOOK = "Date,Landings\n2026-12-05,1\n";
const decode = (bytes) => new TextDecoder().decode(bytes);

describe("refusals", () => {
	test.each([
		["an empty file", "\uFEFF\n", /empty/],
		["a PDF", "%PDF-1.7\n", /PDF/],
		["an xlsx workbook", decode(zipSync({ "a.xml": strToU8(LOGBOOK) })), /workbook.*CSV UTF-8/],
		["an xls workbook", decode(Buffer.from("d0cf11e0a1b11ae10000", "hex")), /Excel workbook/],
		["UTF-16", decode(Buffer.from(`\uFEFF${LOGBOOK}`, "utf16le")), /UTF-16.*CSV UTF-8/],
		["big-endian UTF-16", decode(Buffer.from(LOGBOOK, "utf16le").swap16()), /UTF-16/],
		["other binary data", decode(gzipSync(strToU8(LOGBOOK))), /not text/],
		["JSON", '{"version":1}', /backup/],
		["a bank statement", "Date,Type,Amount,Notes\n2026-12-05,Card,3,Fuel", /look like a logbook/],
		["a header alone", "Date,Landings\n", /no takeoffs, landings/],
		["an oversized file", LOGBOOK.padEnd(MAX_LOGBOOK_BYTES + 1), /over 20 MB/],
		["too many rows", LOGBOOK + "2026-12-05\n".repeat(MAX_ROW_COUNT), /over 200,000 rows/],
	])("refuses %s and names the cause", async (_, text, expectedMessage) => {
		const result = readLogbook(text, { today: TODAY });
		await expect(result).rejects.toThrow(LogbookError);
		await expect(result).rejects.toThrow(expectedMessage);
	});
});

describe("rows that are not imported", () => {
	const importRow = (row) =>
		importLogbook([
			"Date,Remarks,Landings,Hold,Approach 1",
			'2026-12-01,"Two',
			'lines",1,,',
			row,
			"2026-12-02,,2,,",
		]);
	const OTHER_ENTRIES = ["2026-12-01 day 1/1", "2026-12-02 day 2/2"];

	test.each([
		["2026-12-05,,#REF!,,", "“#REF!” under “Landings” is not a whole number from 0 to 999."],
		["2026-12-05,,1.5,,", "“1.5” under “Landings”"],
		["2026-12-05,,-3,,", "“-3” under “Landings”"],
		["2026-12-05,,1000,,", "“1000” under “Landings”"],
		["2026-12-05,,3,maybe,", "“maybe” under “Hold”"],
		["2026-12-05,,3,,ILS 29", "“ILS 29” under “Approach 1”"],
		["2027-01-08,,3,,", "“2027-01-08” is in the future."],
		["2026-02-30,,3,,", "“2026-02-30” is not a date."],
		[",,3,,", "The row has no date."],
		["2026-12-05,Runway 8,26,,,", "more cells than there are column names"],
		['2026-12-05,"Smooth, cold,3,,', "quotation mark"],
		["2026-12-31,Brought forward,45,,", "total of several flights"],
		["2026-12-31,Paper logbook,450,,", "too many for one flight"],
	])("reports %j with its line and keeps the other rows", async (row, reason) => {
		expect(await importRow(row)).toMatchObject({
			entries: OTHER_ENTRIES,
			skippedRows: [{ lineNumber: 4, reason: expect.stringContaining(reason) }],
		});
	});

	test.each([
		"Total,,1450,,",
		",Totals this page,3,,",
		",,,,",
		"",
		"December,,,,",
		"2026-12-05,Ground lesson,0,,",
		"Date,Remarks,Landings,Hold,Approach 1",
	])("ignores %j", async (row) => {
		expect(await importRow(row)).toMatchObject({ entries: OTHER_ENTRIES, skippedRows: [] });
	});

	test.each(["Total electrical failure", "3 landings total", '"Soft" field'])(
		"imports a flight with the remark %j",
		async (remark) => {
			expect((await importRow(`2026-12-05,${remark},3,,`)).entries).toContain("2026-12-05 day 3/3");
		},
	);
});

describe("progress", () => {
	const text = createSampleLogbook({ flightCount: 1000, today: TODAY, seed: 1 });

	test("rises to 1 in several steps", async () => {
		const fractions = [];
		await readLogbook(text, { today: TODAY, onProgress: (fraction) => fractions.push(fraction) });
		expect(fractions.length).toBeGreaterThan(4);
		expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
		expect(fractions.at(-1)).toBe(1);
	});

	test("a rejection from onProgress stops the reading", async () => {
		const onProgress = jest.fn().mockRejectedValue(new Error("cancelled"));
		await expect(readLogbook(text, { today: TODAY, onProgress })).rejects.toThrow("cancelled");
		expect(onProgress).toHaveBeenCalledTimes(1);
	});
});
