import { StyleSheet, Text, type TextProps } from "react-native";
import { TEXT_STYLES, type TextVariant } from "@/contexts/theme";
import type { ColorName } from "@/utils/palette";
import { usePalette } from "@/contexts/ThemeContext";

export interface AppTextProps extends TextProps {
	variant?: TextVariant;
	color?: ColorName;
	isCentered?: boolean;
	isUnderlined?: boolean;
}

export const MAX_FONT_SCALE = 2;

export function AppText({
	variant = "caption",
	color = "foreground",
	isCentered,
	isUnderlined,
	style,
	...textProps
}: AppTextProps) {
	const palette = usePalette();
	return (
		<Text
			// The hero already fills the screen's width.
			maxFontSizeMultiplier={variant === "hero" ? 1 : MAX_FONT_SCALE}
			style={[
				styles.text,
				TEXT_STYLES[variant],
				{ color: palette[color] },
				isCentered && styles.centered,
				isUnderlined && styles.underlined,
				style,
			]}
			{...textProps}
		/>
	);
}

const styles = StyleSheet.create({
	text: { fontVariant: ["tabular-nums"], flexShrink: 1 },
	centered: { textAlign: "center" },
	underlined: { textDecorationLine: "underline" },
});
