import { COMPASS_POINTS } from "./geo";

/** Returns 160 for "16L" or "160", and null when `ident` is not a runway number. */
export function parseRunwayNumberDeg(ident: string): number | null {
	const digits = /^(\d{1,3})[A-Z]*$/.exec(ident)?.[1];
	if (digits === undefined) return null;
	const degrees = digits.length === 3 ? Number(digits) : Number(digits) * 10;
	return degrees > 0 && degrees <= 360 ? degrees : null;
}

/** Returns 315 for "NW", and null when `ident` is not a compass point. */
export function parseCompassPointDeg(ident: string): number | null {
	const pointIndex = COMPASS_POINTS.indexOf(ident);
	return pointIndex < 0 ? null : pointIndex * 45;
}
