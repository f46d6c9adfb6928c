import Slider from "@react-native-community/slider";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { MINIMUMS_RANGES, type MinimumsField } from "@/aviation/minimums/minimums";
import { formatLimitInput } from "@/aviation/minimums/minimumsInput";
import { MIN_TARGET_SIZE } from "@/contexts/theme";
import { usePalette } from "@/contexts/ThemeContext";

interface LimitSliderProps {
	name: MinimumsField;
	label: string;
	value: number;
	onChangeText(text: string): void;
}

export const LimitSlider = memo(function LimitSlider({
	name,
	label,
	value,
	onChangeText,
}: LimitSliderProps) {
	const { foreground } = usePalette();
	const { min, max, sliderStep, unit } = MINIMUMS_RANGES[name];
	// The native slider ignores aria-* props, so a phone's screen reader uses the text field instead.
	return (
		<View
			accessibilityElementsHidden
			importantForAccessibility="no-hide-descendants"
			style={styles.sliderArea}
		>
			<View style={[styles.track, { backgroundColor: foreground }]} />
			<Slider
				tapToSeek
				aria-label={label}
				aria-valuemin={min}
				aria-valuemax={max}
				aria-valuenow={value}
				aria-valuetext={`${value} ${unit}`}
				value={value}
				minimumValue={min}
				maximumValue={max}
				step={sliderStep}
				minimumTrackTintColor="transparent"
				maximumTrackTintColor="transparent"
				thumbTintColor={foreground}
				style={styles.slider}
				onValueChange={(newValue) => onChangeText(formatLimitInput(newValue))}
			/>
		</View>
	);
});

const styles = StyleSheet.create({
	sliderArea: { justifyContent: "center" },
	// The native track has a fixed thickness, so it is hidden and a hairline is drawn behind it.
	track: { position: "absolute", left: 0, right: 0, height: 1 },
	slider: { height: MIN_TARGET_SIZE },
});
