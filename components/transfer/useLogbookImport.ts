import { useState } from "react";
import { getIfrQuestion } from "@/aviation/currency/ifrQuestion";
import { getNextQuestion, type ImportAnswers } from "@/aviation/logbook";
import { useShowToast } from "@/contexts/ToastContext";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { selectIfrAnswer } from "@/store/log/currencySelectors";
import {
	openLogbook,
	previewImport,
	saveImport,
	undoLastImport,
	type LogbookFile,
} from "@/store/transfer/importThunks";
import {
	listAnswers,
	type IfrQuestionStep,
	type ImportStep,
	type PreviewStep,
	type QuestionStep,
} from "./importSteps";
import { useTransferTask } from "./useTransferTask";

/** Holds an import's steps as a stack, so that going back discards every later answer. */
export function useLogbookImport() {
	const dispatch = useAppDispatch();
	const showToast = useShowToast();
	const task = useTransferTask();
	const storedIfrAnswer = useAppSelector(selectIfrAnswer);
	const [steps, setSteps] = useState<ImportStep[]>([]);
	const earlierSteps = steps.slice(0, -1);

	async function createNextStep(
		file: LogbookFile,
		answers: ImportAnswers,
	): Promise<ImportStep | null> {
		const question = getNextQuestion(file.logbook, answers);
		if (question) return { type: "question", file, answers, question };

		const preview = await task.runWithProgress("Comparing with your log", (onProgress) =>
			dispatch(previewImport(file, answers, onProgress)),
		);
		if (!preview) return null;
		const ifrQuestion = getIfrQuestion(preview.mergedSummary, file.logbook.today, storedIfrAnswer);
		return ifrQuestion?.wasCurrentOrInGrace === null && preview.plan.newEntries.length > 0
			? { type: "ifrQuestion", preview, question: ifrQuestion }
			: { type: "preview", preview, ifrAnswer: storedIfrAnswer };
	}

	function returnToSteps(remainingSteps: ImportStep[]): void {
		task.cancelTask();
		setSteps(remainingSteps);
	}

	async function chooseFile(): Promise<void> {
		const file = await task.pickAndReadFile((pickedFile, onProgress) =>
			dispatch(openLogbook(pickedFile, onProgress)),
		);
		const firstStep = file && (await createNextStep(file, {}));
		if (firstStep) setSteps([firstStep]);
	}

	async function answerQuestion(step: QuestionStep, selectedValue: string): Promise<void> {
		const answers = { ...step.answers, [step.question.id]: selectedValue };
		const nextStep = await createNextStep(step.file, answers);
		if (nextStep) setSteps([...earlierSteps, { ...step, selectedValue }, nextStep]);
	}

	function answerIfrQuestion(step: IfrQuestionStep, selectedValue: boolean): void {
		const { preview, question } = step;
		const ifrAnswer = {
			qualifiedMonth: question.qualifiedMonth,
			wasCurrentOrInGrace: selectedValue,
		};
		setSteps([
			...earlierSteps,
			{ ...step, selectedValue },
			{ type: "preview", preview, ifrAnswer },
		]);
	}

	async function confirmImport({ preview, ifrAnswer }: PreviewStep): Promise<void> {
		const isSaved = await task.runSave("Saving your log", () =>
			dispatch(saveImport(preview, ifrAnswer)),
		);
		if (isSaved) setSteps([{ type: "saved" }]);
	}

	async function undoImport(): Promise<void> {
		const isSaved = await task.runSave("Undoing the import", () => dispatch(undoLastImport()));
		if (!isSaved) return;
		setSteps([]);
		showToast({ message: "Import undone" });
	}

	return {
		task,
		step: steps.at(-1),
		answers: listAnswers(steps),
		chooseFile,
		answerQuestion,
		answerIfrQuestion,
		confirmImport,
		undoImport,
		showPreviousStep: () => returnToSteps(earlierSteps),
		cancelImport: () => returnToSteps([]),
	};
}
