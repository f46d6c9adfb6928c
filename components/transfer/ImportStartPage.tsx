import { AppText } from "@/components/common/AppText";
import { Column } from "@/components/common/Column";
import { InlineError } from "@/components/common/InlineError";
import { TextButton } from "@/components/controls/TextButton";
import { Page } from "@/components/page/Page";
import { LastImportSection } from "./LastImportSection";

interface ImportStartPageProps {
	errorMessage: string | undefined;
	onChooseFile(): void;
	onUndo(): void;
}

export function ImportStartPage({ errorMessage, onChooseFile, onUndo }: ImportStartPageProps) {
	return (
		<Page title="Import a Logbook">
			<AppText variant="title">
				Export a CSV or tab-separated file from ForeFlight, MyFlightbook, LogTen or your own
				spreadsheet, then choose it here.
			</AppText>
			<Column gap="small">
				<TextButton
					label="Choose a File"
					detail="You see a preview before anything is saved. The file stays on this phone."
					onPress={onChooseFile}
				/>
				<InlineError message={errorMessage} />
			</Column>
			<LastImportSection onUndo={onUndo} />
		</Page>
	);
}
