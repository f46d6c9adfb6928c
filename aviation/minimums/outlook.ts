import type { AirportStatus } from "@/aviation/airportStatus";
import {
	getPrevailingConditions,
	getTemporaryPeriods,
	joinSpans,
	splitAtChanges,
	type TimeSpan,
} from "@/aviation/weather/forecast";
import { getFreshUntil } from "@/aviation/weather/freshness";
import { findHazards, type Hazard } from "@/aviation/weather/hazards";
import { findActiveRunway } from "@/aviation/weather/runwayWind";
import { getBarExtent, type BarExtent } from "@/aviation/weather/timeline";
import type { Conditions, Taf } from "@/aviation/weather/types";
import type { Timestamp } from "@/utils/time";
import { checkMinimums, type MinimumsItem, type MinimumsState } from "./check";

/** "possible" means that only a TEMPO or PROB period fails. */
export type OutlookState = MinimumsState | "possible";

interface CheckedSpan extends TimeSpan {
	state: OutlookState;
	/** What fails when the span starts. */
	failing: MinimumsItem[];
}

interface HazardSpan extends TimeSpan {
	hazards: Hazard[];
}

export interface OutlookSpan extends CheckedSpan {
	/** The parts of the span with a forecast hazard, which does not affect `state`. */
	hazardSpans: HazardSpan[];
	/**
	 * The outlook from the TAF alone. Set on the first span when it is within without an observation
	 * that agrees, or ends only because a failing observation turns stale.
	 */
	unconfirmedForecast?: OutlookSpan[];
}

export interface OutlookMark extends BarExtent {
	state: Exclude<OutlookState, "within">;
}

function checkForecastSpan(taf: Taf, span: TimeSpan, status: AirportStatus): CheckedSpan {
	const checkConditions = (conditions: Conditions) => {
		const activeRunway = findActiveRunway(status.airport.runways, conditions.wind);
		return checkMinimums(conditions, activeRunway, status.minimums);
	};
	const prevailingChecks = getPrevailingConditions(taf, span.startsAt).map(checkConditions);
	const temporaryChecks = getTemporaryPeriods(taf, span.startsAt).map(checkConditions);
	const checks = [...prevailingChecks, ...temporaryChecks];

	const failedCheck = checks.find(({ state }) => state === "exceeded");
	if (failedCheck) {
		const state = prevailingChecks.includes(failedCheck) ? "exceeded" : "possible";
		return { ...span, state, failing: failedCheck.failing };
	}
	const isWithin = prevailingChecks.length > 0 && checks.every(({ state }) => state === "within");
	return { ...span, state: isWithin ? "within" : "unknown", failing: [] };
}

function findHazardSpans(taf: Taf, span: TimeSpan): HazardSpan[] {
	return splitAtChanges(taf, span).flatMap((part) => {
		const periods = [
			...getPrevailingConditions(taf, part.startsAt),
			...getTemporaryPeriods(taf, part.startsAt),
		];
		const hazards = findHazards(periods.flatMap(({ weatherCodes }) => weatherCodes));
		return hazards.length > 0 ? { ...part, hazards } : [];
	});
}

/** The observation decides the state during `override`, which may be empty, and `taf` after it. */
function buildSpans(taf: Taf, status: AirportStatus, override: TimeSpan): OutlookSpan[] {
	const spans = splitAtChanges(taf, { startsAt: override.endsAt, endsAt: taf.endsAt }).map((span) =>
		checkForecastSpan(taf, span, status),
	);
	if (override.endsAt > override.startsAt) {
		const { state, failing } = status.minimumsCheck;
		spans.unshift({ ...override, state, failing });
	}
	return joinSpans(spans, ({ state }) => state).map((span) => ({
		...span,
		hazardSpans: findHazardSpans(taf, span),
	}));
}

/**
 * One span per change of state, from `now` until the TAF ends. Empty without a forecast.
 * `status` must have been built for the same `now`.
 */
export function getOutlook(status: AirportStatus, now: Timestamp): OutlookSpan[] {
	const { taf, metar, minimumsCheck } = status;
	if (taf === null) return [];

	// A failing observation overrides the forecast until it turns stale.
	const isOverridden = metar !== null && minimumsCheck.state === "exceeded";
	const overrideEndsAt = isOverridden ? Math.min(getFreshUntil(metar), taf.endsAt) : now;
	const spans = buildSpans(taf, status, { startsAt: now, endsAt: overrideEndsAt });
	const [current] = spans;
	if (!current) return [];

	const lacksObservation = current.state === "within" && minimumsCheck.state !== "within";
	if (lacksObservation || current.endsAt === overrideEndsAt) {
		current.unconfirmedForecast = buildSpans(taf, status, { startsAt: now, endsAt: now });
	}
	return spans;
}

/** The parts of the timeline's bar that are not within minimums. */
export function getOutlookMarks(
	outlook: readonly OutlookSpan[],
	timeline: TimeSpan,
): OutlookMark[] {
	return outlook.flatMap((span) => {
		const extent = getBarExtent(span, timeline);
		return extent && span.state !== "within" ? { ...extent, state: span.state } : [];
	});
}
