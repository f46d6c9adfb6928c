import { getBearingDeg, getDistanceNm, toEastNorth } from "@/aviation/airports/geo";
import { servesAirplanes } from "@/aviation/airports/nearestAirports";
import type { Position, Runway } from "@/aviation/airports/types";
import { FEET_PER_METER } from "@/utils/units";
import { resolveHeadingDeg, type RunwaySite, type SourceRunwayEnd } from "./runwayHeading";
import type { RunwayRow } from "./sourceData";
import { classifySurface } from "./surface";

const FEET_PER_NM = 1852 * FEET_PER_METER;
const MIDPOINT_STEP_FT = 10;
/** A threshold farther than this from its airport is a data entry error. */
const MAX_THRESHOLD_DISTANCE_NM = 5;
const PLACEHOLDER_IDENT = /^(\W+|X+|UNKNOWN|ERROR)$/;
const HELIPAD_IDENT = /^(H|PAD$|\d+[LCR]?H$)/;
const WATER_LANE_IDENT = /^\d+W$/;

function readRunwayEnd(row: RunwayRow, prefix: "le" | "he"): SourceRunwayEnd {
	const lat = row[`${prefix}_latitude_deg`];
	const lon = row[`${prefix}_longitude_deg`];
	return {
		ident: row[`${prefix}_ident`].replace(PLACEHOLDER_IDENT, ""),
		headingDeg: row[`${prefix}_heading_degT`],
		threshold: lat === null || lon === null ? null : { lat, lon },
	};
}

function getThresholdOffsetFt(origin: Position, { threshold }: SourceRunwayEnd) {
	if (!threshold) return null;
	const distanceNm = getDistanceNm(origin, threshold);
	if (distanceNm > MAX_THRESHOLD_DISTANCE_NM) return null;
	return toEastNorth(getBearingDeg(origin, threshold), distanceNm * FEET_PER_NM);
}

function getMidpoint(origin: Position, ends: SourceRunwayEnd[]): Runway["midpoint"] {
	const [low, high] = ends.map((end) => getThresholdOffsetFt(origin, end));
	if (!low || !high) return null;
	const roundToStep = (feet: number) => Math.round(feet / MIDPOINT_STEP_FT) * MIDPOINT_STEP_FT;
	return {
		eastFt: roundToStep((low.east + high.east) / 2),
		northFt: roundToStep((low.north + high.north) / 2),
	};
}

function getKind(ident: string, surfaceKind: Runway["kind"], site: RunwaySite): Runway["kind"] {
	if (!servesAirplanes(site.type) || HELIPAD_IDENT.test(ident)) return "helipad";
	if (surfaceKind !== "unknown") return surfaceKind;
	return site.type === "seaplane" || WATER_LANE_IDENT.test(ident) ? "water" : "unknown";
}

export function buildRunway(row: RunwayRow, site: RunwaySite): Runway {
	const lowEnd = readRunwayEnd(row, "le");
	const highEnd = readRunwayEnd(row, "he");
	const { kind, surface } = classifySurface(row.surface);
	return {
		ends: [
			{ ident: lowEnd.ident, headingTrueDeg: resolveHeadingDeg(lowEnd, highEnd, site) },
			{ ident: highEnd.ident, headingTrueDeg: resolveHeadingDeg(highEnd, lowEnd, site) },
		],
		lengthFt: row.length_ft !== null && row.length_ft > 0 ? row.length_ft : null,
		kind: getKind(lowEnd.ident, kind, site),
		surface,
		isClosed: row.closed === "1",
		midpoint: getMidpoint(site, [lowEnd, highEnd]),
	};
}
