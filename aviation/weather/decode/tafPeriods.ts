import { getMaxCeilingFt, MAX_MVFR_CEILING_FT, MAX_MVFR_VISIBILITY_SM } from "../category";
import { isTemporary } from "../forecast";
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

function getWorstValues(periods: readonly TafPeriod[]): StatedConditions {
	return {
		wind: findMaxBy(periods, scoreWind)?.wind,
		visibility: findMaxBy(periods, scoreVisibility)?.visibility,
		sky: findMaxBy(periods, scoreSky),
		weatherCodes: [...new Set(periods.flatMap((period) => period.weatherCodes))],
	};
}

function createPeriod(draft: PeriodDraft, stated: StatedConditions): TafPeriod {
	return {
		changeType: draft.changeType,
		startsAt: draft.startsAt,
		endsAt: draft.endsAt,
		transitionEndsAt: draft.transitionEndsAt,
		probabilityPercent: draft.probabilityPercent,
		...resolveConditions(stated),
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
		const previous = periods.at(-1);
		if (previous) previous.endsAt = Math.min(previous.endsAt, period.startsAt);
		periods.push(period);
		previousStated = stated;
	}
	return periods;
}

function hasDuration({ startsAt, endsAt }: TafPeriod): boolean {
	return endsAt > startsAt;
}

function compareByStart(first: { startsAt: number }, second: { startsAt: number }): number {
	return first.startsAt - second.startsAt;
}

/** Applies inheritance, drops periods without duration and sorts by start, prevailing first. */
export function resolvePeriods(drafts: readonly PeriodDraft[]): TafPeriod[] {
	const initial = drafts.filter(({ changeType }) => changeType === "BASE");
	const changes = drafts.filter(({ changeType }) => changeType === "FM" || changeType === "BECMG");
	const prevailing = resolvePrevailing([
		...initial.sort(compareByStart),
		...changes.sort(compareByStart),
	]).filter(hasDuration);

	const temporary = drafts.filter(isTemporary).map((draft) => {
		const spanned = prevailing.filter(
			({ startsAt, endsAt }) => startsAt < draft.endsAt && endsAt > draft.startsAt,
		);
		return createPeriod(draft, fillUnstated(draft.stated, getWorstValues(spanned)));
	});
	return [...prevailing, ...temporary.filter(hasDuration)].sort(compareByStart);
}
