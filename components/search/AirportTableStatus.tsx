import { AppText } from "@/components/common/AppText";
import { StatusMessage } from "@/components/common/StatusMessage";
import { TextButton } from "@/components/controls/TextButton";

interface AirportTableStatusProps {
	hasFailed: boolean;
	onRetry(): void;
}

export function AirportTableStatus({ hasFailed, onRetry }: AirportTableStatusProps) {
	if (!hasFailed) return <AppText color="muted">Loading airports…</AppText>;
	return (
		<StatusMessage
			title="The airport list couldn't be opened"
			detail="This phone may be out of space."
		>
			<TextButton label="Try Again" onPress={onRetry} />
		</StatusMessage>
	);
}
