import { useController } from "react-hook-form";
import { View } from "react-native";
import type { EntryFormField } from "@/aviation/currency/entryForm";
import { ChoiceList } from "@/components/controls/ChoiceList";
import { LineSwitch } from "@/components/controls/LineSwitch";
import { FormTextField } from "@/components/controls/FormTextField";
import type { EntryFormControl } from "./useEntryForm";

interface EntryFieldProps extends EntryFormField {
	control: EntryFormControl;
	/** Values offered for one tap, beneath the field. */
	presets?: readonly number[];
}

export function EntryField({ control, name, label, placeholder, presets }: EntryFieldProps) {
	const { field } = useController({ control, name });
	if (typeof field.value === "boolean")
		return <LineSwitch label={label} isOn={field.value} onChange={field.onChange} />;
	const choices = presets?.map((preset) => ({ value: String(preset), label: String(preset) }));
	return (
		<View>
			<FormTextField
				selectTextOnFocus
				label={label}
				placeholder={placeholder}
				inputMode="numeric"
				control={control}
				name={name}
			/>
			{choices && (
				<ChoiceList
					isInline
					label="Usual values"
					choices={choices}
					selectedValue={field.value}
					onSelect={field.onChange}
				/>
			)}
		</View>
	);
}
