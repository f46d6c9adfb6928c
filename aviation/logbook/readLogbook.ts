import type { CalendarDate } from "@/utils/calendar";
import { isBlankCell } from "./cells";
import { parseHeader } from "./columns";
import { iterateCsvRows, WINDOW_LENGTH } from "./csvRows";
import { createLogbookBuilder } from "./logbookBuilder";
import {
	assertSupportedText,
	LogbookError,
	MAX_ROW_COUNT,
	NO_HEADER_MESSAGE,
	TOO_MANY_ROWS_MESSAGE,
} from "./refusals";
import type { ImportHistory, Logbook, ProgressCallback } from "./types";

const DELIMITERS = [",", "\t", ";", "|"];
const MAX_LINES_ABOVE_HEADER = 50;
const ROWS_PER_SLICE = 100;
const EMPTY_HISTORY: ImportHistory = { aircraftClass: null, chosenDateOrders: [] };

interface ReadOptions {
	today: CalendarDate;
	history?: ImportHistory;
	onProgress?: ProgressCallback;
}

function hasHeaderRow(text: string, delimiter: string): boolean {
	let cellsAbove: string[] = [];
	for (const { cells, lineNumber } of iterateCsvRows(text.slice(0, WINDOW_LENGTH), delimiter)) {
		if (parseHeader(cells, cellsAbove)) return true;
		if (lineNumber > MAX_LINES_ABOVE_HEADER) break;
		cellsAbove = cells;
	}
	return false;
}

/** Parses a logbook file. Rejects with a LogbookError when the whole file is unusable. */
export async function readLogbook(
	text: string,
	{ today, history = EMPTY_HISTORY, onProgress }: ReadOptions,
): Promise<Logbook> {
	assertSupportedText(text);
	// Papa Parse's own guess is misled by title rows and by the semicolons in packed approaches.
	const delimiter = DELIMITERS.find((candidate) => hasHeaderRow(text, candidate));
	if (!delimiter) throw new LogbookError(NO_HEADER_MESSAGE);

	const builder = createLogbookBuilder(today, history);
	let rowCount = 0;
	let filledRowCount = 0;
	for (const row of iterateCsvRows(text, delimiter)) {
		if (rowCount++ % ROWS_PER_SLICE === 0) await onProgress?.(row.endOffset / text.length);
		if (row.cells.every(isBlankCell)) continue;
		if (++filledRowCount > MAX_ROW_COUNT) throw new LogbookError(TOO_MANY_ROWS_MESSAGE);
		builder.addRow(row);
	}
	await onProgress?.(1);
	return builder.buildLogbook();
}
