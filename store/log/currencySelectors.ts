import { getIfrQuestion } from "@/aviation/currency/ifrQuestion";
import { sortNewestFirst, type LogEntry } from "@/aviation/currency/logEntry";
import { getNextExpiry } from "@/aviation/currency/nextExpiry";
import { getCurrencyStatuses } from "@/aviation/currency/statuses";
import { summarizeLog } from "@/aviation/currency/summary";
import { createSelector } from "../createSelector";
import { selectToday } from "../device/deviceSlice";
import type { RootState } from "../types";

export const selectEntries = (state: RootState) => state.log.entries;
export const selectIfrAnswer = (state: RootState) => state.log.ifrAnswer;
export const selectHiddenKeys = (state: RootState) => state.log.hiddenKeys;

export const selectEntriesNewestFirst = createSelector([selectEntries], sortNewestFirst<LogEntry>);
export const selectLogSummary = createSelector([selectEntries, selectToday], summarizeLog);
export const selectIfrQuestion = createSelector(
	[selectLogSummary, selectToday, selectIfrAnswer],
	getIfrQuestion,
);
export const selectCurrencyStatuses = createSelector(
	[selectLogSummary, selectToday, selectIfrAnswer, selectHiddenKeys],
	getCurrencyStatuses,
);
export const selectNextExpiry = createSelector([selectCurrencyStatuses], getNextExpiry);
