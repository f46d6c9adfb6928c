import { findMaxBy } from "@/aviation/weather/ranking";
import { mergeMetars, mergeTaf, METAR_HISTORY_HOURS } from "@/aviation/weather/stationWeather";
import type { StationWeather } from "@/aviation/weather/types";
import { classifyWeatherError, type Reports } from "@/services/weatherService";
import { HOUR_MS, MINUTE_MS, type Timestamp } from "@/utils/time";
import { deviceChanged } from "../device/deviceSlice";
import { selectFavoriteStations } from "../favorites/favoritesSlice";
import type { StoreListener } from "../listeners";
import type { AppThunk, RootState } from "../types";
import { requestStatusChanged, selectRequestStatus, type ReportType } from "./refreshSlice";
import { storeWeather } from "./storeWeather";
import { selectWeatherByStation } from "./weatherSlice";

/** The service allows one request per resource per minute. */
const MIN_REQUEST_INTERVAL_MS = MINUTE_MS;
/** Covers reports that reach the service late. */
const HISTORY_OVERLAP_HOURS = 1;

interface ReportSource<Report> {
	reportType: ReportType;
	fetchReports(stations: string[]): Promise<Reports<Report>>;
	mergeReports(
		previous: StationWeather | undefined,
		station: string,
		reports: Report[],
		now: Timestamp,
	): StationWeather;
}

function isRequestDue(
	state: RootState,
	reportType: ReportType,
	station: string,
	now: Timestamp,
): boolean {
	if (selectRequestStatus(state, reportType, station) === "loading") return false;
	const checkedAt = selectWeatherByStation(state).get(station)?.[`${reportType}CheckedAt`] ?? 0;
	return Math.abs(now - checkedAt) >= MIN_REQUEST_INTERVAL_MS;
}

function refreshReports<Report extends { station: string }>(
	requestedStations: readonly string[],
	{ reportType, fetchReports, mergeReports }: ReportSource<Report>,
): AppThunk<Promise<void>> {
	return async (dispatch, getState, { services: { clock } }) => {
		const stations = [...new Set(requestedStations)].filter((station) =>
			isRequestDue(getState(), reportType, station, clock.getTime()),
		);
		if (stations.length === 0) return;
		dispatch(requestStatusChanged({ reportType, stations, status: "loading" }));

		let reply: Reports<Report>;
		try {
			reply = await fetchReports(stations);
		} catch (error) {
			dispatch(requestStatusChanged({ reportType, stations, status: classifyWeatherError(error) }));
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
		dispatch(deviceChanged({ now }));
		dispatch(storeWeather(updates));
		dispatch(requestStatusChanged({ reportType, stations: answeredStations, status: "succeeded" }));
		dispatch(
			requestStatusChanged({
				reportType,
				stations: reply.unreadableStations,
				status: "unreadable",
			}),
		);
	};
}

/** Without `historyHours`, fetches only what a METAR card needs. */
export function refreshMetars(
	stations: readonly string[],
	historyHours?: number,
): AppThunk<Promise<void>> {
	return (dispatch, _getState, { services }) =>
		dispatch(
			refreshReports(stations, {
				reportType: "metar",
				fetchReports: (dueStations) => services.weather.fetchMetars(dueStations, historyHours),
				mergeReports: mergeMetars,
			}),
		);
}

function refreshTafs(stations: readonly string[]): AppThunk<Promise<void>> {
	return (dispatch, _getState, { services }) =>
		dispatch(
			refreshReports(stations, {
				reportType: "taf",
				fetchReports: (dueStations) => services.weather.fetchTafs(dueStations),
				mergeReports: (previous, station, tafs, now) =>
					mergeTaf(previous, station, findMaxBy(tafs, (taf) => taf.issuedAt) ?? null, now),
			}),
		);
}

/** History is always requested together with the TAF, so it is complete up to the older check. */
function getMissingHistoryHours(weather: StationWeather | undefined, now: Timestamp): number {
	const completeUntil = Math.min(weather?.metarCheckedAt ?? 0, weather?.tafCheckedAt ?? 0);
	const gapHours = Math.ceil(Math.abs(now - completeUntil) / HOUR_MS);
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
			dispatch(refreshMetars(stations, historyHours)),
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
