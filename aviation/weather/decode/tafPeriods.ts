import {
	getFlightCategory,
	getMaxCeilingFt,
	MAX_MVFR_CEILING_FT,
	MAX_MVFR_VISIBILITY_SM,
} from "../category";
import { isTemporary, type TimeSpan } from "../forecast";
import { findMaxBy } from "../ranking";
import type { Conditions, TafPeriod } from "../types";
import { UNKNOWN_SKY } from "./skyGroup";
import { fillUnstated, resolveConditions, type StatedConditions } from "./statedConditions";

/** A forecast period before inheritance. */
export interface PeriodDraft extends Omit<TafPeriod, keyof Conditions | "transitionFrom"> {
	stated: StatedConditions;
	/** True once an `fcsts` entry has been merged into it. */
	hasServiceRecord: boolean;
}

// In these scores higher is worse, and an unknown value ranks between VFR and MVFR.

function scoreSky(conditions: Conditions): number {
	const ceilingFt = getMaxCeilingFt(conditions) ?? Infinity;
	return -(conditions.ceilingFt === null
		? Math.min(ceilingFt, MAX_MVFR_CEILING_FT + 1)
		: ceilingFt);
}

function scoreVisibility({ visibility }: Conditions): number {
	return -(visibility?.statuteMiles ?? MAX_MVFR_VISIBILITY_SM + 0.01);
}

function scoreWind({ wind }: Conditions): number {
	return wind ? (wind.gustKt ?? wind.speedKt) : Infinity;
}

function uniteWeatherCodes(periods: readonly TafPeriod[]): string[] {
	if (periods.length === 1) return periods[0]!.weatherCodes;
	return [...new Set(periods.flatMap((period) => period.weatherCodes))];
}

/** Fills each unsaid value with the worst among the prevailing periods that `draft` spans. */
function inheritWorstValues(
	draft: PeriodDraft,
	prevailing: readonly TafPeriod[],
): StatedConditions {
	const { startsAt, endsAt } = draft;
	const spanned = prevailing.filter(
		(period) => period.endsAt > startsAt && period.startsAt < endsAt,
	);
	const {
		wind = findMaxBy(spanned, scoreWind)?.wind,
		visibility = findMaxBy(spanned, scoreVisibility)?.visibility,
		sky = findMaxBy(spanned, scoreSky),
		weatherCodes = uniteWeatherCodes(spanned),
	} = draft.stated;
	return { wind, visibility, sky, weatherCodes };
}

function createPeriod(draft: PeriodDraft, stated: StatedConditions): TafPeriod {
	// Spreading the result of resolveConditions is several times slower without a JIT compiler.
	const { wind = null, visibility = null, sky = UNKNOWN_SKY, weatherCodes = [] } = stated;
	return {
		changeType: draft.changeType,
		startsAt: draft.startsAt,
		endsAt: draft.endsAt,
		transitionEndsAt: draft.transitionEndsAt,
		probabilityPercent: draft.probabilityPercent,
		wind,
		visibility,
		weatherCodes,
		ceilingFt: sky.ceilingFt,
		cloudLayers: sky.cloudLayers,
		mayHaveHighCloud: sky.mayHaveHighCloud,
		category: getFlightCategory(sky, visibility),
	};
}

function resolvePrevailing(sortedDrafts: readonly PeriodDraft[]): TafPeriod[] {
	const periods: TafPeriod[] = [];
	let previousStated: StatedConditions = {};
	for (let index = 0; index < sortedDrafts.length; index++) {
		const draft = sortedDrafts[index]!;
		if (isTemporary(draft)) continue;
		const isGradual = draft.changeType === "BECMG";
		const stated: StatedConditions = isGradual
			? fillUnstated(draft.stated, previousStated)
			: draft.stated;
		const period = createPeriod(draft, stated);
		if (isGradual) period.transitionFrom = resolveConditions(previousStated);
		// A change group misdated before the initial period does not end it: both then count.
		for (let earlierIndex = 0; earlierIndex < periods.length; earlierIndex++) {
			const earlier = periods[earlierIndex]!;
			if (earlier.endsAt > period.startsAt && earlier.startsAt <= period.startsAt) {
				earlier.endsAt = period.startsAt;
			}
		}
		periods.push(period);
		previousStated = stated;
	}
	return periods.filter(hasDuration);
}

function hasDuration({ startsAt, endsAt }: TimeSpan): boolean {
	return endsAt > startsAt;
}

function compareStarts(first: TimeSpan, second: TimeSpan): number {
	return first.startsAt - second.startsAt;
}

/** The initial period comes first, even when a change group is misdated before it. */
function compareDrafts(first: PeriodDraft, second: PeriodDraft): number {
	if (first.changeType === second.changeType) return first.startsAt - second.startsAt;
	if (first.changeType === "BASE") return -1;
	return second.changeType === "BASE" ? 1 : first.startsAt - second.startsAt;
}

/**
 * Applies inheritance, drops periods without duration and sorts by start, prevailing first.
 * Reorders `drafts`.
 */
export function resolvePeriods(drafts: PeriodDraft[]): TafPeriod[] {
	const sortedDrafts = drafts.sort(compareDrafts);
	const prevailing = resolvePrevailing(sortedDrafts);
	const periods = prevailing.slice();
	for (let index = 0; index < sortedDrafts.length; index++) {
		const draft = sortedDrafts[index]!;
		if (isTemporary(draft) && hasDuration(draft)) {
			periods.push(createPeriod(draft, inheritWorstValues(draft, prevailing)));
		}
	}
	return periods.sort(compareStarts);
}
