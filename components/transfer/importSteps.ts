import type { IfrAnswer, IfrQuestion } from "@/aviation/currency/ifrQuestion";
import type { ImportAnswers, ImportQuestion } from "@/aviation/logbook";
import type { ImportPreview, LogbookFile } from "@/store/transfer/importThunks";

export interface QuestionStep {
	type: "question";
	file: LogbookFile;
	/** The answers to the questions before this one. */
	answers: ImportAnswers;
	question: ImportQuestion;
	selectedValue?: string;
}

export interface IfrQuestionStep {
	type: "ifrQuestion";
	preview: ImportPreview;
	question: IfrQuestion;
	selectedValue?: boolean;
}

export interface PreviewStep {
	type: "preview";
	preview: ImportPreview;
	ifrAnswer: IfrAnswer | null;
}

export type ImportStep = QuestionStep | IfrQuestionStep | PreviewStep | { type: "saved" };

export interface AnswerText {
	question: string;
	answer: string;
}

export function listAnswers(steps: readonly ImportStep[]): AnswerText[] {
	return steps.flatMap((step) => {
		if (step.type === "ifrQuestion" && step.selectedValue !== undefined) {
			return { question: step.question.title, answer: step.selectedValue ? "Yes" : "No" };
		}
		if (step.type !== "question") return [];
		const choice = step.question.choices.find(({ value }) => value === step.selectedValue);
		return choice ? { question: step.question.text, answer: choice.label } : [];
	});
}
