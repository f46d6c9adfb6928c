import type { RunwaySegment } from "@/aviation/airports/runwayLayout";

/** Returns SVG path data for `segments`, scaled from the unit circle to `radius`. */
export function buildRunwayPath(segments: readonly RunwaySegment[], radius: number): string {
	return segments
		.map(
			({ thresholds: [start, end] }) =>
				`M${start.x * radius} ${start.y * radius}L${end.x * radius} ${end.y * radius}`,
		)
		.join("");
}
