import type { CalendarDate } from "@/utils/calendar";
import type { CurrencyKey } from "./items";

export type CurrencyState = "current" | "grace" | "lapsed" | "unknown";

/** Why an item is not current. */
export type NotCurrentReason =
	| "notLogged"
	/** Some tasks are logged, but never the full set. */
	| "incomplete"
	| "expired"
	| "inGrace"
	| "ipcRequired"
	/** The IFR question has no answer. */
	| "unanswered"
	/** The deciding medical has no `validMonths`. */
	| "missingValidity"
	/** The summary counts an entry dated after today, so it cannot describe today. */
	| "futureEntry";

export type Task = "takeoffs" | "landings" | "approaches" | "holds" | "tracking";
export type TaskCounts = Partial<Record<Task, number>>;

/** The least flying that extends or restores an item. */
export interface RenewalPlan {
	tasks: TaskCounts;
	/** The last day on which `tasks` are enough and leave no new gap. Null when there is none. */
	flyBy: CalendarDate | null;
	/** The resulting expiry. Null when `tasks` is the full set, whose own date sets the expiry. */
	currentThrough: CalendarDate | null;
}

export interface CurrencyStatus {
	key: CurrencyKey;
	/** The day that this status describes. */
	today: CalendarDate;
	state: CurrencyState;
	/** Null exactly when `state` is "current". */
	reason: NotCurrentReason | null;
	/** The last day current, which may be in the past. */
	expiresOn: CalendarDate | null;
	/** 0 on the expiry day. Null unless current. */
	daysLeft: number | null;
	/** The last day of grace. Null except for "ifr". */
	graceEndsOn: CalendarDate | null;
	/** The remaining share of the validity period, 0 to 1. Null unless current. */
	meterFraction: number | null;
	/** Null for anchors, and whenever flying alone cannot make the item current. */
	plan: RenewalPlan | null;
}
