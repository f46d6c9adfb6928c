import { AppText } from "@/components/common/AppText";
import { Section } from "@/components/common/Section";
import { StatusMessage } from "@/components/common/StatusMessage";
import { TextButton } from "@/components/controls/TextButton";
import { openNewEntry } from "@/components/log/entryRoutes";
import { Page } from "@/components/page/Page";
import { ShareFilePage } from "@/components/transfer/ShareFilePage";
import { formatEntryCount, formatLogDates } from "@/components/transfer/transferText";
import { useAppSelector } from "@/store/hooks";
import { selectEntries } from "@/store/log/currencySelectors";
import { createLogFile } from "@/store/transfer/exportThunks";

const TITLE = "Export the Log";

export default function ExportScreen() {
	const entries = useAppSelector(selectEntries);
	if (entries.length === 0) {
		return (
			<Page title={TITLE}>
				<StatusMessage title="Nothing to export yet" detail="Your log is empty." />
				<TextButton label="Add an Entry" onPress={() => openNewEntry()} />
			</Page>
		);
	}
	return (
		<ShareFilePage
			title={TITLE}
			actionLabel="Share as CSV"
			actionDetail="It opens in any spreadsheet, and Tiedown can import it again."
			createFile={createLogFile}
		>
			<Section caption="Log">
				<AppText variant="value">{formatEntryCount(entries.length)}</AppText>
				<AppText color="muted">{formatLogDates(entries)}</AppText>
			</Section>
		</ShareFilePage>
	);
}
