import { formatEntryDate } from "@/aviation/currency/entryText";
import type { IfrAnswer } from "@/aviation/currency/ifrQuestion";
import { CURRENCY_LABELS } from "@/aviation/currency/labels";
import { getCurrencyStatus, getCurrencyStatuses } from "@/aviation/currency/statuses";
import { getCardText } from "@/aviation/currency/statusText";
import type { LogSummary } from "@/aviation/currency/summary";
import type { CurrencyStatus } from "@/aviation/currency/types";
import { selectToday } from "@/store/device/deviceSlice";
import { useAppSelector } from "@/store/hooks";
import { selectHiddenKeys, selectIfrAnswer, selectLogSummary } from "@/store/log/currencySelectors";
import { Comparison, type ComparedValue } from "./Comparison";

interface CurrencyComparisonProps {
	mergedSummary: LogSummary;
	ifrAnswer: IfrAnswer | null;
}

function describeStatus(status: CurrencyStatus): ComparedValue {
	const { state, expiresOn } = status;
	return {
		value: getCardText(status).value,
		detail: state === "current" && expiresOn ? `To ${formatEntryDate(expiresOn)}` : "",
	};
}

export function CurrencyComparison({ mergedSummary, ifrAnswer }: CurrencyComparisonProps) {
	const today = useAppSelector(selectToday);
	const hiddenKeys = useAppSelector(selectHiddenKeys);
	const storedSummary = useAppSelector(selectLogSummary);
	const storedIfrAnswer = useAppSelector(selectIfrAnswer);
	const rows = getCurrencyStatuses(mergedSummary, today, ifrAnswer, hiddenKeys).map((status) => ({
		label: CURRENCY_LABELS[status.key].title,
		before: describeStatus(getCurrencyStatus(status.key, storedSummary, today, storedIfrAnswer)),
		after: describeStatus(status),
	}));
	return <Comparison beforeLabel="Currency Now" afterLabel="After Import" rows={rows} />;
}
