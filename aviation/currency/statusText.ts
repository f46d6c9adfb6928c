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

const NOT_CURRENT_TEXTS: Record<
	NotCurrentReason,
	{ value: string; shortValue: string; hint?: string }
> = {
	notLogged: { value: "Not logged", shortValue: DASH, hint: "Tap to add" },
	incomplete: { value: "Not current", shortValue: "Not current" },
	expired: { value: "Lapsed", shortValue: "Lapsed" },
	inGrace: { value: "Grace, not current", shortValue: "Grace" },
	ipcRequired: { value: "Lapsed", shortValue: "Lapsed", hint: "Needs an IPC" },
	unanswered: {
		value: "Not current",
		shortValue: "Not current",
		hint: "Tap to answer one question",
	},
	missingValidity: {
		value: "Unknown",
		shortValue: "Unknown",
		hint: "The latest entry has no length",
	},
	futureEntry: { value: "Unknown", shortValue: "Unknown", hint: "An entry is dated after today" },
};

function formatValue({ reason, daysLeft, plan }: CurrencyStatus): string {
	// Without flights the pilot is not current; an anchor that is not logged may just not apply.
	if (reason === "notLogged" && plan) return NOT_CURRENT_TEXTS.incomplete.value;
	if (reason) return NOT_CURRENT_TEXTS[reason].value;
	return daysLeft ? formatCount(daysLeft, "day") : "Last day";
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
		value: formatValue(status),
		detail: joinDetails([formatExpiry(status), formatHint(status)]),
	};
}

export function getWatchText(status: CurrencyStatus): WatchText {
	const { short: label, subject } = CURRENCY_LABELS[status.key];
	const { reason, daysLeft } = status;
	if (daysLeft !== null) {
		const value = daysLeft > 0 ? `${formatInteger(daysLeft)} d` : "Last day";
		const spoken = `${subject} expires ${formatDaysAhead(daysLeft)}`;
		return { label, value, line: `${label} ${value.toLowerCase()}`, spoken };
	}
	const stateText = formatValue(status).toLowerCase();
	return {
		label,
		value: reason ? NOT_CURRENT_TEXTS[reason].shortValue : DASH,
		line: `${label} ${stateText}`,
		spoken: `${subject}: ${stateText}`,
	};
}
