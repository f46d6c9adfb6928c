import * as fc from "fast-check";
import Papa from "papaparse";
import { iterateCsvRows, WINDOW_LENGTH } from "./csvRows";

const listRows = (text) => [...iterateCsvRows(text, ",")].filter((row) => row.cells.length > 1);

test.each(["\n", "\r\n", "\r"])("counts the %j line breaks inside a quoted cell", (newline) => {
	const text = ["\uFEFFa,b", '1,"two', 'lines"', "", "2,x"].join(newline);
	expect(listRows(text).map((row) => row.lineNumber)).toEqual([1, 2, 5]);
});

test("accepts mixed line endings", () => {
	const cells = listRows('a,b\r\nc,"d"\r\ne,f\ng,h').map((row) => row.cells.join(""));
	expect(cells).toEqual(["ab", "cd", "ef", "gh"]);
});

test("an unclosed quotation mark affects only its own line", () => {
	expect(listRows('1,"open\n2,x\n3,"y"')).toMatchObject([
		{ cells: ["1", '"open\n'], isMalformed: true },
		{ cells: ["2", "x"], isMalformed: false },
		{ cells: ["3", "y"], isMalformed: false },
	]);
});

test("a long multi-line cell after a malformed row stays whole", () => {
	const remark = "line\n".repeat(2000);
	expect(listRows(`1,"a" b\n2,"${remark}"\n3,x`)[1].cells).toEqual(["2", remark]);
});

test.each(['"Steep" turns', '"Steep turns'])(
	"%s on every row is not parsed over and over",
	(remark) => {
		const text = `2026-12-05,N0AAA,3,3,${remark}\n`.repeat(2000);
		const parse = jest.spyOn(Papa, "parse");
		expect(listRows(text)).toHaveLength(2000);
		const parsedLength = parse.mock.calls.reduce((sum, [input]) => sum + input.length, 0);
		parse.mockRestore();
		expect(parsedLength).toBeLessThan(10 * text.length);
	},
);

test("a window boundary at any position changes no row", () => {
	const cell = fc.string({ unit: fc.constantFrom("a", " ", ",", '"', "\n", "\r"), maxLength: 6 });
	const rows = fc.array(fc.tuple(cell, cell), { minLength: 4 });
	const fillerLength = fc.oneof(
		fc.nat(400),
		fc.integer({ min: WINDOW_LENGTH - 67, max: WINDOW_LENGTH - 7 }),
	);
	fc.assert(
		fc.property(rows, fillerLength, fc.constantFrom("\n", "\r\n"), (lastRows, length, newline) => {
			const expected = [["a", "b"], ["c", "x".repeat(length)], ...lastRows];
			const text = Papa.unparse(expected, { newline });
			expect(listRows(text).map((row) => row.cells)).toEqual(expected);
		}),
		{ numRuns: 500 },
	);
});
