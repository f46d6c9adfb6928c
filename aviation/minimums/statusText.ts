import type { AirportStatus } from "@/aviation/airportStatus";
import { formatHazards } from "@/aviation/weather/text/presentWeather";
import { formatFeet } from "@/aviation/weather/text/sky";
import { formatMiles, formatVisibilityValue } from "@/aviation/weather/text/visibility";
import { formatSpeeds, type WindOptions } from "@/aviation/weather/text/wind";
import { capitalizeFirst, joinDetails, joinWithAnd } from "@/utils/text";
import type { MinimumsItem, MinimumsState } from "./check";
import { formatCompactFailingItem, formatFailingItem, speakFailingItem } from "./itemText";
import type { Minimums } from "./minimums";

const HEADLINES: Record<MinimumsState, string> = {
	within: "Within minimums",
	exceeded: "Minimums exceeded",
	unknown: "Minimums unknown",
};

/** Returns "Within", "Exceeded" or "Unknown", to be shown under a "Minimums" caption. */
export function formatMinimumsState(state: MinimumsState): string {
	return capitalizeFirst(state);
}

/** Returns "Within minimums", "Minimums exceeded" or "Minimums unknown". */
export function formatMinimumsHeadline(state: MinimumsState): string {
	return HEADLINES[state];
}

function formatUnknownReason({ reportState, minimumsCheck }: AirportStatus): string | null {
	if (reportState === "stale") return "The last report is out of date";
	if (reportState !== "fresh") return "No report to check";
	const keys = minimumsCheck.items.filter(({ state }) => state === "unknown").map(({ key }) => key);
	return keys.length > 0 ? `${capitalizeFirst(joinWithAnd(keys))} unknown` : null;
}

function formatVisibilityCaveat({ key, value, limit }: MinimumsItem): string | null {
	if (key !== "visibility" || value?.bound !== "atLeast" || value.statuteMiles >= limit)
		return null;
	return `Visibility ${formatVisibilityValue(value)} reported, your limit is ${formatMiles(limit)}`;
}

/** A crosswind from a range differs from the components shown, so it is explained even if it passes. */
function needsLine({ key, value, state }: MinimumsItem): boolean {
	return (
		state === "exceeded" || (state === "within" && key === "crosswind" && value?.basis === "range")
	);
}

function buildLines(status: AirportStatus, formatItem: (item: MinimumsItem) => string): string[] {
	const { items } = status.minimumsCheck;
	// Hazards come first, so that a layout with room for one line still names them.
	const lines = [
		formatHazards(status.hazards),
		...items.filter(needsLine).map(formatItem),
		formatUnknownReason(status),
		...items.map(formatVisibilityCaveat),
	];
	return lines.filter((line) => line !== null);
}

/** The lines beneath the state: hazards, failing items, unknown items and caveats. */
export function formatMinimumsLines(status: AirportStatus, options: WindOptions): string[] {
	return buildLines(status, (item) => formatFailingItem(item, options));
}

/** The same lines, shortened for the watch. */
export function formatCompactMinimumsLines(status: AirportStatus, options: WindOptions): string[] {
	return buildLines(status, (item) => formatCompactFailingItem(item, options));
}

export function speakMinimums(status: AirportStatus, options: WindOptions): string {
	const lines = buildLines(status, (item) => speakFailingItem(item, options));
	return [formatMinimumsHeadline(status.minimumsCheck.state), ...lines].join(". ");
}

/** Returns "3,000 ft • 5 SM • 10 kt • VFR". */
export function formatLimits(minimums: Minimums, options: WindOptions): string {
	return joinDetails([
		formatFeet(minimums.ceilingFt),
		`${formatMiles(minimums.visSm)} SM`,
		`${formatSpeeds(minimums.crosswindKt, null, options)} ${options.windUnit}`,
		minimums.worstCategory,
	]);
}
