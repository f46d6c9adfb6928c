import { View } from "react-native";
import { getCardText } from "@/aviation/currency/statusText";
import type { CurrencyStatus } from "@/aviation/currency/types";
import { AppText } from "@/components/common/AppText";
import { Meter } from "@/components/common/Meter";

interface CurrencySummaryProps {
	status: CurrencyStatus;
}

export function CurrencySummary({ status }: CurrencySummaryProps) {
	const { label, value, detail } = getCardText(status);
	return (
		<View>
			<AppText>{label}</AppText>
			<AppText variant="value">{value}</AppText>
			{status.meterFraction !== null && <Meter fraction={status.meterFraction} />}
			<AppText color="muted">{detail}</AppText>
		</View>
	);
}
