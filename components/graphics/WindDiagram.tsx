import { Circle, G, Line, Path, Rect } from "react-native-svg";
import { usePalette } from "@/contexts/ThemeContext";
import { Graphic } from "./Graphic";
import { GraphicLabel } from "./GraphicLabel";

interface WindDiagramProps {
	runwayHeadingDeg: number;
	/** The direction that the wind comes from; null draws no arrow. */
	windDirectionDeg: number | null;
}

const ARROW_PATH = "M0 -40V-12M-6 -20L0 -12L6 -20";

/** North is up, and both angles are true. */
export function WindDiagram({ runwayHeadingDeg, windDirectionDeg }: WindDiagramProps) {
	const { foreground, background, faint } = usePalette();
	return (
		<Graphic size={108}>
			<Circle r={38} stroke={faint} strokeWidth={0.8} fill="none" />
			<GraphicLabel x={0} y={-45} fontSize={10}>
				N
			</GraphicLabel>
			<G transform={`rotate(${runwayHeadingDeg})`}>
				<Rect x={-7} y={-31} width={14} height={62} fill={faint} />
				<Line y1={-26} y2={28} stroke={background} strokeWidth={1.5} strokeDasharray="4 4" />
			</G>
			{windDirectionDeg !== null && (
				<G transform={`rotate(${windDirectionDeg})`} fill="none">
					<Path d={ARROW_PATH} stroke={background} strokeWidth={6} />
					<Path d={ARROW_PATH} stroke={foreground} strokeWidth={2.5} />
				</G>
			)}
		</Graphic>
	);
}
