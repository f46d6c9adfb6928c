import { capitalizeFirst, DASH } from "@/utils/text";
import { isCalm, type ActiveRunway, type WindComponents } from "../runwayWind";
import type { Wind } from "../types";
import { formatSpeeds, omitKnots, speakSpeeds, type WindOptions } from "./wind";

export function formatActiveRunwayNote({ isTowered }: { isTowered: boolean }): string {
	return `The runway the wind favors. ${isTowered ? "The tower" : "Traffic"} may use another.`;
}

const SIDE_NAMES: Record<string, string> = { L: " left", C: " center", R: " right" };

/** Returns "30R", or both ends ("12L/30R") when the wind favors neither. */
export function formatActiveRunway(activeRunway: ActiveRunway | null): string {
	if (activeRunway === null) return DASH;
	const ends = activeRunway.components ? [activeRunway.end] : activeRunway.runway.ends;
	return ends.flatMap(({ ident }) => ident || []).join("/") || DASH;
}

function getAlongRunwaySpeeds({ headwindKt, gustHeadwindKt }: WindComponents) {
	const peakKt = gustHeadwindKt ?? headwindKt;
	return {
		label: peakKt < 0 ? "Tailwind" : "Headwind",
		speedKt: Math.abs(headwindKt),
		gustKt: Math.abs(peakKt),
	};
}

function getCrosswindLabel({ crosswindSide }: WindComponents): string {
	return crosswindSide ? `${capitalizeFirst(crosswindSide)} crosswind` : "Crosswind";
}

/** Returns "Headwind 11G17 kt" or "Tailwind 4 kt". */
export function formatHeadwind(components: WindComponents, options: WindOptions): string {
	const { label, speedKt, gustKt } = getAlongRunwaySpeeds(components);
	return `${label} ${formatSpeeds(speedKt, gustKt, options)} ${options.windUnit}`;
}

/** Returns "Left crosswind 8G13 kt". */
function formatCrosswind(components: WindComponents, options: WindOptions): string {
	const speeds = formatSpeeds(components.crosswindKt, components.gustCrosswindKt, options);
	return `${getCrosswindLabel(components)} ${speeds} ${options.windUnit}`;
}

/** Returns "H11 X8G13". */
export function formatCompactComponents(components: WindComponents, options: WindOptions): string {
	const { label, speedKt } = getAlongRunwaySpeeds(components);
	const along = `${label.charAt(0)}${formatSpeeds(speedKt, null, options)}`;
	const across = formatSpeeds(components.crosswindKt, components.gustCrosswindKt, options);
	return omitKnots(`${along} X${across} ${options.windUnit}`);
}

/** Why `wind` has no components on a runway. */
export function formatMissingComponents(wind: Wind | null): string {
	if (wind === null) return "Wind unknown";
	if (isCalm(wind) || wind.directionDeg === "VRB") return "Calm/VRB";
	return wind.directionDeg === null ? "Wind direction unknown" : "No runway data";
}

/** The lines beneath the active runway: its two components, or why there are none. */
export function formatRunwayLines(
	activeRunway: ActiveRunway | null,
	wind: Wind | null,
	options: WindOptions,
): string[] {
	const components = activeRunway?.components;
	if (!components) return [formatMissingComponents(wind)];
	return [formatHeadwind(components, options), formatCrosswind(components, options)];
}

/** Returns "30 right". */
function speakRunwayIdent(ident: string): string {
	return ident.replace(
		/(\d)([LCR])/g,
		(_match, digit: string, side: string) => digit + SIDE_NAMES[side],
	);
}

function speakComponents(components: WindComponents, options: WindOptions): string {
	const { label, speedKt, gustKt } = getAlongRunwaySpeeds(components);
	const along = `${label} ${speakSpeeds(speedKt, gustKt, options)}`;
	const across = speakSpeeds(components.crosswindKt, components.gustCrosswindKt, options);
	return `${along}, ${getCrosswindLabel(components)} ${across}`.toLowerCase();
}

export function speakActiveRunway(
	activeRunway: ActiveRunway | null,
	wind: Wind | null,
	options: WindOptions,
): string {
	const ident = speakRunwayIdent(formatActiveRunway(activeRunway)).replace("/", " and ");
	if (activeRunway?.components) {
		return `Wind favors runway ${ident}, ${speakComponents(activeRunway.components, options)}`;
	}
	const reason = formatMissingComponents(wind).replace("/VRB", " or variable wind").toLowerCase();
	return activeRunway ? `Longest runway ${ident}, ${reason}` : `Runway unknown, ${reason}`;
}
