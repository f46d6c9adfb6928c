import type { Airport } from "@/aviation/airports/types";
import { getAirportStatus, type AirportStatus } from "@/aviation/airportStatus";
import { selectPrimaryAirport } from "../favorites/favoritesSlice";
import type { RootState } from "../types";
import { selectAirportWeather } from "./weatherSlice";

export const selectPrimaryWeather = (state: RootState) =>
	selectAirportWeather(state, selectPrimaryAirport(state));

/** Returns a new object on every call; components use `useAirportView`. */
export function selectAirportStatus(
	state: RootState,
	airport: Airport,
	now = state.device.now,
): AirportStatus {
	return getAirportStatus({
		airport,
		weather: selectAirportWeather(state, airport),
		minimums: state.minimums.limits,
		now,
	});
}
