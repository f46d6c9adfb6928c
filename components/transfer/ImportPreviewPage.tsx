import { useDeferredValue, useMemo } from "react";
import { View } from "react-native";
import type { IfrAnswer } from "@/aviation/currency/ifrQuestion";
import type { ImportPlan } from "@/aviation/logbook";
import { AppText } from "@/components/common/AppText";
import { DetailText } from "@/components/common/DetailText";
import { InlineError } from "@/components/common/InlineError";
import { Notice } from "@/components/common/Notice";
import { Section } from "@/components/common/Section";
import { TextButton } from "@/components/controls/TextButton";
import { ListPage } from "@/components/page/ListPage";
import type { ImportPreview } from "@/store/transfer/importThunks";
import { formatCount, formatInteger, joinDetails } from "@/utils/text";
import { CurrencyComparison } from "./CurrencyComparison";
import { ImportFindings } from "./ImportFindings";
import { ImportInputs } from "./ImportInputs";
import type { AnswerText } from "./importSteps";
import { listRowNotices } from "./rowNotices";
import { useStepBack } from "./useStepBack";

interface ImportPreviewPageProps {
	preview: ImportPreview;
	ifrAnswer: IfrAnswer | null;
	answers: readonly AnswerText[];
	errorMessage: string | undefined;
	onSave(): void;
	onBack(): void;
	onCancel(): void;
}

function formatOmissions({ alreadyLoggedCount, skippedRows, partialRows }: ImportPlan): string {
	return joinDetails([
		alreadyLoggedCount > 0 && `${formatInteger(alreadyLoggedCount)} already in your log`,
		`${formatCount(skippedRows.length, "row")} skipped`,
		partialRows.length > 0 && `${formatInteger(partialRows.length)} counted in part`,
	]);
}

export function ImportPreviewPage({
	preview: { plan, logImport, mergedSummary },
	ifrAnswer,
	answers,
	errorMessage,
	onSave,
	onBack,
	onCancel,
}: ImportPreviewPageProps) {
	const backAction = useStepBack(onBack);
	// Everything below the headline is left to a second, interruptible render.
	const isFullyRendered = useDeferredValue(true, false);
	const notices = useMemo(
		() => (isFullyRendered ? listRowNotices(plan) : []),
		[isFullyRendered, plan],
	);
	const newCount = plan.newEntries.length;
	return (
		<ListPage
			title="Preview"
			leftAction={backAction}
			rightAction={{ icon: "close", label: "Cancel import", onPress: onCancel }}
			items={notices}
			getKey={({ lineNumber }) => String(lineNumber)}
			renderItem={({ lineNumber, reason, outcome }) => (
				<View accessible>
					<AppText variant="title">{`Line ${lineNumber} ${outcome}`}</AppText>
					<AppText color="muted">{reason}</AppText>
				</View>
			)}
		>
			<InlineError message={errorMessage} />
			{plan.hasDateOrderConflict && (
				<Notice message="Your log has some of these flights with their dates read in another order. If an earlier import got them wrong, cancel this one and undo that one first." />
			)}
			<Section caption={logImport.fileName}>
				<AppText variant="value">
					{newCount > 0 ? formatCount(newCount, "new entry", "new entries") : "Nothing to add"}
				</AppText>
				<DetailText>{formatOmissions(plan)}</DetailText>
				{newCount > 0 && (
					<AppText color="muted">Not saved yet. Check this, then import below.</AppText>
				)}
			</Section>
			{isFullyRendered && (
				<>
					<ImportFindings plan={plan} />
					<CurrencyComparison mergedSummary={mergedSummary} ifrAnswer={ifrAnswer} />
					{newCount > 0 && (
						<TextButton
							label={`Import ${formatCount(newCount, "Entry", "Entries")}`}
							detail="You can undo it at any time."
							onPress={onSave}
						/>
					)}
					<ImportInputs answers={answers} columnNames={plan.columnNames} />
				</>
			)}
			{notices.length > 0 && <AppText role="heading">Rows Not Counted in Full</AppText>}
		</ListPage>
	);
}
