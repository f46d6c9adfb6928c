import { getBearingDeg, getSignedAngleDeg, normalizeDegrees } from "@/aviation/airports/geo";
import { parseCompassPointDeg, parseRunwayNumberDeg } from "@/aviation/airports/runwayIdent";
import type { Airport, Position } from "@/aviation/airports/types";

const NUMBER_TOLERANCE_DEG = 20;
const COMPASS_POINT_TOLERANCE_DEG = 45;
const MIN_POLAR_LATITUDE_DEG = 60;

/** A runway end as the dataset gives it. */
export interface SourceRunwayEnd {
	ident: string;
	headingDeg: number | null;
	threshold: Position | null;
}

export interface RunwaySite extends Pick<Airport, "lat" | "lon" | "country" | "type"> {
	variationDeg: number;
}

/** The dataset's evidence for the true heading of `end`, best first. */
function listCandidateHeadings(end: SourceRunwayEnd, oppositeEnd: SourceRunwayEnd): number[] {
	return [
		end.headingDeg,
		oppositeEnd.headingDeg === null ? null : oppositeEnd.headingDeg + 180,
		end.threshold && oppositeEnd.threshold && getBearingDeg(end.threshold, oppositeEnd.threshold),
	].filter((headingDeg) => headingDeg !== null);
}

function selectHeadingDeg(ident: string, candidates: number[], site: RunwaySite): number | null {
	const findCandidateNear = (expectedDeg: number, toleranceDeg = NUMBER_TOLERANCE_DEG) =>
		candidates.find(
			(candidateDeg) => Math.abs(getSignedAngleDeg(expectedDeg, candidateDeg)) <= toleranceDeg,
		) ?? null;

	// A compass point is precise enough to check a heading, but not to compute a crosswind from.
	const compassPointDeg = parseCompassPointDeg(ident);
	if (compassPointDeg !== null) {
		return findCandidateNear(compassPointDeg + site.variationDeg, COMPASS_POINT_TOLERANCE_DEG);
	}

	const numberDeg = parseRunwayNumberDeg(ident);
	if (numberDeg === null) return null;

	// The suffix T means "true" near the poles and "turf" elsewhere.
	const isPolar = Math.abs(site.lat) >= MIN_POLAR_LATITUDE_DEG;
	if (isPolar && ident.endsWith("T")) return findCandidateNear(numberDeg) ?? numberDeg;

	// The dataset omits that suffix from some runways in Arctic Canada.
	const trueNumberedDeg = isPolar && site.country === "CA" ? findCandidateNear(numberDeg) : null;
	const nominalDeg = numberDeg + site.variationDeg;
	return findCandidateNear(nominalDeg) ?? trueNumberedDeg ?? nominalDeg;
}

/** The true heading of `end` to a tenth of a degree, or null when its ident cannot confirm one. */
export function resolveHeadingDeg(
	end: SourceRunwayEnd,
	oppositeEnd: SourceRunwayEnd,
	site: RunwaySite,
): number | null {
	const headingDeg = selectHeadingDeg(end.ident, listCandidateHeadings(end, oppositeEnd), site);
	return headingDeg === null ? null : (Math.round(normalizeDegrees(headingDeg) * 10) % 3600) / 10;
}
