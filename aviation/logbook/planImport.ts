import type { LogEntryDraft } from "@/aviation/currency/logEntry";
import type { CalendarDate } from "@/utils/calendar";
import { applyAnswers, findExclusion, isAffectedByExclusion, type ImportContext } from "./answers";
import { quoteCell } from "./cells";
import type { DateOrder } from "./dates";
import { createFlightEntries } from "./flightEntries";
import {
	addToLogIndex,
	createCandidate,
	DATE_ORDER_CONFLICT,
	listMatchPasses,
	type Candidate,
	type LogIndex,
} from "./logMatching";
import { getNextQuestion } from "./questions";
import { createStageRunner } from "./slices";
import { addToSummary, createEmptySummary, type ImportSummary } from "./summary";
import type {
	EntryRow,
	FlightRow,
	ImportAnswers,
	Logbook,
	ProgressCallback,
	RowNotice,
} from "./types";

export interface ImportPlan {
	/** The entries to add to the log, in file order. */
	newEntries: LogEntryDraft[];
	/** Entries of the file that the log already holds in full. */
	alreadyLoggedCount: number;
	found: ImportSummary;
	/** Label of the class whose landings count; null when neither the log nor the file names one. */
	aircraftClass: string | null;
	/** Null when the file settles the order itself. */
	chosenDateOrder: DateOrder | null;
	/** True when the log holds some of the file's flights with their dates read in another order. */
	hasDateOrderConflict: boolean;
	/** The file's columns that were read; all others were ignored. */
	columnNames: string[];
	/** Rows of which nothing counts, in line order. */
	skippedRows: RowNotice[];
	/** Rows of which a part does not count or conflicts with the log, in line order. */
	partialRows: RowNotice[];
}

interface PlanOptions {
	answers: ImportAnswers;
	existingEntries: readonly LogEntryDraft[];
	onProgress?: ProgressCallback;
}

interface ConvertedRow {
	entries: LogEntryDraft[];
	/** Why the row, or a part of it, is left out. */
	reason: string | null;
}

function convertFlight(
	flight: FlightRow,
	date: CalendarDate,
	context: ImportContext,
): ConvertedRow {
	const exclusion = findExclusion(flight, context);
	return {
		entries: createFlightEntries(flight, date, exclusion, context),
		reason: exclusion && isAffectedByExclusion(flight, exclusion) ? exclusion.reason : null,
	};
}

function convertRow(row: FlightRow | EntryRow, context: ImportContext): ConvertedRow {
	const date = context.dateOrder && row.dateCell[context.dateOrder];
	if (!date || date > context.logbook.today) {
		const problem = date ? "is in the future" : "is not a date in the order that you chose";
		return { entries: [], reason: `${quoteCell(row.dateCell.text)} ${problem}.` };
	}
	if ("content" in row) return { entries: [{ date, ...row.content }], reason: null };
	return convertFlight(row, date, context);
}

function compareByLine(first: RowNotice, second: RowNotice): number {
	return first.lineNumber - second.lineNumber;
}

/** Works out what importing `logbook` would add. It changes none of its arguments. */
export async function planImport(
	logbook: Logbook,
	{ answers, existingEntries, onProgress }: PlanOptions,
): Promise<ImportPlan> {
	const question = getNextQuestion(logbook, answers);
	if (question) throw new Error(`answers has no valid value for question "${question.id}"`);

	const context = applyAnswers(logbook, answers);
	const matchPasses = existingEntries.length > 0 ? listMatchPasses(logbook) : [];
	// Converting, indexing and collecting are one stage each.
	const runStage = createStageRunner(matchPasses.length + 3, onProgress);
	const found = createEmptySummary();
	const skippedRows = [...logbook.skippedRows];
	const partialRows: RowNotice[] = [];

	const candidates: Candidate[] = [];
	await runStage([...logbook.flightRows, ...logbook.entryRows], (row) => {
		const { entries, reason } = convertRow(row, context);
		const notices = entries.length > 0 ? partialRows : skippedRows;
		if (reason) notices.push({ lineNumber: row.lineNumber, reason });
		if (entries.length > 0) found.rowCount++;
		for (const entry of entries) {
			addToSummary(found, entry);
			candidates.push(createCandidate(row, entry));
		}
	});

	const logIndex: LogIndex = new Map();
	await runStage(existingEntries, (entry) => addToLogIndex(logIndex, entry));
	for (const matchCandidate of matchPasses) {
		await runStage(candidates, (candidate) => {
			if (!candidate.isAlreadyLogged) matchCandidate(candidate, logIndex);
		});
	}

	const newEntries: LogEntryDraft[] = [];
	await runStage(candidates, ({ row, entry, remainder, isAlreadyLogged, conflict }) => {
		if (conflict) partialRows.push({ lineNumber: row.lineNumber, reason: conflict });
		if (isAlreadyLogged) return;
		newEntries.push({ ...entry, count: remainder.count, takeoffs: remainder.takeoffs });
	});

	return {
		newEntries,
		alreadyLoggedCount: candidates.length - newEntries.length,
		found,
		aircraftClass: context.trackedClass?.label ?? null,
		chosenDateOrder: logbook.dateOrder.isSettled ? null : context.dateOrder,
		hasDateOrderConflict: partialRows.some(({ reason }) => reason === DATE_ORDER_CONFLICT),
		columnNames: logbook.columnNames,
		skippedRows: skippedRows.sort(compareByLine),
		partialRows: partialRows
			.sort(compareByLine)
			.filter((notice, index) => notice.lineNumber !== partialRows[index + 1]?.lineNumber),
	};
}
