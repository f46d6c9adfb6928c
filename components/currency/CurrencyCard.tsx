import { router } from "expo-router";
import type { CurrencyStatus } from "@/aviation/currency/types";
import { FlatCard } from "@/components/controls/FlatCard";
import { CurrencySummary } from "./CurrencySummary";

interface CurrencyCardProps {
	status: CurrencyStatus;
}

export function CurrencyCard({ status }: CurrencyCardProps) {
	return (
		<FlatCard
			onPress={() => router.push({ pathname: "/currency/[key]", params: { key: status.key } })}
		>
			<CurrencySummary status={status} />
		</FlatCard>
	);
}
