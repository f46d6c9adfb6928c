import { magvar, MODEL_EPOCH, MODEL_VALID_UNTIL } from "magvar";
import { DAY_MS, type Timestamp } from "@/utils/time";
import { normalizeDegrees } from "./geo";
import type { Position } from "./types";

const MODEL_START = Date.UTC(MODEL_EPOCH, 0);
const MODEL_END = Date.UTC(MODEL_VALID_UNTIL, 0) - DAY_MS;

/** World Magnetic Model declination. East is positive. */
export function getMagneticVariationDeg(
	position: Position,
	timestamp: Timestamp,
	altitudeKm = 0,
): number {
	// Outside the model's validity period magvar calls `console`, which the watch does not have.
	const modelTime = Math.min(Math.max(timestamp, MODEL_START), MODEL_END);
	return magvar(position.lat, position.lon, altitudeKm, new Date(modelTime));
}

/** Returns whole degrees from 1 to 360, as headings are displayed. */
export function toMagneticHeadingDeg(
	headingTrueDeg: number,
	position: Position,
	timestamp: Timestamp,
): number {
	const variationDeg = getMagneticVariationDeg(position, timestamp);
	return normalizeDegrees(Math.round(headingTrueDeg - variationDeg)) || 360;
}
