import type { CalendarDate } from "@/utils/calendar";
import { getAnchorStatus } from "./anchors";
import type { IfrAnswer } from "./ifrQuestion";
import { getInstrumentStatus } from "./instrumentStatus";
import { CURRENCY_KEYS, isLandingKey, type CurrencyKey } from "./items";
import { getLandingStatus } from "./landings";
import type { LogSummary } from "./summary";
import type { CurrencyStatus } from "./types";

export function getCurrencyStatus(
	key: CurrencyKey,
	summary: LogSummary,
	today: CalendarDate,
	ifrAnswer: IfrAnswer | null,
): CurrencyStatus {
	if (key === "ifr") return getInstrumentStatus(summary.ifr, today, ifrAnswer);
	if (isLandingKey(key)) return getLandingStatus(key, summary[key], today);
	return getAnchorStatus(key, summary[key], today);
}

/** Returns the statuses in display order, without `hiddenKeys`, and with "day" only once logged. */
export function getCurrencyStatuses(
	summary: LogSummary,
	today: CalendarDate,
	ifrAnswer: IfrAnswer | null,
	hiddenKeys: readonly CurrencyKey[] = [],
): CurrencyStatus[] {
	return CURRENCY_KEYS.filter((key) => !hiddenKeys.includes(key))
		.filter((key) => key !== "day" || summary.hasDayLanding)
		.map((key) => getCurrencyStatus(key, summary, today, ifrAnswer));
}
