import type { ComplicationContent } from "../faces";
import { COLORS } from "../style";

/** `value` is clamped to `range`, and null draws no arc. */
export function createGauge(
	text: string,
	caption: string,
	value: number | null,
	{ min, max } = { min: 0, max: 1 },
): ComplicationContent {
	const fraction = value === null ? null : Math.min(1, Math.max(0, (value - min) / (max - min)));
	return { gauge: { text, caption, fraction, color: COLORS.foreground } };
}
