import {
	buildMetarPath,
	buildTafPath,
	MIN_REQUEST_INTERVAL_MS,
	WEATHER_BASE_URL,
	WEATHER_TIMEOUT_MS,
	WEATHER_USER_AGENT,
} from "@/aviation/weather/api";
import { isInFuture } from "@/aviation/weather/freshness";
import { isBackingOff } from "@/aviation/weather/responseBackoff";
import { METAR_HISTORY_HOURS } from "@/aviation/weather/stationWeather";
import { MINUTE_MS, type Timestamp } from "@/utils/time";
import type { Environment, FetchRequest } from "./protocol";
import type { Transition, WatchState } from "./state";

/** Without it, a tick that comes seconds before the interval ends would double the interval. */
const TICK_TOLERANCE_MS = MINUTE_MS;
/** The time that a running phone app gets to refresh and send its snapshot. */
const PHONE_GRACE_MS = 2 * MINUTE_MS;

export const REPORT_TYPES = ["metar", "taf"] as const;

type ReportType = (typeof REPORT_TYPES)[number];

/** A request's id is its path, so a late response for a previous airport matches neither. */
export function getRequestIds(station: string) {
	return { metar: buildMetarPath([station], METAR_HISTORY_HOURS), taf: buildTafPath([station]) };
}

function createRequest(path: string): FetchRequest {
	return {
		id: path,
		url: WEATHER_BASE_URL + path,
		headers: { "User-Agent": WEATHER_USER_AGENT },
		timeoutMs: WEATHER_TIMEOUT_MS,
	};
}

function isRequestDue(
	state: WatchState,
	reportType: ReportType,
	{ now, device }: Environment,
): boolean {
	const isWithin = (time: Timestamp | null | undefined, durationMs: number) =>
		typeof time === "number" && now - time < durationMs && !isInFuture(time, now);
	if (isWithin(state.lastRequestAt, MIN_REQUEST_INTERVAL_MS)) return false;
	if (isBackingOff(state.backoffs[reportType], now)) return false;

	const intervalMs = state.configuration.refreshIntervalMin * MINUTE_MS;
	const phoneIntervalMs = intervalMs + PHONE_GRACE_MS;
	// A reachable phone whose app is suspended sends nothing, so it gets no grace.
	const isPhoneActive = device.isPhoneReachable && isWithin(state.snapshotSentAt, phoneIntervalMs);
	const maxAgeMs = isPhoneActive ? phoneIntervalMs : intervalMs - TICK_TOLERANCE_MS;
	return !isWithin(state.weather?.[`${reportType}CheckedAt`], maxAgeMs);
}

export function requestWeatherIfDue(state: WatchState, environment: Environment): Transition {
	const station = state.configuration.primary?.airport.station;
	const dueTypes = REPORT_TYPES.filter((type) => isRequestDue(state, type, environment));
	if (!station || dueTypes.length === 0) return { state };
	return {
		state: { ...state, lastRequestAt: environment.now },
		requests: dueTypes.map((type) => createRequest(getRequestIds(station)[type])),
	};
}
