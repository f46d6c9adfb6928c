import { createSlice, freeze, type PayloadAction } from "@reduxjs/toolkit";
import type { Airport } from "@/aviation/airports/types";
import type { StationWeather } from "@/aviation/weather/types";
import { createSelector } from "../createSelector";
import type { RootState } from "../types";

const initialState: { stations: StationWeather[] } = { stations: [] };

export const weatherSlice = createSlice({
	name: "weather",
	initialState,
	reducers: {
		weatherReplaced(state, action: PayloadAction<StationWeather[]>) {
			// Immer does not traverse a frozen array.
			state.stations = freeze(action.payload);
		},
	},
});

export const { weatherReplaced } = weatherSlice.actions;

export const selectWeatherByStation = createSelector(
	[(state) => state.weather.stations],
	(stations): ReadonlyMap<string, StationWeather> =>
		new Map(stations.map((weather) => [weather.station, weather])),
);

export function selectAirportWeather(
	state: RootState,
	airport: Airport | null,
): StationWeather | undefined {
	return airport?.station ? selectWeatherByStation(state).get(airport.station) : undefined;
}
