import type { Airport } from "@/aviation/airports/types";
import { createIfrAnswer } from "@/aviation/currency/ifrQuestion";
import type { LogEntryDraft } from "@/aviation/currency/logEntry";
import { summarizeLog } from "@/aviation/currency/summary";
import { INITIAL_ALERT_STATE } from "@/aviation/minimums/alertState";
import type { Minimums } from "@/aviation/minimums/minimums";
import type { StationWeather } from "@/aviation/weather/types";
import { getTimeZone } from "@/utils/intlTimeZone";
import { toCalendarDate, type Timestamp } from "@/utils/time";
import { encodeLog } from "@/watch/core/sync/logCodec";
import type { Snapshot } from "@/watch/core/sync/messages";
import { createTimeZoneTable } from "@/watch/core/sync/timeZoneTable";

interface SampleSnapshotInput {
	now: Timestamp;
	airport: Airport | null;
	weather: StationWeather | null;
	minimums: Minimums;
	entries: readonly LogEntryDraft[];
}

/** A snapshot with default settings, alerts on and the IFR question answered yes. */
export function createSampleSnapshot({
	now,
	airport,
	weather,
	minimums,
	entries,
}: SampleSnapshotInput): Snapshot {
	const timeZone = getTimeZone(airport?.timeZoneId ?? "UTC");
	return {
		version: now,
		sentAt: now,
		weather,
		alertState: INITIAL_ALERT_STATE,
		configuration: {
			display: {
				windUnit: "kt",
				pressureUnit: "inHg",
				timeDisplay: "local",
				uses24HourClock: true,
			},
			refreshIntervalMin: 15,
			favoriteIdents: airport ? [airport.ident] : [],
			primary: airport && { airport, timeZone: createTimeZoneTable(timeZone, now) },
			minimums,
			areAlertsOn: true,
			encodedLog: encodeLog(entries),
			ifrAnswer: createIfrAnswer(summarizeLog(entries, toCalendarDate(now, timeZone)), true),
			hiddenCurrencyKeys: [],
		},
	};
}
