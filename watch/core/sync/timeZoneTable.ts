import * as v from "valibot";
import { DAY_MS, UTC_TIME_ZONE, type Timestamp, type TimeZone } from "@/utils/time";
import { findChangeTimes } from "../changeTimes";

/** Shorter than the shortest period between two offset changes, which is Morocco's Ramadan. */
const SAMPLE_INTERVAL_MS = 21 * DAY_MS;
/** Reaches more than a year ahead. */
const SAMPLE_COUNT = 19;

/** A time zone as data, because QuickJS has no zone database. */
export const timeZoneTableSchema = v.object({
	/** Sorted by `startsAt`. */
	periods: v.array(
		v.object({
			startsAt: v.number(),
			offsetMin: v.pipe(v.number(), v.minValue(-24 * 60), v.maxValue(24 * 60)),
			abbreviation: v.string(),
		}),
	),
	endsAt: v.number(),
});

export type TimeZoneTable = v.InferOutput<typeof timeZoneTableSchema>;

export function createTimeZoneTable(timeZone: TimeZone, now: Timestamp): TimeZoneTable {
	const createPeriod = (startsAt: Timestamp) => ({
		startsAt,
		offsetMin: timeZone.getOffsetMin(startsAt),
		abbreviation: timeZone.getAbbreviation(startsAt),
	});
	const startsAt = Math.floor(now / DAY_MS) * DAY_MS - SAMPLE_INTERVAL_MS;
	const endsAt = startsAt + SAMPLE_COUNT * SAMPLE_INTERVAL_MS;
	const periods = [createPeriod(startsAt)];
	for (let time = startsAt; time < endsAt; time += SAMPLE_INTERVAL_MS) {
		const transitions = findChangeTimes(timeZone.getOffsetMin, time, time + SAMPLE_INTERVAL_MS);
		periods.push(...transitions.map(createPeriod));
	}
	return { periods, endsAt };
}

/** Outside the table the zone is UTC, which faces then name beside their times. */
export function restoreTimeZone({ periods, endsAt }: TimeZoneTable): TimeZone {
	const findPeriod = (time: Timestamp) =>
		time < endsAt ? periods.findLast(({ startsAt }) => startsAt <= time) : undefined;
	return {
		getOffsetMin: (time) => findPeriod(time)?.offsetMin ?? UTC_TIME_ZONE.getOffsetMin(time),
		getAbbreviation: (time) =>
			findPeriod(time)?.abbreviation ?? UTC_TIME_ZONE.getAbbreviation(time),
	};
}
