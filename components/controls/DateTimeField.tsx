import { useState } from "react";
import { Keyboard, View } from "react-native";
import { useServices } from "@/contexts/ServicesContext";
import type { DateTimePickerProps } from "@/services/dateTimePicker";
import { useAppSelector } from "@/store/hooks";
import { InlineError } from "@/components/common/InlineError";
import { SettingRow } from "./SettingRow";

interface DateTimeFieldProps extends Pick<
	DateTimePickerProps,
	"mode" | "label" | "value" | "maximumDate" | "onChange"
> {
	displayValue: string;
	errorMessage?: string;
}

export function DateTimeField({ displayValue, errorMessage, ...pickerProps }: DateTimeFieldProps) {
	const { DateTimePicker } = useServices();
	const isDark = useAppSelector((state) => !state.settings.isInverted);
	const uses24HourClock = useAppSelector((state) => state.device.uses24HourClock);
	const [isOpen, setIsOpen] = useState(false);

	const togglePicker = () => {
		Keyboard.dismiss();
		setIsOpen(!isOpen);
	};

	return (
		<View>
			<SettingRow label={pickerProps.label} value={displayValue} onPress={togglePicker} />
			{isOpen && (
				<DateTimePicker
					{...pickerProps}
					isDark={isDark}
					uses24HourClock={uses24HourClock}
					onClose={() => setIsOpen(false)}
				/>
			)}
			<InlineError message={errorMessage} />
		</View>
	);
}
