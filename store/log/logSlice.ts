import { createSlice, freeze, original, type PayloadAction } from "@reduxjs/toolkit";
import * as v from "valibot";
import { ifrAnswerSchema, type IfrAnswer } from "@/aviation/currency/ifrQuestion";
import { currencyKeySchema, type CurrencyKey } from "@/aviation/currency/items";
import { logEntrySchema, sortNewestFirst, type LogEntry } from "@/aviation/currency/logEntry";

export const logSchema = v.object({
	/** Oldest first, which keeps sorting linear and confines most saves to the last storage row. */
	entries: v.array(logEntrySchema),
	ifrAnswer: v.nullable(ifrAnswerSchema),
	hiddenKeys: v.array(currencyKeySchema),
	/** The entries of an import share its `createdAt`. */
	lastImport: v.nullable(
		v.object({
			fileName: v.string(),
			createdAt: v.number(),
			previousIfrAnswer: v.nullable(ifrAnswerSchema),
		}),
	),
});

type LogState = v.InferOutput<typeof logSchema>;

interface LogImport {
	fileName: string;
	createdAt: number;
	entries: LogEntry[];
	ifrAnswer: IfrAnswer | null;
}

const initialState: LogState = { entries: [], ifrAnswer: null, hiddenKeys: [], lastImport: null };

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
			updateEntries(state, (entries) => entries.concat(payload.entries));
			state.lastImport = {
				fileName: payload.fileName,
				createdAt: payload.createdAt,
				previousIfrAnswer: state.ifrAnswer,
			};
			state.ifrAnswer = payload.ifrAnswer;
		},
		importUndone(state) {
			if (!state.lastImport) return;
			const { createdAt, previousIfrAnswer } = state.lastImport;
			updateEntries(state, (entries) => entries.filter((entry) => entry.createdAt !== createdAt));
			state.ifrAnswer = previousIfrAnswer;
			state.lastImport = null;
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
