import { formatCalendarDate } from "./calendar";
import type { DisplayOptions } from "./displayOptions";
import { formatCount } from "./text";
import {
	MINUTE_MS,
	toCalendarDate,
	toWallClock,
	UTC_TIME_ZONE,
	type Timestamp,
	type TimeZone,
} from "./time";

function getDisplayTimeZone(options: DisplayOptions): TimeZone {
	return options.timeDisplay === "zulu" ? UTC_TIME_ZONE : options.airportTimeZone;
}

/** Returns "06:30" or "6:30 AM". */
export function formatHourAndMinute(
	hour: number,
	minute: number,
	uses24HourClock: boolean,
): string {
	const minuteText = String(minute).padStart(2, "0");
	if (uses24HourClock) return `${String(hour).padStart(2, "0")}:${minuteText}`;
	return `${hour % 12 || 12}:${minuteText} ${hour < 12 ? "AM" : "PM"}`;
}

/** Returns "15:00" or "3:00 PM" in the airport's zone, or "22:00Z". */
export function formatClockTime(timestamp: Timestamp, options: DisplayOptions): string {
	const isZulu = options.timeDisplay === "zulu";
	const wallClock = toWallClock(timestamp, getDisplayTimeZone(options));
	const text = formatHourAndMinute(
		wallClock.getUTCHours(),
		wallClock.getUTCMinutes(),
		isZulu || options.uses24HourClock,
	);
	return isZulu ? `${text}Z` : text;
}

/** Returns "Sat" when `timestamp` is on another day than `now`, otherwise null. */
function formatOtherWeekday(
	timestamp: Timestamp,
	now: Timestamp,
	options: DisplayOptions,
): string | null {
	const timeZone = getDisplayTimeZone(options);
	const date = toCalendarDate(timestamp, timeZone);
	return date === toCalendarDate(now, timeZone) ? null : formatCalendarDate(date, "EEE");
}

/** Returns "15:00" on the day of `now` and "Sat 15:00" on any other day. */
export function formatDayAndTime(
	timestamp: Timestamp,
	now: Timestamp,
	options: DisplayOptions,
): string {
	const weekday = formatOtherWeekday(timestamp, now, options);
	const clockTime = formatClockTime(timestamp, options);
	return weekday ? `${weekday} ${clockTime}` : clockTime;
}

/** Returns the airport zone's abbreviation when local times differ from the device's clock. */
export function getForeignZoneName(timestamp: Timestamp, options: DisplayOptions): string | null {
	const { timeDisplay, airportTimeZone, deviceTimeZone } = options;
	if (timeDisplay === "zulu") return null;
	if (airportTimeZone.getOffsetMin(timestamp) === deviceTimeZone.getOffsetMin(timestamp))
		return null;
	return airportTimeZone.getAbbreviation(timestamp);
}

/** Returns "12 min", "1 h 35 min" or "3 days". */
export function formatDuration(durationMs: number): string {
	const totalMinutes = Math.floor(durationMs / MINUTE_MS);
	const hours = Math.floor(totalMinutes / 60);
	const minutes = totalMinutes % 60;
	if (hours === 0) return `${minutes} min`;
	if (hours >= 48) return formatCount(Math.floor(hours / 24), "day");
	return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** Stations stamp reports a few minutes ahead; a larger lead indicates a wrong clock. */
export const MAX_CLOCK_SKEW_MS = 15 * MINUTE_MS;

/** Returns "just now" or "12 min ago". */
export function formatAge(timestamp: Timestamp, now: Timestamp): string {
	const ageMs = now - timestamp;
	if (ageMs < -MAX_CLOCK_SKEW_MS) return `${formatDuration(-ageMs)} ahead of your clock`;
	return ageMs < MINUTE_MS ? "just now" : `${formatDuration(ageMs)} ago`;
}
