import { formatEntryDate } from "@/aviation/currency/entryText";
import type { LogEntry } from "@/aviation/currency/logEntry";
import type { ImportSummary } from "@/aviation/logbook";
import type { CalendarDate } from "@/utils/calendar";
import { formatCount, joinDetails } from "@/utils/text";
import { toCalendarDate, type Timestamp, type TimeZone } from "@/utils/time";

export function formatEntryCount(count: number): string {
	return formatCount(count, "entry", "entries");
}

export function formatTimestampDate(timestamp: Timestamp, timeZone: TimeZone): string {
	return formatEntryDate(toCalendarDate(timestamp, timeZone));
}

export function formatDateRange(firstDate: CalendarDate, lastDate: CalendarDate): string {
	if (firstDate === lastDate) return formatEntryDate(firstDate);
	return `${formatEntryDate(firstDate)} to ${formatEntryDate(lastDate)}`;
}

/** `entries` are oldest first. Returns an empty string for an empty log. */
export function formatLogDates(entries: readonly LogEntry[]): string {
	const [firstEntry, lastEntry] = [entries[0], entries.at(-1)];
	return firstEntry && lastEntry ? formatDateRange(firstEntry.date, lastEntry.date) : "";
}

export function formatImportTotals({ totals, holdCount }: ImportSummary): string {
	const formatTotal = (count: number, singular: string, plural?: string) =>
		count > 0 && formatCount(count, singular, plural);
	return joinDetails([
		formatTotal(totals.night, "night landing"),
		formatTotal(totals.day, "day landing"),
		formatTotal(totals.instrument, "approach", "approaches"),
		formatTotal(holdCount, "hold"),
		formatTotal(totals.ipc, "IPC"),
		formatTotal(totals.review, "flight review"),
		formatTotal(totals.medical, "medical"),
		formatTotal(totals.refresher, "refresher"),
	]);
}
