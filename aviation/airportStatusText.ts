import type { DisplayOptions } from "@/utils/displayOptions";
import { formatCount } from "@/utils/text";
import type { Timestamp } from "@/utils/time";
import { formatAge } from "@/utils/timeText";
import type { AirportStatus } from "./airportStatus";
import { speakConditions } from "./weather/text/conditions";
import { NO_FORECAST_TEXT } from "./weather/text/forecast";

/** Shown when `status.metar` is null. "No weather reported" is never said of a failed request. */
export function formatMissingReport({ reportState }: AirportStatus): string {
	return reportState === "noReport" ? "No weather reported" : "Weather not loaded";
}

/** Shown when `status.taf` is null. */
export function formatMissingForecast({ isTafChecked }: AirportStatus): string {
	return isTafChecked ? NO_FORECAST_TEXT : "Forecast not loaded";
}

/** Returns "1 hour 35 minutes ago". */
function speakAge(timestamp: Timestamp, now: Timestamp): string {
	return formatAge(timestamp, now).replace(
		/(\d+) (h|min)\b/g,
		(_match, count: string, unit: string) =>
			formatCount(Number(count), unit === "h" ? "hour" : "minute"),
	);
}

/** The airport's weather in one sentence. Staleness comes before any value. */
export function speakAirportStatus(
	status: AirportStatus,
	now: Timestamp,
	options: DisplayOptions,
): string {
	const { airport, metar, reportState } = status;
	if (metar === null) return `${airport.code}, ${formatMissingReport(status).toLowerCase()}`;
	const subject = reportState === "stale" ? `${airport.code}, stale report` : airport.code;
	return `${subject}, ${speakConditions(metar, options)}, observed ${speakAge(metar.observedAt, now)}`;
}
