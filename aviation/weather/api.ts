import type { BoundingBox } from "@/aviation/airports/types";
import { MINUTE_MS, SECOND_MS } from "@/utils/time";

/** Ends with a slash: a request URL is this followed by a path built below. */
export const WEATHER_BASE_URL = "https://aviationweather.gov/api/data/";
export const WEATHER_USER_AGENT = "Tiedown/1.0 (pilot weather companion)";
export const WEATHER_TIMEOUT_MS = 10 * SECOND_MS;

/** The service allows one request per resource per minute. */
export const MIN_REQUEST_INTERVAL_MS = MINUTE_MS;

/** The service silently truncates a reply at this many records. */
export const MAX_REPLY_RECORD_COUNT = 400;

/** Sorted, so that a request does not reveal which station is primary or nearest. */
function serializeStations(stations: readonly string[]): string {
	return [...new Set(stations)].sort().map(encodeURIComponent).join(",");
}

/** Without `historyHours`, the service applies its default of 1.5 hours. */
export function buildMetarPath(stations: readonly string[], historyHours?: number): string {
	const path = `metar?ids=${serializeStations(stations)}&format=json`;
	return historyHours === undefined ? path : `${path}&hours=${historyHours}`;
}

export function buildTafPath(stations: readonly string[]): string {
	return `taf?ids=${serializeStations(stations)}&format=json`;
}

export function buildStationPath({ minLat, minLon, maxLat, maxLon }: BoundingBox): string {
	// The service accepts at most three decimals.
	const bounds = [minLat, minLon, maxLat, maxLon].map((degrees) => Number(degrees.toFixed(3)));
	return `stationinfo?bbox=${bounds.join(",")}&format=json`;
}
