import type { WorstCrosswind } from "@/aviation/weather/runwayWind";
import { speakCategory } from "@/aviation/weather/text/conditions";
import { formatCeiling, speakCeiling, speakFeet } from "@/aviation/weather/text/sky";
import {
	formatMiles,
	formatVisibility,
	speakMiles,
	speakVisibility,
} from "@/aviation/weather/text/visibility";
import {
	formatSpeeds,
	omitKnots,
	speakSpeeds,
	type WindOptions,
} from "@/aviation/weather/text/wind";
import { capitalizeFirst, formatInteger } from "@/utils/text";
import type { MinimumsItem } from "./check";

const BASIS_NOTES: Record<WorstCrosswind["basis"], string> = {
	direction: "",
	range: " at the worst direction of a varying wind",
	variable: " possible with a variable wind",
	noRunway: " assumed without runway data",
};

/** How a crosswind was derived. Empty for other items. */
function formatQualifier(item: MinimumsItem): string {
	if (item.key !== "crosswind" || item.value === null) return "";
	return `${item.value.isGust ? " in gusts" : ""}${BASIS_NOTES[item.value.basis]}`;
}

function formatLimit(item: MinimumsItem, options: WindOptions): string {
	switch (item.key) {
		case "ceiling":
			return formatInteger(item.limit);
		case "visibility":
			return formatMiles(item.limit);
		case "crosswind":
			return formatSpeeds(item.limit, null, options);
		case "category":
			return item.limit;
	}
}

/** Returns "crosswind 18 kt" or "ceiling unknown". */
export function formatItemValue(item: MinimumsItem, options: WindOptions): string {
	if (item.value === null) return `${item.key} unknown`;
	switch (item.key) {
		case "ceiling":
			return `ceiling ${formatCeiling(item.value)}`;
		case "visibility":
			return `visibility ${formatVisibility(item.value)}`;
		case "crosswind":
			return `crosswind ${formatSpeeds(item.value.crosswindKt, null, options)} ${options.windUnit}`;
		case "category":
			return `category ${item.value}`;
	}
}

/** Returns "Crosswind 13 kt in gusts, your limit is 10". */
export function formatFailingItem(item: MinimumsItem, options: WindOptions): string {
	const value = capitalizeFirst(formatItemValue(item, options));
	return `${value}${formatQualifier(item)}, your limit is ${formatLimit(item, options)}`;
}

/** Returns "Crosswind 13, limit 10". */
export function formatCompactFailingItem(item: MinimumsItem, options: WindOptions): string {
	const value = capitalizeFirst(omitKnots(formatItemValue(item, options)));
	return `${value}, limit ${formatLimit(item, options)}`;
}

export function speakFailingItem(item: MinimumsItem, options: WindOptions): string {
	const speakPair = (value: string, limit: string) =>
		capitalizeFirst(`${value}${formatQualifier(item)}, your limit is ${limit}`);
	switch (item.key) {
		case "ceiling":
			return speakPair(speakCeiling(item.value), speakFeet(item.limit));
		case "visibility":
			return speakPair(speakVisibility(item.value), speakMiles(item.limit));
		case "crosswind": {
			const speed = item.value ? speakSpeeds(item.value.crosswindKt, null, options) : "unknown";
			return speakPair(`crosswind ${speed}`, speakSpeeds(item.limit, null, options));
		}
		case "category":
			return speakPair(speakCategory(item.value), speakCategory(item.limit));
	}
}
