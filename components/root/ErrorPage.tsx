import type { ErrorBoundaryProps } from "expo-router";
import { hideAsync } from "expo-splash-screen";
import { useEffect } from "react";
import { AppText } from "@/components/common/AppText";
import { StatusMessage } from "@/components/common/StatusMessage";
import { TextButton } from "@/components/controls/TextButton";
import { Page } from "@/components/page/Page";

export function ErrorPage({ error, retry }: ErrorBoundaryProps) {
	useEffect(() => void hideAsync(), []);
	return (
		<Page title="Tiedown" leftAction={null}>
			<StatusMessage
				title="This screen couldn't be shown"
				detail="Your log and settings are unaffected."
			/>
			<TextButton label="Try Again" onPress={() => void retry()} />
			<AppText selectable color="muted">
				{error.message}
			</AppText>
		</Page>
	);
}
