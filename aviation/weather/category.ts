import {
	FLIGHT_CATEGORIES,
	type CloudLayer,
	type FlightCategory,
	type Sky,
	type Visibility,
} from "./types";

export const MAX_MVFR_CEILING_FT = 3000;
export const MAX_MVFR_VISIBILITY_SM = 5;

export function isCeilingLayer({ cover }: CloudLayer): boolean {
	return cover !== "FEW" && cover !== "SCT";
}

/** The lowest ceiling layer of known height. An unknown ceiling is at or below it. */
function getLowestCeilingBaseFt(cloudLayers: readonly CloudLayer[]): number | null {
	let lowestFt: number | null = null;
	for (const layer of cloudLayers) {
		if (layer.baseFt === null || !isCeilingLayer(layer)) continue;
		if (lowestFt === null || layer.baseFt < lowestFt) lowestFt = layer.baseFt;
	}
	return lowestFt;
}

/** The ceiling, or its upper bound when it is unknown; null when there is neither. */
export function getMaxCeilingFt({ ceilingFt, cloudLayers }: Sky): number | null {
	if (ceilingFt === "none") return null;
	return ceilingFt ?? getLowestCeilingBaseFt(cloudLayers);
}

export function isVisibilityBelow({ statuteMiles, bound }: Visibility, limitSm: number): boolean {
	return bound === "lessThan" ? statuteMiles <= limitSm : statuteMiles < limitSm;
}

/** With an input unknown, the other gives the category, unless that is VFR: then it is null. */
export function getFlightCategory(sky: Sky, visibility: Visibility | null): FlightCategory | null {
	const ceilingFt = getMaxCeilingFt(sky) ?? Infinity;
	if (ceilingFt < 500 || (visibility && isVisibilityBelow(visibility, 1))) return "LIFR";
	if (ceilingFt < 1000 || (visibility && isVisibilityBelow(visibility, 3))) return "IFR";
	if (ceilingFt <= MAX_MVFR_CEILING_FT) return "MVFR";
	if (visibility === null) return null;
	if (visibility.statuteMiles <= MAX_MVFR_VISIBILITY_SM) return "MVFR";
	return sky.ceilingFt === null || visibility.bound === "lessThan" ? null : "VFR";
}

/** Higher is worse. An unknown category ranks between VFR and MVFR. */
export function getCategorySeverity(category: FlightCategory | null): number {
	return category === null ? 0.5 : FLIGHT_CATEGORIES.indexOf(category);
}
