import MaterialIcons from "@expo/vector-icons/MaterialIcons";
import type { ColorName } from "@/utils/palette";
import { usePalette } from "@/contexts/ThemeContext";
import { scaleSize } from "@/utils/scale";

export type IconName = keyof typeof MaterialIcons.glyphMap;

interface AppIconProps {
	name: IconName;
	size?: number;
	color?: ColorName;
}

/** Decorative: the control or text beside it carries the spoken label. */
export function AppIcon({ name, size = 26, color = "foreground" }: AppIconProps) {
	const palette = usePalette();
	return <MaterialIcons aria-hidden name={name} size={scaleSize(size)} color={palette[color]} />;
}
