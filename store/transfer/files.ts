import type { PickedFile, SharedFile } from "@/services/fileExchange";
import type { AppThunk } from "../types";
import { TransferError } from "./transferError";

interface SizeLimit {
	maxBytes: number;
	message: string;
}

function throwUnreadableFile(cause: unknown): never {
	throw new TransferError(
		"This file couldn't be opened. If it is in cloud storage, download it and try again.",
		{ cause },
	);
}

/** Resolves to null when the picker is cancelled. */
export function pickFile(): AppThunk<Promise<PickedFile | null>> {
	return (_dispatch, _getState, { services }) =>
		services.fileExchange.pickFile().catch(throwUnreadableFile);
}

export async function readFileText(file: PickedFile, limit: SizeLimit): Promise<string> {
	if (file.sizeBytes > limit.maxBytes) throw new TransferError(limit.message);
	return file.readText().catch(throwUnreadableFile);
}

export function shareFile(file: SharedFile): AppThunk<Promise<void>> {
	return (_dispatch, _getState, { services }) =>
		services.fileExchange.shareFile(file).catch((cause: unknown) => {
			throw new TransferError("The file couldn't be shared. Free some space and try again.", {
				cause,
			});
		});
}
