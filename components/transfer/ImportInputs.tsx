import { AppText } from "@/components/common/AppText";
import { Column } from "@/components/common/Column";
import { Section } from "@/components/common/Section";
import type { AnswerText } from "./importSteps";

interface ImportInputsProps {
	answers: readonly AnswerText[];
	columnNames: readonly string[];
}

export function ImportInputs({ answers, columnNames }: ImportInputsProps) {
	return (
		<>
			{answers.length > 0 && (
				<Section caption="Your Answers">
					<Column gap="small">
						{answers.map(({ question, answer }, index) => (
							<AppText key={index} color="muted">
								{question} <AppText>{answer}</AppText>
							</AppText>
						))}
					</Column>
				</Section>
			)}
			<Section caption="Columns Read">
				<AppText color="muted">{columnNames.join(", ")}</AppText>
			</Section>
		</>
	);
}
