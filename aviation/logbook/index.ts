// To import a file: readLogbook, then getNextQuestion until it returns null, then planImport.
export { exportLogCsv } from "./exportFormat";
export { planImport, type ImportPlan } from "./planImport";
export { getNextQuestion } from "./questions";
export { readLogbook } from "./readLogbook";
export { FILE_TOO_LARGE_MESSAGE, LogbookError, MAX_LOGBOOK_BYTES } from "./refusals";
export { visitChunks } from "./slices";
export type { ImportSummary } from "./summary";
export type {
	ImportAnswers,
	ImportHistory,
	ImportQuestion,
	Logbook,
	ProgressCallback,
	RowNotice,
} from "./types";
