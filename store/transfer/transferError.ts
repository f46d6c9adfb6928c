import { LogbookError } from "@/aviation/logbook";
import { selectHasUnreadableData } from "../persistence/storageSlice";
import type { RootState } from "../types";

/** An import, export, backup or restore is refused. `message` is shown to the pilot. */
export class TransferError extends Error {
	name = "TransferError";
}

export function getErrorMessage(error: unknown): string {
	return error instanceof TransferError || error instanceof LogbookError
		? error.message
		: "Something went wrong. Try again.";
}

/** An unreadable slice is incomplete in the state and is never written to storage. */
export function assertDataReadable(state: RootState): void {
	if (selectHasUnreadableData(state)) {
		throw new TransferError(
			"Some of your data on this phone couldn't be read. Restart Tiedown and try again.",
		);
	}
}
