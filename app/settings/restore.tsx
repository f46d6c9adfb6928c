import { useState } from "react";
import { ChooseFilePage } from "@/components/transfer/ChooseFilePage";
import { ProgressPage } from "@/components/transfer/ProgressPage";
import { RestorePreviewPage } from "@/components/transfer/RestorePreviewPage";
import { returnToTab } from "@/components/transfer/returnToTab";
import { useTransferTask } from "@/components/transfer/useTransferTask";
import { useShowToast } from "@/contexts/ToastContext";
import { useAppDispatch } from "@/store/hooks";
import { previewRestore, restoreBackup, type RestorePreview } from "@/store/transfer/restoreThunks";
import { yieldToEventLoop } from "@/utils/async";

const TITLE = "Restore a Backup";

export default function RestoreScreen() {
	const dispatch = useAppDispatch();
	const showToast = useShowToast();
	const { progress, errorMessage, cancelTask, pickAndReadFile, runSave } = useTransferTask();
	const [preview, setPreview] = useState<RestorePreview | null>(null);

	async function chooseBackup(): Promise<void> {
		setPreview(
			await pickAndReadFile((file, onProgress) => dispatch(previewRestore(file, onProgress))),
		);
	}

	function closePreview(): void {
		cancelTask();
		setPreview(null);
	}

	async function confirmRestore({ backup }: RestorePreview): Promise<void> {
		const isSaved = await runSave("Restoring", () => dispatch(restoreBackup(backup)));
		if (!isSaved) return;
		setPreview(null);
		returnToTab("/");
		await yieldToEventLoop();
		showToast({ message: "Backup restored" });
	}

	if (progress) return <ProgressPage title={TITLE} progress={progress} onCancel={cancelTask} />;
	if (preview) {
		return (
			<RestorePreviewPage
				preview={preview}
				errorMessage={errorMessage}
				onRestore={() => confirmRestore(preview)}
				onBack={closePreview}
			/>
		);
	}
	return (
		<ChooseFilePage
			title={TITLE}
			introduction="A backup made by Tiedown replaces the log, favorites, minimums and settings on this phone."
			actionLabel="Choose a Backup"
			actionDetail="You see what it holds before anything changes."
			errorMessage={errorMessage}
			onChoose={chooseBackup}
		/>
	);
}
