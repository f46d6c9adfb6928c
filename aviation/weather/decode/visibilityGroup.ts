import { METERS_PER_STATUTE_MILE } from "@/utils/units";
import type { Visibility } from "../types";

/** What 9999, CAVOK and P6SM promise. */
export const OPEN_ENDED_VISIBILITY: Visibility = { statuteMiles: 6, bound: "atLeast" };

const METERS_PATTERN = /^(\d{4})(?:NDV|[NS]?[EW]?|\/\/)$/;
const KILOMETERS_PATTERN = /^(\d\d?)KM$/;
const WHOLE_MILES_PATTERN = /^([MP])?(\d{1,3})SM$/;
// Only sixteenths have a two-digit numerator, so "21/2SM" is 2 1/2 without its space.
const FRACTION_PATTERN = /^([MP])?(\d)??(1\d(?=\/16)|\d)\/(\d\d?)SM$/;
const AUTOMATED_MAX_SM = 10;

export function createVisibility(statuteMiles: number, prefix?: string): Visibility {
	if (prefix === "M") return { statuteMiles, bound: "lessThan" };
	const isOpenEnded =
		statuteMiles === AUTOMATED_MAX_SM ||
		(prefix === "P" && statuteMiles >= OPEN_ENDED_VISIBILITY.statuteMiles);
	return { statuteMiles, bound: isOpenEnded ? "atLeast" : "exact" };
}

function convertMeters(meters: number): Visibility {
	if (meters === 9999) return OPEN_ENDED_VISIBILITY;
	const statuteMiles = Math.round((meters / METERS_PER_STATUTE_MILE) * 100) / 100;
	return { statuteMiles, bound: "exact" };
}

function parseMiles(group: string, previousGroup: string): Visibility | null {
	const wholeMatch = WHOLE_MILES_PATTERN.exec(group);
	if (wholeMatch) return createVisibility(Number(wholeMatch[2]), wholeMatch[1]);

	const hasWholePart = /^[MP]?\d$/.test(previousGroup);
	const fractionMatch = FRACTION_PATTERN.exec(hasWholePart ? previousGroup + group : group);
	if (!fractionMatch) return null;
	const { 1: prefix, 2: whole = "0", 3: numerator, 4: denominator } = fractionMatch;
	const fraction = Number(numerator) / Number(denominator);
	return fraction < 1 ? createVisibility(Number(whole) + fraction, prefix) : null;
}

/**
 * Returns null for an unreadable visibility and undefined for any other kind of group.
 * `previousGroup` holds the whole miles of "1 1/2SM".
 */
export function parseVisibilityGroup(
	group: string,
	previousGroup: string,
): Visibility | null | undefined {
	if (group.endsWith("SM")) return parseMiles(group, previousGroup);
	const metersMatch = METERS_PATTERN.exec(group);
	if (metersMatch) return convertMeters(Number(metersMatch[1]));
	if (group === "////") return null;
	const kilometersMatch = KILOMETERS_PATTERN.exec(group);
	return kilometersMatch ? convertMeters(Number(kilometersMatch[1]) * 1000) : undefined;
}
