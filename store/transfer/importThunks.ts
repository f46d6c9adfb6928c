import type { IfrAnswer } from "@/aviation/currency/ifrQuestion";
import { sortNewestFirst, type LogEntry } from "@/aviation/currency/logEntry";
import { summarizeLog, type LogSummary } from "@/aviation/currency/summary";
import {
	FILE_TOO_LARGE_MESSAGE,
	MAX_LOGBOOK_BYTES,
	planImport,
	readLogbook,
	visitChunks,
	type ImportAnswers,
	type ImportPlan,
	type Logbook,
	type ProgressCallback,
} from "@/aviation/logbook";
import type { PickedFile } from "@/services/fileExchange";
import { selectToday } from "../device/deviceSlice";
import { selectEntries } from "../log/currencySelectors";
import {
	createImportedEntryId,
	entriesImported,
	importUndone,
	type LogImport,
} from "../log/logSlice";
import { requestNotificationPermission } from "../notifications/notifierThunks";
import type { AppThunk } from "../types";
import { readFileText } from "./files";
import { selectImportHistory } from "./importSelectors";
import { assertLogWithinLimits } from "./limits";
import { saveOrRollBack } from "./saveOrRollBack";
import { assertDataReadable } from "./transferError";

const SIZE_LIMIT = { maxBytes: MAX_LOGBOOK_BYTES, message: FILE_TOO_LARGE_MESSAGE };
/** Every entry's id repeats the import's, so it is a shortened UUID. */
const IMPORT_ID_LENGTH = 8;

export interface LogbookFile {
	fileName: string;
	logbook: Logbook;
}

export interface ImportPreview {
	plan: ImportPlan;
	logImport: Omit<LogImport, "ifrAnswer">;
	/** Summary of the log with the import's entries added. */
	mergedSummary: LogSummary;
}

export function openLogbook(
	file: PickedFile,
	onProgress?: ProgressCallback,
): AppThunk<Promise<LogbookFile>> {
	return async (_dispatch, getState) => {
		const state = getState();
		assertDataReadable(state);
		const logbook = await readLogbook(await readFileText(file, SIZE_LIMIT), {
			today: selectToday(state),
			history: selectImportHistory(state),
			onProgress,
		});
		return { fileName: file.name, logbook };
	};
}

/** Does all the work of an import except changing the state. */
export function previewImport(
	{ fileName, logbook }: LogbookFile,
	answers: ImportAnswers,
	onProgress?: ProgressCallback,
): AppThunk<Promise<ImportPreview>> {
	return async (_dispatch, getState, { services }) => {
		const existingEntries = selectEntries(getState());
		const plan = await planImport(logbook, { answers, existingEntries, onProgress });
		assertLogWithinLimits(plan.newEntries.concat(existingEntries));

		const id = services.device.createUuid().slice(0, IMPORT_ID_LENGTH);
		const importedAt = services.clock.getTime();
		const endSlice = () => onProgress?.(1);
		const entries: LogEntry[] = [];
		// Sorted here, so that the reducer only has to merge two sorted runs.
		await visitChunks(sortNewestFirst(plan.newEntries).reverse(), endSlice, (drafts) => {
			for (const draft of drafts) {
				entries.push({
					id: createImportedEntryId(id, entries.length),
					...draft,
					createdAt: importedAt,
				});
			}
		});
		const mergedSummary = summarizeLog(existingEntries.concat(entries), logbook.today);
		await endSlice();

		const { aircraftClass, chosenDateOrder } = plan;
		const logImport = { id, fileName, importedAt, aircraftClass, chosenDateOrder, entries };
		return { plan, logImport, mergedSummary };
	};
}

export function saveImport(
	{ logImport }: ImportPreview,
	ifrAnswer: IfrAnswer | null,
): AppThunk<Promise<void>> {
	return async (dispatch, getState) => {
		const { log } = getState();
		if (log.imports.some(({ id }) => id === logImport.id)) return;
		await dispatch(saveOrRollBack(entriesImported({ ...logImport, ifrAnswer }), { log }));
		void dispatch(requestNotificationPermission());
	};
}

export function undoLastImport(): AppThunk<Promise<void>> {
	return (dispatch, getState) => dispatch(saveOrRollBack(importUndone(), { log: getState().log }));
}
