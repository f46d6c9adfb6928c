import { DASH, joinDetails } from "@/utils/text";
import type { Conditions, FlightCategory } from "../types";
import { formatPresentWeather } from "./presentWeather";
import { formatSky, speakCeiling } from "./sky";
import { formatVisibility, speakVisibility } from "./visibility";
import { formatCompactWind, formatWind, speakWind, type WindOptions } from "./wind";

const SPOKEN_CATEGORIES: Record<FlightCategory, string> = {
	VFR: "VFR",
	MVFR: "marginal VFR",
	IFR: "IFR",
	LIFR: "low IFR",
};

export function formatCategory(category: FlightCategory | null): string {
	return category ?? DASH;
}

export function speakCategory(category: FlightCategory | null): string {
	return category ? SPOKEN_CATEGORIES[category] : "category unknown";
}

function labelMissingValue(label: string, text: string): string {
	return text === DASH ? `${label} ${DASH}` : text;
}

/** Returns "270° 14G22 kt • 10 SM • BKN 8,000". A missing value reads "Visibility –". */
export function formatSummary(conditions: Conditions, options: WindOptions): string {
	const { wind, visibility } = conditions;
	return joinDetails([
		labelMissingValue("Wind", formatWind(wind, options)),
		labelMissingValue("Visibility", formatVisibility(visibility)),
		labelMissingValue("Ceiling", formatSky(conditions)),
	]);
}

/** Returns "270° 14G22 • 10 SM". */
export function formatCompactSummary(
	{ wind, visibility }: Conditions,
	options: WindOptions,
): string {
	return joinDetails([formatCompactWind(wind, options), formatVisibility(visibility)]);
}

/** Returns "27014G22 10SM", for an inline complication. */
export function formatInlineSummary(
	{ wind, visibility }: Conditions,
	options: WindOptions,
): string {
	const windText = formatCompactWind(wind, options)
		.replace(/ (?=\d(?!\d))/, "0")
		.replace(/[° ]/g, "");
	return `${windText} ${formatVisibility(visibility).replace(" SM", "SM")}`;
}

/** Category, wind, visibility, ceiling and weather, for a screen reader. */
export function speakConditions(conditions: Conditions, options: WindOptions): string {
	const parts = [
		speakCategory(conditions.category),
		speakWind(conditions.wind, options),
		speakVisibility(conditions.visibility),
		speakCeiling(conditions.ceilingFt),
		formatPresentWeather(conditions.weatherCodes)?.toLowerCase(),
	];
	return parts.filter(Boolean).join(", ");
}
