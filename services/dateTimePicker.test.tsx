import InlinePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { render } from "@testing-library/react-native";
import { Platform } from "react-native";
import { NativeDateTimePicker } from "./dateTimePicker";

jest.mock("@react-native-community/datetimepicker", () => ({
	__esModule: true,
	default: jest.fn(() => null),
	DateTimePickerAndroid: { open: jest.fn() },
}));

beforeEach(() => jest.clearAllMocks());

function renderPicker(overrides) {
	const props = { label: "Field", onChange: jest.fn(), onClose: jest.fn(), ...overrides };
	const { rerender } = render(<NativeDateTimePicker {...props} />);
	const nativePicker = Platform.OS === "android" ? DateTimePickerAndroid.open : InlinePicker;
	return { props, rerender, options: nativePicker.mock.lastCall[0] };
}

test("the date picker opens at local noon and includes the whole maximum day", () => {
	const { options } = renderPicker({
		mode: "date",
		value: "2026-03-08",
		maximumDate: "2027-01-08",
	});
	expect(options.value).toEqual(new Date(2026, 2, 8, 12));
	expect(options.maximumDate).toEqual(new Date(2027, 0, 8, 23, 59));
});

test("a picked date is reported as a calendar date", () => {
	const { props, options } = renderPicker({ mode: "date", value: "2026-03-08" });
	options.onValueChange({}, new Date(2026, 10, 1, 12));
	expect(props.onChange).toHaveBeenCalledWith("2026-11-01");
});

test("the time picker opens in UTC", () => {
	const { options } = renderPicker({ mode: "time", value: "06:30" });
	expect(options.timeZoneName).toBe("UTC");
	expect(options.value.toISOString()).toContain("T06:30");
});

test("a picked time is read in UTC", () => {
	const { props, options } = renderPicker({ mode: "time", value: "06:30" });
	options.onValueChange({}, new Date("2026-01-01T00:05Z"));
	expect(props.onChange).toHaveBeenCalledWith("00:05");
});

if (Platform.OS === "android") {
	test.each(["onValueChange", "onDismiss", "onError"])("%s closes the dialog", (callbackName) => {
		const { props, options } = renderPicker({ mode: "time", value: "06:30" });
		options[callbackName]({}, options.value);
		expect(props.onClose).toHaveBeenCalledTimes(1);
	});

	test("a render with a new callback does not reopen the dialog", () => {
		const { props, rerender } = renderPicker({ mode: "time", value: "06:30" });
		rerender(<NativeDateTimePicker {...props} onChange={jest.fn()} />);
		expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
	});
}
