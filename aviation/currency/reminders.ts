import type { ScheduledNotification } from "@/aviation/notification";
import { addCalendarDays } from "@/utils/calendar";
import { toCalendarDate, toTimestamp, type Timestamp, type TimeZone } from "@/utils/time";
import { formatDaysAhead } from "./dateText";
import type { IfrAnswer } from "./ifrQuestion";
import type { CurrencyKey } from "./items";
import { CURRENCY_LABELS } from "./labels";
import { describeNextStep } from "./nextStep";
import { getCurrencyStatus, getCurrencyStatuses } from "./statuses";
import type { LogSummary } from "./summary";
import type { CurrencyStatus } from "./types";

const REMINDER_ID_PREFIX = "currency:";

const REMINDER_LEAD_DAYS = [30, 7, 1, 0];
const REMINDER_MINUTE_OF_DAY = 9 * 60;

type DeadlineKind = "expiry" | "grace";

export interface ReminderInputs {
	summary: LogSummary;
	ifrAnswer: IfrAnswer | null;
	hiddenKeys: readonly CurrencyKey[];
	now: Timestamp;
	/** The device's zone. */
	timeZone: TimeZone;
}

/** Returns the prefix shared by the ids of the reminders that count down to one deadline. */
export function getCountdownIdPrefix(key: CurrencyKey, deadlineKind: DeadlineKind): string {
	return `${REMINDER_ID_PREFIX}${key}:${deadlineKind}:`;
}

function planCountdown(
	{ key, expiresOn, graceEndsOn }: CurrencyStatus,
	deadlineKind: DeadlineKind,
	{ summary, ifrAnswer, now, timeZone }: ReminderInputs,
): ScheduledNotification[] {
	const deadline = deadlineKind === "grace" ? graceEndsOn : expiresOn;
	if (!deadline) return [];
	const event =
		deadlineKind === "grace" ? "Instrument grace ends" : `${CURRENCY_LABELS[key].subject} expires`;

	return REMINDER_LEAD_DAYS.flatMap((leadDays) => {
		const deliveryDate = addCalendarDays(deadline, -leadDays);
		const deliverAt = toTimestamp(deliveryDate, REMINDER_MINUTE_OF_DAY, timeZone);
		if (deliverAt <= now) return [];
		// Flights age out before delivery, so the body describes deliveryDate rather than today.
		const nextStep = describeNextStep(getCurrencyStatus(key, summary, deliveryDate, ifrAnswer));
		return {
			id: `${getCountdownIdPrefix(key, deadlineKind)}${leadDays}`,
			deliverAt,
			content: {
				channel: "currency",
				title: `${event} ${formatDaysAhead(leadDays)}`,
				body: deadlineKind === "grace" ? `You are not current. ${nextStep}` : nextStep,
			},
		};
	});
}

/**
 * Returns every reminder that should be pending: at most 28. The grace countdown is included while
 * still current, because the app may not run again after the expiry.
 */
export function planReminders(inputs: ReminderInputs): ScheduledNotification[] {
	const { summary, ifrAnswer, hiddenKeys, now, timeZone } = inputs;
	const statuses = getCurrencyStatuses(
		summary,
		toCalendarDate(now, timeZone),
		ifrAnswer,
		hiddenKeys,
	);
	return statuses.flatMap((status) => [
		...planCountdown(status, "expiry", inputs),
		...planCountdown(status, "grace", inputs),
	]);
}
