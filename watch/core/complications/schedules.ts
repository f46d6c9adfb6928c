import { addCalendarDays } from "@/utils/calendar";
import { toCalendarDate, toTimestamp, type Timestamp, type TimeZone } from "@/utils/time";
import type { Schedule } from "./group";

/** Changes at the midnight that starts today and each following day, for `dayCount` days. */
export function createDailySchedule(
	now: Timestamp,
	timeZone: TimeZone,
	dayCount: number,
): Required<Schedule> {
	const today = toCalendarDate(now, timeZone);
	const getMidnight = (dayOffset: number) =>
		toTimestamp(addCalendarDays(today, dayOffset), 0, timeZone);
	return {
		changeTimes: Array.from({ length: dayCount }, (_, dayOffset) => getMidnight(dayOffset)),
		endsAt: getMidnight(dayCount),
	};
}

/** Changes at `stepCount` multiples of `stepMs`, the first of which is not after `now`. */
export function createPeriodicSchedule(
	now: Timestamp,
	stepMs: number,
	stepCount: number,
): Required<Schedule> {
	const startsAt = Math.floor(now / stepMs) * stepMs;
	return {
		changeTimes: Array.from({ length: stepCount }, (_, index) => startsAt + index * stepMs),
		endsAt: startsAt + stepCount * stepMs,
	};
}
