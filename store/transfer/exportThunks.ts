import { exportLogCsv, type ProgressCallback } from "@/aviation/logbook";
import type { SharedFile } from "@/services/fileExchange";
import { selectToday } from "../device/deviceSlice";
import { selectEntries } from "../log/currencySelectors";
import type { AppThunk } from "../types";
import { serializeBackup } from "./backupFormat";
import { assertDataReadable } from "./transferError";

export function createLogFile(onProgress?: ProgressCallback): AppThunk<Promise<SharedFile>> {
	return async (_dispatch, getState) => {
		const state = getState();
		assertDataReadable(state);
		return {
			name: `tiedown-log-${selectToday(state)}.csv`,
			mimeType: "text/csv",
			text: await exportLogCsv(selectEntries(state), onProgress),
		};
	};
}

export function createBackupFile(onProgress?: ProgressCallback): AppThunk<Promise<SharedFile>> {
	return async (_dispatch, getState, { services }) => {
		const state = getState();
		assertDataReadable(state);
		return {
			name: `tiedown-backup-${selectToday(state)}.json`,
			mimeType: "application/json",
			text: await serializeBackup(
				{ createdAt: services.clock.getTime(), slices: state },
				onProgress,
			),
		};
	};
}
