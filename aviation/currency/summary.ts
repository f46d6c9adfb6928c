import * as v from "valibot";
import type { CalendarDate } from "@/utils/calendar";
import { anchorSummarySchema, summarizeAnchor } from "./anchors";
import { instrumentSummarySchema, summarizeInstrument } from "./instrumentSummary";
import { ENTRY_TYPES_BY_KEY, isAnchorKey, type CurrencyKey } from "./items";
import { landingSummarySchema, summarizeLandings } from "./landings";
import { calendarDateSchema, sortNewestFirst, type LogEntryDraft } from "./logEntry";

/** Everything that the statuses need from a log of any length: under 1 KB of JSON. */
export const logSummarySchema = v.object({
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

/** Returns the entries of the types that count toward `key`. */
export function selectItemEntries<Entry extends LogEntryDraft>(
	entries: readonly Entry[],
	key: CurrencyKey,
): Entry[] {
	const [primaryType, secondaryType] = ENTRY_TYPES_BY_KEY[key];
	return entries.filter(({ type }) => type === primaryType || type === secondaryType);
}

/** Reduces the log to a summary. Entries dated after `today` count toward nothing. */
export function summarizeLog(entries: readonly LogEntryDraft[], today: CalendarDate): LogSummary {
	const sortedEntries = sortNewestFirst(entries);
	const pastEntries = sortedEntries.filter((entry) => entry.date <= today);
	const futureCount = sortedEntries.length - pastEntries.length;
	const landingEntries = selectItemEntries(pastEntries, "day");
	const anchorEntries = pastEntries.filter((entry) => isAnchorKey(entry.type));
	return {
		nextEntryDate: sortedEntries[futureCount - 1]?.date ?? null,
		night: summarizeLandings(selectItemEntries(landingEntries, "night")),
		day: summarizeLandings(landingEntries),
		hasDayLanding: landingEntries.some((entry) => entry.type === "day" && entry.count > 0),
		ifr: summarizeInstrument(selectItemEntries(pastEntries, "ifr")),
		medical: summarizeAnchor(selectItemEntries(anchorEntries, "medical")),
		review: summarizeAnchor(selectItemEntries(anchorEntries, "review")),
		refresher: summarizeAnchor(selectItemEntries(anchorEntries, "refresher")),
	};
}
