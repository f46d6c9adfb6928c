import { formatAltimeterValue } from "@/aviation/weather/text/altimeter";
import type { DisplayOptions } from "@/utils/displayOptions";
import type { Drawing, DrawingText, HexColor, Point, Shape } from "../faces";
import { COLORS } from "../style";
import { createLine, createPolygon } from "./shapes";

const WIDTH = 166;
const HEIGHT = 72;
const CENTER_Y = HEIGHT / 2;
const EDGE_BULGE = 6;
const EDGE_SEGMENT_COUNT = 12;

function createFrame(color: HexColor): Shape {
	const topEdge = Array.from({ length: EDGE_SEGMENT_COUNT + 1 }, (_, index): Point => {
		const fraction = index / EDGE_SEGMENT_COUNT;
		return [1 + fraction * (WIDTH - 2), 1 + EDGE_BULGE * (2 * fraction - 1) ** 2];
	});
	const bottomEdge = topEdge.map(([x, y]): Point => [x, HEIGHT - y]).reverse();
	return createLine([...topEdge, ...bottomEdge, ...topEdge.slice(0, 1)], color, 1.2);
}

function createTick(stepOffset: number, color: HexColor): Shape {
	const y = CENTER_Y + stepOffset * 7.5;
	const length = stepOffset % 3 === 0 ? 17 : 8;
	return createLine(
		[
			[143 - length, y],
			[143, y],
		],
		color,
		1.2,
	);
}

/** The setting between its two neighboring marks, beside a scale and its index. */
export function drawKollsmanWindow(
	altimeterInHg: number | null,
	color: HexColor,
	options: DisplayOptions,
): Drawing {
	const createMark = (stepOffset: number): DrawingText => ({
		text: formatAltimeterValue(altimeterInHg, options, stepOffset),
		center: [66, CENTER_Y - stepOffset * 22.5],
		fontSize: stepOffset === 0 ? 28 : 14,
		color: stepOffset === 0 ? color : COLORS.muted,
	});
	const ticks = [-3, -2, -1, 0, 1, 2, 3].map((stepOffset) => createTick(stepOffset, color));
	const index = createPolygon(
		[
			[147, CENTER_Y],
			[WIDTH - 1, CENTER_Y - 8],
			[WIDTH - 1, CENTER_Y + 8],
		],
		color,
	);
	return {
		width: WIDTH,
		height: HEIGHT,
		shapes: [createFrame(color), ...ticks, index],
		texts: (altimeterInHg === null ? [0] : [1, 0, -1]).map(createMark),
	};
}
