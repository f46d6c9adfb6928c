import type { ReactNode } from "react";
import { AppText } from "@/components/common/AppText";
import { Column } from "@/components/common/Column";
import { InlineError } from "@/components/common/InlineError";
import { TextButton } from "@/components/controls/TextButton";
import { Page } from "@/components/page/Page";

interface ChooseFilePageProps {
	title: string;
	introduction: string;
	actionLabel: string;
	actionDetail: string;
	errorMessage: string | undefined;
	children?: ReactNode;
	onChoose(): void;
}

export function ChooseFilePage({
	title,
	introduction,
	actionLabel,
	actionDetail,
	errorMessage,
	children,
	onChoose,
}: ChooseFilePageProps) {
	return (
		<Page title={title}>
			<AppText variant="title">{introduction}</AppText>
			<Column gap="small">
				<TextButton label={actionLabel} detail={actionDetail} onPress={onChoose} />
				<InlineError message={errorMessage} />
			</Column>
			{children}
		</Page>
	);
}
