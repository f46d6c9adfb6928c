export const WIND_UNITS = ["kt", "mph"] as const;
export const PRESSURE_UNITS = ["inHg", "hPa"] as const;

export type WindUnit = (typeof WIND_UNITS)[number];
export type PressureUnit = (typeof PRESSURE_UNITS)[number];

export const HPA_PER_INHG = 33.8639;
export const FEET_PER_METER = 1 / 0.3048;
export const METERS_PER_STATUTE_MILE = 1609.344;
const MPH_PER_KNOT = 1852 / METERS_PER_STATUTE_MILE;

/** Converts knots to a whole number in `windUnit`. */
export function convertSpeed(speedKt: number, windUnit: WindUnit): number {
	return Math.round(windUnit === "mph" ? speedKt * MPH_PER_KNOT : speedKt);
}
