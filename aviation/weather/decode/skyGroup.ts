import { isCeilingLayer } from "../category";
import type { CloudLayer, Sky } from "../types";

export const UNKNOWN_SKY: Sky = { ceilingFt: null, cloudLayers: [] };
const CLEAR_SKY: Sky = { ceilingFt: "none", cloudLayers: [] };
const NO_LOW_CLOUD: Sky = { ...CLEAR_SKY, mayHaveHighCloud: true };

const LAYER_COVERS = ["FEW", "SCT", "BKN", "OVC"];
const LAYER_PATTERN = /^(FEW|SCT|BKN|OVC|VV)(\d\d\d(?!\d))?(.*)/;
const PLAIN_LAYER_PATTERN = /^(?:FEW|SCT|BKN|OVC)\d\d\d$/;
const NO_CLOUD_PATTERN = /^(?:CLR|SKC|NCD|NSC|CAVOK)$/;
const CEILING_COVER_PATTERN = /BKN|OVC|VV[\d/]/;
// A layer whose amount the sensor omitted (///015, //////CB) or the observer mistyped (BK008).
const UNKNOWN_COVER_PATTERN =
	/^(?:(?:\/{3}|[A-Z]{2,4}|0VC)\d{3}(?:CB|TCU|\/{3})?|\/{3,}(?:CB|TCU)|\/{6,})$/;

/** The first ceiling layer decides whether the ceiling is known: later layers lie above it. */
function lowerCeiling(ceilingFt: Sky["ceilingFt"], baseFt: number | null): Sky["ceilingFt"] {
	if (ceilingFt === "none") return baseFt;
	return ceilingFt === null || baseFt === null ? ceilingFt : Math.min(ceilingFt, baseFt);
}

function addKnownLayer(sky: Sky | undefined, layer: CloudLayer): Sky {
	const ceilingFt = sky ? sky.ceilingFt : "none";
	return {
		ceilingFt: isCeilingLayer(layer) ? lowerCeiling(ceilingFt, layer.baseFt) : ceilingFt,
		cloudLayers: sky ? [...sky.cloudLayers, layer] : [layer],
	};
}

/** Returns `sky` with one more layer. Layers must be added in the order of the report. */
export function addCloudLayer(sky: Sky | undefined, cover: unknown, baseFt: number | null): Sky {
	switch (cover) {
		case "FEW":
		case "SCT":
		case "BKN":
		case "OVC":
		case "VV":
			return addKnownLayer(sky, { cover, baseFt });
		case "CLR":
		case "SKC":
		case "NCD":
			return sky ?? CLEAR_SKY;
		case "NSC":
		case "CAVOK":
			return sky ?? NO_LOW_CLOUD;
		default: {
			// A layer of unknown amount may be the ceiling, unless one was reported below it.
			const { ceilingFt, cloudLayers } = sky ?? CLEAR_SKY;
			return { ceilingFt: ceilingFt === "none" ? null : ceilingFt, cloudLayers };
		}
	}
}

/** Adds a ceiling layer that follows another group without a space, as in "SCT005BKN008". */
function applyJoinedCeiling(sky: Sky | undefined, text: string): Sky | undefined {
	const coverIndex = text.search(CEILING_COVER_PATTERN);
	return coverIndex < 0 ? undefined : applySkyGroup(sky, text.slice(coverIndex));
}

/** The fast path of `applySkyGroup`, for the form "BKN025". Returns undefined for any other. */
export function applyPlainLayer(sky: Sky | undefined, group: string): Sky | undefined {
	if (!PLAIN_LAYER_PATTERN.test(group)) return undefined;
	const cover = group.slice(0, 3) as CloudLayer["cover"];
	return addKnownLayer(sky, { cover, baseFt: Number(group.slice(3)) * 100 });
}

/** Adds a group such as "BKN025CB" to `sky`. Returns undefined for any other kind of group. */
export function applySkyGroup(sky: Sky | undefined, group: string): Sky | undefined {
	if (NO_CLOUD_PATTERN.test(group)) return addCloudLayer(sky, group, null);
	const match = LAYER_PATTERN.exec(group);
	if (match) {
		const { 1: cover, 2: hundredsOfFeet, 3: suffix } = match;
		const nextSky = addCloudLayer(sky, cover, hundredsOfFeet ? Number(hundredsOfFeet) * 100 : null);
		return suffix ? (applyJoinedCeiling(nextSky, suffix) ?? nextSky) : nextSky;
	}
	if (!UNKNOWN_COVER_PATTERN.test(group)) return applyJoinedCeiling(sky, group);
	// Transposed or extra letters (STC040, SCCT040) still identify the amount.
	const { 1: letters = "", 2: hundredsOfFeet } = /^([A-Z]+)(\d{3})/.exec(group) ?? [];
	const cover = LAYER_COVERS.find((code) => [...code].every((letter) => letters.includes(letter)));
	return addCloudLayer(sky, cover, cover ? Number(hundredsOfFeet) * 100 : null);
}
