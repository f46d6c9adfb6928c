import { summarizeLog } from "@/aviation/currency/summary";
import { toCalendarDate } from "@/utils/time";
import type { Environment } from "./protocol";
import type { WatchState } from "./state";
import { decodeLog } from "./sync/logCodec";
import { restoreTimeZone } from "./sync/timeZoneTable";

/** Summarizes a log once a day at most. Returns null when `encodedLog` is damaged. */
export function getLogCache(
	state: WatchState | null,
	encodedLog: string,
	{ now, timeZone }: Environment,
): WatchState["logCache"] | null {
	const date = toCalendarDate(now, restoreTimeZone(timeZone));
	if (state?.logCache.date === date && state.configuration.encodedLog === encodedLog) {
		return state.logCache;
	}
	const entries = decodeLog(encodedLog);
	return entries && { date, summary: summarizeLog(entries, date) };
}
