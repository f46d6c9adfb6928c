import type { TimeZone } from "./time";
import type { PressureUnit, WindUnit } from "./units";

export const TIME_DISPLAYS = ["local", "zulu"] as const;

export type TimeDisplay = (typeof TIME_DISPLAYS)[number];

/** Every input that formatting needs besides the value itself. */
export interface DisplayOptions {
	windUnit: WindUnit;
	pressureUnit: PressureUnit;
	timeDisplay: TimeDisplay;
	uses24HourClock: boolean;
	airportTimeZone: TimeZone;
	deviceTimeZone: TimeZone;
}
