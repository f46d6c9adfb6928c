import { getFlightCategory } from "../category";
import type { Conditions, Sky, Visibility, Wind } from "../types";
import { applySkyGroup, UNKNOWN_SKY } from "./skyGroup";
import { OPEN_ENDED_VISIBILITY, parseVisibilityGroup } from "./visibilityGroup";
import { applyWindRange, parseWindGroup } from "./windGroup";

/** What a report or change group says. Undefined is unsaid; null is said but unreadable. */
export interface StatedConditions {
	wind?: Wind | null;
	visibility?: Visibility | null;
	sky?: Sky;
	weatherCodes?: string[];
}

const WEATHER_PATTERN =
	/^[-+]?(?:VC)?(?:MI|PR|BC|DR|BL|SH|TS|FZ|DZ|RA|SN|SG|IC|PL|GR|GS|UP|BR|FG|FU|VA|DU|SA|HZ|PY|PO|SQ|FC|SS|DS)+$/;

/** Extracts weather codes, including those joined as in "-RA/BR" or "+TSRA(SHRA)". */
export function parseWeatherCodes(text: string): string[] {
	if (WEATHER_PATTERN.test(text)) return [text];
	return text.match(/[-+]?[A-Z]+/g)?.filter((code) => WEATHER_PATTERN.test(code)) ?? [];
}

// Each reader stores `group` in `stated` and returns true when the group is of its kind.

function readWind(stated: StatedConditions, group: string): boolean {
	const wind = stated.wind ? applyWindRange(stated.wind, group) : parseWindGroup(group);
	if (wind === undefined) return false;
	stated.wind = wind;
	return true;
}

function readVisibility(stated: StatedConditions, group: string, previousGroup: string): boolean {
	// The first visibility prevails; a second is the minimum in one direction.
	if (stated.visibility !== undefined) return false;
	stated.visibility = parseVisibilityGroup(group, previousGroup);
	return stated.visibility !== undefined;
}

function readSky(stated: StatedConditions, group: string): boolean {
	const sky = applySkyGroup(stated.sky, group);
	if (sky === undefined) return false;
	stated.sky = sky;
	if (group === "CAVOK") {
		if (stated.visibility === undefined) stated.visibility = OPEN_ENDED_VISIBILITY;
		stated.weatherCodes ??= [];
	}
	return true;
}

function readWeather(stated: StatedConditions, group: string): void {
	const codes = parseWeatherCodes(group);
	if (codes.length > 0 || group === "NSW") {
		stated.weatherCodes = stated.weatherCodes?.concat(codes) ?? codes;
	}
}

/** Both start with a digit, a slash or a prefix (VRB, P, M, E), which is cheaper to test. */
function mayBeWindOrVisibility(group: string): boolean {
	const initial = group[0] ?? "";
	return initial <= "9" || initial === "V" || initial === "P" || initial === "M" || initial === "E";
}

/** Parses the wind, visibility, sky and weather groups among `groups` and skips all others. */
export function parseStatedConditions(groups: readonly string[]): StatedConditions {
	const stated: StatedConditions = {};
	let previousGroup = "";
	for (const group of groups) {
		const isRead =
			mayBeWindOrVisibility(group) &&
			(readWind(stated, group) || readVisibility(stated, group, previousGroup));
		if (!isRead && !readSky(stated, group)) readWeather(stated, group);
		previousGroup = group;
	}
	return stated;
}

/** Takes from `fallback` only what `stated` leaves unsaid: an unreadable value stays unknown. */
export function fillUnstated(
	stated: StatedConditions,
	fallback: StatedConditions,
): StatedConditions {
	return {
		wind: stated.wind === undefined ? fallback.wind : stated.wind,
		visibility: stated.visibility === undefined ? fallback.visibility : stated.visibility,
		sky: stated.sky ?? fallback.sky,
		weatherCodes: stated.weatherCodes ?? fallback.weatherCodes,
	};
}

/** Treats whatever is still unsaid as unknown and computes the category. */
export function resolveConditions({
	wind = null,
	visibility = null,
	sky = UNKNOWN_SKY,
	weatherCodes = [],
}: StatedConditions): Conditions {
	return {
		wind,
		visibility,
		ceilingFt: sky.ceilingFt,
		cloudLayers: sky.cloudLayers,
		mayHaveHighCloud: sky.mayHaveHighCloud,
		weatherCodes,
		category: getFlightCategory(sky, visibility),
	};
}
