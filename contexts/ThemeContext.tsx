import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import {
	createContext,
	use,
	useDeferredValue,
	useEffect,
	useMemo,
	type PropsWithChildren,
} from "react";
import { PaperProvider } from "react-native-paper";
import { useAppSelector } from "@/store/hooks";
import { createPaperTheme } from "./paperTheme";
import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from "@/utils/palette";

const PaletteContext = createContext(DARK_PALETTE);

export function ThemeProvider({ children }: PropsWithChildren) {
	const isDark = useDeferredValue(useAppSelector((state) => !state.settings.isInverted));
	const palette = isDark ? DARK_PALETTE : LIGHT_PALETTE;
	const paperTheme = useMemo(() => createPaperTheme(palette, isDark), [palette, isDark]);

	useEffect(() => {
		void setBackgroundColorAsync(palette.background);
	}, [palette]);

	return (
		<PaletteContext value={palette}>
			<StatusBar style={isDark ? "light" : "dark"} />
			<PaperProvider theme={paperTheme}>{children}</PaperProvider>
		</PaletteContext>
	);
}

export function usePalette(): Palette {
	return use(PaletteContext);
}
