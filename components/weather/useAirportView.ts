import { useMemo } from "react";
import { shallowEqual } from "react-redux";
import type { Airport } from "@/aviation/airports/types";
import { getAirportStatus, type AirportStatus } from "@/aviation/airportStatus";
import { selectNow } from "@/store/device/deviceSlice";
import { useAppSelector } from "@/store/hooks";
import { selectDisplayOptions } from "@/store/settings/displaySelectors";
import { selectAirportWeather } from "@/store/weather/weatherSlice";
import type { DisplayOptions } from "@/utils/displayOptions";
import type { Timestamp } from "@/utils/time";

/** The props of every component that draws part of an airport's weather. */
export interface AirportView {
	status: AirportStatus;
	now: Timestamp;
	options: DisplayOptions;
}

export function useAirportView(airport: Airport): AirportView {
	const now = useAppSelector(selectNow);
	const weather = useAppSelector((state) => selectAirportWeather(state, airport));
	const minimums = useAppSelector((state) => state.minimums.limits);
	const options = useAppSelector((state) => selectDisplayOptions(state, airport), shallowEqual);
	return useMemo(
		() => ({ status: getAirportStatus({ airport, weather, minimums, now }), now, options }),
		[airport, weather, minimums, now, options],
	);
}
