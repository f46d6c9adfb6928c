import { Dimensions } from "react-native";

const DESIGN_WIDTH = 390;
const MIN_SCALED_WIDTH = 340;
const MAX_SCALED_WIDTH = 430;

// A background launch has no window, and the screen can be in landscape for another app.
const screenSize = Dimensions.get("screen");
const screenWidth = Math.min(screenSize.width, screenSize.height);
const scaleFactor =
	Math.min(Math.max(screenWidth, MIN_SCALED_WIDTH), MAX_SCALED_WIDTH) / DESIGN_WIDTH;

/** Scales a size designed for a 390 pt screen. The system's text size applies on top of it. */
export function scaleSize(size: number): number {
	return Math.round(size * scaleFactor);
}
