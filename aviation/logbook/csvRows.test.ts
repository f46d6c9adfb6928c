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

test("a window boundary at any position changes no row", () => {
	const cell = fc.string({ unit: fc.constantFrom("a", " ", ",", '"', "\n", "\r"), maxLength: 6 });
	const rows = fc.array(fc.tuple(cell, cell), { minLength: 4 });
	fc.assert(
		fc.property(rows, fc.nat(60), fc.constantFrom("\n", "\r\n"), (lastRows, distance, newline) => {
			const expected = [["a", "b"], ["c", "x".repeat(WINDOW_LENGTH - 7 - distance)], ...lastRows];
			const text = Papa.unparse(expected, { newline });
			expect(listRows(text).map((row) => row.cells)).toEqual(expected);
		}),
		{ numRuns: 500 },
	);
});
