import { readFileSync, statSync } from "node:fs";
import { resolve } from "node:path";
import * as v from "valibot";
import { calendarDateSchema } from "@/aviation/currency/logEntry";
import {
	FILE_TOO_LARGE_MESSAGE,
	getNextQuestion,
	LogbookError,
	MAX_LOGBOOK_BYTES,
	planImport,
	readLogbook,
	type ImportAnswers,
	type ImportQuestion,
	type Logbook,
	type RowNotice,
} from "@/aviation/logbook";
import type { ReplayCase } from "./caseFile";
import { getCurrencyResult, type CurrencyResult } from "./currencyCase";

const givenSchema = v.object({ today: calendarDateSchema, file: v.string() });

/** The first choice is "yes", or the most flown class. A date order has no default. */
function getDefaultAnswer({ id, text, detail, choices }: ImportQuestion): string {
	if (id === "dateOrder") throw new Error(`${detail} ${text} Write the dates as YYYY-MM-DD.`);
	return choices[0]!.value;
}

/** Answers each question that `logbook` asks, in order, from `overrides` or else by default. */
export function answerQuestions(logbook: Logbook, overrides: ImportAnswers = {}): ImportAnswers {
	const answers: Record<string, string> = {};
	let question = getNextQuestion(logbook, answers);
	while (question) {
		answers[question.id] = overrides[question.id] ?? getDefaultAnswer(question);
		question = getNextQuestion(logbook, answers);
	}
	return answers;
}

export async function runImportCase(
	replayCase: ReplayCase,
): Promise<CurrencyResult & { skippedRows: RowNotice[] }> {
	const { today, file } = v.parse(givenSchema, replayCase.given);
	const filePath = resolve(replayCase.directory, file);
	if (statSync(filePath).size > MAX_LOGBOOK_BYTES) throw new LogbookError(FILE_TOO_LARGE_MESSAGE);
	const logbook = await readLogbook(new TextDecoder().decode(readFileSync(filePath)), { today });
	const answers = answerQuestions(logbook);
	const { newEntries, skippedRows } = await planImport(logbook, { answers, existingEntries: [] });
	return { ...getCurrencyResult(newEntries, today), skippedRows };
}
