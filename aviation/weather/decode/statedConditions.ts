import { getFlightCategory } from "../category";
import type { Conditions, Sky, Visibility, Wind } from "../types";
import { applyPlainLayer, applySkyGroup, UNKNOWN_SKY } from "./skyGroup";
import { OPEN_ENDED_VISIBILITY, parseVisibilityGroup } from "./visibilityGroup";
import { applyWindRange, parseWindGroup } from "./windGroup";

/** What a report or change group says. Undefined is unsaid; null is said but unreadable. */
export interface StatedConditions {
	wind?: Wind | null;
	visibility?: Visibility | null;
	sky?: Sky;
	weatherCodes?: string[];
}

// Comparing a group's length is much cheaper than matching a pattern.
const PLAIN_LAYER_LENGTH = "BKN025".length;
const WIND_RANGE_LENGTH = "310V040".length;

const WEATHER_PATTERN =
	/^[-+]?(?:VC)?(?:MI|PR|BC|DR|BL|SH|TS|FZ|DZ|RA|SN|SG|IC|PL|GR|GS|UP|BR|FG|FU|VA|DU|SA|HZ|PY|PO|SQ|FC|SS|DS)+$/;

/** Extracts weather codes, including those joined as in "-RA/BR" or "+TSRA(SHRA)". */
export function parseWeatherCodes(text: string): string[] {
	return text.match(/[-+]?[A-Z]+/g)?.filter((code) => WEATHER_PATTERN.test(code)) ?? [];
}

function addWeatherCodes(stated: StatedConditions, codes: string[]): void {
	stated.weatherCodes = stated.weatherCodes?.concat(codes) ?? codes;
}

/** Stores `group` in `stated` if it describes the weather or the sky. */
function readWeatherOrSky(stated: StatedConditions, group: string): void {
	if (WEATHER_PATTERN.test(group)) return addWeatherCodes(stated, [group]);
	if (group === "CAVOK" && stated.visibility === undefined)
		stated.visibility = OPEN_ENDED_VISIBILITY;
	if (group === "CAVOK" || group === "NSW") addWeatherCodes(stated, []);

	const sky = applySkyGroup(stated.sky, group);
	if (sky) {
		stated.sky = sky;
		return;
	}
	const joinedCodes = parseWeatherCodes(group);
	if (joinedCodes.length > 0) addWeatherCodes(stated, joinedCodes);
}

/** Parses the wind, visibility, sky and weather groups from `startIndex` on and skips all others. */
export function parseStatedConditions(groups: readonly string[], startIndex = 0): StatedConditions {
	// Every key is present, because objects of one shape are faster to read.
	const stated: StatedConditions = {
		wind: undefined,
		visibility: undefined,
		sky: undefined,
		weatherCodes: undefined,
	};
	for (let index = startIndex; index < groups.length; index++) {
		const group = groups[index]!;
		const { length } = group;
		// A single character is the whole miles of "1 1/2SM", which the next group reads.
		if (length === 1) continue;
		const sky = length === PLAIN_LAYER_LENGTH && applyPlainLayer(stated.sky, group);
		if (sky) {
			stated.sky = sky;
			continue;
		}
		if (!stated.wind || length === WIND_RANGE_LENGTH) {
			const wind = stated.wind ? applyWindRange(stated.wind, group) : parseWindGroup(group);
			if (wind !== undefined) {
				stated.wind = wind;
				continue;
			}
		}
		// The first visibility prevails; a second is the minimum in one direction.
		if (stated.visibility === undefined) {
			stated.visibility = parseVisibilityGroup(group, index > 0 ? groups[index - 1]! : "");
			if (stated.visibility !== undefined) continue;
		}
		readWeatherOrSky(stated, group);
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
