import Papa from "papaparse";
import {
	LOG_ENTRY_TYPES,
	MAX_NOTE_LENGTH,
	MAX_VALID_MONTHS,
	type LogEntryDraft,
} from "@/aviation/currency/logEntry";
import { formatInteger } from "@/utils/text";
import { normalizeCell, quoteCell } from "./cells";
import type { RowValues } from "./rowValues";
import { visitChunks } from "./slices";
import type { EntryRow, ProgressCallback } from "./types";

const HEADER_CELLS = [
	"Date",
	"Tiedown Entry",
	"Count",
	"Takeoffs",
	"Holding",
	"Intercept/Track",
	"Valid Months",
	"Note",
];

/**
 * Text that a spreadsheet could evaluate; Papa Parse prefixes it with an apostrophe. Text that
 * already has such a prefix matches too, which makes the escape reversible.
 */
const FORMULA_PATTERN = /^['\s]*[=+\-@\t\r]/;

function createCells(entry: LogEntryDraft): unknown[] {
	return [
		entry.date,
		entry.type,
		entry.count,
		entry.takeoffs,
		entry.holding ? "yes" : "no",
		entry.interceptTrack ? "yes" : "no",
		entry.validMonths,
		entry.note,
	];
}

function formatRows(rows: unknown[][]): string {
	const csv = Papa.unparse(rows, {
		escapeFormulae: FORMULA_PATTERN,
		// A spreadsheet may also split at semicolons and tabs, which would start a new cell.
		quotes: HEADER_CELLS.map((name) => name === "Note"),
	});
	return `${csv}\r\n`;
}

/** Returns the log as CSV, in the given order. The byte-order mark makes Excel read UTF-8. */
export async function exportLogCsv(
	entries: readonly LogEntryDraft[],
	onProgress?: ProgressCallback,
): Promise<string> {
	const parts = [Papa.BYTE_ORDER_MARK, formatRows([HEADER_CELLS])];
	await visitChunks(entries, onProgress, (chunk) => parts.push(formatRows(chunk.map(createCells))));
	return parts.join("");
}

function unescapeNote(cell: string): string {
	return cell.startsWith("'") && FORMULA_PATTERN.test(cell) ? cell.slice(1) : cell;
}

/** Reads a row that exportLogCsv wrote. `problem` is shown to the pilot. */
export function parseExportedEntry({
	texts,
	counts,
	flags,
}: RowValues): Pick<EntryRow, "content"> | { problem: string } {
	const typeText = normalizeCell(texts.entryType ?? "");
	const type = LOG_ENTRY_TYPES.find((entryType) => entryType === typeText);
	const { entryCount: count, takeoffs = 0, validMonths = null } = counts;
	const { holding = false, interceptTrack = false } = flags;
	const note = unescapeNote(texts.remarks ?? "");
	if (!type) {
		return { problem: `${quoteCell(typeText)} is not one of ${LOG_ENTRY_TYPES.join(", ")}.` };
	}
	if (count === undefined) return { problem: "The row has no count." };
	if (validMonths !== null && (validMonths < 1 || validMonths > MAX_VALID_MONTHS)) {
		return { problem: `Valid months must be from 1 to ${MAX_VALID_MONTHS}.` };
	}
	if (note.length > MAX_NOTE_LENGTH) {
		return { problem: `The note is over ${formatInteger(MAX_NOTE_LENGTH)} characters.` };
	}
	return { content: { type, count, takeoffs, holding, interceptTrack, validMonths, note } };
}
