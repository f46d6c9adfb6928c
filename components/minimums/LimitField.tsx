import { useController, type Control } from "react-hook-form";
import { View } from "react-native";
import { MINIMUMS_RANGES, type MinimumsField } from "@/aviation/minimums/minimums";
import { parseLimitInput } from "@/aviation/minimums/minimumsInput";
import { FormTextField } from "@/components/controls/FormTextField";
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
	const { field } = useController({ name, control });
	const { step, unit } = MINIMUMS_RANGES[name];
	const sliderValue = parseLimitInput(name, field.value).value ?? savedValue;
	// The limit is compared in whole knots, so it is entered in knots whatever the display unit.
	const unitText =
		unit === "kt" && windUnit === "mph" ? `kt (${convertSpeed(sliderValue, windUnit)} mph)` : unit;

	return (
		<View>
			<FormTextField
				isBorderless
				selectTextOnFocus
				label={label}
				control={control}
				name={name}
				inputMode={step < 1 ? "decimal" : "numeric"}

				unit={unitText}
			/>
			<LimitSlider name={name} label={label} value={sliderValue} onChangeText={field.onChange} />
		</View>
	);
}
