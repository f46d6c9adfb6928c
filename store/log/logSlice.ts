import { createSlice, freeze, original, type PayloadAction } from "@reduxjs/toolkit";
import * as v from "valibot";
import { ifrAnswerSchema, type IfrAnswer } from "@/aviation/currency/ifrQuestion";
import { currencyKeySchema, type CurrencyKey } from "@/aviation/currency/items";
import { logEntrySchema, sortNewestFirst, type LogEntry } from "@/aviation/currency/logEntry";
import { DATE_ORDERS } from "@/aviation/logbook/dates";

const importRecordSchema = v.object({
	id: v.string(),
	fileName: v.string(),
	importedAt: v.number(),
	/** Label of the class whose landings were counted; null when the file named none. */
	aircraftClass: v.nullable(v.string()),
	/** The pilot's answer; null when the file settled the order itself. */
	chosenDateOrder: v.nullable(v.picklist(DATE_ORDERS)),
	previousIfrAnswer: v.nullable(ifrAnswerSchema),
});

export const logSchema = v.object({
	/** Oldest first, which keeps sorting linear and confines most saves to the last storage row. */
	entries: v.array(logEntrySchema),
	ifrAnswer: v.nullable(ifrAnswerSchema),
	hiddenKeys: v.array(currencyKeySchema),
	/** Oldest first. Undo removes the last one. */
	imports: v.array(importRecordSchema),
});

type LogState = v.InferOutput<typeof logSchema>;
export type ImportRecord = v.InferOutput<typeof importRecordSchema>;

export interface LogImport extends Omit<ImportRecord, "previousIfrAnswer"> {
	/** Undo finds these by their ids, which must come from `createImportedEntryId`. */
	entries: LogEntry[];
	ifrAnswer: IfrAnswer | null;
}

const initialState: LogState = { entries: [], ifrAnswer: null, hiddenKeys: [], imports: [] };

export function createImportedEntryId(importId: string, index: number): string {
	return `${importId}/${index}`;
}

export function isFromImport(entry: LogEntry, importId: string): boolean {
	return entry.id.startsWith(`${importId}/`);
}

/** Bypasses Immer, which would otherwise proxy and traverse every entry. */
function updateEntries(state: LogState, transform: (entries: LogEntry[]) => LogEntry[]): void {
	const { entries } = original(state) ?? state;
	state.entries = freeze(sortNewestFirst(transform(entries)).reverse());
}

export const logSlice = createSlice({
	name: "log",
	initialState,
	reducers: {
		/** Adds the entry, or replaces the one with the same id. */
		entrySaved(state, { payload: savedEntry }: PayloadAction<LogEntry>) {
			updateEntries(state, (entries) =>
				entries.filter(({ id }) => id !== savedEntry.id).concat(savedEntry),
			);
		},
		entryDeleted(state, { payload: deletedId }: PayloadAction<string>) {
			updateEntries(state, (entries) => entries.filter(({ id }) => id !== deletedId));
		},
		entriesImported(state, { payload }: PayloadAction<LogImport>) {
			const { entries: newEntries, ifrAnswer, ...record } = payload;
			updateEntries(state, (entries) => entries.concat(newEntries));
			state.imports.push({ ...record, previousIfrAnswer: state.ifrAnswer });
			state.ifrAnswer = ifrAnswer;
		},
		importUndone(state) {
			const lastImport = state.imports.pop();
			if (!lastImport) return;
			const { id, previousIfrAnswer } = lastImport;
			updateEntries(state, (entries) => entries.filter((entry) => !isFromImport(entry, id)));
			// A later answer for the same month is a correction, which undo must keep.
			if (state.ifrAnswer?.qualifiedMonth !== previousIfrAnswer?.qualifiedMonth)
				state.ifrAnswer = previousIfrAnswer;
		},
		ifrQuestionAnswered(state, action: PayloadAction<IfrAnswer>) {
			state.ifrAnswer = action.payload;
		},
		itemVisibilityChanged(
			state,
			{ payload }: PayloadAction<{ key: CurrencyKey; isVisible: boolean }>,
		) {
			state.hiddenKeys = state.hiddenKeys.filter((key) => key !== payload.key);
			if (!payload.isVisible) state.hiddenKeys.push(payload.key);
		},
	},
});

export const {
	entrySaved,
	entryDeleted,
	entriesImported,
	importUndone,
	ifrQuestionAnswered,
	itemVisibilityChanged,
} = logSlice.actions;
