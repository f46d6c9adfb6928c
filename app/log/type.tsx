import { router } from "expo-router";
import { ENTRY_TYPE_HINTS, ENTRY_TYPE_LABELS } from "@/aviation/currency/labels";
import { LOG_ENTRY_TYPES } from "@/aviation/currency/logEntry";
import { ChoiceList } from "@/components/controls/ChoiceList";
import { useEntryParams } from "@/components/log/useEntryParams";
import { Page } from "@/components/page/Page";

const TYPE_CHOICES = LOG_ENTRY_TYPES.map((type) => ({
	value: type,
	label: ENTRY_TYPE_LABELS[type],
	detail: ENTRY_TYPE_HINTS[type],
}));

export default function EntryTypeScreen() {
	const params = useEntryParams();
	return (
		<Page title="Entry Type">
			<ChoiceList
				label="Entry Type"
				choices={TYPE_CHOICES}
				selectedValue={params.type}
				onSelect={(type) =>
					router.dismissTo({ pathname: "/log/entry", params: { ...params, type } })
				}
			/>
		</Page>
	);
}
