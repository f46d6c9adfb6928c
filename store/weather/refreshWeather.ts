import { MIN_REQUEST_INTERVAL_MS } from "@/aviation/weather/api";
import { findMaxBy } from "@/aviation/weather/ranking";
import { mergeMetars, mergeTaf, METAR_HISTORY_HOURS } from "@/aviation/weather/stationWeather";
import { classifyWeatherError, type Reports, type WeatherService } from "@/services/weatherService";
import { HOUR_MS, type Timestamp } from "@/utils/time";
import { deviceChanged } from "../device/deviceSlice";
import { selectFavoriteStations } from "../favorites/favoritesSlice";
import type { StoreListener } from "../listeners";
import type { AppThunk, RootState } from "../types";
import { requestFinished, requestStarted, type RequestType } from "./refreshSlice";
import { storeWeather } from "./storeWeather";
import { selectWeatherByStation, type StoredWeather } from "./weatherSlice";

/** Covers reports that reach the service late. */
const HISTORY_OVERLAP_HOURS = 1;

interface ReportSource<Report> {
	requestType: RequestType;
	fetchReports(weather: WeatherService, stations: string[]): Promise<Reports<Report>>;
	mergeReports(
		previous: StoredWeather | undefined,
		station: string,
		reports: Report[],
		now: Timestamp,
	): StoredWeather;
}

function isRequestDue(
	state: RootState,
	requestType: RequestType,
	station: string,
	now: Timestamp,
): boolean {
	if (state.refresh.loadingStations[requestType].includes(station)) return false;
	const checkedAt = selectWeatherByStation(state).get(station)?.[`${requestType}CheckedAt`] ?? 0;
	return Math.abs(now - checkedAt) >= MIN_REQUEST_INTERVAL_MS;
}

function requestReports<Report extends { station: string }>(
	stations: string[],
	{ requestType, fetchReports, mergeReports }: ReportSource<Report>,
): AppThunk<Promise<void>> {
	return async (dispatch, getState, { services: { clock, weather } }) => {
		if (stations.length === 0) return;
		dispatch(requestStarted({ requestType, stations }));

		let reply: Reports<Report>;
		try {
			reply = await fetchReports(weather, stations);
		} catch (error) {
			dispatch(
				requestFinished({
					requestType,
					stations,
					failedStations: stations,
					failure: classifyWeatherError(error),
				}),
			);
			return;
		}

		const now = clock.getTime();
		const storedWeather = selectWeatherByStation(getState());
		const answeredStations = stations.filter(
			(station) => !reply.unreadableStations.includes(station),
		);
		const updates = answeredStations.map((station) => {
			const reports = reply.reports.filter((report) => report.station === station);
			return mergeReports(storedWeather.get(station), station, reports, now);
		});
		// Android can report a working network as unreachable.
		dispatch(deviceChanged({ now, isOnline: true }));
		dispatch(storeWeather(updates));
		dispatch(
			requestFinished({
				requestType,
				stations,
				failedStations: reply.unreadableStations,
				failure: "unreadable",
			}),
		);
	};
}

/** Resolves once every station has an outcome, including those that were already loading. */
function refreshReports<Report extends { station: string }>(
	stations: readonly string[],
	source: ReportSource<Report>,
): AppThunk<Promise<void>> {
	return async (dispatch, getState, { services: { clock }, weatherRequests }) => {
		const getRequestKey = (station: string) => `${source.requestType}/${station}`;
		const dueStations = [...new Set(stations)].filter((station) =>
			isRequestDue(getState(), source.requestType, station, clock.getTime()),
		);
		const request = dispatch(requestReports(dueStations, source));
		for (const station of dueStations) weatherRequests.set(getRequestKey(station), request);
		await Promise.all(stations.map((station) => weatherRequests.get(getRequestKey(station))));
	};
}

/** Fetches only what a METAR card needs. */
export function refreshMetars(stations: readonly string[]): AppThunk<Promise<void>> {
	return refreshReports(stations, {
		requestType: "metar",
		fetchReports: (weather, dueStations) => weather.fetchMetars(dueStations),
		mergeReports: mergeMetars,
	});
}

function refreshHistory(
	stations: readonly string[],
	historyHours: number,
): AppThunk<Promise<void>> {
	return refreshReports(stations, {
		requestType: "history",
		fetchReports: (weather, dueStations) => weather.fetchMetars(dueStations, historyHours),
		mergeReports: (previous, station, metars, now) => ({
			...mergeMetars(previous, station, metars, now),
			historyCheckedAt: now,
		}),
	});
}

function refreshTafs(stations: readonly string[]): AppThunk<Promise<void>> {
	return refreshReports(stations, {
		requestType: "taf",
		fetchReports: (weather, dueStations) => weather.fetchTafs(dueStations),
		mergeReports: (previous, station, tafs, now) =>
			mergeTaf(previous, station, findMaxBy(tafs, (taf) => taf.issuedAt) ?? null, now),
	});
}

function getMissingHistoryHours(weather: StoredWeather | undefined, now: Timestamp): number {
	const gapHours = Math.ceil(Math.abs(now - (weather?.historyCheckedAt ?? 0)) / HOUR_MS);
	return Math.min(gapHours + HISTORY_OVERLAP_HOURS, METAR_HISTORY_HOURS);
}

/** Refreshes METARs with their history, and TAFs. */
export function refreshWeather(stations: readonly string[]): AppThunk<Promise<void>> {
	return async (dispatch, getState, { services: { clock } }) => {
		const storedWeather = selectWeatherByStation(getState());
		const historyHours = Math.max(
			...stations.map((station) =>
				getMissingHistoryHours(storedWeather.get(station), clock.getTime()),
			),
		);
		await Promise.all([
			dispatch(refreshHistory(stations, historyHours)),
			dispatch(refreshTafs(stations)),
		]);
	};
}

export function refreshFavorites(): AppThunk<Promise<void>> {
	return (dispatch, getState) => dispatch(refreshWeather(selectFavoriteStations(getState())));
}

export const refreshListener: StoreListener = {
	selectInputs: (state) => [state.refresh.cycleCount, ...selectFavoriteStations(state)],
	effect: refreshFavorites(),
};
