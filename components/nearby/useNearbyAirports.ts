import { useCallback, useRef } from "react";
import { shallowEqual } from "react-redux";
import type { Airport, AirportDistance } from "@/aviation/airports/types";
import { useRefreshWhileFocused } from "@/components/weather/useRefreshWhileFocused";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { locateDevice } from "@/store/nearby/locateDevice";
import { findNearbyAirports } from "@/store/nearby/nearbyThunks";
import { selectAirportStatus } from "@/store/weather/statusSelectors";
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

	const candidates: AirportDistance[] = result.status === "loaded" ? result.value : [];
	const reportingAirports = useAppSelector(
		(state) =>
			candidates.filter(
				({ airport }) => selectAirportStatus(state, airport).reportState !== "noReport",
			),
		shallowEqual,
	);

	const retryLoad = () => {
		shouldPrompt.current = true;
		return runLoad();
	};
	return { result, reportingAirports, retryLoad };
}
