import type { Airport, AirportTable } from "@/aviation/airports/types";
import { createTimeSlicer } from "@/utils/async";
import { airportRecordsUpdated, selectFavorites } from "../favorites/favoritesSlice";
import type { AppThunk } from "../types";

function updateFavoriteRecords(table: AirportTable): AppThunk<Promise<void>> {
	return async (dispatch, getState) => {
		const favorites = selectFavorites(getState());
		const reportProgress = createTimeSlicer();
		const airports: Airport[] = [];
		for (const [index, { ident }] of favorites.entries()) {
			const airport = table.findByIdent(ident);
			if (airport) airports.push(airport);
			await reportProgress(index / favorites.length);
		}
		dispatch(airportRecordsUpdated({ airports, version: table.version }));
	};
}

export function loadAirportTable(): AppThunk<Promise<AirportTable>> {
	return async (dispatch, getState, { airportTableCache }) => {
		const table = await airportTableCache.getTable();
		if (table.version !== getState().favorites.airportDataVersion)
			await dispatch(updateFavoriteRecords(table));
		return table;
	};
}

export function rebuildAirportTable(
	onProgress: (fraction: number) => void,
): AppThunk<Promise<AirportTable>> {
	return async (dispatch, _getState, { airportTableCache }) => {
		const table = await airportTableCache.reloadTable(onProgress);
		await dispatch(updateFavoriteRecords(table));
		return table;
	};
}
