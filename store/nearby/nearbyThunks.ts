import {
	findReportingAirports,
	getCell,
	getCellBoundingBoxes,
	getCellKey,
	NEARBY_RADIUS_NM,
} from "@/aviation/airports/nearby";
import type { Airport, AirportDistance, Position } from "@/aviation/airports/types";
import { isNotReporting } from "@/aviation/airportStatus";
import type { ReportingStation } from "@/aviation/weather/replies";
import { DAY_MS, MINUTE_MS } from "@/utils/time";
import { loadAirportTable } from "../airports/airportThunks";
import type { AppThunk } from "../types";
import { refreshMetars } from "../weather/refreshWeather";
import { selectAirportStatus } from "../weather/statusSelectors";
import { stationListFetched } from "./stationListsSlice";

const STATION_LIST_TTL_MS = 30 * DAY_MS;
/** An empty list may come from a service fault, so it is only kept for the rate limit's sake. */
const EMPTY_LIST_TTL_MS = MINUTE_MS;
export const MAX_ALTERNATE_DISTANCE_NM = 200;
const MAX_ALTERNATE_CANDIDATE_COUNT = 20;

function loadStationList(
	origin: Position,
	radiusNm: number,
): AppThunk<Promise<ReportingStation[]>> {
	return async (dispatch, getState, { services: { clock, weather } }) => {
		const cell = getCell(origin);
		const areaKey = `${getCellKey(cell)},${radiusNm}`;
		const storedList = getState().stationLists.lists.find((list) => list.areaKey === areaKey);
		const ttlMs = storedList?.stations.length ? STATION_LIST_TTL_MS : EMPTY_LIST_TTL_MS;
		if (storedList && Math.abs(clock.getTime() - storedList.fetchedAt) < ttlMs)
			return storedList.stations;
		try {
			const boxes = getCellBoundingBoxes(cell, radiusNm);
			const stations = (await Promise.all(boxes.map((box) => weather.fetchStations(box)))).flat();
			dispatch(stationListFetched({ areaKey, fetchedAt: clock.getTime(), stations }));
			return stations;
		} catch (error) {
			if (storedList?.stations.length) return storedList.stations;
			throw error;
		}
	};
}

/** The requests depend only on the one-degree cell of `origin`; distances are measured locally. */
export function findNearbyAirports(origin: Position): AppThunk<Promise<AirportDistance[]>> {
	return async (dispatch) => {
		const [stations, table] = await Promise.all([
			dispatch(loadStationList(origin, NEARBY_RADIUS_NM)),
			dispatch(loadAirportTable()),
		]);
		// Not awaited: the list shows stored weather while the request runs.
		void dispatch(refreshMetars(stations.map((station) => station.id)));
		return findReportingAirports(stations, origin, table);
	};
}

/** Skips stations that the service lists but that have no current report. */
export function findNearestReportingAirport(
	origin: Airport,
): AppThunk<Promise<AirportDistance | null>> {
	return async (dispatch, getState) => {
		const table = await dispatch(loadAirportTable());
		for (const radiusNm of [NEARBY_RADIUS_NM, MAX_ALTERNATE_DISTANCE_NM]) {
			const stations = await dispatch(loadStationList(origin, radiusNm));
			const candidates = findReportingAirports(stations, origin, table, radiusNm)
				.filter(({ airport }) => airport.ident !== origin.ident)
				.slice(0, MAX_ALTERNATE_CANDIDATE_COUNT);
			await dispatch(refreshMetars(candidates.flatMap(({ airport }) => airport.station ?? [])));
			const nearest = candidates.find(
				({ airport }) => !isNotReporting(selectAirportStatus(getState(), airport)),
			);
			if (nearest) return nearest;
		}
		return null;
	};
}
