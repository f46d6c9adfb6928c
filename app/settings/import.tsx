import { YES_NO_CHOICES } from "@/components/currency/IfrQuestionPrompt";
import { ChooseFilePage } from "@/components/transfer/ChooseFilePage";
import { ImportPreviewPage } from "@/components/transfer/ImportPreviewPage";
import { ImportSavedPage } from "@/components/transfer/ImportSavedPage";
import { LastImportSection } from "@/components/transfer/LastImportSection";
import { ProgressPage } from "@/components/transfer/ProgressPage";
import { QuestionPage } from "@/components/transfer/QuestionPage";
import { useLogbookImport } from "@/components/transfer/useLogbookImport";

const TITLE = "Import a Logbook";

export default function ImportScreen() {
	const { task, step, answers, ...actions } = useLogbookImport();
	const { progress, errorMessage, cancelTask } = task;
	if (progress) return <ProgressPage title={TITLE} progress={progress} onCancel={cancelTask} />;

	const stepProps = {
		errorMessage,
		onBack: actions.showPreviousStep,
		onCancel: actions.cancelImport,
	};
	switch (step?.type) {
		case undefined:
			return (
				<ChooseFilePage
					title={TITLE}
					introduction="Export a CSV or tab-separated file from ForeFlight, MyFlightbook, LogTen or your own spreadsheet, then choose it here."
					actionLabel="Choose a File"
					actionDetail="You see a preview before anything is saved. The file stays on this phone."
					errorMessage={errorMessage}
					onChoose={actions.chooseFile}
				>
					<LastImportSection onUndo={actions.undoImport} />
				</ChooseFilePage>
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
