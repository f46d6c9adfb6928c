import { Controller } from "react-hook-form";
import { ENTRY_FORM_FIELDS, MEDICAL_MONTH_CHOICES } from "@/aviation/currency/entryForm";
import { formatEntryDate } from "@/aviation/currency/entryText";
import type { LogEntryType } from "@/aviation/currency/logEntry";
import { DateTimeField } from "@/components/controls/DateTimeField";
import { FormTextField } from "@/components/controls/FormTextField";
import { selectToday } from "@/store/device/deviceSlice";
import { useAppSelector } from "@/store/hooks";
import { EntryField } from "./EntryField";
import type { EntryFormControl } from "./useEntryForm";

interface EntryFieldsProps {
	control: EntryFormControl;
	type: LogEntryType;
}

export function EntryFields({ control, type }: EntryFieldsProps) {
	const today = useAppSelector(selectToday);
	return (
		<>
			<Controller
				control={control}
				name="date"
				render={({ field, fieldState }) => (
					<DateTimeField
						mode="date"
						label="Date"
						value={field.value}
						displayValue={`${field.value === today ? "Today, " : ""}${formatEntryDate(field.value)}`}
						maximumDate={today}
						errorMessage={fieldState.error?.message}
						onChange={field.onChange}
					/>
				)}
			/>
			{ENTRY_FORM_FIELDS[type].map((field) => (
				<EntryField
					key={field.name}
					{...field}
					control={control}
					presets={type === "medical" ? MEDICAL_MONTH_CHOICES : undefined}
				/>
			))}
			<FormTextField multiline control={control} name="note" label="Note" placeholder="Optional" />
		</>
	);
}
