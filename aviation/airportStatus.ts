import type { Timestamp } from "@/utils/time";
import { isStationAtAirport } from "./airports/nearby";
import type { Airport } from "./airports/types";
import { checkMinimums, UNKNOWN_CHECK, type MinimumsCheck } from "./minimums/check";
import type { Minimums } from "./minimums/minimums";
import { getAltimeterTrend, type AltimeterTrend } from "./weather/altimeterTrend";
import { getDensityAltitudeFt } from "./weather/densityAltitude";
import { getRemainingPeriods } from "./weather/forecast";
import { isStale } from "./weather/freshness";
import { findHazards, type Hazard } from "./weather/hazards";
import { findActiveRunway, type ActiveRunway } from "./weather/runwayWind";
import type { FlightCategory, Metar, StationWeather, Taf } from "./weather/types";

/**
 * "unchecked": no request has succeeded yet. "noReport": the service has no METAR for this
 * airport, or the airport has no station id to ask for.
 */
export type ReportState = "unchecked" | "noReport" | "stale" | "fresh";

export interface AirportStatusInput {
	airport: Airport;
	weather: StationWeather | null | undefined;
	minimums: Minimums;
	now: Timestamp;
}

/** Null means unknown or absent. A stale report keeps its values but is not checked. */
export interface AirportStatus {
	airport: Airport;
	minimums: Minimums;
	reportState: ReportState;
	/** When the service last answered a METAR request. */
	checkedAt: Timestamp | null;
	metar: Metar | null;
	/** Newest first, starting with `metar`. */
	history: Metar[];
	/** Null when the TAF is absent, cancelled or expired. */
	taf: Taf | null;
	/** False until the service has answered a TAF request. */
	isTafChecked: boolean;
	category: FlightCategory | null;
	activeRunway: ActiveRunway | null;
	elevationFt: number | null;
	densityAltitudeFt: number | null;
	altimeterTrend: AltimeterTrend | null;
	hazards: Hazard[];
	minimumsCheck: MinimumsCheck;
}

function isOwnReport({ station, position }: Metar | Taf, airport: Airport): boolean {
	if (station !== airport.station) return false;
	return position === null || isStationAtAirport(position, airport);
}

function getReportState(metar: Metar | null, isChecked: boolean, now: Timestamp): ReportState {
	if (metar === null) return isChecked ? "noReport" : "unchecked";
	return isStale(metar, now) ? "stale" : "fresh";
}

/** Builds an airport's whole picture, except for `getTafTimeline` and `getOutlook`. */
export function getAirportStatus(input: AirportStatusInput): AirportStatus {
	const { airport, minimums, now } = input;
	const weather = input.weather?.station === airport.station ? input.weather : null;
	const history = weather?.metars.filter((report) => isOwnReport(report, airport)) ?? [];
	const metar = history[0] ?? null;
	const ownTaf = weather?.taf && isOwnReport(weather.taf, airport) ? weather.taf : null;

	const hasNoStation = airport.station === null;
	const checkedAt = weather?.metarCheckedAt ?? null;
	const reportState = getReportState(metar, hasNoStation || checkedAt !== null, now);
	const activeRunway = metar && findActiveRunway(airport.runways, metar.wind);
	const elevationFt = airport.elevationFt ?? metar?.stationElevationFt ?? null;
	return {
		airport,
		minimums,
		reportState,
		checkedAt,
		metar,
		history,
		taf: getRemainingPeriods(ownTaf, now).length > 0 ? ownTaf : null,
		isTafChecked: hasNoStation || (weather?.tafCheckedAt ?? null) !== null,
		category: metar?.category ?? null,
		activeRunway,
		elevationFt,
		densityAltitudeFt: metar && getDensityAltitudeFt(elevationFt, metar),
		altimeterTrend: getAltimeterTrend(history),
		hazards: findHazards(metar?.weatherCodes ?? []),
		minimumsCheck:
			metar && reportState === "fresh"
				? checkMinimums(metar, activeRunway, minimums)
				: UNKNOWN_CHECK,
	};
}

/** True when the service's last answer had no fresh report. A failed request proves nothing. */
export function isNotReporting({ reportState, metar, checkedAt }: AirportStatus): boolean {
	if (metar === null || checkedAt === null) return reportState === "noReport";
	return isStale(metar, checkedAt);
}
