import { isLandingKey } from "@/aviation/currency/items";
import type { LogEntryDraft, LogEntryType } from "@/aviation/currency/logEntry";
import type { CalendarDate } from "@/utils/calendar";

/** What counts in a file, whether or not the log already has it. */
export interface ImportSummary {
	/** Rows that gave at least one entry. */
	rowCount: number;
	firstDate: CalendarDate | null;
	newestEntry: LogEntryDraft | null;
	/** Landings for "day" and "night", approaches for "instrument", otherwise entries. */
	totals: Record<LogEntryType, number>;
	/** Entries with holding. */
	holdCount: number;
}

export function createEmptySummary(): ImportSummary {
	const totals = { night: 0, day: 0, instrument: 0, ipc: 0, medical: 0, review: 0, refresher: 0 };
	return { rowCount: 0, firstDate: null, newestEntry: null, totals, holdCount: 0 };
}

export function addToSummary(summary: ImportSummary, entry: LogEntryDraft): void {
	const { date, type } = entry;
	const hasCount = isLandingKey(type) || type === "instrument";
	summary.totals[type] += hasCount ? entry.count : 1;
	if (entry.holding) summary.holdCount++;
	if (!summary.firstDate || date < summary.firstDate) summary.firstDate = date;
	if (!summary.newestEntry || date > summary.newestEntry.date) summary.newestEntry = entry;
}
