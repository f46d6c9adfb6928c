import { getTimes } from "suncalc";
import { DAY_MS, HOUR_MS, type Timestamp } from "@/utils/time";
import type { Position } from "../airports/types";
import { roundToMinute } from "./riseAndSet";

const SEARCHED_DAY_OFFSETS = [-2, -1, 0, 1, 2, 3];

/** From an hour after sunset to an hour before the following sunrise (14 CFR 61.57(b)). */
export interface NightPeriod {
	/** Null in polar night, when the period began more than a day ago. */
	start: Timestamp | null;
	/** Null in polar night, when more than a day of the period remains. */
	end: Timestamp | null;
}

/** The intervals from sunset to sunrise around `now`. A bound beyond the searched days is infinite. */
function listSunDownIntervals({ lat, lon }: Position, now: Timestamp) {
	const solarDays = SEARCHED_DAY_OFFSETS.map((dayOffset) =>
		getTimes(new Date(now + dayOffset * DAY_MS), lat, lon),
	);
	const intervals: { sunsetAt: number; sunriseAt: number }[] = [];
	let sunsetAt = -Infinity;
	for (const { sunrise, sunset } of solarDays) {
		if (sunrise) intervals.push({ sunsetAt, sunriseAt: roundToMinute(sunrise) });
		if (sunset) sunsetAt = roundToMinute(sunset);
	}
	const lastDay = solarDays.at(-1)!;
	if (lastDay.sunset || lastDay.alwaysDown) intervals.push({ sunsetAt, sunriseAt: Infinity });
	return intervals;
}

/**
 * The period in progress at `now`, or else the next one. Null when none starts within a day,
 * because the sun stays up or is down for two hours or less.
 */
export function getNightPeriod(position: Position, now: Timestamp): NightPeriod | null {
	const period = listSunDownIntervals(position, now)
		.map(({ sunsetAt, sunriseAt }) => ({ start: sunsetAt + HOUR_MS, end: sunriseAt - HOUR_MS }))
		.find(({ start, end }) => start < end && now < end && start < now + DAY_MS);
	if (!period) return null;
	const { start, end } = period;
	return {
		start: now - start > DAY_MS ? null : start,
		end: end - Math.max(start, now) > DAY_MS ? null : end,
	};
}
