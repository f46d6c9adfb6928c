import { MINUTE_MS, UTC_TIME_ZONE, type Timestamp, type TimeZone } from "./time";

const timeZonesById = new Map<string, TimeZone>();

function createTimeZone(timeZone: string): TimeZone {
	const formatter = new Intl.DateTimeFormat("en-US", {
		timeZone,
		timeZoneName: "short",
		hourCycle: "h23",
		year: "numeric",
		month: "numeric",
		day: "numeric",
		hour: "numeric",
		minute: "numeric",
	});
	// Parses "1/8/2027, 09:05 MST" as text: Hermes implements formatToParts differently per platform.
	const parseWallClock = (timestamp: Timestamp) => {
		const text = formatter.format(timestamp);
		const match = /(\d+)\/(\d+)\/(\d+)\D+(\d+):(\d+)\s*(.*)/.exec(text);
		if (!match) throw new Error(`Unexpected Intl output "${text}" for time zone ${timeZone}`);
		const [, month, day, year, hour, minute, abbreviation = ""] = match;
		const wallClockMs = Date.UTC(
			Number(year),
			Number(month) - 1,
			Number(day),
			// Hermes on Android ignores "h23" and can format the first hour of a day as 24.
			Number(hour) % 24,
			Number(minute),
		);
		return { wallClockMs, abbreviation };
	};
	return {
		getOffsetMin: (timestamp) =>
			parseWallClock(timestamp).wallClockMs / MINUTE_MS - Math.floor(timestamp / MINUTE_MS),
		getAbbreviation: (timestamp) => parseWallClock(timestamp).abbreviation,
	};
}

/**
 * Returns the zone for an IANA id. Instances are cached, so they are stable selector inputs.
 * An id newer than the device's zone database yields UTC, which screens then name beside the times.
 */
export function getTimeZone(timeZoneId: string): TimeZone {
	try {
		const timeZone = timeZonesById.get(timeZoneId) ?? createTimeZone(timeZoneId);
		timeZonesById.set(timeZoneId, timeZone);
		return timeZone;
	} catch {
		return UTC_TIME_ZONE;
	}
}
