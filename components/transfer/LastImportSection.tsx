import { useState } from "react";
import { AppText } from "@/components/common/AppText";
import { ConfirmDialog } from "@/components/common/ConfirmDialog";
import { Section } from "@/components/common/Section";
import { TextButton } from "@/components/controls/TextButton";
import { selectDeviceTimeZone } from "@/store/device/deviceSlice";
import { useAppSelector } from "@/store/hooks";
import { selectLastImport } from "@/store/transfer/importSelectors";
import { joinDetails } from "@/utils/text";
import { formatEntryCount, formatTimestampDate } from "./transferText";

interface LastImportSectionProps {
	onUndo(): void;
}

export function LastImportSection({ onUndo }: LastImportSectionProps) {
	const lastImport = useAppSelector(selectLastImport);
	const timeZone = useAppSelector(selectDeviceTimeZone);
	const [isConfirming, setIsConfirming] = useState(false);
	if (!lastImport) return null;

	const { fileName, entryCount, importedAt, aircraftClass } = lastImport;
	const confirmUndo = () => {
		setIsConfirming(false);
		onUndo();
	};
	return (
		<Section caption="Last Import">
			<AppText variant="title">{fileName}</AppText>
			<AppText color="muted">
				{joinDetails([
					formatEntryCount(entryCount),
					formatTimestampDate(importedAt, timeZone),
					aircraftClass,
				])}
			</AppText>
			<TextButton label="Undo This Import" onPress={() => setIsConfirming(true)} />
			{isConfirming && (
				<ConfirmDialog
					question={`Remove the ${formatEntryCount(entryCount)} that this import added, even if edited since? The rest of your log stays.`}
					confirmLabel="Remove"
					cancelLabel="Keep"
					onConfirm={confirmUndo}
					onCancel={() => setIsConfirming(false)}
				/>
			)}
		</Section>
	);
}
