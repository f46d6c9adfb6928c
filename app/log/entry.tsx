import { router } from "expo-router";
import { ENTRY_TYPE_LABELS } from "@/aviation/currency/labels";
import { SettingRow } from "@/components/controls/SettingRow";
import { TextButton } from "@/components/controls/TextButton";
import { DraftEffect } from "@/components/log/DraftEffect";
import { EntryFields } from "@/components/log/EntryFields";
import { useDeleteEntry } from "@/components/log/useDeleteEntry";
import { useEntryForm } from "@/components/log/useEntryForm";
import { useEntryParams } from "@/components/log/useEntryParams";
import { FormPage } from "@/components/page/FormPage";
import { useAppSelector } from "@/store/hooks";
import { selectEntries } from "@/store/log/currencySelectors";

export default function EntryScreen() {
	const params = useEntryParams();
	const editedEntry = useAppSelector(selectEntries).find((entry) => entry.id === params.id);
	const type = params.type ?? editedEntry?.type ?? "night";
	const { control, formState, schema, saveEntry } = useEntryForm(type, editedEntry);
	const deleteEntry = useDeleteEntry();
	const isDeleted = params.id !== undefined && !editedEntry;

	return (
		<FormPage
			title={params.id ? "Edit Entry" : "New Entry"}
			formState={{
				isDirty: formState.isDirty,
				isSubmitSuccessful: formState.isSubmitSuccessful || isDeleted,
			}}
			onSave={saveEntry}
		>
			<SettingRow
				label="Type"
				value={ENTRY_TYPE_LABELS[type]}
				onPress={() => router.push({ pathname: "/log/type", params: { ...params, type } })}
			/>
			<EntryFields control={control} type={type} />
			<DraftEffect control={control} schema={schema} editedId={params.id} />
			{editedEntry && <TextButton label="Delete Entry" onPress={() => deleteEntry(editedEntry)} />}
		</FormPage>
	);
}
