import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import * as v from "valibot";
import { airportSchema, type Airport } from "@/aviation/airports/types";
import { createSelector } from "../createSelector";
import type { RootState } from "../types";

export const MAX_FAVORITE_COUNT = 100;

export const favoritesSchema = v.object({
	/** Complete records, so that launch and background work never load the airport table. */
	airports: v.pipe(v.array(airportSchema), v.maxLength(MAX_FAVORITE_COUNT)),
	primaryIdent: v.nullable(v.string()),
	/** Version of the airport table that the records were last updated from. */
	airportDataVersion: v.nullable(v.string()),
});

type FavoritesState = v.InferOutput<typeof favoritesSchema>;

interface FavoriteAddition {
	airport: Airport;
	/** Defaults to the end of the list. */
	index?: number;
	isPrimary?: boolean;
}

const initialState: FavoritesState = { airports: [], primaryIdent: null, airportDataVersion: null };

function findFavoriteIndex(state: FavoritesState, ident: string): number {
	return state.airports.findIndex((airport) => airport.ident === ident);
}

export const favoritesSlice = createSlice({
	name: "favorites",
	initialState,
	reducers: {
		favoriteAdded(
			state,
			{ payload: { airport, index, isPrimary } }: PayloadAction<FavoriteAddition>,
		) {
			if (findFavoriteIndex(state, airport.ident) === -1) {
				if (state.airports.length >= MAX_FAVORITE_COUNT) return;
				state.airports.splice(index ?? state.airports.length, 0, airport);
			}
			if (isPrimary || state.primaryIdent === null) state.primaryIdent = airport.ident;
		},
		favoriteRemoved(state, { payload: ident }: PayloadAction<string>) {
			const index = findFavoriteIndex(state, ident);
			if (index === -1) return;
			state.airports.splice(index, 1);
			if (state.primaryIdent === ident) {
				state.primaryIdent = (state.airports[index] ?? state.airports[0])?.ident ?? null;
			}
		},
		favoriteMoved(state, { payload }: PayloadAction<{ fromIndex: number; toIndex: number }>) {
			const movedAirports = state.airports.splice(payload.fromIndex, 1);
			state.airports.splice(payload.toIndex, 0, ...movedAirports);
		},
		airportRecordsUpdated(
			state,
			{ payload }: PayloadAction<{ airports: Airport[]; version: string }>,
		) {
			// A favorite that the table no longer lists keeps its stored record.
			const recordsByIdent = new Map(payload.airports.map((airport) => [airport.ident, airport]));
			state.airports = state.airports.map(
				(airport) => recordsByIdent.get(airport.ident) ?? airport,
			);
			state.airportDataVersion = payload.version;
		},
	},
});

export const { favoriteAdded, favoriteRemoved, favoriteMoved, airportRecordsUpdated } =
	favoritesSlice.actions;

export const selectFavorites = (state: RootState) => state.favorites.airports;

export function selectFavorite(state: RootState, ident: string | null): Airport | null {
	return state.favorites.airports.find((airport) => airport.ident === ident) ?? null;
}

export const selectPrimaryAirport = (state: RootState) =>
	selectFavorite(state, state.favorites.primaryIdent);

/** Sorted, so that reordering favorites leaves the content unchanged. */
export const selectFavoriteStations = createSelector([selectFavorites], (airports) =>
	airports.flatMap((airport) => airport.station ?? []).sort(),
);
