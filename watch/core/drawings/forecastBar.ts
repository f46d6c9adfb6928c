import type { TafTimeline, TimelineSegment } from "@/aviation/weather/timeline";
import type { Drawing, Shape } from "../faces";
import { getCategoryColor } from "../style";
import { createLine } from "./shapes";

const WIDTH = 180;
/** Separates the segments on a tinted face, where they have the same color. */
const SEGMENT_GAP = 1.5;
const MIN_SEGMENT_WIDTH = 1.5;

function createSegment({
	startFraction,
	endFraction,
	category,
	isTemporary,
}: TimelineSegment): Shape {
	const startX = startFraction * WIDTH;
	const endX = Math.max(endFraction * WIDTH - SEGMENT_GAP, startX + MIN_SEGMENT_WIDTH);
	const y = isTemporary ? 9.5 : 3.5;
	const line = createLine(
		[
			[startX, y],
			[endX, y],
		],
		getCategoryColor(category),
		isTemporary ? 3 : 5,
	);
	return isTemporary ? { ...line, paint: "dash" } : line;
}

export function drawForecastBar({ segments }: TafTimeline): Drawing {
	return { width: WIDTH, height: 12, shapes: segments.map(createSegment), texts: [] };
}
