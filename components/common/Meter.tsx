import { StyleSheet, View } from "react-native";
import { SPACING } from "@/contexts/theme";
import { usePalette } from "@/contexts/ThemeContext";

interface MeterProps {
	/** From 0 to 1. */
	fraction: number;
	/** Makes the meter a progress bar for screen readers; without it the meter is decorative. */
	progressLabel?: string;
}

export function Meter({ fraction, progressLabel }: MeterProps) {
	const palette = usePalette();
	const percent = Math.round(fraction * 100);
	return (
		<View
			accessible={progressLabel !== undefined}
			aria-hidden={progressLabel === undefined}
			role="progressbar"
			aria-label={progressLabel}
			aria-valuemin={0}
			aria-valuemax={100}
			aria-valuenow={percent}
			style={styles.meter}
		>
			<View style={[styles.fill, { width: `${percent}%`, backgroundColor: palette.foreground }]} />
			<View style={[styles.track, { backgroundColor: palette.faint }]} />
		</View>
	);
}

const styles = StyleSheet.create({
	meter: { flexDirection: "row", alignItems: "center", marginVertical: SPACING.tiny + 2 },
	fill: { height: 3 },
	track: { flex: 1, height: 1 },
});
