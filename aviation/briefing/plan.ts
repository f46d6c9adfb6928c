import * as v from "valibot";
import { getAirportStatus, type AirportStatusInput } from "@/aviation/airportStatus";
import type { ScheduledNotification } from "@/aviation/notification";
import { addCalendarDays, getWeekday } from "@/utils/calendar";
import type { DisplayOptions } from "@/utils/displayOptions";
import { DAY_MS, toCalendarDate, toTimestamp, type Timestamp } from "@/utils/time";
import { createBriefingContent } from "./content";
import type { BriefingSchedule } from "./schedule";

/** An id is this prefix followed by the briefing's local date. */
const BRIEFING_ID_PREFIX = "briefing-";

/** iOS keeps 64 pending notifications, of which currency reminders take up to 28. */
const MAX_BRIEFING_COUNT = 28;
const MAX_DAYS_AHEAD = MAX_BRIEFING_COUNT * 7;
/** A local date lasts 50 hours across all time zones. */
const RECORD_RETENTION_MS = 3 * DAY_MS;

/** The briefings that were scheduled. One whose time has passed counts as delivered. */
export const briefingRecordsSchema = v.array(v.object({ id: v.string(), deliverAt: v.number() }));

export type BriefingRecord = v.InferOutput<typeof briefingRecordsSchema>[number];

export interface BriefingInput extends AirportStatusInput {
	schedule: BriefingSchedule;
	/** The last result of `recordBriefings`; empty at first. */
	records: readonly BriefingRecord[];
	tailNumber: string | null;
	options: DisplayOptions;
}

function getDeliveredRecords(records: readonly BriefingRecord[], now: Timestamp): BriefingRecord[] {
	return records.filter(
		({ deliverAt }) => deliverAt <= now && deliverAt > now - RECORD_RETENTION_MS,
	);
}

/** The briefings that should be pending at `now`, at most one per date in the device's zone. */
export function planBriefings(input: BriefingInput): ScheduledNotification[] {
	const { schedule, records, tailNumber, options, now } = input;
	const deliveredIds = getDeliveredRecords(records, now).map(({ id }) => id);
	const today = toCalendarDate(now, options.deviceTimeZone);
	const briefings: ScheduledNotification[] = [];
	if (schedule.weekdays.length === 0) return briefings;

	for (let dayOffset = 0; dayOffset <= MAX_DAYS_AHEAD; dayOffset++) {
		const date = addCalendarDays(today, dayOffset);
		const id = `${BRIEFING_ID_PREFIX}${date}`;
		if (!schedule.weekdays.includes(getWeekday(date)) || deliveredIds.includes(id)) continue;
		const deliverAt = toTimestamp(date, schedule.minuteOfDay, options.deviceTimeZone);
		if (deliverAt <= now) continue;

		const status = getAirportStatus({ ...input, now: deliverAt });
		const content = createBriefingContent({ status, deliverAt, options }, tailNumber);
		briefings.push({ id, deliverAt, content });
		if (briefings.length === MAX_BRIEFING_COUNT) break;
	}
	return briefings;
}

/** The records to store once `planned` has replaced the pending briefings. */
export function recordBriefings(
	records: readonly BriefingRecord[],
	planned: readonly ScheduledNotification[],
	now: Timestamp,
): BriefingRecord[] {
	return [
		...getDeliveredRecords(records, now),
		...planned.map(({ id, deliverAt }) => ({ id, deliverAt })),
	];
}
