import { countDaysBetween, formatDayAndMonth, type CalendarDate } from "@/utils/calendar";
import { formatCount } from "@/utils/text";

const DAYS_PER_YEAR = 365;

/** Returns "31 January" for the next such day, else "31 October next year" or "31 May 2031". */
export function formatDeadline(
	date: CalendarDate,
	today: CalendarDate,
	monthStyle: "long" | "short" = "long",
): string {
	const isNextYear = Number(date.slice(0, 4)) === Number(today.slice(0, 4)) + 1;
	if (!isNextYear) return formatDayAndMonth(date, today, monthStyle);
	const withoutYear = formatDayAndMonth(date, date, monthStyle);
	return countDaysBetween(today, date) < DAYS_PER_YEAR ? withoutYear : `${withoutYear} next year`;
}

/** Returns "today", "tomorrow" or "in 7 days". */
export function formatDaysAhead(dayCount: number): string {
	if (dayCount === 0) return "today";
	return dayCount === 1 ? "tomorrow" : `in ${formatCount(dayCount, "day")}`;
}
