import { METERS_PER_STATUTE_MILE } from "@/utils/units";
import type { Visibility } from "../types";

/** What 9999, CAVOK and P6SM promise. */
export const OPEN_ENDED_VISIBILITY: Visibility = { statuteMiles: 6, bound: "atLeast" };

const METERS_PATTERN = /^\d\d\d\d(?:NDV|[NS]?[EW]?|\/\/)$/;
const KILOMETERS_PATTERN = /^(\d\d?)KM$/;
const WHOLE_MILES_PATTERN = /^([MP]?)(\d\d?\d?)SM$/;
// Only sixteenths have a two-digit numerator, so "21/2SM" is 2 1/2 without its space.
const FRACTION_PATTERN = /^([MP])?(\d)??(1\d(?=\/16)|\d)\/(\d\d?)SM$/;
const WHOLE_PART_PATTERN = /^[MP]?\d$/;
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

function parseMiles(group: string): Visibility | null {
	const wholeMatch = WHOLE_MILES_PATTERN.exec(group);
	if (wholeMatch) return createVisibility(Number(wholeMatch[2]), wholeMatch[1]);

	const fractionMatch = FRACTION_PATTERN.exec(group);
	if (!fractionMatch) return null;
	const { 1: prefix, 2: whole = "0", 3: numerator, 4: denominator } = fractionMatch;
	const fraction = Number(numerator) / Number(denominator);
	return fraction < 1 ? createVisibility(Number(whole) + fraction, prefix) : null;
}

function parseVisibility(group: string): Visibility | null | undefined {
	if (group.endsWith("SM")) return parseMiles(group);
	if (METERS_PATTERN.test(group)) return convertMeters(Number(group.slice(0, 4)));
	if (group === "////") return null;
	const kilometersMatch = KILOMETERS_PATTERN.exec(group);
	return kilometersMatch ? convertMeters(Number(kilometersMatch[1]) * 1000) : undefined;
}

/** Visibility is reported in fixed steps, so the usual groups are parsed once. */
const STANDARD_VISIBILITIES = new Map(
	[1, 2, 3, 4, 5, 6, 7, 8, 9]
		.flatMap((digit) => [`${digit}SM`, `${digit}000`, `0${digit}00`])
		.concat("10SM", "P6SM", "9999", "1/4SM", "1/2SM", "3/4SM")
		.map((group) => [group, parseVisibility(group)]),
);

/**
 * Returns null for an unreadable visibility and undefined for any other kind of group.
 * `previousGroup` holds the whole miles of "1 1/2SM".
 */
export function parseVisibilityGroup(
	group: string,
	previousGroup: string,
): Visibility | null | undefined {
	const hasWholePart = previousGroup.length <= 2 && WHOLE_PART_PATTERN.test(previousGroup);
	if (hasWholePart && group.includes("/")) return parseVisibility(previousGroup + group);
	return STANDARD_VISIBILITIES.get(group) ?? parseVisibility(group);
}
