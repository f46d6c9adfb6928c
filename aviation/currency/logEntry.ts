import * as v from "valibot";
import { isCalendarDate } from "@/utils/calendar";

export const LOG_ENTRY_TYPES = [
	"night",
	"day",
	"instrument",
	"ipc",
	"medical",
	"review",
	"refresher",
] as const;

export const MAX_ENTRY_COUNT_VALUE = 999;
export const MAX_VALID_MONTHS = 120;
export const MAX_NOTE_LENGTH = 2000;

export const calendarDateSchema = v.pipe(v.string(), v.check(isCalendarDate));

export const validMonthsSchema = v.pipe(
	v.number(),
	v.integer(),
	v.minValue(1),
	v.maxValue(MAX_VALID_MONTHS),
);

export const countSchema = v.pipe(
	v.number(),
	v.integer(),
	v.minValue(0),
	v.maxValue(MAX_ENTRY_COUNT_VALUE),
);

/** Fields that do not apply to an entry's type hold 0, false or null. */
export const logEntrySchema = v.object({
	id: v.string(),
	date: calendarDateSchema,
	type: v.picklist(LOG_ENTRY_TYPES),
	/** Landings for "night" (full stop) and "day"; approaches for "instrument". */
	count: countSchema,
	takeoffs: countSchema,
	holding: v.boolean(),
	interceptTrack: v.boolean(),
	validMonths: v.nullable(validMonthsSchema),
	note: v.pipe(v.string(), v.maxLength(MAX_NOTE_LENGTH)),
	createdAt: v.number(),
});

export type LogEntryType = (typeof LOG_ENTRY_TYPES)[number];
export type LogEntry = v.InferOutput<typeof logEntrySchema>;

/** An entry's content, before it is saved. */
export type LogEntryDraft = Omit<LogEntry, "id" | "createdAt">;

/** The neutral value of each field other than `date` and `type`. */
export const EMPTY_ENTRY_FIELDS = {
	count: 0,
	takeoffs: 0,
	holding: false,
	interceptTrack: false,
	validMonths: null,
	note: "",
} as const satisfies Omit<LogEntryDraft, "date" | "type">;

/**
 * Returns a sorted copy; within one date, the entry added last comes first. Takes linear time on a
 * log stored oldest first.
 */
export function sortNewestFirst<Entry extends LogEntryDraft>(entries: readonly Entry[]): Entry[] {
	const oldestFirst = entries.slice().sort((first, second) => {
		if (first.date === second.date) return 0;
		return first.date < second.date ? -1 : 1;
	});
	return oldestFirst.reverse();
}
