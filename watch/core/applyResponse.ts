import { reduceAlerts } from "@/aviation/minimums/alerts";
import {
	decodeMetarReply,
	decodeTafReply,
	WeatherReplyError,
	type ReportReply,
	type ReportRequest,
} from "@/aviation/weather/replies";
import { mergeMetars, mergeTaf } from "@/aviation/weather/stationWeather";
import { createEffects } from "./effects";
import type { Environment, FetchResponse } from "./protocol";
import { getDisplayOptions, getPrimaryStatus, type Transition, type WatchState } from "./state";
import { getRequestIds } from "./weatherRequests";

/** Returns null for a failed request, and no reports only when the service says there are none. */
function readReports<Report>(
	{ status, body }: FetchResponse,
	decodeReply: (body: string, request: ReportRequest) => ReportReply<Report>,
	request: ReportRequest,
): Report[] | null {
	if (status === 204) return [];
	if (status !== 200 || body === "") return null;
	try {
		const { reports, unreadableStations } = decodeReply(body, request);
		return unreadableStations.length === 0 ? reports : null;
	} catch (error) {
		if (error instanceof WeatherReplyError) return null;
		throw error;
	}
}

function checkAlerts(state: WatchState, environment: Environment): Transition {
	const { now, device } = environment;
	const status = getPrimaryStatus(state, now);
	// An alert that the watch cannot show must not count as told, or the phone would stay silent.
	if (status === null || !state.configuration.areAlertsOn || !device.canNotify) return { state };
	const alerts = reduceAlerts(state.alertState, {
		status,
		now,
		options: getDisplayOptions(state, environment),
		device: "watch",
		isPhoneReachable: device.isPhoneReachable,
	});
	const nextState = { ...state, alertState: alerts.state };
	return { state: nextState, effects: createEffects(nextState, alerts.commands, now) };
}

export function applyResponse(
	state: WatchState,
	response: FetchResponse,
	environment: Environment,
): Transition {
	const station = state.configuration.primary?.airport.station;
	if (!station) return { state };
	const { now } = environment;
	const request = { stations: [station], now };
	const requestIds = getRequestIds(station);

	if (response.requestId === requestIds.metar) {
		const metars = readReports(response, decodeMetarReply, request);
		if (metars === null) return { state: { ...state, lastFailureAt: now } };
		const weather = mergeMetars(state.weather, station, metars, now);
		return checkAlerts({ ...state, weather, lastFailureAt: null }, environment);
	}
	if (response.requestId === requestIds.taf) {
		const tafs = readReports(response, decodeTafReply, request);
		if (tafs === null) return { state };
		const [latestTaf = null] = tafs.sort((first, second) => second.issuedAt - first.issuedAt);
		return { state: { ...state, weather: mergeTaf(state.weather, station, latestTaf, now) } };
	}
	return { state };
}
