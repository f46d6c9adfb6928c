import type { DisplayOptions } from "@/utils/displayOptions";
import type { Timestamp } from "@/utils/time";
import { formatDayAndTime, getForeignZoneName } from "@/utils/timeText";

/** A time inside a sentence: "15:00", or "Sat 15:00 MST" on another day in another zone. */
export function formatZonedTime(
	timestamp: Timestamp,
	now: Timestamp,
	options: DisplayOptions,
): string {
	const time = formatDayAndTime(timestamp, now, options);
	const zoneName = getForeignZoneName(timestamp, options);
	return zoneName ? `${time} ${zoneName}` : time;
}
