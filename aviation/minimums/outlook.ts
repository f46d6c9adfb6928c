import type { AirportStatus } from "@/aviation/airportStatus";
import {
	getPrevailingConditions,
	getTemporaryPeriods,
	joinSpans,
	splitAtChanges,
	type TimeSpan,
} from "@/aviation/weather/forecast";
import { getFreshUntil } from "@/aviation/weather/freshness";
import { findActiveRunway } from "@/aviation/weather/runwayWind";
import { getBarExtent, type BarExtent } from "@/aviation/weather/timeline";
import type { Conditions, Taf } from "@/aviation/weather/types";
import type { Timestamp } from "@/utils/time";
import { checkMinimums, type MinimumsItem, type MinimumsState } from "./check";

/** "possible" means that only a TEMPO or PROB period fails. */
export type OutlookState = MinimumsState | "possible";

export interface OutlookSpan extends TimeSpan {
	state: OutlookState;
	/** What fails when the span starts. */
	failing: MinimumsItem[];
}

export interface OutlookMark extends BarExtent {
	state: Exclude<OutlookState, "within">;
}

function checkForecastSpan(taf: Taf, span: TimeSpan, status: AirportStatus): OutlookSpan {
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

/**
 * One span per change of state, from `now` until the TAF ends. Empty without a forecast.
 * `status` must have been built for the same `now`.
 */
export function getOutlook(status: AirportStatus, now: Timestamp): OutlookSpan[] {
	const { taf, metar, minimumsCheck } = status;
	if (taf === null) return [];

	// A failing observation overrides the forecast until it turns stale.
	const isOverridden = metar !== null && minimumsCheck.state === "exceeded";
	const forecastStartsAt = isOverridden ? Math.min(getFreshUntil(metar), taf.endsAt) : now;
	const observedSpans: OutlookSpan[] =
		forecastStartsAt > now
			? [
					{
						startsAt: now,
						endsAt: forecastStartsAt,
						state: "exceeded",
						failing: minimumsCheck.failing,
					},
				]
			: [];
	const forecastSpans = splitAtChanges(taf, { startsAt: forecastStartsAt, endsAt: taf.endsAt }).map(
		(span) => checkForecastSpan(taf, span, status),
	);
	return joinSpans([...observedSpans, ...forecastSpans], ({ state }) => state);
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
