import type { DisplayOptions } from "@/utils/displayOptions";
import { DASH, formatCount } from "@/utils/text";
import { convertSpeed } from "@/utils/units";
import { isCalm } from "../runwayWind";
import type { Wind } from "../types";

export type WindOptions = Pick<DisplayOptions, "windUnit">;

/** A gust is always shown, however light the steady wind. */
function readsAsCalm(wind: Wind): boolean {
	return isCalm(wind) && wind.gustKt === null;
}

export function padDegrees(degrees: number): string {
	return String(Math.round(degrees) || 360).padStart(3, "0");
}

function formatDirection({ directionDeg }: Wind): string {
	return typeof directionDeg === "number" ? `${padDegrees(directionDeg)}°` : (directionDeg ?? DASH);
}

/** Returns "14" or "14G22" in the wind unit. */
export function formatSpeeds(
	speedKt: number,
	gustKt: number | null,
	{ windUnit }: WindOptions,
): string {
	const speed = convertSpeed(speedKt, windUnit);
	const gust = convertSpeed(gustKt ?? speedKt, windUnit);
	return gust === speed ? String(speed) : `${speed}G${gust}`;
}

/** Returns "14 knots" or "14 knots gusting 22". */
export function speakSpeeds(
	speedKt: number,
	gustKt: number | null,
	{ windUnit }: WindOptions,
): string {
	const speed = convertSpeed(speedKt, windUnit);
	const text =
		windUnit === "kt"
			? formatCount(speed, "knot")
			: formatCount(speed, "mile per hour", "miles per hour");
	return gustKt === null || gustKt === speedKt
		? text
		: `${text} gusting ${convertSpeed(gustKt, windUnit)}`;
}

/** Returns "270° 14G22 kt", "VRB 4 kt" or "Calm". The direction is true, as reported. */
export function formatWind(wind: Wind | null, options: WindOptions): string {
	if (wind === null) return DASH;
	if (readsAsCalm(wind)) return "Calm";
	const speeds = formatSpeeds(wind.speedKt, wind.gustKt, options);
	return `${formatDirection(wind)} ${speeds} ${options.windUnit}`;
}

/** Pilots read a bare speed as knots, so compact forms name only the other unit. */
export function omitKnots(text: string): string {
	return text.replace(" kt", "");
}

/** Returns "270° 14G22" or "270° 16G25 mph". */
export function formatCompactWind(wind: Wind | null, options: WindOptions): string {
	return omitKnots(formatWind(wind, options));
}

/** Returns "Varying 310° to 040°", or null without a range. */
export function formatWindRange(wind: Wind | null): string | null {
	if (!wind?.range) return null;
	return `Varying ${padDegrees(wind.range.fromDeg)}° to ${padDegrees(wind.range.toDeg)}°`;
}

export function speakWind(wind: Wind | null, options: WindOptions): string {
	if (wind === null) return "wind unknown";
	if (readsAsCalm(wind)) return "wind calm";
	const speeds = speakSpeeds(wind.speedKt, wind.gustKt, options);
	if (wind.directionDeg === null) return `wind ${speeds}, direction unknown`;
	if (wind.directionDeg === "VRB") return `wind variable at ${speeds}`;
	return `wind ${padDegrees(wind.directionDeg)} degrees at ${speeds}`;
}
