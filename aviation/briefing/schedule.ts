import * as v from "valibot";

const MINUTES_PER_DAY = 24 * 60;

export const briefingScheduleSchema = v.object({
	/** Wall-clock time in the device's zone. */
	minuteOfDay: v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(MINUTES_PER_DAY - 1)),
	/** 0 for Sunday through 6 for Saturday. The briefing is off while this is empty. */
	weekdays: v.array(v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(6))),
});

export type BriefingSchedule = v.InferOutput<typeof briefingScheduleSchema>;

export const DEFAULT_BRIEFING_SCHEDULE: BriefingSchedule = { minuteOfDay: 7 * 60, weekdays: [] };
