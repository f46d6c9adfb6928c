import type { ProgressCallback } from "@/aviation/logbook";
import type { PickedFile } from "@/services/fileExchange";
import { selectEntries } from "../log/currencySelectors";
import { requestNotificationPermission } from "../notifications/notifierThunks";
import { slicesReplaced } from "../rootReducer";
import type { AppThunk } from "../types";
import { parseBackup, type Backup } from "./backupFormat";
import { readFileText } from "./files";
import { MAX_BACKUP_BYTES, MAX_BACKUP_MEGABYTES } from "./limits";
import { saveOrRollBack } from "./saveOrRollBack";

const SIZE_LIMIT = {
	maxBytes: MAX_BACKUP_BYTES,
	message: `This file is over ${MAX_BACKUP_MEGABYTES} MB, too large to be a Tiedown backup.`,
};

export interface RestorePreview {
	backup: Backup;
	/** Entries on this phone whose ids are not in the backup. */
	lostEntryCount: number;
}

export function previewRestore(
	file: PickedFile,
	onProgress?: ProgressCallback,
): AppThunk<Promise<RestorePreview>> {
	return async (_dispatch, getState) => {
		const backup = await parseBackup(await readFileText(file, SIZE_LIMIT), onProgress);
		const backupIds = new Set(backup.slices.log.entries.map(({ id }) => id));
		await onProgress?.(1);
		const lostEntries = selectEntries(getState()).filter(({ id }) => !backupIds.has(id));
		return { backup, lostEntryCount: lostEntries.length };
	};
}

export function restoreBackup({ slices }: Backup): AppThunk<Promise<void>> {
	return async (dispatch, getState) => {
		const { settings, favorites, minimums, log, notifications } = getState();
		const disclaimerAcceptedAt =
			slices.settings.disclaimerAcceptedAt ?? settings.disclaimerAcceptedAt;
		const action = slicesReplaced({
			...slices,
			settings: { ...slices.settings, disclaimerAcceptedAt },
			// Makes alertListener reset without alerting, as it does after an edit of the minimums.
			notifications: { ...notifications, alertSettingsKey: null },
		});
		await dispatch(saveOrRollBack(action, { settings, favorites, minimums, log, notifications }));
		void dispatch(requestNotificationPermission());
	};
}
