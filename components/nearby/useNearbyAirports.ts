import { useCallback, useMemo, useRef } from "react";
import type { Airport } from "@/aviation/airports/types";
import { useRefreshWhileFocused } from "@/components/weather/useRefreshWhileFocused";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { locateDevice } from "@/store/nearby/locateDevice";
import { findNearbyAirports } from "@/store/nearby/nearbyThunks";
import { selectWeatherByStation } from "@/store/weather/weatherSlice";
import { useAsyncResult } from "@/utils/useAsyncResult";

/** Lists the reporting airports around `center`, or around the device when `center` is null. */
export function useNearbyAirports(center: Airport | null) {
	const dispatch = useAppDispatch();
	// Closing Android's prompt triggers a refresh, so an automatic refresh must not prompt again.
	const shouldPrompt = useRef(true);

	const { result, runLoad } = useAsyncResult(
		useCallback(async () => {
			const canPrompt = shouldPrompt.current;
			shouldPrompt.current = false;
			const origin = center ?? (await dispatch(locateDevice({ canPrompt })));
			return dispatch(findNearbyAirports(origin));
		}, [center, dispatch]),
	);
	useRefreshWhileFocused(runLoad);

	const candidates = result.status === "loaded" ? result.value : null;
	const weatherByStation = useAppSelector(selectWeatherByStation);
	// The service also lists stations that have stopped reporting.
	const reportingAirports = useMemo(
		() =>
			(candidates ?? []).filter(({ airport }) => {
				const weather = weatherByStation.get(airport.station ?? "");
				return !weather?.metarCheckedAt || weather.metars.length > 0;
			}),
		[candidates, weatherByStation],
	);

	const retryLoad = () => {
		shouldPrompt.current = true;
		return runLoad();
	};
	return { result, reportingAirports, retryLoad };
}
