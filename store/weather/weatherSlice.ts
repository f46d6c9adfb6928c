import { createSlice, freeze, type PayloadAction } from "@reduxjs/toolkit";
import * as v from "valibot";
import type { Airport } from "@/aviation/airports/types";
import { stationWeatherSchema, type StationWeather } from "@/aviation/weather/types";
import { createSelector } from "../createSelector";
import type { RootState } from "../types";

export const storedWeatherSchema = v.object({
	...stationWeatherSchema.entries,
	/** When the service last answered a METAR request that included history. Nearby's do not. */
	historyCheckedAt: v.optional(v.number()),
});

export type StoredWeather = v.InferOutput<typeof storedWeatherSchema>;

const initialState: { stations: StoredWeather[] } = { stations: [] };

export const weatherSlice = createSlice({
	name: "weather",
	initialState,
	reducers: {
		weatherReplaced(state, action: PayloadAction<StoredWeather[]>) {
			// Immer does not traverse a frozen array.
			state.stations = freeze(action.payload);
		},
	},
});

export const { weatherReplaced } = weatherSlice.actions;

export const selectWeatherByStation = createSelector(
	[(state) => state.weather.stations],
	(stations): ReadonlyMap<string, StoredWeather> =>
		new Map(stations.map((weather) => [weather.station, weather])),
);

export function selectAirportWeather(
	state: RootState,
	airport: Airport | null,
): StationWeather | undefined {
	return airport?.station ? selectWeatherByStation(state).get(airport.station) : undefined;
}
