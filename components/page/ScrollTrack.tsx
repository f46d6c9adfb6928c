import { Animated, StyleSheet, View } from "react-native";
import { SPACING } from "@/contexts/theme";
import { usePalette } from "@/contexts/ThemeContext";

interface ScrollTrackProps {
	scrollOffset: Animated.Value;
	viewportHeight: number;
	contentHeight: number;
}

const MIN_THUMB_HEIGHT = 24;

export function ScrollTrack({ scrollOffset, viewportHeight, contentHeight }: ScrollTrackProps) {
	const { foreground } = usePalette();
	const scrollRange = contentHeight - viewportHeight;
	if (viewportHeight === 0 || scrollRange < 1) return null;

	const trackHeight = viewportHeight - 2 * SPACING.small;
	const thumbHeight = Math.max(trackHeight * (viewportHeight / contentHeight), MIN_THUMB_HEIGHT);
	const translateY = Animated.multiply(scrollOffset, (trackHeight - thumbHeight) / scrollRange);
	return (
		<View style={styles.track}>
			<View style={[styles.line, { backgroundColor: foreground }]} />
			<Animated.View
				style={{ height: thumbHeight, backgroundColor: foreground, transform: [{ translateY }] }}
			/>
		</View>
	);
}

const styles = StyleSheet.create({
	track: {
		position: "absolute",
		top: SPACING.small,
		bottom: SPACING.small,
		right: SPACING.small + 2,
		width: 5,
		overflow: "hidden",
		pointerEvents: "none",
	},
	line: { position: "absolute", top: 0, bottom: 0, left: 2, width: 1 },
});
