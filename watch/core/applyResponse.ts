import { findMaxBy } from "@/aviation/weather/ranking";
import {
	decodeMetarReply,
	decodeTafReply,
	WeatherReplyError,
	type ReportReply,
	type ReportRequest,
} from "@/aviation/weather/replies";
import { findResponseFailure } from "@/aviation/weather/response";
import { getNextBackoff } from "@/aviation/weather/responseBackoff";
import { mergeMetars, mergeTaf } from "@/aviation/weather/stationWeather";
import { checkAlerts } from "./alerts";
import type { Environment, FetchResponse } from "./protocol";
import type { Transition, WatchState } from "./state";
import { getRequestIds, REPORT_TYPES } from "./weatherRequests";

/** Returns null for a failed request, and no reports only when the service says there are none. */
function readReports<Report>(
	{ status, date, body }: FetchResponse,
	decodeReply: (body: string, request: ReportRequest) => ReportReply<Report>,
	request: ReportRequest,
): Report[] | null {
	if (status === undefined || findResponseFailure({ status, date, body }, request.now)) return null;
	try {
		const { reports, unreadableStations } = decodeReply(body, request);
		return unreadableStations.length === 0 ? reports : null;
	} catch (error) {
		if (error instanceof WeatherReplyError) return null;
		throw error;
	}
}

export function applyResponse(
	previous: WatchState,
	response: FetchResponse,
	environment: Environment,
): Transition {
	const station = previous.configuration.primary?.airport.station;
	if (!station) return { state: previous };
	const reportType = REPORT_TYPES.find(
		(type) => getRequestIds(station)[type] === response.requestId,
	);
	if (!reportType) return { state: previous };

	const { now } = environment;
	const request = { stations: [station], now };
	const backoffs = { ...previous.backoffs };
	if (response.status !== undefined) {
		backoffs[reportType] = getNextBackoff(backoffs[reportType], response.status, now);
	}
	const state = { ...previous, backoffs };

	if (reportType === "metar") {
		const metars = readReports(response, decodeMetarReply, request);
		if (metars === null) return { state: { ...state, lastFailureAt: now } };
		const weather = mergeMetars(state.weather, station, metars, now);
		return checkAlerts({ ...state, weather, lastFailureAt: null }, environment);
	}
	const tafs = readReports(response, decodeTafReply, request);
	if (tafs === null) return { state };
	const latestTaf = findMaxBy(tafs, (taf) => taf.issuedAt) ?? null;
	return { state: { ...state, weather: mergeTaf(state.weather, station, latestTaf, now) } };
}
