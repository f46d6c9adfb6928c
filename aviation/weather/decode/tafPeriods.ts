import { getMaxCeilingFt, MAX_MVFR_CEILING_FT, MAX_MVFR_VISIBILITY_SM } from "../category";
import { isTemporary, type TimeSpan } from "../forecast";
import { findMaxBy } from "../ranking";
import type { Conditions, TafPeriod } from "../types";
import { fillUnstated, resolveConditions, type StatedConditions } from "./statedConditions";

/** A forecast period before inheritance. */
export interface PeriodDraft extends Omit<TafPeriod, keyof Conditions | "transitionFrom"> {
	stated: StatedConditions;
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

/** Fills each unsaid value with the worst among the prevailing periods that `draft` spans. */
function inheritWorstValues(
	draft: PeriodDraft,
	prevailing: readonly TafPeriod[],
): StatedConditions {
	const spanned = prevailing.filter(
		({ startsAt, endsAt }) => startsAt < draft.endsAt && endsAt > draft.startsAt,
	);
	const {
		wind = findMaxBy(spanned, scoreWind)?.wind,
		visibility = findMaxBy(spanned, scoreVisibility)?.visibility,
		sky = findMaxBy(spanned, scoreSky),
		weatherCodes = [...new Set(spanned.flatMap((period) => period.weatherCodes))],
	} = draft.stated;
	return { wind, visibility, sky, weatherCodes };
}

function createPeriod(draft: PeriodDraft, stated: StatedConditions): TafPeriod {
	// Fields are listed because an object spread is several times slower without a JIT compiler.
	const conditions = resolveConditions(stated);
	return {
		changeType: draft.changeType,
		startsAt: draft.startsAt,
		endsAt: draft.endsAt,
		transitionEndsAt: draft.transitionEndsAt,
		probabilityPercent: draft.probabilityPercent,
		wind: conditions.wind,
		visibility: conditions.visibility,
		ceilingFt: conditions.ceilingFt,
		cloudLayers: conditions.cloudLayers,
		mayHaveHighCloud: conditions.mayHaveHighCloud,
		weatherCodes: conditions.weatherCodes,
		category: conditions.category,
	};
}

function resolvePrevailing(sortedDrafts: readonly PeriodDraft[]): TafPeriod[] {
	const periods: TafPeriod[] = [];
	let previousStated: StatedConditions = {};
	for (const draft of sortedDrafts) {
		const isGradual = draft.changeType === "BECMG";
		const stated: StatedConditions = isGradual
			? fillUnstated(draft.stated, previousStated)
			: draft.stated;
		const period = createPeriod(draft, stated);
		if (isGradual) period.transitionFrom = resolveConditions(previousStated);
		// A change group misdated before the initial period does not end it: both then count.
		for (const earlier of periods) {
			if (earlier.startsAt <= period.startsAt && earlier.endsAt > period.startsAt) {
				earlier.endsAt = period.startsAt;
			}
		}
		periods.push(period);
		previousStated = stated;
	}
	return periods;
}

function hasDuration({ startsAt, endsAt }: TimeSpan): boolean {
	return endsAt > startsAt;
}

/** The initial period comes first, even when a change group is misdated before it. */
function compareDrafts(first: PeriodDraft, second: PeriodDraft): number {
	if (first.changeType === second.changeType) return first.startsAt - second.startsAt;
	if (first.changeType === "BASE") return -1;
	return second.changeType === "BASE" ? 1 : first.startsAt - second.startsAt;
}

/** Applies inheritance, drops periods without duration and sorts by start, prevailing first. */
export function resolvePeriods(drafts: readonly PeriodDraft[]): TafPeriod[] {
	const sortedDrafts = [...drafts].sort(compareDrafts);
	const prevailing = resolvePrevailing(sortedDrafts.filter((draft) => !isTemporary(draft))).filter(
		hasDuration,
	);
	const temporary = sortedDrafts
		.filter((draft) => isTemporary(draft) && hasDuration(draft))
		.map((draft) => createPeriod(draft, inheritWorstValues(draft, prevailing)));
	return prevailing.concat(temporary).sort((first, second) => first.startsAt - second.startsAt);
}
