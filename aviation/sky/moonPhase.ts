import { getMoonIllumination } from "suncalc";
import type { Timestamp } from "@/utils/time";
import type { Position } from "../airports/types";

const PRINCIPAL_PHASES = ["New moon", "First quarter", "Full moon", "Last quarter"] as const;
const INTERMEDIATE_PHASES = [
	"Waxing crescent",
	"Waxing gibbous",
	"Waning gibbous",
	"Waning crescent",
] as const;
/** A principal phase keeps its name for about 14 hours on either side of its instant. */
const PRINCIPAL_PHASE_TOLERANCE_QUARTERS = 0.08;

/**
 * On a unit disc with x to the right, the lit region lies between two half-ellipses that run from
 * the top of the disc to the bottom: one through (`litLimbX`, 0) and one through (`terminatorX`, 0).
 */
export interface MoonPhase {
	name: (typeof PRINCIPAL_PHASES)[number] | (typeof INTERMEDIATE_PHASES)[number];
	illuminatedFraction: number;
	litLimbX: 1 | -1;
	terminatorX: number;
	/** Applies to the north-up photograph only; the two x values are already as seen on screen. */
	imageRotationDeg: 0 | 180;
}

/** `cycleFraction` runs from 0 at one new moon to 1 at the next. */
function getPhaseName(cycleFraction: number): MoonPhase["name"] {
	const quarters = cycleFraction * 4;
	const nearestQuarter = Math.round(quarters);
	return Math.abs(quarters - nearestQuarter) <= PRINCIPAL_PHASE_TOLERANCE_QUARTERS
		? PRINCIPAL_PHASES[nearestQuarter % 4]!
		: INTERMEDIATE_PHASES[Math.floor(quarters)]!;
}

export function getMoonPhase(position: Position, now: Timestamp): MoonPhase {
	const { phase, fraction, waxing } = getMoonIllumination(new Date(now));
	const isNorthern = position.lat >= 0;
	const litLimbX = waxing === isNorthern ? 1 : -1;
	return {
		name: getPhaseName(phase),
		illuminatedFraction: fraction,
		litLimbX,
		terminatorX: litLimbX * (1 - 2 * fraction),
		imageRotationDeg: isNorthern ? 0 : 180,
	};
}
