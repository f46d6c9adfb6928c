import { StatusMessage } from "@/components/common/StatusMessage";
import { TextButton } from "@/components/controls/TextButton";
import { Page } from "@/components/page/Page";
import { LastImportSection } from "./LastImportSection";
import { returnToTab } from "./returnToTab";

interface ImportSavedPageProps {
	onUndo(): void;
}

export function ImportSavedPage({ onUndo }: ImportSavedPageProps) {
	return (
		<Page title="Import a Logbook">
			<StatusMessage
				title="Logbook imported"
				detail="If anything looks wrong, undo it below, or later from Import a Logbook in Settings."
			/>
			<TextButton label="See Your Currency" onPress={() => returnToTab("/currency")} />
			<LastImportSection onUndo={onUndo} />
		</Page>
	);
}
