import { YES_NO_CHOICES } from "@/components/currency/IfrQuestionPrompt";
import { ImportPreviewPage } from "@/components/transfer/ImportPreviewPage";
import { ImportSavedPage } from "@/components/transfer/ImportSavedPage";
import { ImportStartPage } from "@/components/transfer/ImportStartPage";
import { ProgressPage } from "@/components/transfer/ProgressPage";
import { QuestionPage } from "@/components/transfer/QuestionPage";
import { useLogbookImport } from "@/components/transfer/useLogbookImport";

export default function ImportScreen() {
	const { task, step, answers, ...actions } = useLogbookImport();
	const { progress, errorMessage, cancelTask } = task;
	if (progress)
		return <ProgressPage title="Import a Logbook" progress={progress} onCancel={cancelTask} />;

	const stepProps = {
		errorMessage,
		onBack: actions.showPreviousStep,
		onCancel: actions.cancelImport,
	};
	switch (step?.type) {
		case undefined:
			return (
				<ImportStartPage
					errorMessage={errorMessage}
					onChooseFile={actions.chooseFile}
					onUndo={actions.undoImport}
				/>
			);
		case "question":
			return (
				<QuestionPage
					key={step.question.id}
					{...stepProps}
					text={step.question.text}
					detail={step.question.detail}
					choices={step.question.choices}
					selectedValue={step.selectedValue}
					onSelect={(value) => actions.answerQuestion(step, value)}
				/>
			);
		case "ifrQuestion":
			return (
				<QuestionPage
					{...stepProps}
					text={step.question.title}
					detail={step.question.detail}
					choices={YES_NO_CHOICES}
					selectedValue={step.selectedValue}
					onSelect={(value) => actions.answerIfrQuestion(step, value)}
				/>
			);
		case "preview":
			return (
				<ImportPreviewPage
					{...stepProps}
					preview={step.preview}
					ifrAnswer={step.ifrAnswer}
					answers={answers}
					onSave={() => actions.confirmImport(step)}
				/>
			);
		case "saved":
			return <ImportSavedPage onUndo={actions.undoImport} />;
	}
}
