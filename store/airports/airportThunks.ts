import type { AirportTable } from "@/aviation/airports/types";
import { airportRecordsUpdated, selectFavorites } from "../favorites/favoritesSlice";
import type { AppThunk } from "../types";

/** A favorite that the table no longer lists keeps its stored record. */
function updateFavoriteRecords(table: AirportTable): AppThunk {
	return (dispatch, getState) => {
		const airports = selectFavorites(getState()).map(
			(airport) => table.findByIdent(airport.ident) ?? airport,
		);
		dispatch(airportRecordsUpdated({ airports, version: table.version }));
	};
}

export function loadAirportTable(): AppThunk<Promise<AirportTable>> {
	return async (dispatch, getState, { airportTableCache }) => {
		const table = await airportTableCache.getTable();
		if (table.version !== getState().favorites.airportDataVersion)
			dispatch(updateFavoriteRecords(table));
		return table;
	};
}

export function rebuildAirportTable(
	onProgress: (fraction: number) => void,
): AppThunk<Promise<AirportTable>> {
	return async (dispatch, _getState, { airportTableCache }) => {
		const table = await airportTableCache.reloadTable(onProgress);
		dispatch(updateFavoriteRecords(table));
		return table;
	};
}
