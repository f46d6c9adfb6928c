import type { Position } from "./types";

const EARTH_RADIUS_NM = 3440.065;

/** Length of one degree of a great circle, such as a degree of latitude. */
export const NM_PER_DEGREE = toRadians(EARTH_RADIUS_NM);

export function toRadians(degrees: number): number {
	return (degrees * Math.PI) / 180;
}

export function toDegrees(radians: number): number {
	return (radians * 180) / Math.PI;
}

/** The equivalent angle in [0, 360). */
export function normalizeDegrees(degrees: number): number {
	return ((degrees % 360) + 360) % 360;
}

/** The shortest rotation from `fromDeg` to `toDeg`, in [-180, 180). Clockwise is positive. */
export function getSignedAngleDeg(fromDeg: number, toDeg: number): number {
	return normalizeDegrees(toDeg - fromDeg + 180) - 180;
}

/** Great-circle distance by the haversine formula. */
export function getDistanceNm(from: Position, to: Position): number {
	const haversine =
		Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
		Math.cos(toRadians(from.lat)) *
			Math.cos(toRadians(to.lat)) *
			Math.sin(toRadians(to.lon - from.lon) / 2) ** 2;
	return 2 * EARTH_RADIUS_NM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Initial great-circle bearing in degrees true, in [0, 360). */
export function getBearingDeg(from: Position, to: Position): number {
	const fromLat = toRadians(from.lat);
	const toLat = toRadians(to.lat);
	const deltaLon = toRadians(to.lon - from.lon);
	const east = Math.sin(deltaLon) * Math.cos(toLat);
	const north =
		Math.cos(fromLat) * Math.sin(toLat) - Math.sin(fromLat) * Math.cos(toLat) * Math.cos(deltaLon);
	return normalizeDegrees(toDegrees(Math.atan2(east, north)));
}

/** Clockwise from north, 45° apart. */
export const COMPASS_POINTS = ["N", "NE", "E", "SE", "S", "SW", "W", "NW"];

/** Splits a displacement along `bearingDeg` into components in the unit of `distance`. */
export function toEastNorth(bearingDeg: number, distance: number): { east: number; north: number } {
	const bearing = toRadians(bearingDeg);
	return { east: distance * Math.sin(bearing), north: distance * Math.cos(bearing) };
}
