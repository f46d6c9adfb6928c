import { UTC_TIME_ZONE } from "@/utils/time";

export function createDisplayOptions(overrides = {}) {
	return {
		windUnit: "kt",
		pressureUnit: "inHg",
		timeDisplay: "local",
		uses24HourClock: true,
		airportTimeZone: UTC_TIME_ZONE,
		deviceTimeZone: UTC_TIME_ZONE,
		...overrides,
	};
}
