import { useState, type ReactNode } from "react";
import type { ProgressCallback } from "@/aviation/logbook";
import { LiveText } from "@/components/common/LiveText";
import { Column } from "@/components/common/Column";
import { InlineError } from "@/components/common/InlineError";
import { TextButton } from "@/components/controls/TextButton";
import { Page } from "@/components/page/Page";
import type { SharedFile } from "@/services/fileExchange";
import { useAppDispatch } from "@/store/hooks";
import { shareFile } from "@/store/transfer/files";
import type { AppThunk } from "@/store/types";
import { ProgressPage } from "./ProgressPage";
import { useTransferTask } from "./useTransferTask";

interface ShareFilePageProps {
	title: string;
	actionLabel: string;
	actionDetail: string;
	/** Describes what the file will hold. */
	children: ReactNode;
	createFile(onProgress: ProgressCallback): AppThunk<Promise<SharedFile>>;
}

export function ShareFilePage({
	title,
	actionLabel,
	actionDetail,
	children,
	createFile,
}: ShareFilePageProps) {
	const dispatch = useAppDispatch();
	const task = useTransferTask();
	const [sharedFileName, setSharedFileName] = useState<string | null>(null);

	async function createAndShareFile(): Promise<void> {
		setSharedFileName(null);
		const file = await task.runWithProgress("Writing the file", (onProgress) =>
			dispatch(createFile(onProgress)),
		);
		if (!file) return;
		await task.runExclusively(async () => {
			await dispatch(shareFile(file));
			setSharedFileName(file.name);
		});
	}

	if (task.progress)
		return <ProgressPage title={title} progress={task.progress} onCancel={task.cancelTask} />;
	return (
		<Page title={title}>
			{children}
			<Column gap="small">
				<TextButton label={actionLabel} detail={actionDetail} onPress={createAndShareFile} />
				<InlineError message={task.errorMessage} />
				{/* The share sheet does not report whether it saved the file or was dismissed. */}
				{sharedFileName && (
					<LiveText>{`Check that ${sharedFileName} arrived where you sent it.`}</LiveText>
				)}
			</Column>
		</Page>
	);
}
