import { getSignedAngleDeg, normalizeDegrees, toRadians } from "@/aviation/airports/geo";
import type { Runway, RunwayEnd } from "@/aviation/airports/types";
import { findMaxBy } from "./ranking";
import type { Wind } from "./types";

const CALM_BELOW_KT = 3;
const PARALLEL_TOLERANCE_DEG = 3;

/** Only the first tier that an airport has can be active. Helipads never are. */
const RUNWAY_TIERS: Runway["kind"][][] = [["paved"], ["unpaved", "unknown"], ["water"]];

/** Whole knots. A negative headwind is a tailwind. */
export interface WindComponents {
	headwindKt: number;
	crosswindKt: number;
	gustHeadwindKt: number | null;
	gustCrosswindKt: number | null;
	/** The side that the wind comes from; null when there is no crosswind. */
	crosswindSide: "left" | "right" | null;
}

export interface ActiveRunway {
	runway: Runway;
	/** The end that the wind favors. Without components, the longest runway's first end. */
	end: RunwayEnd;
	/** Null when the wind is calm or variable, or the runway has no heading. */
	components: WindComponents | null;
}

/** The crosswind that the minimums check uses. */
export interface WorstCrosswind {
	crosswindKt: number;
	isGust: boolean;
	/** "variable" and "noRunway" take the whole speed; "range" takes the range's worst direction. */
	basis: "direction" | "range" | "variable" | "noRunway";
}

export function isCalm(wind: Wind): boolean {
	return wind.speedKt < CALM_BELOW_KT;
}

/** The direction to draw or resolve into components; null when calm, variable or unknown. */
export function getSteadyDirectionDeg(wind: Wind | null): number | null {
	return wind && !isCalm(wind) && wind.directionDeg !== "VRB" ? wind.directionDeg : null;
}

function roundKnots(speedKt: number): number {
	// toFixed removes floating-point error (15 × sin 30° is 7.4999…); adding 0 turns -0 into 0.
	return Math.round(Number(speedKt.toFixed(6))) + 0;
}

function getHeadwindKt(speedKt: number, angleDeg: number): number {
	return roundKnots(speedKt * Math.cos(toRadians(angleDeg)));
}

function getCrosswindKt(speedKt: number, angleDeg: number): number {
	return roundKnots(Math.abs(speedKt * Math.sin(toRadians(angleDeg))));
}

/** Compares the true wind direction with the true heading of `end`. */
export function getWindComponents(end: RunwayEnd, wind: Wind | null): WindComponents | null {
	const directionDeg = getSteadyDirectionDeg(wind);
	if (wind === null || directionDeg === null || end.headingTrueDeg === null) return null;
	const { speedKt, gustKt } = wind;
	const angleDeg = getSignedAngleDeg(end.headingTrueDeg, directionDeg);
	const side = angleDeg < 0 ? "left" : "right";
	return {
		headwindKt: getHeadwindKt(speedKt, angleDeg),
		crosswindKt: getCrosswindKt(speedKt, angleDeg),
		gustHeadwindKt: gustKt === null ? null : getHeadwindKt(gustKt, angleDeg),
		gustCrosswindKt: gustKt === null ? null : getCrosswindKt(gustKt, angleDeg),
		crosswindSide: getCrosswindKt(gustKt ?? speedKt, angleDeg) === 0 ? null : side,
	};
}

/** Sorted longest first. */
function getEligibleRunways(runways: readonly Runway[]): Runway[] {
	const openRunways = runways.filter((runway) => !runway.isClosed);
	const tier = RUNWAY_TIERS.find((kinds) => openRunways.some(({ kind }) => kinds.includes(kind)));
	return openRunways
		.filter(({ kind }) => tier?.includes(kind))
		.sort((first, second) => (second.lengthFt ?? 0) - (first.lengthFt ?? 0));
}

function findFavoredEnd(runways: readonly Runway[], directionDeg: number) {
	const candidates = runways.flatMap((runway) =>
		runway.ends.flatMap((end) =>
			end.headingTrueDeg === null ? [] : { runway, end, headingDeg: end.headingTrueDeg },
		),
	);
	const getOffsetDeg = (fromDeg: number, toDeg: number) =>
		Math.abs(getSignedAngleDeg(fromDeg, toDeg));
	candidates.sort(
		(first, second) =>
			getOffsetDeg(first.headingDeg, directionDeg) - getOffsetDeg(second.headingDeg, directionDeg),
	);
	const [best] = candidates;
	if (!best) return undefined;
	const parallels = candidates.filter(
		({ headingDeg }) => getOffsetDeg(headingDeg, best.headingDeg) <= PARALLEL_TOLERANCE_DEG,
	);
	return findMaxBy(parallels, ({ runway }) => runway.lengthFt ?? 0);
}

/** Returns null when the wind is unknown or the airport has no runway that can be active. */
export function findActiveRunway(
	runways: readonly Runway[],
	wind: Wind | null,
): ActiveRunway | null {
	if (wind === null || (wind.directionDeg === null && !isCalm(wind))) return null;
	const eligibleRunways = getEligibleRunways(runways);
	const directionDeg = getSteadyDirectionDeg(wind);
	const favored = directionDeg === null ? undefined : findFavoredEnd(eligibleRunways, directionDeg);
	if (favored) {
		const { runway, end } = favored;
		return { runway, end, components: getWindComponents(end, wind) };
	}
	const [longest] = eligibleRunways;
	return longest ? { runway: longest, end: longest.ends[0], components: null } : null;
}

/** The directions in `range` at which the crosswind on `headingDeg` can peak. */
function getPeakDirections({ fromDeg, toDeg }: NonNullable<Wind["range"]>, headingDeg: number) {
	const widthDeg = toDeg >= fromDeg ? toDeg - fromDeg : toDeg - fromDeg + 360;
	const abeamDirections = [headingDeg - 90, headingDeg + 90].filter(
		(directionDeg) => normalizeDegrees(directionDeg - fromDeg) <= widthDeg,
	);
	return [fromDeg, toDeg, ...abeamDirections];
}

/** Uses the gust speed where there is one. Returns null when the wind or its direction is unknown. */
export function getWorstCrosswind(
	activeRunway: ActiveRunway | null,
	wind: Wind | null,
): WorstCrosswind | null {
	if (wind === null || wind.directionDeg === null) return null;
	const speedKt = wind.gustKt ?? wind.speedKt;
	const isGust = wind.gustKt !== null;
	const headingDeg = activeRunway?.end.headingTrueDeg ?? null;
	if (wind.directionDeg === "VRB") return { crosswindKt: speedKt, isGust, basis: "variable" };
	if (headingDeg === null) return { crosswindKt: speedKt, isGust, basis: "noRunway" };

	const rangeDirections = wind.range ? getPeakDirections(wind.range, headingDeg) : [];
	const crosswinds = [wind.directionDeg, ...rangeDirections].map((directionDeg) =>
		getCrosswindKt(speedKt, directionDeg - headingDeg),
	);
	return {
		crosswindKt: Math.max(...crosswinds),
		isGust,
		basis: wind.range ? "range" : "direction",
	};
}
