import InlinePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { formatISO } from "date-fns/formatISO";
import { parseISO } from "date-fns/parseISO";
import { useEffect, useEffectEvent, type ComponentType } from "react";
import { Platform } from "react-native";
import { formatHourAndMinute } from "@/utils/timeText";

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

// Hermes caches its UTC offset, so after a zone change it disagrees with the native picker.
// Times therefore use UTC. Dates use local noon, because the calendar highlights the local day.
function getPickerOptions({ mode, value, maximumDate, onChange }: DateTimePickerProps) {
	if (mode === "time") {
		return {
			mode,
			timeZoneName: "UTC",
			value: parseISO(`2026-01-01T${value}Z`),
			onValueChange: (_: unknown, date: Date) =>
				onChange(formatHourAndMinute(date.getUTCHours(), date.getUTCMinutes(), true)),
		};
	}
	return {
		mode,
		value: parseISO(`${value}T12:00`),
		maximumDate: maximumDate ? parseISO(`${maximumDate}T23:59`) : undefined,
		onValueChange: (_: unknown, date: Date) =>
			onChange(formatISO(date, { representation: "date" })),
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
			onError: props.onClose,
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
