import { Meter } from "@/components/common/Meter";
import { StatusMessage } from "@/components/common/StatusMessage";
import { TextButton } from "@/components/controls/TextButton";
import { Page } from "@/components/page/Page";
import type { TaskProgress } from "./useTransferTask";

interface ProgressPageProps {
	title: string;
	progress: TaskProgress;
	onCancel(): void;
}

export function ProgressPage({
	title,
	progress: { label, fraction },
	onCancel,
}: ProgressPageProps) {
	if (fraction === null) {
		return (
			<Page title={title} leftAction={null}>
				<StatusMessage title={`${label}…`} detail="Keep Tiedown open until this is done." />
			</Page>
		);
	}
	return (
		<Page title={title}>
			<StatusMessage title={`${label}…`}>
				<Meter fraction={fraction} progressLabel={label} />
			</StatusMessage>
			<TextButton label="Cancel" onPress={onCancel} />
		</Page>
	);
}
