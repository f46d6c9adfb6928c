import Svg, { Path } from "react-native-svg";
import { formatAltimeterValue } from "@/aviation/weather/text/altimeter";
import { usePalette } from "@/contexts/ThemeContext";
import type { DisplayOptions } from "@/utils/displayOptions";
import { scaleSize } from "@/utils/scale";
import { GraphicLabel } from "./GraphicLabel";

interface KollsmanWindowProps {
	altimeterInHg: number | null;
	options: DisplayOptions;
}

export function KollsmanWindow({ altimeterInHg, options }: KollsmanWindowProps) {
	const { foreground } = usePalette();
	return (
		<Svg width={scaleSize(156)} height={scaleSize(76)} viewBox="0 0 156 76">
			<Path d="M1 9Q78 -6 155 9V67Q78 82 1 67Z" stroke={foreground} strokeWidth={1.5} fill="none" />
			<Path
				d="M116 15h16M123 26.5h9M116 38h16M123 49.5h9M116 61h16"
				stroke={foreground}
				strokeWidth={1.2}
			/>
			<Path d="M139 38L155 30V46Z" fill={foreground} />
			<GraphicLabel x={60} y={38} fontSize={28}>
				{formatAltimeterValue(altimeterInHg, options)}
			</GraphicLabel>
			{altimeterInHg !== null &&
				[1, -1].map((stepOffset) => (
					<GraphicLabel
						key={stepOffset}
						x={60}
						y={38 - stepOffset * 23}
						fontSize={14}
						color="muted"
					>
						{formatAltimeterValue(altimeterInHg, options, stepOffset)}
					</GraphicLabel>
				))}
		</Svg>
	);
}
