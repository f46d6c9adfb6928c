import { getMoonPosition, getMoonTimes, getPosition, getTimes } from "suncalc";
import type { CalendarDate } from "@/utils/calendar";
import {
	DAY_MS,
	MINUTE_MS,
	toCalendarDate,
	toTimestamp,
	type Timestamp,
	type TimeZone,
} from "@/utils/time";
import type { Position } from "../airports/types";

/** The apparent altitude that suncalc gives a body's center when its upper limb is on the horizon. */
const HORIZON_ALTITUDE_DEG = -0.349;
const NOON_MINUTE = 12 * 60;

/** The events of one calendar day, to the minute. The set can precede the rise. */
export interface RiseAndSet {
	rise: Timestamp | null;
	set: Timestamp | null;
	/** Where the body stays on a day with neither event; null on any other day. */
	allDay: "up" | "down" | null;
}

interface CelestialBody {
	/** The events in the 24 hours from the midnight before `time` at a fixed UTC offset. */
	findEvents(
		time: Date,
		lat: number,
		lon: number,
		offsetMin: number,
	): { rise?: Date | null; set?: Date | null };
	getPosition(time: Date, lat: number, lon: number): { altitude: number };
}

const BODIES: Record<"sun" | "moon", CelestialBody> = {
	sun: {
		findEvents(time, lat, lon, offsetMin) {
			// Almanac times assume a level horizon, whatever the field's elevation.
			const { sunrise, sunset } = getTimes(time, lat, lon, 0, offsetMin);
			return { rise: sunrise, set: sunset };
		},
		getPosition,
	},
	moon: { findEvents: getMoonTimes, getPosition: getMoonPosition },
};

/** Almanacs publish the nearest minute, whereas clock formatting truncates. */
export function roundToMinute(time: Date): Timestamp {
	return Math.round(time.getTime() / MINUTE_MS) * MINUTE_MS;
}

export function getRiseAndSet(
	bodyName: keyof typeof BODIES,
	{ lat, lon }: Position,
	date: CalendarDate,
	timeZone: TimeZone,
): RiseAndSet {
	const body = BODIES[bodyName];
	const noon = toTimestamp(date, NOON_MINUTE, timeZone);
	// A day with a daylight-saving change is not 24 hours long, so both of its offsets are searched.
	const offsetsMin = new Set(
		[noon - DAY_MS, noon + DAY_MS].map((time) => timeZone.getOffsetMin(time)),
	);
	const results = [...offsetsMin].map((offsetMin) =>
		body.findEvents(new Date(noon), lat, lon, offsetMin),
	);
	const findEvent = (eventName: "rise" | "set") => {
		const eventTime = results
			.map((result) => result[eventName])
			.find((time) => time && toCalendarDate(time.getTime(), timeZone) === date);
		return eventTime ? roundToMinute(eventTime) : null;
	};

	const rise = findEvent("rise");
	const set = findEvent("set");
	if (rise !== null || set !== null) return { rise, set, allDay: null };
	const { altitude } = body.getPosition(new Date(noon), lat, lon);
	return { rise, set, allDay: altitude > HORIZON_ALTITUDE_DEG ? "up" : "down" };
}
