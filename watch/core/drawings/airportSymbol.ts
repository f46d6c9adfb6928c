import { getRunwayLayout } from "@/aviation/airports/runwayLayout";
import type { Airport } from "@/aviation/airports/types";
import type { Drawing, Point } from "../faces";
import { COLORS } from "../style";
import { createCircleOutline, createLine, createPolygon } from "./shapes";

const RADIUS = 17;
const RUNWAY_RADIUS = 12.5;
const RUNWAY_WIDTH = 2.4;

/** The sectional chart's symbol: the runways on a blue (towered) or magenta disc. */
export function drawAirportSymbol(airport: Airport): Drawing {
	const color = airport.isTowered ? COLORS.towered : COLORS.untowered;
	const disc = createPolygon(createCircleOutline([RADIUS, RADIUS], RADIUS), color);
	const runways = getRunwayLayout(airport).map(({ thresholds }) => {
		const points = thresholds.map(({ x, y }): Point => [
			RADIUS + x * RUNWAY_RADIUS,
			RADIUS + y * RUNWAY_RADIUS,
		]);
		return createLine(points, COLORS.background, RUNWAY_WIDTH);
	});
	return { width: 2 * RADIUS + 4, height: 2 * RADIUS, shapes: [disc, ...runways], texts: [] };
}
