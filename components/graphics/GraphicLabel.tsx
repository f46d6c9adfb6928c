import { Text } from "react-native-svg";
import { FONT_FAMILY } from "@/contexts/theme";
import type { ColorName } from "@/utils/palette";
import { usePalette } from "@/contexts/ThemeContext";

interface GraphicLabelProps {
	x: number;
	y: number;
	fontSize: number;
	color?: ColorName;
	children: string;
}

const CAP_HEIGHT_RATIO = 0.72;

/** SVG text centered on (`x`, `y`). */
export function GraphicLabel({
	x,
	y,
	fontSize,
	color = "foreground",
	children,
}: GraphicLabelProps) {
	const palette = usePalette();
	return (
		<Text
			x={x}
			y={y + (fontSize * CAP_HEIGHT_RATIO) / 2}
			fontSize={fontSize}
			fontFamily={FONT_FAMILY}
			textAnchor="middle"
			fill={palette[color]}
		>
			{children}
		</Text>
	);
}
