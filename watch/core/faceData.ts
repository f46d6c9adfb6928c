// Selects the data of a page or complication, or the reason why there is none.
import type { AirportStatus } from "@/aviation/airportStatus";
import { formatMissingForecast, formatMissingReport } from "@/aviation/airportStatusText";
import type { Airport } from "@/aviation/airports/types";
import { getCurrencyStatuses } from "@/aviation/currency/statuses";
import type { CurrencyStatus } from "@/aviation/currency/types";
import { getTafTimeline, type TafTimeline } from "@/aviation/weather/timeline";
import type { Metar } from "@/aviation/weather/types";
import type { DisplayOptions } from "@/utils/displayOptions";
import { DASH } from "@/utils/text";
import { toCalendarDate, type Timestamp } from "@/utils/time";
import { getPrimaryStatus, type WatchState } from "./state";

export interface FaceContext {
	state: WatchState;
	now: Timestamp;
	options: DisplayOptions;
	canNotify: boolean;
}

export interface EmptyState {
	isEmpty: true;
	/** For a circular or corner slot. */
	shortText: string;
	text: string;
	airportCode?: string;
	hint?: string;
}

export type DataSelector<Data extends FaceContext> = (context: FaceContext) => Data | EmptyState;

export const NOT_SYNCED: EmptyState = {
	isEmpty: true,
	shortText: "Set up",
	text: "Not set up",
	hint: "Open Tiedown on your iPhone",
};

const NO_AIRPORT: EmptyState = {
	...NOT_SYNCED,
	text: "No airport",
	hint: "Choose one on your iPhone",
};

export const CURRENCY_HIDDEN: EmptyState = {
	isEmpty: true,
	shortText: "Hidden",
	text: "Currency hidden",
	hint: "Show it on your iPhone",
};

export interface AirportData extends FaceContext {
	airport: Airport;
}

export const selectAirportData: DataSelector<AirportData> = (context) => {
	const { primary } = context.state.configuration;
	return primary ? { ...context, airport: primary.airport } : NO_AIRPORT;
};

export interface MetarData extends FaceContext {
	status: AirportStatus;
	metar: Metar;
}

export const selectMetarData: DataSelector<MetarData> = (context) => {
	const status = getPrimaryStatus(context.state, context.now);
	if (status === null) return NO_AIRPORT;
	if (status.metar) return { ...context, status, metar: status.metar };
	const isUnreported = status.reportState === "noReport";
	return {
		isEmpty: true,
		shortText: isUnreported ? "No wx" : DASH,
		text: formatMissingReport(status),
		airportCode: status.airport.code,
		hint: isUnreported ? "See nearby on your iPhone" : "Check your connection",
	};
};

export interface ForecastData extends AirportData {
	timeline: TafTimeline;
}

export const selectForecastData: DataSelector<ForecastData> = (context) => {
	const status = getPrimaryStatus(context.state, context.now);
	if (status === null) return NO_AIRPORT;
	const { airport, taf } = status;
	const timeline = getTafTimeline(taf, context.now);
	if (timeline) return { ...context, airport, timeline };
	const text = formatMissingForecast(status);
	return { isEmpty: true, shortText: DASH, text, airportCode: airport.code };
};

export interface CurrencyData extends FaceContext {
	statuses: CurrencyStatus[];
}

export const selectCurrencyData: DataSelector<CurrencyData> = (context) => {
	const { logCache, configuration } = context.state;
	const statuses = getCurrencyStatuses(
		logCache.summary,
		toCalendarDate(context.now, context.options.deviceTimeZone),
		configuration.ifrAnswer,
		configuration.hiddenCurrencyKeys,
	);
	return statuses.length > 0 ? { ...context, statuses } : CURRENCY_HIDDEN;
};
