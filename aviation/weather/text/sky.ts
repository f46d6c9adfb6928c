import { DASH, formatInteger } from "@/utils/text";
import { isCeilingLayer } from "../category";
import type { CloudLayer, Sky } from "../types";

/** Returns "7,350 ft". */
export function formatFeet(feet: number | null): string {
	return feet === null ? DASH : `${formatInteger(feet)} ft`;
}

export function speakFeet(feet: number | null): string {
	return feet === null ? "unknown" : `${formatInteger(feet)} feet`;
}

function formatCloudLayer({ cover, baseFt }: CloudLayer): string {
	return `${cover} ${baseFt === null ? DASH : formatInteger(baseFt)}`;
}

/** The ceiling layer ("BKN 8,000"), or without a ceiling the lowest layer or "Clear". */
export function formatSky({ ceilingFt, cloudLayers, mayHaveHighCloud }: Sky): string {
	const layer =
		ceilingFt === "none"
			? cloudLayers[0]
			: cloudLayers.find(
					(candidate) => isCeilingLayer(candidate) && candidate.baseFt === ceilingFt,
				);
	if (layer) return formatCloudLayer(layer);
	if (ceilingFt !== "none") return formatFeet(ceilingFt);
	return mayHaveHighCloud ? "No low cloud" : "Clear";
}

/** Returns "2,500 ft", "None" or a dash. */
export function formatCeiling(ceilingFt: Sky["ceilingFt"]): string {
	return ceilingFt === "none" ? "None" : formatFeet(ceilingFt);
}

export function speakCeiling(ceilingFt: Sky["ceilingFt"]): string {
	return ceilingFt === "none" ? "no ceiling" : `ceiling ${speakFeet(ceilingFt)}`;
}
