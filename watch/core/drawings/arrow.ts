import type { Drawing, HexColor, Point, Shape } from "../faces";
import { createCircleOutline, createLine, offsetPoint } from "./shapes";

const SIZE = 22;
const CENTER: Point = [SIZE / 2, SIZE / 2];
const LINE_WIDTH = 1.8;

function createArrowShapes(bearingDeg: number, color: HexColor): Shape[] {
	const tip = offsetPoint(CENTER, bearingDeg, 9.5);
	const head = [offsetPoint(tip, bearingDeg + 145, 8), tip, offsetPoint(tip, bearingDeg - 145, 8)];
	const shaft = [offsetPoint(CENTER, bearingDeg, -9.5), tip];
	return [shaft, head].map((points) => createLine(points, color, LINE_WIDTH));
}

/** `bearingDeg` runs clockwise from the top. Null draws a ring, for no direction. */
export function drawArrow(bearingDeg: number | null, color: HexColor): Drawing {
	const shapes =
		bearingDeg === null
			? [createLine(createCircleOutline(CENTER, 6), color, LINE_WIDTH)]
			: createArrowShapes(bearingDeg, color);
	return { width: SIZE, height: SIZE, shapes, texts: [] };
}
