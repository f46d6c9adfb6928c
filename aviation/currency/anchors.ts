import * as v from "valibot";
import { getMonthEndAfter, type CalendarDate } from "@/utils/calendar";
import type { AnchorKey } from "./items";
import {
	calendarDateSchema,
	validMonthsSchema,
	type LogEntryDraft,
	type LogEntryType,
} from "./logEntry";
import { createDatedStatus, createUndatedStatus } from "./createStatus";
import type { CurrencyStatus } from "./types";

/** A medical has no default: its length depends on the class and on the pilot's age. */
const DEFAULT_VALID_MONTHS: Partial<Record<LogEntryType, number>> = {
	review: 24,
	refresher: 24,
};

export const anchorSummarySchema = v.nullable(
	v.object({ date: calendarDateSchema, validMonths: v.nullable(validMonthsSchema) }),
);

type AnchorSummary = v.InferOutput<typeof anchorSummarySchema>;

export function getValidMonths(entry: Pick<LogEntryDraft, "type" | "validMonths">): number | null {
	return entry.validMonths ?? DEFAULT_VALID_MONTHS[entry.type] ?? null;
}

/** Returns the latest entry; among several on that date, the one with the shortest validity. */
export function findDecidingAnchor<Entry extends LogEntryDraft>(
	entriesNewestFirst: readonly Entry[],
): Entry | undefined {
	const latestDate = entriesNewestFirst[0]?.date;
	return entriesNewestFirst
		.filter((entry) => entry.date === latestDate)
		.sort((first, second) => (getValidMonths(first) ?? 0) - (getValidMonths(second) ?? 0))[0];
}

export function summarizeAnchor(entriesNewestFirst: readonly LogEntryDraft[]): AnchorSummary {
	const entry = findDecidingAnchor(entriesNewestFirst);
	return entry ? { date: entry.date, validMonths: getValidMonths(entry) } : null;
}

export function getAnchorStatus(
	key: AnchorKey,
	summary: AnchorSummary,
	today: CalendarDate,
): CurrencyStatus {
	if (!summary) return createUndatedStatus(key, today, "unknown", "notLogged");
	const { date, validMonths } = summary;
	if (date > today) return createUndatedStatus(key, today, "unknown", "futureEntry");
	if (validMonths === null) return createUndatedStatus(key, today, "unknown", "missingValidity");
	return createDatedStatus(key, today, {
		startsOn: date,
		expiresOn: getMonthEndAfter(date, validMonths),
	});
}
