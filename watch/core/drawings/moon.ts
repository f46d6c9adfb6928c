import type { MoonPhase } from "@/aviation/sky/moonPhase";
import type { Drawing } from "../faces";
import { createLensOutline, roundPoints } from "./shapes";

const RADIUS = 36;

export function drawMoon({ litLimbX, terminatorX, imageRotationDeg }: MoonPhase): Drawing {
	const litOutline = roundPoints(
		createLensOutline([RADIUS, RADIUS], RADIUS, litLimbX, terminatorX),
	);
	const moon = { litOutline, rotationDeg: imageRotationDeg };
	return { width: 2 * RADIUS, height: 2 * RADIUS, shapes: [], texts: [], moon };
}
