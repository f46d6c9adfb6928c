import { configureFonts, DefaultTheme, type MD3Theme } from "react-native-paper";
import { FONT_FAMILY } from "./theme";
import type { Palette } from "@/utils/palette";

/** Flattens Material 3 to the app's palette: square corners and no elevation tint. */
export function createPaperTheme(
	{ background, foreground, muted, faint }: Palette,
	isDark: boolean,
): MD3Theme {
	return {
		// Paper's Babel plugin cannot rewrite MD3DarkTheme, whose import bundles every component.
		...DefaultTheme,
		dark: isDark,
		mode: "exact",
		roundness: 0,
		fonts: configureFonts({
			config: { fontFamily: FONT_FAMILY, fontWeight: "400", letterSpacing: 0 },
		}),
		colors: {
			...DefaultTheme.colors,
			primary: foreground,
			onPrimary: background,
			background,
			onBackground: foreground,
			surface: background,
			onSurface: foreground,
			surfaceVariant: background,
			onSurfaceVariant: muted,
			outline: faint,
			error: foreground,
			inverseSurface: foreground,
			inverseOnSurface: background,
			inversePrimary: background,
			shadow: "transparent",
			backdrop: `${background}CC`,
			elevation: {
				level0: background,
				level1: background,
				level2: background,
				level3: background,
				level4: background,
				level5: background,
			},
		},
	};
}
