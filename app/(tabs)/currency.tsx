import { router } from "expo-router";
import { use } from "react";
import { AIRCRAFT_SCOPE_NOTE } from "@/aviation/currency/labels";
import { AppText } from "@/components/common/AppText";
import { TextButton } from "@/components/controls/TextButton";
import { CurrencyCard } from "@/components/currency/CurrencyCard";
import { IfrQuestionPrompt } from "@/components/currency/IfrQuestionPrompt";
import { openNewEntry } from "@/components/log/entryRoutes";
import { Page } from "@/components/page/Page";
import { NotificationNotice } from "@/components/settings/NotificationNotice";
import { NotificationTapContext } from "@/contexts/NotificationTapContext";
import { useAppSelector } from "@/store/hooks";
import { selectCurrencyStatuses, selectIfrQuestion } from "@/store/log/currencySelectors";

export { ErrorPage as ErrorBoundary } from "@/components/root/ErrorPage";

export default function CurrencyScreen() {
	const statuses = useAppSelector(selectCurrencyStatuses);
	const ifrQuestion = useAppSelector(selectIfrQuestion);
	const notificationTapCount = use(NotificationTapContext);
	const isAnswerNeeded = statuses.some((status) => status.reason === "unanswered");
	return (
		<Page
			key={notificationTapCount}
			title="Currency"
			leftAction={{ icon: "list", label: "Log", onPress: () => router.push("/log") }}
			rightAction={{ icon: "add", label: "Add entry", onPress: () => openNewEntry() }}
		>
			<NotificationNotice
				channel="currency"
				isInUse={statuses.some((status) => status.expiresOn !== null)}
			/>
			{ifrQuestion && isAnswerNeeded && <IfrQuestionPrompt question={ifrQuestion} />}
			{statuses.map((status) => (
				<CurrencyCard key={status.key} status={status} />
			))}
			<TextButton
				label="Show or Hide Items"
				onPress={() => router.push("/settings/currency-items")}
			/>
			<AppText color="muted">{AIRCRAFT_SCOPE_NOTE}</AppText>
		</Page>
	);
}
