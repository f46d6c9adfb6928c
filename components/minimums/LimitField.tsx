import Slider from "@react-native-community/slider";
import { useController, type Control } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { MINIMUMS_RANGES, type MinimumsField } from "@/aviation/minimums/minimums";
import { formatLimitInput, parseLimitInput } from "@/aviation/minimums/minimumsInput";
import { AppText } from "@/components/common/AppText";
import { TextField } from "@/components/controls/TextField";
import { MIN_TARGET_SIZE } from "@/contexts/theme";
import { usePalette } from "@/contexts/ThemeContext";
import { useAppSelector } from "@/store/hooks";
import { convertSpeed } from "@/utils/units";
import type { MinimumsFormInput, MinimumsFormOutput } from "./useMinimumsForm";

interface LimitFieldProps {
	name: MinimumsField;
	label: string;
	control: Control<MinimumsFormInput, unknown, MinimumsFormOutput>;
}

export function LimitField({ name, label, control }: LimitFieldProps) {
	const { foreground } = usePalette();
	const savedValue = useAppSelector((state) => state.minimums.limits[name]);
	const windUnit = useAppSelector((state) => state.settings.windUnit);
	const { field, fieldState } = useController({ name, control });
	const { min, max, step, sliderStep, unit } = MINIMUMS_RANGES[name];
	const sliderValue = parseLimitInput(name, field.value).value ?? savedValue;
	// The limit is compared in whole knots, so it is entered in knots whatever the display unit.
	const unitText =
		unit === "kt" && windUnit === "mph" ? `kt (${convertSpeed(sliderValue, windUnit)} mph)` : unit;

	return (
		<View>
			<TextField
				isBorderless
				selectTextOnFocus
				label={label}
				value={field.value}
				inputMode={step < 1 ? "decimal" : "numeric"}
				errorMessage={fieldState.error?.message}
				accessory={
					<AppText variant="row" color="muted">
						{unitText}
					</AppText>
				}
				onChangeText={field.onChange}
				onBlur={field.onBlur}
			/>
			{/* The native slider ignores aria-* props. Screen readers use the text field. */}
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
					// Native accessibility values are integers; the exact value is in the text.
					aria-valuenow={Math.round(sliderValue)}
					aria-valuetext={`${sliderValue} ${unitText}`}
					value={sliderValue}
					minimumValue={min}
					maximumValue={max}
					step={sliderStep}
					minimumTrackTintColor="transparent"
					maximumTrackTintColor="transparent"
					thumbTintColor={foreground}
					style={styles.slider}
					onValueChange={(value) => field.onChange(formatLimitInput(value))}
				/>
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	sliderArea: { justifyContent: "center" },
	// The native track has a fixed thickness, so it is hidden and a hairline is drawn behind it.
	track: { position: "absolute", left: 0, right: 0, height: 1 },
	slider: { height: MIN_TARGET_SIZE },
});
