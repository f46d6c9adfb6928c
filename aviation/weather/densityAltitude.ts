import type { Metar } from "./types";

const STANDARD_ALTIMETER_INHG = 29.92;

/** Rounded to 10 ft. Returns null when the elevation, altimeter or temperature is unknown. */
export function getDensityAltitudeFt(
	elevationFt: number | null,
	{ altimeterInHg, tempC }: Pick<Metar, "altimeterInHg" | "tempC">,
): number | null {
	if (elevationFt === null || altimeterInHg === null || tempC === null) return null;
	const pressureAltitudeFt =
		elevationFt + Math.round((STANDARD_ALTIMETER_INHG - altimeterInHg) * 1000);
	const standardTempC = 15 - (2 * elevationFt) / 1000;
	const densityAltitudeFt = pressureAltitudeFt + 120 * (tempC - standardTempC);
	// Adding 0 turns -0 into 0.
	return Math.round(densityAltitudeFt / 10) * 10 + 0;
}
