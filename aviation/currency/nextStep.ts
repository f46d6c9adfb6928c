import { capitalizeFirst } from "@/utils/text";
import { formatDeadline } from "./dateText";
import { INSTRUMENT_VALID_MONTHS } from "./instrumentSummary";
import { isAnchorKey, type AnchorKey } from "./items";
import { LANDING_VALID_DAYS } from "./landings";
import { describeTasks } from "./taskText";
import type { CurrencyStatus, RenewalPlan } from "./types";

const ANCHOR_EVENTS: Record<AnchorKey, string> = {
	medical: "medical exam",
	review: "flight review",
	refresher: "refresher course",
};

function describeAnchorStep(
	key: AnchorKey,
	{ state, reason, expiresOn, today }: CurrencyStatus,
): string {
	const event = ANCHOR_EVENTS[key];
	if (reason === "missingValidity") return `Edit your latest ${event} and choose its length.`;
	if (!expiresOn) return `Log your latest ${event} to track it.`;
	if (state === "current")
		return `A ${event} by ${formatDeadline(expiresOn, today)} keeps you current.`;
	const remedy =
		key === "refresher"
			? `A ${event} reinstates you only in the 3 calendar months after that. Later, you need a practical test.`
			: `You need a new ${event}.`;
	return `It ended on ${formatDeadline(expiresOn, today)}. ${remedy}`;
}

function describePlan(
	{ key, state, today }: CurrencyStatus,
	{ tasks, flyBy, currentThrough }: RenewalPlan,
): string {
	const taskCount = Object.values(tasks).reduce((sum, count) => sum + count, 0);
	const verb = `${state === "current" ? "keep" : "make"}${taskCount === 1 ? "s" : ""}`;
	const fullPeriod =
		key === "ifr"
			? `for ${INSTRUMENT_VALID_MONTHS} calendar months from the first of them`
			: `for ${LANDING_VALID_DAYS} days from the first of them`;
	return [
		capitalizeFirst(describeTasks(key, tasks)),
		key === "night" && "at night",
		flyBy && `by ${formatDeadline(flyBy, today)}`,
		`${verb} you current`,
		currentThrough ? `through ${formatDeadline(currentThrough, today)}` : fullPeriod,
	]
		.filter(Boolean)
		.join(" ");
}

/** Returns the least to do and by when, in full sentences. */
export function describeNextStep(status: CurrencyStatus): string {
	const { key, state, reason, plan, graceEndsOn, today } = status;
	if (reason === "futureEntry")
		return "Your log has an entry dated after today. Check this device's date.";
	if (reason === "unanswered")
		return "Say whether you were current or in grace when your log first qualified.";
	if (isAnchorKey(key)) return describeAnchorStep(key, status);
	if (!plan) return "Only an IPC or an instrument checkride makes you current again.";

	const planText = describePlan(status, plan);
	if (state === "grace" && graceEndsOn) {
		return `${planText}. After ${formatDeadline(graceEndsOn, today)} you need an IPC.`;
	}
	if (state === "unknown")
		return `${planText}, if you are current or in grace when you fly. Otherwise you need an IPC.`;
	return `${planText}.`;
}
