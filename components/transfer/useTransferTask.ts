import { useEffect, useRef, useState } from "react";
import type { ProgressCallback } from "@/aviation/logbook";
import { useShowToast } from "@/contexts/ToastContext";
import type { PickedFile } from "@/services/fileExchange";
import { useAppDispatch } from "@/store/hooks";
import { pickFile } from "@/store/transfer/files";
import { getErrorMessage } from "@/store/transfer/transferError";
import { createTimeSlicer, yieldToEventLoop } from "@/utils/async";
import { playSaveHaptic } from "@/utils/haptics";

/** Progress is rounded to this many steps, each of which renders the page. */
const PROGRESS_STEP_COUNT = 20;

export interface TaskProgress {
	label: string;
	/** Null for a save, which reports no progress and cannot be cancelled. */
	fraction: number | null;
}

/** Runs a page's long work, one task at a time. Unmounting cancels any task but a save. */
export function useTransferTask() {
	const dispatch = useAppDispatch();
	const showToast = useShowToast();
	const [progress, setProgress] = useState<TaskProgress | null>(null);
	const [errorMessage, setErrorMessage] = useState<string>();
	const activeTask = useRef<AbortController | null>(null);

	useEffect(() => () => activeTask.current?.abort(), []);

	function cancelTask(): void {
		activeTask.current?.abort();
		activeTask.current = null;
		setProgress(null);
		setErrorMessage(undefined);
	}

	/** Resolves to null when `operation` fails or is cancelled, or another task is active. */
	async function runExclusively<Result>(
		operation: (signal: AbortSignal) => Promise<Result>,
	): Promise<Result | null> {
		if (activeTask.current) return null;
		activeTask.current = new AbortController();
		const { signal } = activeTask.current;
		setErrorMessage(undefined);
		const result = await operation(signal).catch((error: unknown) => {
			if (!signal.aborted) setErrorMessage(getErrorMessage(error));
			return null;
		});
		if (signal.aborted) return null;
		activeTask.current = null;
		setProgress(null);
		return result;
	}

	function runWithProgress<Result>(
		label: string,
		operation: (onProgress: ProgressCallback) => Promise<Result>,
	) {
		return runExclusively(async (signal) => {
			setProgress({ label, fraction: 0 });
			await yieldToEventLoop();
			const yieldIfDue = createTimeSlicer((exactFraction) => {
				const fraction = Math.round(exactFraction * PROGRESS_STEP_COUNT) / PROGRESS_STEP_COUNT;
				setProgress((previous) =>
					previous?.fraction === fraction ? previous : { label, fraction },
				);
			});
			return operation((fraction) => {
				if (signal.aborted) throw new Error(`Task "${label}" was cancelled`);
				return yieldIfDue(fraction);
			});
		});
	}

	async function pickAndReadFile<Result>(
		readFile: (file: PickedFile, onProgress: ProgressCallback) => Promise<Result>,
	) {
		const file = await runExclusively(() => dispatch(pickFile()));
		return file && runWithProgress("Reading the file", (onProgress) => readFile(file, onProgress));
	}

	/** Resolves to whether `save` succeeded with the page still open. */
	async function runSave(label: string, save: () => Promise<void>): Promise<boolean> {
		const isSaved = await runExclusively(async (signal) => {
			setProgress({ label, fraction: null });
			await yieldToEventLoop();
			await save().catch((error: unknown) => {
				if (signal.aborted) showToast({ message: getErrorMessage(error) });
				throw error;
			});
			playSaveHaptic();
			return true;
		});
		return isSaved ?? false;
	}

	return {
		progress,
		errorMessage,
		cancelTask,
		runExclusively,
		runWithProgress,
		pickAndReadFile,
		runSave,
	};
}
