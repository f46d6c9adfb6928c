import { getSignedAngleDeg, toEastNorth } from "./geo";
import { parseCompassPointDeg } from "./runwayIdent";
import type { Airport, Runway } from "./types";

const DEFAULT_LENGTH_FT = 3000;
/** Includes parallels with consecutive numbers, such as 17 and 18. */
const PARALLEL_TOLERANCE_DEG = 12;
/** The gap between unsurveyed parallels, as a fraction of the longest runway. */
const PARALLEL_SPACING = 0.3;

export interface Point {
	x: number;
	y: number;
}

/** The threshold at which a landing on the end named `ident` begins. */
export interface Threshold extends Point {
	ident: string;
}

export interface RunwaySegment {
	runway: Runway;
	/** In the order of `runway.ends`. */
	thresholds: [Threshold, Threshold];
}

interface Centerline {
	runway: Runway;
	/** True heading of the first end. */
	headingDeg: number;
	lengthFt: number;
}

function movePoint(point: Point, bearingDeg: number, distance: number): Point {
	const { east, north } = toEastNorth(bearingDeg, distance);
	return { x: point.x + east, y: point.y - north };
}

function getBoundsCenter(points: readonly Point[]): Point {
	const getMiddle = (values: number[]) => (Math.min(...values) + Math.max(...values)) / 2;
	return { x: getMiddle(points.map(({ x }) => x)), y: getMiddle(points.map(({ y }) => y)) };
}

function toCenterline(runway: Runway): Centerline | null {
	if (runway.isClosed || runway.kind === "helipad") return null;
	const [firstEnd, secondEnd] = runway.ends;
	const reciprocalDeg = secondEnd.headingTrueDeg === null ? null : secondEnd.headingTrueDeg + 180;
	const headingDeg =
		firstEnd.headingTrueDeg ?? reciprocalDeg ?? parseCompassPointDeg(firstEnd.ident);
	if (headingDeg === null) return null;
	return { runway, headingDeg, lengthFt: runway.lengthFt || DEFAULT_LENGTH_FT };
}

function listSurveyedMidpoints(centerlines: readonly Centerline[]): Point[] {
	return centerlines.flatMap(({ runway: { midpoint } }) =>
		midpoint ? { x: midpoint.eastFt, y: -midpoint.northFt } : [],
	);
}

function areParallel(first: Centerline, second: Centerline): boolean {
	const angleDeg = Math.abs(getSignedAngleDeg(first.headingDeg, second.headingDeg));
	return Math.min(angleDeg, 180 - angleDeg) <= PARALLEL_TOLERANCE_DEG;
}

function groupParallels(centerlines: readonly Centerline[]): Centerline[][] {
	const groups: Centerline[][] = [];
	for (const centerline of centerlines) {
		const group = groups.find(([first]) => areParallel(first!, centerline));
		if (group) group.push(centerline);
		else groups.push([centerline]);
	}
	return groups;
}

/** Returns -1 for the left runway, 1 for the right one and otherwise 0, facing `facingDeg`. */
function getSide({ runway, headingDeg }: Centerline, facingDeg: number): number {
	const endIndex = Math.abs(getSignedAngleDeg(headingDeg, facingDeg)) < 90 ? 0 : 1;
	const { ident } = runway.ends[endIndex];
	if (/\dL/.test(ident)) return -1;
	return /\dR/.test(ident) ? 1 : 0;
}

/** The midpoint of each of `parallels`: as surveyed if all are, otherwise evenly spaced. */
function placeParallels(parallels: readonly Centerline[], field: readonly Centerline[]): Point[] {
	const surveyedMidpoints = listSurveyedMidpoints(parallels);
	// The dataset sometimes copies one runway's thresholds to its parallel.
	const distinctCount = new Set(surveyedMidpoints.map(({ x, y }) => `${x},${y}`)).size;
	if (distinctCount === parallels.length) return surveyedMidpoints;

	const center = surveyedMidpoints[0] ?? listSurveyedMidpoints(field)[0] ?? { x: 0, y: 0 };
	const spacingFt = PARALLEL_SPACING * Math.max(...field.map(({ lengthFt }) => lengthFt));
	const facingDeg = parallels[0]!.headingDeg;
	const leftToRight = [...parallels].sort(
		(first, second) => getSide(first, facingDeg) - getSide(second, facingDeg),
	);
	return parallels.map((centerline) => {
		const stepsRight = leftToRight.indexOf(centerline) - (parallels.length - 1) / 2;
		return movePoint(center, facingDeg + 90, stepsRight * spacingFt);
	});
}

function toSegment({ runway, headingDeg, lengthFt }: Centerline, midpoint: Point): RunwaySegment {
	return {
		runway,
		thresholds: [
			{ ident: runway.ends[0].ident, ...movePoint(midpoint, headingDeg, -lengthFt / 2) },
			{ ident: runway.ends[1].ident, ...movePoint(midpoint, headingDeg, lengthFt / 2) },
		],
	};
}

function fitToUnitCircle(segments: readonly RunwaySegment[]): RunwaySegment[] {
	const points = segments.flatMap((segment) => segment.thresholds);
	const center = getBoundsCenter(points);
	const radius = Math.max(...points.map(({ x, y }) => Math.hypot(x - center.x, y - center.y)));
	const normalizeThreshold = ({ ident, x, y }: Threshold) => ({
		ident,
		x: (x - center.x) / radius,
		y: (y - center.y) / radius,
	});
	return segments.map(({ runway, thresholds: [first, second] }) => ({
		runway,
		thresholds: [normalizeThreshold(first), normalizeThreshold(second)],
	}));
}

/**
 * The open runways as segments that fill the unit circle, with x pointing east and y south.
 * Helipads and runways of unknown direction are omitted.
 */
export function getRunwayLayout({ runways }: Pick<Airport, "runways">): RunwaySegment[] {
	const field = runways.flatMap((runway) => toCenterline(runway) ?? []);
	const segments = groupParallels(field).flatMap((parallels) =>
		placeParallels(parallels, field).map((midpoint, index) =>
			toSegment(parallels[index]!, midpoint),
		),
	);
	return fitToUnitCircle(segments);
}
