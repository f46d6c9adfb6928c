import type { CalendarDate } from "./calendar";

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Milliseconds since 1970-01-01T00:00:00Z. */
export type Timestamp = number;

/** Injected wherever local time is needed, because the watch's engine has no `Intl`. */
export interface TimeZone {
	/** Minutes east of UTC at `timestamp`. */
	getOffsetMin(timestamp: Timestamp): number;
	/** Short name at `timestamp`, such as "MST" or "GMT+9". */
	getAbbreviation(timestamp: Timestamp): string;
}

export const UTC_TIME_ZONE: TimeZone = { getOffsetMin: () => 0, getAbbreviation: () => "UTC" };

/** Returns a Date whose UTC fields equal the wall-clock time in `timeZone`. */
export function toWallClock(timestamp: Timestamp, timeZone: TimeZone): Date {
	return new Date(timestamp + timeZone.getOffsetMin(timestamp) * MINUTE_MS);
}

export function toCalendarDate(timestamp: Timestamp, timeZone: TimeZone): CalendarDate {
	return toWallClock(timestamp, timeZone).toISOString().slice(0, 10);
}

/**
 * Converts a wall-clock time to a timestamp. At a daylight-saving transition, a repeated time
 * resolves to its first occurrence and a skipped time moves forward by the gap.
 */
export function toTimestamp(
	date: CalendarDate,
	minuteOfDay: number,
	timeZone: TimeZone,
): Timestamp {
	const wallClockMs = Date.parse(date) + minuteOfDay * MINUTE_MS;
	const withEarlierOffset = wallClockMs - timeZone.getOffsetMin(wallClockMs - DAY_MS) * MINUTE_MS;
	const withLaterOffset = wallClockMs - timeZone.getOffsetMin(wallClockMs + DAY_MS) * MINUTE_MS;
	const exactMatch = [withEarlierOffset, withLaterOffset].find(
		(candidate) => toWallClock(candidate, timeZone).getTime() === wallClockMs,
	);
	return exactMatch ?? withEarlierOffset;
}
