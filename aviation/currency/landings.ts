import * as v from "valibot";
import { addCalendarDays, type CalendarDate } from "@/utils/calendar";
import type { LandingKey } from "./items";
import type { LogEntryDraft } from "./logEntry";
import { createDatedStatus, createUndatedStatus } from "./createStatus";
import {
	createTaskDatesSchema,
	findLatestDates,
	findLimitingDate,
	planRenewal,
	type RecencyRule,
} from "./tasks";
import type { CurrencyStatus } from "./types";

export const LANDING_VALID_DAYS = 90;

/** 14 CFR 61.57(a) and (b). */
export const LANDING_RULE: RecencyRule<"takeoffs" | "landings"> = {
	tasks: ["takeoffs", "landings"],
	getExpiry: (date) => addCalendarDays(date, LANDING_VALID_DAYS),
};

export const landingSummarySchema = v.object({
	takeoffs: createTaskDatesSchema("takeoffs"),
	landings: createTaskDatesSchema("landings"),
});

type LandingSummary = v.InferOutput<typeof landingSummarySchema>;

export function summarizeLandings(entriesNewestFirst: readonly LogEntryDraft[]): LandingSummary {
	return {
		takeoffs: findLatestDates(entriesNewestFirst, "takeoffs"),
		landings: findLatestDates(entriesNewestFirst, "landings"),
	};
}

export function getLandingStatus(
	key: LandingKey,
	summary: LandingSummary,
	today: CalendarDate,
): CurrencyStatus {
	const dates = [...summary.takeoffs, ...summary.landings];
	if (dates.some((date) => date > today)) {
		return createUndatedStatus(key, today, "unknown", "futureEntry");
	}
	const startsOn = findLimitingDate(LANDING_RULE, summary);
	const status = startsOn
		? createDatedStatus(key, today, { startsOn, expiresOn: LANDING_RULE.getExpiry(startsOn) })
		: createUndatedStatus(key, today, "lapsed", dates.length > 0 ? "incomplete" : "notLogged");
	return { ...status, plan: planRenewal(LANDING_RULE, summary, status) };
}
