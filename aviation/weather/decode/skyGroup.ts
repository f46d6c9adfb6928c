import { isCeilingLayer } from "../category";
import type { CloudLayer, Sky } from "../types";

export const UNKNOWN_SKY: Sky = { ceilingFt: null, cloudLayers: [] };
const CLEAR_SKY: Sky = { ceilingFt: "none", cloudLayers: [] };
const NO_LOW_CLOUD: Sky = { ...CLEAR_SKY, mayHaveHighCloud: true };

const LAYER_COVERS = ["FEW", "SCT", "BKN", "OVC"];
const LAYER_PATTERN = /^(FEW|SCT|BKN|OVC|VV)(\d{3}(?!\d))?/;
const NO_CLOUD_PATTERN = /^(?:CLR|SKC|NCD|NSC|CAVOK)$/;
// A layer whose amount the sensor omitted (///015, //////CB) or the observer mistyped (BKM008).
const UNKNOWN_COVER_PATTERN =
	/^(?:(?:\/{3}|[A-Z0][A-Z]{2})\d{3}(?:CB|TCU|\/{3})?|\/{3,}(?:CB|TCU)|\/{6,})$/;

/** The first ceiling layer decides whether the ceiling is known: later layers lie above it. */
function lowerCeiling(ceilingFt: Sky["ceilingFt"], baseFt: number | null): Sky["ceilingFt"] {
	if (ceilingFt === "none") return baseFt;
	return ceilingFt === null || baseFt === null ? ceilingFt : Math.min(ceilingFt, baseFt);
}

/** Returns `sky` with one more layer. Layers must be added in the order of the report. */
export function addCloudLayer(sky: Sky | undefined, cover: unknown, baseFt: number | null): Sky {
	const { ceilingFt, cloudLayers } = sky ?? CLEAR_SKY;
	switch (cover) {
		case "CLR":
		case "SKC":
		case "NCD":
			return sky ?? CLEAR_SKY;
		case "NSC":
		case "CAVOK":
			return sky ?? NO_LOW_CLOUD;
		case "FEW":
		case "SCT":
		case "BKN":
		case "OVC":
		case "VV": {
			const layer: CloudLayer = { cover, baseFt };
			return {
				ceilingFt: isCeilingLayer(layer) ? lowerCeiling(ceilingFt, baseFt) : ceilingFt,
				cloudLayers: [...cloudLayers, layer],
			};
		}
		default:
			// A layer of unknown amount may be the ceiling, unless one was reported below it.
			return { ceilingFt: ceilingFt === "none" ? null : ceilingFt, cloudLayers };
	}
}

/** Adds a group such as "BKN025CB" to `sky`. Returns undefined for any other kind of group. */
export function applySkyGroup(sky: Sky | undefined, group: string): Sky | undefined {
	const match = LAYER_PATTERN.exec(group);
	if (match) return addCloudLayer(sky, match[1], match[2] ? Number(match[2]) * 100 : null);
	if (NO_CLOUD_PATTERN.test(group)) return addCloudLayer(sky, group, null);
	if (!UNKNOWN_COVER_PATTERN.test(group)) return undefined;
	// Transposed letters (STC040) still identify the amount.
	const cover = LAYER_COVERS.find((code) =>
		[...code].every((letter) => group.slice(0, 3).includes(letter)),
	);
	return addCloudLayer(sky, cover, cover ? Number(group.slice(3, 6)) * 100 : null);
}
