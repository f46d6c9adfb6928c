import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";
import { AppText } from "@/components/common/AppText";
import { Column } from "@/components/common/Column";
import { InlineError } from "@/components/common/InlineError";
import { ChoiceList, type Choice } from "@/components/controls/ChoiceList";
import { Page } from "@/components/page/Page";
import { useStepBack } from "./useStepBack";

interface QuestionPageProps<Value> {
	text: string;
	detail: string;
	choices: readonly Choice<Value>[];
	selectedValue: Value | undefined;
	errorMessage: string | undefined;
	onSelect(value: Value): void;
	onBack(): void;
	onCancel(): void;
}

export function QuestionPage<Value>({
	text,
	detail,
	errorMessage,
	onBack,
	onCancel,
	...choiceProps
}: QuestionPageProps<Value>) {
	const backAction = useStepBack(onBack);
	// The questions share one route, so no navigation event tells a screen reader of the next one.
	useEffect(() => {
		AccessibilityInfo.announceForAccessibility(text);
	}, [text]);
	return (
		<Page
			title="Import a Logbook"
			leftAction={backAction}
			rightAction={{ icon: "close", label: "Cancel import", onPress: onCancel }}
		>
			<InlineError message={errorMessage} />
			<Column gap="small">
				<AppText role="heading" variant="title">
					{text}
				</AppText>
				<AppText color="muted">{detail}</AppText>
			</Column>
			<ChoiceList label={text} {...choiceProps} />
		</Page>
	);
}
