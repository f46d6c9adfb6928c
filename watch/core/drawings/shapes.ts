import { toEastNorth } from "@/aviation/airports/geo";
import type { HexColor, Point, Shape } from "../faces";

const ARC_STEP_DEG = 12;

/** Rounding keeps timelines small, and equal between engines whose last digits of `sin` differ. */
export function roundPoints(points: readonly Point[]): Point[] {
	return points.map(([x, y]) => [Math.round(x * 10) / 10, Math.round(y * 10) / 10]);
}

export function createPolygon(points: readonly Point[], color: HexColor): Shape {
	return { paint: "fill", points: roundPoints(points), color, lineWidth: 0 };
}

export function createLine(points: readonly Point[], color: HexColor, lineWidth: number): Shape {
	return { paint: "stroke", points: roundPoints(points), color, lineWidth };
}

/** `bearingDeg` runs clockwise from the top. */
export function offsetPoint([x, y]: Point, bearingDeg: number, distance: number): Point {
	const { east, north } = toEastNorth(bearingDeg, distance);
	return [x + east, y - north];
}

const UNIT_HALF_CIRCLE = Array.from({ length: 180 / ARC_STEP_DEG + 1 }, (_, index) =>
	offsetPoint([0, 0], index * ARC_STEP_DEG, 1),
);

/**
 * The closed outline between two half-ellipses that share the top and bottom of a circle.
 * `firstX` and `secondX` give their horizontal extents in radii: -1 and 1 make the circle.
 */
export function createLensOutline(
	[centerX, centerY]: Point,
	radius: number,
	firstX: number,
	secondX: number,
): Point[] {
	const createHalfEllipse = (extentX: number) =>
		UNIT_HALF_CIRCLE.map(([x, y]): Point => [centerX + x * extentX * radius, centerY + y * radius]);
	return [...createHalfEllipse(firstX), ...createHalfEllipse(secondX).reverse()];
}

export function createCircleOutline(center: Point, radius: number): Point[] {
	return createLensOutline(center, radius, -1, 1);
}
