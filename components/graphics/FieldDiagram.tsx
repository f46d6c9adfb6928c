import { Circle, G, Path, Rect } from "react-native-svg";
import type { Point, RunwaySegment } from "@/aviation/airports/runwayLayout";
import type { Runway } from "@/aviation/airports/types";
import { usePalette } from "@/contexts/ThemeContext";
import { Graphic } from "./Graphic";
import { GraphicLabel } from "./GraphicLabel";
import { buildRunwayPath } from "./runwayPath";

interface FieldDiagramProps {
	segments: readonly RunwaySegment[];
	activeRunway: Runway | undefined;
	windDirectionDeg: number | null;
}

const FIELD_RADIUS = 29;
const LABEL_FONT_SIZE = 3.8;
/** Candidate distances beyond a threshold; the first that collides with no earlier label is used. */
const LABEL_OFFSETS = [5, 9.5, 13];

function areLabelsOverlapping(first: Point, second: Point): boolean {
	return (
		Math.abs(first.x - second.x) < LABEL_FONT_SIZE * 2 &&
		Math.abs(first.y - second.y) < LABEL_FONT_SIZE
	);
}

function layOutLabels(segments: readonly RunwaySegment[]) {
	const labels: (Point & { ident: string; runway: Runway })[] = [];
	for (const {
		runway,
		thresholds: [first, second],
	} of segments) {
		for (const [threshold, opposite] of [
			[first, second],
			[second, first],
		] as const) {
			const angle = Math.atan2(threshold.y - opposite.y, threshold.x - opposite.x);
			const position = LABEL_OFFSETS.map((offset) => ({
				x: threshold.x * FIELD_RADIUS + Math.cos(angle) * offset,
				y: threshold.y * FIELD_RADIUS + Math.sin(angle) * offset,
			})).find((candidate) => !labels.some((label) => areLabelsOverlapping(label, candidate)));
			if (position) labels.push({ ...position, ident: threshold.ident, runway });
		}
	}
	return labels;
}

export function FieldDiagram({ segments, activeRunway, windDirectionDeg }: FieldDiagramProps) {
	const { foreground, background, faint } = usePalette();
	const activeSegments = segments.filter(({ runway }) => runway === activeRunway);
	const otherSegments = segments.filter(({ runway }) => runway !== activeRunway);
	return (
		<Graphic size={290}>
			<Circle r={43} stroke={faint} strokeWidth={0.3} fill="none" />
			<GraphicLabel x={-45} y={-40} fontSize={4.5}>
				N
			</GraphicLabel>
			<Path d="M-45 -48L-43 -44H-47Z" fill={foreground} />
			<Path d={buildRunwayPath(otherSegments, FIELD_RADIUS)} stroke={faint} strokeWidth={1.8} />
			<Path
				d={buildRunwayPath(activeSegments, FIELD_RADIUS)}
				stroke={foreground}
				strokeWidth={2.2}
			/>
			{layOutLabels([...activeSegments, ...otherSegments]).map(({ x, y, ident, runway }, index) => (
				<G key={index}>
					<Rect
						x={x - ident.length * 1.2}
						y={y - 1.8}
						width={ident.length * 2.4}
						height={3.6}
						fill={background}
					/>
					<GraphicLabel
						x={x}
						y={y}
						fontSize={LABEL_FONT_SIZE}
						color={runway === activeRunway ? "foreground" : "muted"}
					>
						{ident}
					</GraphicLabel>
				</G>
			))}
			{windDirectionDeg !== null && (
				<Path
					d="M0 -50V-39M-2.5 -42.5L0 -39L2.5 -42.5"
					transform={`rotate(${windDirectionDeg})`}
					stroke={foreground}
					strokeWidth={0.9}
					fill="none"
				/>
			)}
		</Graphic>
	);
}
