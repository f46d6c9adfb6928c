import { formatCalendarDate, getMonthEndAfter, type CalendarDate } from "@/utils/calendar";
import { capitalizeFirst, formatCount, joinDetails } from "@/utils/text";
import { getValidMonths } from "./anchors";
import { isLandingKey, type LandingKey } from "./items";
import { ENTRY_TYPE_HINTS } from "./labels";
import type { LogEntryDraft } from "./logEntry";
import { describeTasks } from "./taskText";

/** Returns "28 Dec 2026". */
export function formatEntryDate(date: CalendarDate): string {
	return formatCalendarDate(date, "d MMM yyyy");
}

function describeLandings(key: LandingKey, { count, takeoffs }: LogEntryDraft): string {
	return joinDetails([
		describeTasks(key, { takeoffs, landings: count }),
		takeoffs === 0 && "No takeoff",
		count === 0 && "No landing",
	]);
}

function describeInstrumentFlight({ count, holding, interceptTrack }: LogEntryDraft): string {
	const tasks = { approaches: count, holds: Number(holding), tracking: Number(interceptTrack) };
	return capitalizeFirst(describeTasks("ifr", tasks)) || "No approach, hold or tracking";
}

function describeValidity(entry: LogEntryDraft): string {
	const validMonths = getValidMonths(entry);
	if (validMonths === null) return "No length entered";
	const expiresOn = getMonthEndAfter(entry.date, validMonths);
	return `${formatCount(validMonths, "month")}, through ${formatEntryDate(expiresOn)}`;
}

/** Returns the line beneath the type's label in the log: "2 approaches and a hold". */
export function describeEntry(entry: LogEntryDraft): string {
	if (isLandingKey(entry.type)) return describeLandings(entry.type, entry);
	if (entry.type === "instrument") return describeInstrumentFlight(entry);
	return entry.type === "ipc" ? ENTRY_TYPE_HINTS.ipc : describeValidity(entry);
}
