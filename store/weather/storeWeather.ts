import { DAY_MS } from "@/utils/time";
import { selectFavoriteStations } from "../favorites/favoritesSlice";
import type { AppThunk } from "../types";
import { weatherReplaced, type StoredWeather } from "./weatherSlice";

const MAX_OTHER_STATION_COUNT = 400;
const MAX_OTHER_STATION_AGE_MS = DAY_MS;

/** Stores `updates`, and evicts old weather of stations that are not favorites. */
export function storeWeather(updates: readonly StoredWeather[]): AppThunk {
	return (dispatch, getState) => {
		const { weather, device } = getState();
		const updatedStations = new Set(updates.map(({ station }) => station));
		const newestFirst = [
			...updates,
			...weather.stations.filter(({ station }) => !updatedStations.has(station)),
		];

		const favoriteStations = new Set(selectFavoriteStations(getState()));
		const isRecent = ({ metarCheckedAt, tafCheckedAt }: StoredWeather) =>
			device.now - Math.max(metarCheckedAt ?? 0, tafCheckedAt ?? 0) < MAX_OTHER_STATION_AGE_MS;
		const favorites = newestFirst.filter(({ station }) => favoriteStations.has(station));
		const others = newestFirst
			.filter(({ station }) => !favoriteStations.has(station))
			.filter(isRecent);
		dispatch(weatherReplaced([...favorites, ...others.slice(0, MAX_OTHER_STATION_COUNT)]));
	};
}
