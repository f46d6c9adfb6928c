import type { Columns } from "./asset/columns";
import { toSearchTerms } from "./searchTerms";

/** Longer than any airport's name. The rest of a query is ignored. */
export const MAX_QUERY_LENGTH = 120;
const MIN_CODE_LENGTH = 2;

/** Returns the first matching row from `fromRow` on, or Infinity. `fromRow` must not decrease. */
type RowCursor = (fromRow: number) => number;

function createTermCursor({ codes, names }: Columns, term: string): RowCursor {
	const codePrefix = term.toUpperCase();
	let codeRow = -1;
	let nameRow = -1;
	return (fromRow) => {
		if (nameRow < fromRow) nameRow = names.findRowWithPrefix(term, fromRow);
		if (nameRow === fromRow) return nameRow;
		if (codeRow < fromRow) codeRow = codes.findRowWithPrefix(codePrefix, fromRow);
		return Math.min(codeRow, nameRow);
	};
}

/** Leapfrog intersection: each cursor resumes at the row where the previous one stopped. */
function findCommonRow(cursors: readonly RowCursor[], fromRow: number): number {
	let row = fromRow;
	let matchCount = 0;
	for (let step = 0; matchCount < cursors.length && row < Infinity; step++) {
		const nextRow = cursors[step % cursors.length]!(row);
		matchCount = nextRow === row ? matchCount + 1 : 1;
		row = nextRow;
	}
	return row;
}

function findExactCodeRows({ codes }: Columns, terms: readonly string[]): number[] {
	// A code of several terms is hyphenated, as in "US-0597".
	const code = terms.join("-").toUpperCase();
	return code.length < MIN_CODE_LENGTH ? [] : codes.findRowsWithField(code);
}

/**
 * Returns the rows whose code equals `query`, then those in which every term starts a word.
 * Rows are stored largest airport first, so the scan stops as soon as it has `limit` of them.
 */
export function searchRows(columns: Columns, query: string, limit: number): number[] {
	const terms = toSearchTerms(query.slice(0, MAX_QUERY_LENGTH));
	if (terms.length === 0) return [];

	const rows = new Set(findExactCodeRows(columns, terms).slice(0, limit));
	const cursors = [...new Set(terms)].map((term) => createTermCursor(columns, term));
	let fromRow = 0;
	while (rows.size < limit) {
		const row = findCommonRow(cursors, fromRow);
		if (row === Infinity) break;
		rows.add(row);
		fromRow = row + 1;
	}
	return [...rows];
}
