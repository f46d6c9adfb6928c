import { UTCDateMini } from "@date-fns/utc/date/mini";
import { addDays } from "date-fns/addDays";
import { addMonths } from "date-fns/addMonths";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format } from "date-fns/format";
import { lastDayOfMonth } from "date-fns/lastDayOfMonth";

/** "YYYY-MM-DD", independent of any time zone. String order equals date order. */
export type CalendarDate = string;

function serializeDate(date: Date): CalendarDate {
	return date.toISOString().slice(0, 10);
}

export function isCalendarDate(text: string): boolean {
	// Date rolls "02-30" over into March, which changes the day of the month.
	return /^\d{4}-\d{2}-\d{2}$/.test(text) && new Date(text).getUTCDate() === Number(text.slice(8));
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
	return serializeDate(addDays(new UTCDateMini(date), dayCount));
}

/** Returns the last day of the month that is `monthCount` months after the month of `date`. */
export function getMonthEndAfter(date: CalendarDate, monthCount: number): CalendarDate {
	return serializeDate(lastDayOfMonth(addMonths(new UTCDateMini(date), monthCount)));
}

/** Negative when `endDate` precedes `startDate`. */
export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
	return differenceInCalendarDays(new UTCDateMini(endDate), new UTCDateMini(startDate));
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getWeekday(date: CalendarDate): number {
	return new Date(date).getUTCDay();
}

/** `pattern` is a date-fns format string. */
export function formatCalendarDate(date: CalendarDate, pattern: string): string {
	return format(new UTCDateMini(date), pattern);
}

/** Returns "28 March", with the year appended when it differs from that of `today`. */
export function formatDayAndMonth(
	date: CalendarDate,
	today: CalendarDate,
	monthStyle: "long" | "short" = "long",
): string {
	const pattern = monthStyle === "long" ? "d MMMM" : "d MMM";
	const isCurrentYear = date.slice(0, 4) === today.slice(0, 4);
	return formatCalendarDate(date, isCurrentYear ? pattern : `${pattern} yyyy`);
}
