import { useState } from "react";
import { AppText } from "@/components/common/AppText";
import { ConfirmDialog } from "@/components/common/ConfirmDialog";
import { InlineError } from "@/components/common/InlineError";
import { Notice } from "@/components/common/Notice";
import { Section } from "@/components/common/Section";
import { TextButton } from "@/components/controls/TextButton";
import { Page } from "@/components/page/Page";
import { selectDeviceTimeZone } from "@/store/device/deviceSlice";
import { useAppSelector } from "@/store/hooks";
import type { RestorePreview } from "@/store/transfer/restoreThunks";
import { BACKUP_PART_LABELS, describeBackupParts, selectPhoneParts } from "./backupParts";
import { Comparison } from "./Comparison";
import { formatEntryCount, formatTimestampDate } from "./transferText";
import { useStepBack } from "./useStepBack";

interface RestorePreviewPageProps {
	preview: RestorePreview;
	errorMessage: string | undefined;
	onRestore(): void;
	onBack(): void;
}

export function RestorePreviewPage({
	preview: { backup, lostEntryCount },
	errorMessage,
	onRestore,
	onBack,
}: RestorePreviewPageProps) {
	const backAction = useStepBack(onBack);
	const timeZone = useAppSelector(selectDeviceTimeZone);
	const uses24HourClock = useAppSelector((state) => state.device.uses24HourClock);
	const phoneParts = useAppSelector(selectPhoneParts);
	const backupParts = describeBackupParts(backup.slices, uses24HourClock);
	const rows = BACKUP_PART_LABELS.map((label) => ({
		label,
		before: phoneParts[label],
		after: backupParts[label],
	}));
	const [isConfirming, setIsConfirming] = useState(false);
	const confirmRestore = () => {
		setIsConfirming(false);
		onRestore();
	};
	return (
		<Page title="Restore a Backup" leftAction={backAction}>
			<InlineError message={errorMessage} />
			<Section caption="Backed Up On">
				<AppText variant="value">{formatTimestampDate(backup.createdAt, timeZone)}</AppText>
			</Section>
			<Comparison beforeLabel="This Phone" afterLabel="The Backup" rows={rows} />
			{lostEntryCount > 0 && (
				<Notice
					message={`Restoring removes ${formatEntryCount(lostEntryCount)} that the backup doesn't have. To keep everything, export the log first and import it afterward.`}
				/>
			)}
			<TextButton label="Restore This Backup" onPress={() => setIsConfirming(true)} />
			{isConfirming && (
				<ConfirmDialog
					question="Replace this phone's log, favorites, minimums and settings? This can't be undone."
					confirmLabel="Replace"
					cancelLabel="Cancel"
					onConfirm={confirmRestore}
					onCancel={() => setIsConfirming(false)}
				/>
			)}
		</Page>
	);
}
