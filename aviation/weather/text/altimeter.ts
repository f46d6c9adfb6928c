import type { DisplayOptions } from "@/utils/displayOptions";
import { capitalizeFirst, DASH } from "@/utils/text";
import { HPA_PER_INHG } from "@/utils/units";
import { TREND_HOURS, type AltimeterTrend } from "../altimeterTrend";

type PressureOptions = Pick<DisplayOptions, "pressureUnit">;

/** Returns "29.96" or "1015". `stepOffset` gives a neighboring mark of the Kollsman window. */
export function formatAltimeterValue(
	altimeterInHg: number | null,
	{ pressureUnit }: PressureOptions,
	stepOffset = 0,
): string {
	if (altimeterInHg === null) return DASH;
	return pressureUnit === "inHg"
		? (altimeterInHg + stepOffset / 100).toFixed(2)
		: (altimeterInHg * HPA_PER_INHG + stepOffset).toFixed(0);
}

/** Returns "29.96 inHg" or "1015 hPa". */
export function formatAltimeter(altimeterInHg: number | null, options: PressureOptions): string {
	if (altimeterInHg === null) return DASH;
	return `${formatAltimeterValue(altimeterInHg, options)} ${options.pressureUnit}`;
}

/** Returns "Rising", "Falling", "Steady" or "Trend unknown". */
export function formatTrend(trend: AltimeterTrend | null): string {
	return trend ? capitalizeFirst(trend.direction) : "Trend unknown";
}

/** Returns "0.05 inHg in 3 h". */
export function formatTrendChange(
	trend: AltimeterTrend | null,
	{ pressureUnit }: PressureOptions,
): string {
	if (trend === null) return `Needs readings ${TREND_HOURS} h apart`;
	if (trend.changeInHg === 0) return `No change in ${TREND_HOURS} h`;
	const changeInHg = Math.abs(trend.changeInHg);
	const change =
		pressureUnit === "inHg" ? changeInHg.toFixed(2) : (changeInHg * HPA_PER_INHG).toFixed(1);
	return `${change} ${pressureUnit} in ${TREND_HOURS} h`;
}

export function speakAltimeter(
	altimeterInHg: number | null,
	trend: AltimeterTrend | null,
	options: PressureOptions,
): string {
	if (altimeterInHg === null) return "Altimeter unknown";
	const unit = options.pressureUnit === "inHg" ? "inches of mercury" : "hectopascals";
	const value = formatAltimeterValue(altimeterInHg, options);
	return `Altimeter ${value} ${unit}, ${formatTrend(trend).toLowerCase()}`;
}
