import * as v from "valibot";
import type { CalendarDate } from "@/utils/calendar";
import { calendarDateSchema, type LogEntryDraft } from "./logEntry";
import type { CurrencyStatus, RenewalPlan, Task, TaskCounts } from "./types";

export const REQUIRED_COUNTS: Record<Task, number> = {
	takeoffs: 3,
	landings: 3,
	approaches: 6,
	holds: 1,
	tracking: 1,
};

const ENTRY_FIELDS_BY_TASK = {
	takeoffs: "takeoffs",
	landings: "count",
	approaches: "count",
	holds: "holding",
	tracking: "interceptTrack",
} as const satisfies Record<Task, keyof LogEntryDraft>;

/** One date per repetition of each task, newest first, up to the task's required count. */
export type TaskDates<RuleTask extends Task> = Record<RuleTask, CalendarDate[]>;

/** A rule that is met until the oldest of its required repetitions expires. */
export interface RecencyRule<RuleTask extends Task> {
	tasks: readonly RuleTask[];
	/** Returns the last day on which a task flown on `date` counts. */
	getExpiry(date: CalendarDate): CalendarDate;
}

export function createTaskDatesSchema(task: Task) {
	return v.pipe(v.array(calendarDateSchema), v.maxLength(REQUIRED_COUNTS[task]));
}

function findEarliestDate(dates: readonly (CalendarDate | null)[]): CalendarDate | null {
	return dates.filter((date) => date !== null).sort()[0] ?? null;
}

/** Returns the entry of each of the latest required repetitions, so an entry can repeat. */
function findLatestRepetitions<Entry extends LogEntryDraft>(
	entriesNewestFirst: readonly Entry[],
	task: Task,
): Entry[] {
	const field = ENTRY_FIELDS_BY_TASK[task];
	const repetitions: Entry[] = [];
	for (const entry of entriesNewestFirst) {
		for (let remaining = Number(entry[field]); remaining > 0; remaining--) {
			repetitions.push(entry);
			if (repetitions.length === REQUIRED_COUNTS[task]) return repetitions;
		}
	}
	return repetitions;
}

export function findLatestDates(
	entriesNewestFirst: readonly LogEntryDraft[],
	task: Task,
): CalendarDate[] {
	return findLatestRepetitions(entriesNewestFirst, task).map((entry) => entry.date);
}

/** Returns the entries that supply the latest required repetitions of `tasks`, newest first. */
export function findSupportingEntries<Entry extends LogEntryDraft>(
	entriesNewestFirst: readonly Entry[],
	tasks: readonly Task[],
): Entry[] {
	const supporting = new Set(
		tasks.flatMap((task) => findLatestRepetitions(entriesNewestFirst, task)),
	);
	return entriesNewestFirst.filter((entry) => supporting.has(entry));
}

/** Returns the date of the oldest required repetition, or null while any task is short. */
export function findLimitingDate<RuleTask extends Task>(
	rule: RecencyRule<RuleTask>,
	taskDates: TaskDates<RuleTask>,
): CalendarDate | null {
	const isComplete = rule.tasks.every((task) => taskDates[task].length === REQUIRED_COUNTS[task]);
	return isComplete ? findEarliestDate(rule.tasks.flatMap((task) => taskDates[task])) : null;
}

/** Returns the least flying that moves the expiry of a current item, or restores any other. */
export function planRenewal<RuleTask extends Task>(
	rule: RecencyRule<RuleTask>,
	taskDates: TaskDates<RuleTask>,
	{ state, today, expiresOn, graceEndsOn }: CurrencyStatus,
): RenewalPlan {
	const activeExpiry = state === "current" ? expiresOn : null;
	const tasks: TaskCounts = {};
	const reusableExpiries: CalendarDate[] = [];
	for (const task of rule.tasks) {
		const expiries = taskDates[task]
			.map(rule.getExpiry)
			.filter((expiry) => (activeExpiry ? expiry > activeExpiry : expiry >= today));
		tasks[task] = REQUIRED_COUNTS[task] - expiries.length;
		reusableExpiries.push(...expiries);
	}
	const currentThrough = findEarliestDate(reusableExpiries);
	const flyBy = activeExpiry ?? findEarliestDate([currentThrough, graceEndsOn]);
	return { tasks, flyBy, currentThrough };
}
