import * as v from "valibot";
import { createIfrAnswer } from "@/aviation/currency/ifrQuestion";
import { isLandingKey, type CurrencyKey } from "@/aviation/currency/items";
import {
	countSchema,
	logEntrySchema,
	validMonthsSchema,
	calendarDateSchema,
	type LogEntryDraft,
} from "@/aviation/currency/logEntry";
import { getCountdownIdPrefix, planReminders } from "@/aviation/currency/reminders";
import { getCurrencyStatuses } from "@/aviation/currency/statuses";
import { summarizeLog } from "@/aviation/currency/summary";
import type { CurrencyStatus } from "@/aviation/currency/types";
import type { CalendarDate } from "@/utils/calendar";
import { getTimeZone } from "@/utils/intlTimeZone";
import { toCalendarDate, toTimestamp } from "@/utils/time";
import type { ReplayCase } from "./caseFile";

const NOON_MINUTE_OF_DAY = 12 * 60;

/** A case's `log`, whose entries name only the fields that matter. */
export const caseLogSchema = v.array(
	v.pipe(
		v.object({
			date: calendarDateSchema,
			type: logEntrySchema.entries.type,
			count: v.nullish(countSchema, 0),
			takeoffs: v.nullish(countSchema),
			holding: v.nullish(v.boolean(), false),
			interceptTrack: v.nullish(v.boolean(), false),
			validMonths: v.nullish(validMonthsSchema, null),
		}),
		v.transform((entry): LogEntryDraft => ({
			...entry,
			takeoffs: isLandingKey(entry.type) ? (entry.takeoffs ?? entry.count) : 0,
			note: "",
		})),
	),
);

const givenSchema = v.object({ today: calendarDateSchema, log: v.optional(caseLogSchema, []) });

interface ItemResult extends Pick<CurrencyStatus, "state" | "expiresOn" | "daysLeft"> {
	reminders: CalendarDate[];
}

export type CurrencyResult = Partial<Record<CurrencyKey, ItemResult>>;

/** Evaluates the log at noon on `today` in the process's time zone, answering the IFR question yes. */
export function getCurrencyResult(
	entries: readonly LogEntryDraft[],
	today: CalendarDate,
): CurrencyResult {
	const timeZone = getTimeZone(Intl.DateTimeFormat().resolvedOptions().timeZone);
	const now = toTimestamp(today, NOON_MINUTE_OF_DAY, timeZone);
	const summary = summarizeLog(entries, today);
	const ifrAnswer = createIfrAnswer(summary, true);
	const notifications = planReminders({ summary, ifrAnswer, hiddenKeys: [], now, timeZone });

	const result: CurrencyResult = {};
	for (const { key, state, expiresOn, daysLeft } of getCurrencyStatuses(
		summary,
		today,
		ifrAnswer,
	)) {
		const idPrefix = getCountdownIdPrefix(key, state === "grace" ? "grace" : "expiry");
		const reminders = notifications
			.filter(({ id }) => id.startsWith(idPrefix))
			.map(({ deliverAt }) => toCalendarDate(deliverAt, timeZone));
		result[key] = { state, expiresOn, daysLeft, reminders };
	}
	return result;
}

export function runCurrencyCase(replayCase: ReplayCase): CurrencyResult {
	const { log, today } = v.parse(givenSchema, replayCase.given);
	return getCurrencyResult(log, today);
}
