import type { IfrQuestion } from "@/aviation/currency/ifrQuestion";
import { AppText } from "@/components/common/AppText";
import { Column } from "@/components/common/Column";
import { ChoiceList } from "@/components/controls/ChoiceList";
import { useAppDispatch } from "@/store/hooks";
import { ifrQuestionAnswered } from "@/store/log/logSlice";

interface IfrQuestionPromptProps {
	question: IfrQuestion;
}

export const YES_NO_CHOICES = [
	{ value: true, label: "Yes" },
	{ value: false, label: "No" },
];

export function IfrQuestionPrompt({ question }: IfrQuestionPromptProps) {
	const dispatch = useAppDispatch();
	const { title, detail, qualifiedMonth } = question;
	return (
		<Column gap="tiny">
			<AppText variant="title">{title}</AppText>
			<AppText color="muted">{detail}</AppText>
			<ChoiceList
				isInline
				label={title}
				choices={YES_NO_CHOICES}
				selectedValue={question.wasCurrentOrInGrace ?? undefined}
				onSelect={(wasCurrentOrInGrace) =>
					dispatch(ifrQuestionAnswered({ qualifiedMonth, wasCurrentOrInGrace }))
				}
			/>
		</Column>
	);
}
