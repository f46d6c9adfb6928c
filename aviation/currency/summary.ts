import * as v from "valibot";
import type { CalendarDate } from "@/utils/calendar";
import { anchorSummarySchema, summarizeAnchor } from "./anchors";
import { instrumentSummarySchema, summarizeInstrument } from "./instrumentSummary";
import { getCurrencyKey, type CurrencyKey } from "./items";
import { landingSummarySchema, summarizeLandings } from "./landings";
import { calendarDateSchema, sortNewestFirst, type LogEntryDraft } from "./logEntry";

/** Everything that the statuses need from a log of any length: under 1 KB of JSON. */
export const logSummarySchema = v.object({
	/** The date of the latest entry that was counted. */
	latestEntryDate: v.nullable(calendarDateSchema),
	/** The date of the earliest entry that was left out for being in the future. */
	nextEntryDate: v.nullable(calendarDateSchema),
	night: landingSummarySchema,
	day: landingSummarySchema,
	hasDayLanding: v.boolean(),
	ifr: instrumentSummarySchema,
	medical: anchorSummarySchema,
	review: anchorSummarySchema,
	refresher: anchorSummarySchema,
});

export type LogSummary = v.InferOutput<typeof logSummarySchema>;

/** Groups the entries by the items that they count toward on `today`, each list newest first. */
export function groupEntries<Entry extends LogEntryDraft>(
	entries: readonly Entry[],
	today: CalendarDate,
) {
	const entriesByKey: Record<CurrencyKey, Entry[]> = {
		night: [],
		day: [],
		ifr: [],
		medical: [],
		review: [],
		refresher: [],
	};
	let latestEntryDate: CalendarDate | null = null;
	let nextEntryDate: CalendarDate | null = null;
	for (const entry of sortNewestFirst(entries)) {
		if (entry.date > today) {
			nextEntryDate = entry.date;
			continue;
		}
		latestEntryDate ??= entry.date;
		entriesByKey[getCurrencyKey(entry.type)].push(entry);
		if (entry.type === "night") entriesByKey.day.push(entry);
	}
	return { entriesByKey, latestEntryDate, nextEntryDate };
}

/** Reduces the log to a summary. Entries dated after `today` count toward nothing. */
export function summarizeLog(entries: readonly LogEntryDraft[], today: CalendarDate): LogSummary {
	const { entriesByKey, latestEntryDate, nextEntryDate } = groupEntries(entries, today);
	return {
		latestEntryDate,
		nextEntryDate,
		night: summarizeLandings(entriesByKey.night),
		day: summarizeLandings(entriesByKey.day),
		hasDayLanding: entriesByKey.day.some((entry) => entry.type === "day" && entry.count > 0),
		ifr: summarizeInstrument(entriesByKey.ifr),
		medical: summarizeAnchor(entriesByKey.medical),
		review: summarizeAnchor(entriesByKey.review),
		refresher: summarizeAnchor(entriesByKey.refresher),
	};
}

/** False when `today` has crossed an entry's date, in either direction: summarize the log again. */
export function isSummaryValidOn(
	{ latestEntryDate, nextEntryDate }: LogSummary,
	today: CalendarDate,
): boolean {
	return (
		(!latestEntryDate || latestEntryDate <= today) && (!nextEntryDate || today < nextEntryDate)
	);
}
