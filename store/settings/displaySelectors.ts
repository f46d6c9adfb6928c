import type { Airport } from "@/aviation/airports/types";
import type { DisplayOptions } from "@/utils/displayOptions";
import { getTimeZone } from "@/utils/intlTimeZone";
import type { PressureUnit } from "@/utils/units";
import { selectDeviceTimeZone } from "../device/deviceSlice";
import type { RootState } from "../types";

/** Regions whose altimeter settings are given in inches of mercury. */
const INHG_REGIONS = new Set(["US", "CA", "MX", "JP", "PR", "VI", "GU", "AS", "MP", "BS"]);

export function selectPressureUnit(state: RootState): PressureUnit {
	const { regionCode } = state.device;
	return (
		state.settings.pressureUnit ??
		(regionCode === null || INHG_REGIONS.has(regionCode) ? "inHg" : "hPa")
	);
}

/** Returns a new object on every call; components use `useAirportView`. */
export function selectDisplayOptions(state: RootState, airport: Airport | null): DisplayOptions {
	const deviceTimeZone = selectDeviceTimeZone(state);
	return {
		windUnit: state.settings.windUnit,
		pressureUnit: selectPressureUnit(state),
		timeDisplay: state.settings.timeDisplay,
		uses24HourClock: state.device.uses24HourClock,
		airportTimeZone: airport ? getTimeZone(airport.timeZoneId) : deviceTimeZone,
		deviceTimeZone,
	};
}
