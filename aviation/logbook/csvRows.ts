import Papa from "papaparse";

/** The most characters parsed at a time. A row that spans several lines must fit in one window. */
export const WINDOW_LENGTH = 32 * 1024;
/** Papa Parse scans a malformed row to the end of its window, so the window after one is short. */
const MIN_WINDOW_LENGTH = 128;

export interface CsvRow {
	cells: string[];
	lineNumber: number;
	/** Index in the text of the first character after the row. */
	endOffset: number;
	/** The row is not valid CSV, so `cells` is its first line split at every delimiter. */
	isMalformed: boolean;
}

type UnnumberedRow = Omit<CsvRow, "lineNumber">;

interface Dialect {
	delimiter: string;
	newline: "\r" | "\n";
}

function findLineEnd(text: string, offset: number, dialect: Dialect): number {
	const newlineIndex = text.indexOf(dialect.newline, offset);
	return newlineIndex === -1 ? text.length : newlineIndex + 1;
}

/**
 * Returns the complete, well-formed rows at `offset`. The window holds at least `minLength`
 * characters, and grows while its first row may only be cut off.
 */
function parseWindow(
	text: string,
	offset: number,
	minLength: number,
	dialect: Dialect,
): UnnumberedRow[] {
	const maxWindowEnd = Math.min(offset + WINDOW_LENGTH, text.length);
	const windowEnd = Math.min(findLineEnd(text, offset + minLength, dialect), maxWindowEnd);
	const rows: UnnumberedRow[] = [];
	let hasStrayQuote = false;
	Papa.parse<string[]>(text.slice(offset, windowEnd), {
		...dialect,
		step: ({ data: cells, errors, meta }, parser) => {
			const endOffset = offset + meta.cursor;
			const isCutOff = endOffset === windowEnd && windowEnd < text.length;
			hasStrayQuote = errors.some(({ code }) => code === "InvalidQuotes");
			if (errors.length > 0 || isCutOff) return parser.abort();
			// Splitting at LF accepts mixed line endings, but leaves a CR on an unquoted last cell.
			if (text.endsWith("\r\n", endOffset) && !text.endsWith('"\r\n', endOffset)) {
				cells.push(cells.pop()!.replace(/\r$/, ""));
			}
			rows.push({ cells, endOffset, isMalformed: false });
		},
	});
	if (rows.length > 0 || hasStrayQuote || windowEnd === maxWindowEnd) return rows;
	return parseWindow(text, offset, 2 * (windowEnd - offset), dialect);
}

/** Confines a stray quotation mark to its own line, where a parser would swallow later rows. */
function splitMalformedLine(text: string, offset: number, dialect: Dialect): UnnumberedRow {
	const endOffset = findLineEnd(text, offset, dialect);
	const line = text.slice(offset, Math.min(endOffset, offset + WINDOW_LENGTH));
	return { cells: line.split(dialect.delimiter), endOffset, isMalformed: true };
}

/** Lazily yields every row of `text`, including empty ones. */
export function* iterateCsvRows(text: string, delimiter: string): Generator<CsvRow> {
	const firstLineBreak = /\r*\n|\r/.exec(text.slice(0, WINDOW_LENGTH))?.[0];
	const dialect: Dialect = { delimiter, newline: firstLineBreak === "\r" ? "\r" : "\n" };
	let offset = 0;
	let lineNumber = 1;
	let windowLength = MIN_WINDOW_LENGTH;
	let newlineIndex = text.indexOf(dialect.newline);
	while (offset < text.length) {
		// Papa Parse drops a leading byte-order mark without counting it in `meta.cursor`.
		while (text[offset] === Papa.BYTE_ORDER_MARK) offset++;
		const rows = parseWindow(text, offset, windowLength, dialect);
		windowLength = rows.length > 0 ? Math.min(2 * windowLength, WINDOW_LENGTH) : MIN_WINDOW_LENGTH;
		if (rows.length === 0) rows.push(splitMalformedLine(text, offset, dialect));
		for (const { cells, endOffset, isMalformed } of rows) {
			yield { cells, lineNumber, endOffset, isMalformed };
			offset = endOffset;
			while (newlineIndex !== -1 && newlineIndex < endOffset) {
				lineNumber++;
				newlineIndex = text.indexOf(dialect.newline, newlineIndex + 1);
			}
		}
	}
}
