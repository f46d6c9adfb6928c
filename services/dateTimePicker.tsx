import InlinePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { useEffect, useEffectEvent, type ComponentType } from "react";
import { Platform } from "react-native";

export interface DateTimePickerProps {
	mode: "date" | "time";
	label: string;
	/** "YYYY-MM-DD" in date mode, "HH:mm" in time mode. */
	value: string;
	maximumDate?: string;
	isDark: boolean;
	uses24HourClock: boolean;
	onChange(value: string): void;
	/** Called when a modal picker closes. An inline picker stays until it is unmounted. */
	onClose(): void;
}

/** Opens when mounted. */
export type DateTimePicker = ComponentType<DateTimePickerProps>;

function getPickerOptions({ mode, value, maximumDate, onChange }: DateTimePickerProps) {
	return {
		mode,
		// A time is attached to a date on which no zone changes its offset.
		value: parseISO(mode === "date" ? `${value}T12:00` : `2026-01-01T${value}`),
		maximumDate: maximumDate ? parseISO(`${maximumDate}T23:59`) : undefined,
		onValueChange: (_: unknown, date: Date) =>
			onChange(format(date, mode === "date" ? "yyyy-MM-dd" : "HH:mm")),
	};
}

function IosPicker(props: DateTimePickerProps) {
	return (
		<InlinePicker
			{...getPickerOptions(props)}
			accessibilityLabel={props.label}
			display={props.mode === "date" ? "inline" : "spinner"}
			themeVariant={props.isDark ? "dark" : "light"}
		/>
	);
}

// Uses the imperative API: the component reopens its dialog whenever a callback prop changes.
function AndroidPicker(props: DateTimePickerProps) {
	const openDialog = useEffectEvent(() => {
		const options = getPickerOptions(props);
		DateTimePickerAndroid.open({
			...options,
			is24Hour: props.uses24HourClock,
			onDismiss: props.onClose,
			onValueChange(event, date) {
				props.onClose();
				options.onValueChange(event, date);
			},
		});
	});
	useEffect(() => openDialog(), []);
	return null;
}

export const NativeDateTimePicker: DateTimePicker =
	Platform.OS === "android" ? AndroidPicker : IosPicker;
