import type { Wind } from "../types";
import { readNumber } from "./fields";

// An E prefix marks an estimate, and P a speed above the sensor's range.
const WIND_PATTERN = /^E?(\d\d\d|VRB|\/\/\/)P?(\d\d\d?)(?:GP?(\d\d\d?|\/\/))?(?:KT|(MPS|KMH))$/;
// WS020/27045KT is wind shear.
const GARBLED_WIND_PATTERN = /^(?!WS).*(?:KTS?|MPS|\dG\d\d)$/;
const RANGE_PATTERN = /^(\d{3})V(\d{3})$/;
const KNOTS_PER_UNIT = { MPS: 3600 / 1852, KMH: 1000 / 1852 };
const MAX_WIND_KT = 250;

/** Validates each value. Returns null when the speed is impossible. */
export function createWind(direction: unknown, speed: unknown, gust: unknown): Wind | null {
	const speedKt = readNumber(speed, 0, MAX_WIND_KT);
	if (speedKt === null) return null;
	const wind: Wind = {
		directionDeg: direction === "VRB" ? direction : readNumber(direction, 0, 360),
		speedKt,
		gustKt: readNumber(gust, speedKt, MAX_WIND_KT),
		range: null,
	};
	const isGustUnreadable = wind.gustKt === null && gust !== null && gust !== undefined;
	return isGustUnreadable ? { ...wind, isIncomplete: true } : wind;
}

function parseKnots(speed: string | undefined, metricUnit: string | undefined): number {
	if (metricUnit === undefined) return Number(speed);
	return Math.round(Number(speed) * KNOTS_PER_UNIT[metricUnit as keyof typeof KNOTS_PER_UNIT]);
}

/** Parses "27014G22KT". Returns null for an unreadable wind and undefined for any other kind of group. */
export function parseWindGroup(group: string): Wind | null | undefined {
	const match = WIND_PATTERN.exec(group);
	if (!match) return GARBLED_WIND_PATTERN.test(group) ? null : undefined;
	const { 1: direction, 2: speed, 3: gust, 4: metricUnit } = match;
	return createWind(
		direction === "VRB" ? direction : Number(direction),
		parseKnots(speed, metricUnit),
		gust === undefined ? null : parseKnots(gust, metricUnit),
	);
}

/** Adds a group such as "310V040" to `wind`. Returns undefined for any other kind of group. */
export function applyWindRange(wind: Wind, group: string): Wind | undefined {
	const match = RANGE_PATTERN.exec(group);
	if (!match) return undefined;
	const fromDeg = Number(match[1]);
	const toDeg = Number(match[2]);
	if (fromDeg > 360 || toDeg > 360) return { ...wind, isIncomplete: true };
	return { ...wind, range: { fromDeg, toDeg } };
}
