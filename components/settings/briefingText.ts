import type { BriefingSchedule } from "@/aviation/briefing/schedule";
import { joinDetails } from "@/utils/text";
import { formatHourAndMinute } from "@/utils/timeText";

export const WEEKDAY_NAMES = [
	"Sunday",
	"Monday",
	"Tuesday",
	"Wednesday",
	"Thursday",
	"Friday",
	"Saturday",
];

export function formatMinuteOfDay(minuteOfDay: number, uses24HourClock: boolean): string {
	return formatHourAndMinute(Math.floor(minuteOfDay / 60), minuteOfDay % 60, uses24HourClock);
}

/** Parses "HH:mm". */
export function parseMinuteOfDay(time: string): number {
	return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}

export function formatBriefingSchedule(
	{ minuteOfDay, weekdays }: BriefingSchedule,
	uses24HourClock: boolean,
): string {
	const dayNames = WEEKDAY_NAMES.filter((_, weekday) => weekdays.includes(weekday)).map((name) =>
		name.slice(0, 3),
	);
	if (dayNames.length === 0) return "Off";
	return joinDetails([
		formatMinuteOfDay(minuteOfDay, uses24HourClock),
		dayNames.length === WEEKDAY_NAMES.length ? "Daily" : dayNames.join(", "),
	]);
}
