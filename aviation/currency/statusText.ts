import { countDaysBetween } from "@/utils/calendar";
import { DASH, formatCount, formatInteger, joinDetails } from "@/utils/text";
import { formatDaysAhead, formatDeadline } from "./dateText";
import { CURRENCY_LABELS } from "./labels";
import { describeTasks } from "./taskText";
import type { CurrencyStatus, NotCurrentReason } from "./types";

export interface CardText {
	/** "Night" */
	label: string;
	/** "23 days" */
	value: string;
	/** "Through 25 Oct • 1 more extends it to 9 Dec" */
	detail: string;
}

export interface WatchText {
	/** "IFR" */
	label: string;
	/** "23 d", "Grace" or a dash. */
	value: string;
	/** "Night 23 d" or "IFR grace, not current". */
	line: string;
	/** "Night currency expires in 23 days" */
	spoken: string;
}

interface ValueTexts {
	value: string;
	shortValue: string;
}

const NOT_CURRENT_TEXTS: Record<NotCurrentReason, ValueTexts & { hint?: string }> = {
	notLogged: { value: "Not logged", shortValue: DASH, hint: "Needs a log entry" },
	incomplete: { value: "Not current", shortValue: "Not current" },
	expired: { value: "Lapsed", shortValue: "Lapsed" },
	inGrace: { value: "Grace, not current", shortValue: "Grace" },
	ipcRequired: { value: "Lapsed", shortValue: "Lapsed", hint: "Needs an IPC" },
	unanswered: {
		value: "Not current",
		shortValue: "Not current",
		hint: "Needs your answer to one question",
	},
	missingValidity: {
		value: "Unknown",
		shortValue: "Unknown",
		hint: "The latest entry has no length",
	},
	futureEntry: { value: "Unknown", shortValue: "Unknown", hint: "An entry is dated after today" },
};

function getValueTexts({ reason, daysLeft, plan }: CurrencyStatus): ValueTexts {
	// Without flights the pilot is not current; an anchor that is not logged may just not apply.
	if (reason) return NOT_CURRENT_TEXTS[reason === "notLogged" && plan ? "incomplete" : reason];
	if (!daysLeft) return { value: "Last day", shortValue: "Last day" };
	return { value: formatCount(daysLeft, "day"), shortValue: `${formatInteger(daysLeft)} d` };
}

function formatExpiry({ state, expiresOn, today }: CurrencyStatus): string | null {
	if (!expiresOn || state === "grace") return null;
	return `${state === "current" ? "Through" : "Ended"} ${formatDeadline(expiresOn, today, "short")}`;
}

function formatHint({
	key,
	state,
	reason,
	plan,
	graceEndsOn,
	today,
}: CurrencyStatus): string | null {
	if (!plan) return (reason && NOT_CURRENT_TEXTS[reason].hint) ?? null;
	const { tasks, flyBy, currentThrough } = plan;
	const tasksText = describeTasks(key, tasks);

	if (state === "grace" && flyBy && graceEndsOn) {
		const dayCount = countDaysBetween(today, flyBy);
		return joinDetails([
			`${dayCount > 0 ? formatCount(dayCount, "day") : "Last day"} to fly ${tasksText}`,
			flyBy < graceEndsOn && `Grace ends ${formatDeadline(graceEndsOn, today, "short")}`,
		]);
	}
	if (state !== "current") return `Needs ${tasksText}`;
	if (!currentThrough) return null;

	const newExpiry = formatDeadline(currentThrough, today, "short");
	const { takeoffs, landings } = tasks;
	if (!landings || landings !== takeoffs) return `Extend it to ${newExpiry} with ${tasksText}`;
	return `${formatCount(landings, "more extends", "more extend")} it to ${newExpiry}`;
}

export function getCardText(status: CurrencyStatus): CardText {
	return {
		label: CURRENCY_LABELS[status.key].title,
		value: getValueTexts(status).value,
		detail: joinDetails([formatExpiry(status), formatHint(status)]),
	};
}

export function getWatchText(status: CurrencyStatus): WatchText {
	const { short: label, subject } = CURRENCY_LABELS[status.key];
	const { value, shortValue } = getValueTexts(status);
	const { daysLeft } = status;
	const stateText = (daysLeft === null ? value : shortValue).toLowerCase();
	return {
		label,
		value: shortValue,
		line: `${label} ${stateText}`,
		spoken:
			daysLeft === null
				? `${subject}: ${stateText}`
				: `${subject} expires ${formatDaysAhead(daysLeft)}`,
	};
}
