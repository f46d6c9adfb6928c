import { Dimensions } from "react-native";

const DESIGN_WIDTH = 390;
const MIN_SCALED_WIDTH = 340;
export const MAX_SCALED_WIDTH = 430;

// The screen's size is known in a background launch too, when there is no window yet.
const screenWidth = Dimensions.get("screen").width;
const scaleFactor =
	Math.min(Math.max(screenWidth, MIN_SCALED_WIDTH), MAX_SCALED_WIDTH) / DESIGN_WIDTH;

/** Scales a size designed for a 390 pt screen. The system's text size applies on top of it. */
export function scaleSize(size: number): number {
	return Math.round(size * scaleFactor);
}
