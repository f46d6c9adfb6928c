import { getMonthEndAfter, type CalendarDate } from "@/utils/calendar";
import { getAnswerForMonth, type IfrAnswer } from "./ifrQuestion";
import {
	getGraceEnd,
	INSTRUMENT_RULE,
	INSTRUMENT_VALID_MONTHS,
	type InstrumentSummary,
} from "./instrumentSummary";
import { createDatedStatus, createUndatedStatus } from "./createStatus";
import { planRenewal } from "./tasks";
import type { CurrencyStatus } from "./types";

function createQualifiedStatus(expiresOn: CalendarDate, today: CalendarDate): CurrencyStatus {
	const startsOn = getMonthEndAfter(expiresOn, -INSTRUMENT_VALID_MONTHS);
	const graceEndsOn = getGraceEnd(expiresOn);
	const status = { ...createDatedStatus("ifr", today, { startsOn, expiresOn }), graceEndsOn };
	if (today > graceEndsOn) return { ...status, reason: "ipcRequired" };
	if (today > expiresOn) return { ...status, state: "grace", reason: "inGrace" };
	return status;
}

export function getInstrumentStatus(
	{ taskDates, latestIpcDate, expiresOn, firstQualifiedMonth }: InstrumentSummary,
	today: CalendarDate,
	answer: IfrAnswer | null,
): CurrencyStatus {
	const addPlan = (status: CurrencyStatus): CurrencyStatus => ({
		...status,
		plan: planRenewal(INSTRUMENT_RULE, taskDates, status),
	});

	const dates = Object.values(taskDates)
		.flat()
		.concat(latestIpcDate ?? []);
	if (dates.some((date) => date > today)) {
		return createUndatedStatus("ifr", today, "unknown", "futureEntry");
	}
	if (!expiresOn) {
		const reason = dates.length > 0 ? "incomplete" : "notLogged";
		return addPlan(createUndatedStatus("ifr", today, "unknown", reason));
	}

	const status = createQualifiedStatus(expiresOn, today);
	const wasEligible = firstQualifiedMonth ? getAnswerForMonth(answer, firstQualifiedMonth) : true;
	if (wasEligible) return status.state === "lapsed" ? status : addPlan(status);
	// Once grace has ended, both answers mean lapsed.
	return wasEligible === false || status.state === "lapsed"
		? createUndatedStatus("ifr", today, "lapsed", "ipcRequired")
		: createUndatedStatus("ifr", today, "unknown", "unanswered");
}
