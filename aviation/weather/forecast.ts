import type { Timestamp } from "@/utils/time";
import { getCategorySeverity } from "./category";
import { findMaxBy } from "./ranking";
import type { Conditions, Taf, TafPeriod } from "./types";

/** Includes `startsAt` and excludes `endsAt`. */
export interface TimeSpan {
	startsAt: Timestamp;
	endsAt: Timestamp;
}

export function isTemporary({ changeType }: Pick<TafPeriod, "changeType">): boolean {
	return changeType === "TEMPO" || changeType === "PROB";
}

/** The periods that end after `now`. Empty for an absent, cancelled or expired TAF. */
export function getRemainingPeriods(taf: Taf | null, now: Timestamp): TafPeriod[] {
	if (taf === null || taf.endsAt <= now) return [];
	return taf.periods.filter(({ endsAt }) => endsAt > now);
}

/** The conditions that may prevail at `time`: both sides during a BECMG transition. */
export function getPrevailingConditions(taf: Taf, time: Timestamp): Conditions[] {
	let conditions: Conditions[] = [];
	for (const period of taf.periods) {
		if (isTemporary(period) || period.startsAt > time) continue;
		// FM replaces everything, including an unfinished transition.
		if (period.changeType === "FM") conditions = [];
		if (time < period.endsAt) conditions.push(period);
		const isInTransition = period.transitionEndsAt !== null && time < period.transitionEndsAt;
		if (isInTransition && period.transitionFrom) conditions.push(period.transitionFrom);
	}
	return conditions;
}

export function getTemporaryPeriods(taf: Taf, time: Timestamp): TafPeriod[] {
	return taf.periods.filter(
		(period) => isTemporary(period) && period.startsAt <= time && time < period.endsAt,
	);
}

/** Returns the first item with the worst category. */
export function findWorstConditions<Item extends Conditions>(items: readonly Item[]): Item | null {
	return findMaxBy(items, ({ category }) => getCategorySeverity(category)) ?? null;
}

/** Splits `span` wherever a period or a transition starts or ends. */
export function splitAtChanges(taf: Taf, span: TimeSpan): TimeSpan[] {
	if (span.endsAt <= span.startsAt) return [];
	const changeTimes = taf.periods
		.flatMap(({ startsAt, endsAt, transitionEndsAt }) => [
			startsAt,
			endsAt,
			transitionEndsAt ?? endsAt,
		])
		.filter((time) => time > span.startsAt && time < span.endsAt);
	const starts = [span.startsAt, ...new Set(changeTimes)].sort((first, second) => first - second);
	return starts.map((startsAt, index) => ({ startsAt, endsAt: starts[index + 1] ?? span.endsAt }));
}

/** Joins consecutive spans with equal keys. The first of each run supplies the other fields. */
export function joinSpans<Span extends TimeSpan>(
	spans: readonly Span[],
	getKey: (span: Span) => unknown,
): Span[] {
	const joined: Span[] = [];
	for (const span of spans) {
		const previous = joined.at(-1);
		if (previous && getKey(previous) === getKey(span)) previous.endsAt = span.endsAt;
		else joined.push({ ...span });
	}
	return joined;
}
