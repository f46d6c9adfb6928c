import { Redirect, useLocalSearchParams } from "expo-router";
import { explainStatus } from "@/aviation/currency/explanation";
import { ENTRY_TYPES_BY_KEY } from "@/aviation/currency/items";
import { CURRENCY_LABELS } from "@/aviation/currency/labels";
import { AppText } from "@/components/common/AppText";
import { Column } from "@/components/common/Column";
import { InlineError } from "@/components/common/InlineError";
import { Section } from "@/components/common/Section";
import { TextButton } from "@/components/controls/TextButton";
import { CurrencySummary } from "@/components/currency/CurrencySummary";
import { IfrQuestionPrompt } from "@/components/currency/IfrQuestionPrompt";
import { EntryCard } from "@/components/log/EntryCard";
import { openNewEntry } from "@/components/log/entryRoutes";
import { Page } from "@/components/page/Page";
import { useAppSelector } from "@/store/hooks";
import {
	selectCurrencyStatuses,
	selectEntries,
	selectIfrQuestion,
} from "@/store/log/currencySelectors";

export default function CurrencyItemScreen() {
	const { key } = useLocalSearchParams<{ key: string }>();
	const status = useAppSelector(selectCurrencyStatuses).find((candidate) => candidate.key === key);
	const ifrQuestion = useAppSelector(selectIfrQuestion);
	const log = useAppSelector(selectEntries);
	if (!status) return <Redirect href="/currency" />;

	const { rule, nextStep, entries, futureEntriesNote } = explainStatus(status, log);
	const addEntry = () => openNewEntry(ENTRY_TYPES_BY_KEY[status.key][0]);
	return (
		<Page title={CURRENCY_LABELS[status.key].title}>
			<CurrencySummary status={status} />
			{status.key === "ifr" && ifrQuestion && <IfrQuestionPrompt question={ifrQuestion} />}
			<Section caption="What's Next">
				<AppText variant="title">{nextStep}</AppText>
			</Section>
			<TextButton label="Add an Entry" onPress={addEntry} />
			<Section caption="Entries That Count">
				<Column gap="medium">
					{entries.map((entry) => (
						<EntryCard key={entry.id} entry={entry} />
					))}
					{entries.length === 0 && <AppText color="muted">None today.</AppText>}
					<InlineError message={futureEntriesNote ?? undefined} />
				</Column>
			</Section>
			<Section caption="The Rule">
				<AppText color="muted">{rule}</AppText>
			</Section>
		</Page>
	);
}
