import { countDaysBetween, type CalendarDate } from "@/utils/calendar";
import type { CurrencyKey } from "./items";
import type { CurrencyStatus, NotCurrentReason } from "./types";

export function createUndatedStatus(
	key: CurrencyKey,
	today: CalendarDate,
	state: "lapsed" | "unknown",
	reason: NotCurrentReason,
): CurrencyStatus {
	return {
		key,
		today,
		state,
		reason,
		expiresOn: null,
		daysLeft: null,
		graceEndsOn: null,
		meterFraction: null,
		plan: null,
	};
}

/** Returns "current" through the whole of `expiresOn` and "lapsed" after it. */
export function createDatedStatus(
	key: CurrencyKey,
	today: CalendarDate,
	{ startsOn, expiresOn }: { startsOn: CalendarDate; expiresOn: CalendarDate },
): CurrencyStatus {
	const lapsedStatus = { ...createUndatedStatus(key, today, "lapsed", "expired"), expiresOn };
	if (today > expiresOn) return lapsedStatus;
	const daysLeft = countDaysBetween(today, expiresOn);
	const meterFraction = Math.min(1, daysLeft / countDaysBetween(startsOn, expiresOn));
	return { ...lapsedStatus, state: "current", reason: null, daysLeft, meterFraction };
}
