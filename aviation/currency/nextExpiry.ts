import { joinDetails, joinWithAnd } from "@/utils/text";
import type { CurrencyKey } from "./items";
import { CURRENCY_LABELS } from "./labels";
import { getCardText, getWatchText } from "./statusText";
import type { CurrencyStatus } from "./types";

export interface NextExpiry {
	kind: "notCurrent" | "upcoming" | "empty";
	/** The items that `value` names. */
	keys: CurrencyKey[];
	/** "Next Expiry" or "Not Current". */
	label: string;
	/** "Night, 23 days" or "Night and Medical". */
	value: string;
	/** What `value` leaves out: "Next: Medical, 5 days" or "Not logged: Instrument". May be empty. */
	detail: string;
	/** For the watch: "Night expires in 23 d". */
	line: string;
	spoken: string;
}

type Headline = Omit<NextExpiry, "detail">;

const EMPTY_EXPIRY: NextExpiry = {
	kind: "empty",
	keys: [],
	label: "Currency",
	value: "Not logged",
	detail: "",
	line: "Currency not logged",
	spoken: "Currency not logged",
};

function joinTitles(statuses: readonly CurrencyStatus[]): string {
	return joinWithAnd(statuses.map(({ key }) => CURRENCY_LABELS[key].title));
}

function describeUpcoming(status: CurrencyStatus): Headline {
	const cardText = getCardText(status);
	const { label, value, spoken } = getWatchText(status);
	return {
		kind: "upcoming",
		keys: [status.key],
		label: "Next Expiry",
		value: `${cardText.label}, ${cardText.value.toLowerCase()}`,
		line: `${label} expires ${status.daysLeft === 0 ? "today" : `in ${value}`}`,
		spoken,
	};
}

function describeNotCurrent(first: CurrencyStatus, others: readonly CurrencyStatus[]): Headline {
	const statuses = [first, ...others];
	const { label, line } = getWatchText(first);
	return {
		kind: "notCurrent",
		keys: statuses.map(({ key }) => key),
		label: "Not Current",
		value: joinTitles(statuses),
		line: others.length > 0 ? `${label} +${others.length} not current` : line,
		spoken: statuses.map((status) => getWatchText(status).spoken).join(". "),
	};
}

/**
 * Returns what has lapsed or else what expires next, among `statuses`, which must already exclude
 * hidden items. Returns null when every item is hidden.
 */
export function getNextExpiry(statuses: readonly CurrencyStatus[]): NextExpiry | null {
	if (statuses.length === 0) return null;
	const [firstNotCurrent, ...otherNotCurrent] = statuses.filter(
		({ reason }) => reason !== null && reason !== "notLogged",
	);
	const minDaysLeft = Math.min(...statuses.map(({ daysLeft }) => daysLeft ?? Infinity));
	const soonest = statuses.find(({ daysLeft }) => daysLeft === minDaysLeft);
	const upcoming = soonest && describeUpcoming(soonest);
	const headline = firstNotCurrent
		? describeNotCurrent(firstNotCurrent, otherNotCurrent)
		: upcoming;
	if (!headline) return EMPTY_EXPIRY;

	// A distant next expiry must not imply that the items without entries are current.
	const notLogged = statuses.filter(({ reason }) => reason === "notLogged");
	const detail = joinDetails([
		firstNotCurrent && upcoming && `Next: ${upcoming.value}`,
		notLogged.length > 0 && `Not logged: ${joinTitles(notLogged)}`,
	]);
	return { ...headline, detail };
}
