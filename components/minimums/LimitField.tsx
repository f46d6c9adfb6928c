import { useController, type Control } from "react-hook-form";
import { View } from "react-native";
import { MINIMUMS_RANGES, type MinimumsField } from "@/aviation/minimums/minimums";
import { parseLimitInput } from "@/aviation/minimums/minimumsInput";
import { AppText } from "@/components/common/AppText";
import { TextField } from "@/components/controls/TextField";
import { useAppSelector } from "@/store/hooks";
import { convertSpeed } from "@/utils/units";
import { LimitSlider } from "./LimitSlider";
import type { MinimumsFormInput, MinimumsFormOutput } from "./useMinimumsForm";

interface LimitFieldProps {
	name: MinimumsField;
	label: string;
	control: Control<MinimumsFormInput, unknown, MinimumsFormOutput>;
}

export function LimitField({ name, label, control }: LimitFieldProps) {
	const savedValue = useAppSelector((state) => state.minimums.limits[name]);
	const windUnit = useAppSelector((state) => state.settings.windUnit);
	const { field, fieldState } = useController({ name, control });
	const { step, unit } = MINIMUMS_RANGES[name];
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
				unit={unitText}
				onChangeText={field.onChange}
				onBlur={field.onBlur}
			/>
			<LimitSlider name={name} label={label} value={sliderValue} onChangeText={field.onChange} />
		</View>
	);
}
