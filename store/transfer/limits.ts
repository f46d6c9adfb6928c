// A save holds the old and the new log at once, in the 200 MB of plugins/withLargerStorage.js.
// An entry takes at most 230 bytes of JSON plus 6 per note character: 83 MB at these limits.
import type { LogEntryDraft } from "@/aviation/currency/logEntry";
import { formatInteger } from "@/utils/text";
import { TransferError } from "./transferError";

export const MAX_LOG_ENTRY_COUNT = 100_000;
export const MAX_TOTAL_NOTE_LENGTH = 10_000_000;
export const MAX_BACKUP_MEGABYTES = 90;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1024 * 1024;

export function assertLogWithinLimits(entries: readonly LogEntryDraft[]): void {
	if (entries.length > MAX_LOG_ENTRY_COUNT) {
		throw new TransferError(
			`This would take your log past ${formatInteger(MAX_LOG_ENTRY_COUNT)} entries. Import a shorter range of dates.`,
		);
	}
	if (entries.reduce((sum, { note }) => sum + note.length, 0) > MAX_TOTAL_NOTE_LENGTH) {
		throw new TransferError(
			`This would take your log's notes past ${formatInteger(MAX_TOTAL_NOTE_LENGTH)} characters. Import a shorter range of dates, or leave out the remarks.`,
		);
	}
}
