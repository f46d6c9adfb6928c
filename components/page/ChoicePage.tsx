import { AppText } from "@/components/common/AppText";
import { ChoiceList, type Choice } from "@/components/controls/ChoiceList";
import { navigateBack } from "./navigateBack";
import { Page } from "./Page";

interface ChoicePageProps<Value> {
	title: string;
	note?: string;
	choices: readonly Choice<Value>[];
	selectedValue: Value | undefined;
	onSelect(value: Value): void;
}

export function ChoicePage<Value>({
	title,
	note,
	choices,
	selectedValue,
	onSelect,
}: ChoicePageProps<Value>) {
	const selectAndReturn = (value: Value) => {
		onSelect(value);
		navigateBack();
	};
	return (
		<Page title={title}>
			<ChoiceList
				label={title}
				choices={choices}
				selectedValue={selectedValue}
				onSelect={selectAndReturn}
			/>
			{note !== undefined && <AppText color="muted">{note}</AppText>}
		</Page>
	);
}
