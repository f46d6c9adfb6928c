import type { Timestamp } from "@/utils/time";
import { getCategorySeverity } from "./category";
import {
	findWorstConditions,
	getPrevailingConditions,
	getRemainingPeriods,
	isTemporary,
	joinSpans,
	splitAtChanges,
	type TimeSpan,
} from "./forecast";
import type { FlightCategory, Taf, TafPeriod } from "./types";

const SHOWN_PERIOD_COUNT = 4;

/** A part of the bar, from 0 (now) to 1 (the timeline's end). */
export interface BarExtent {
	startFraction: number;
	endFraction: number;
}

export interface TimelineSegment extends BarExtent {
	/** Null where the category is unknown or nothing is forecast. */
	category: FlightCategory | null;
	/** TEMPO and PROB segments are drawn dashed, beneath the prevailing ones. */
	isTemporary: boolean;
}

export interface TafTimeline extends TimeSpan {
	/** The first four periods that end after now. */
	periods: TafPeriod[];
	/** The prevailing segments, which cover the whole bar, followed by the temporary ones. */
	segments: TimelineSegment[];
	/** The worst period beyond those shown, when it is worse than all of them. */
	worseLaterPeriod: TafPeriod | null;
}

/** Clips `span` to `bar`. Returns null when they do not overlap. */
export function getBarExtent(span: TimeSpan, bar: TimeSpan): BarExtent | null {
	const durationMs = bar.endsAt - bar.startsAt;
	const startFraction = Math.max(0, (span.startsAt - bar.startsAt) / durationMs);
	const endFraction = Math.min(1, (span.endsAt - bar.startsAt) / durationMs);
	return endFraction > startFraction ? { startFraction, endFraction } : null;
}

function buildSegments(taf: Taf, bar: TimeSpan): TimelineSegment[] {
	const prevailingSpans = splitAtChanges(taf, bar).map((span) => ({
		...span,
		category: findWorstConditions(getPrevailingConditions(taf, span.startsAt))?.category ?? null,
		isTemporary: false,
	}));
	const temporarySpans = taf.periods
		.filter(isTemporary)
		.map((period) => ({ ...period, isTemporary: true }))
		// Where temporary periods overlap, the worst is drawn last and stays visible.
		.sort(
			(first, second) => getCategorySeverity(first.category) - getCategorySeverity(second.category),
		);

	return [...joinSpans(prevailingSpans, (span) => span.category), ...temporarySpans].flatMap(
		(span) => {
			const extent = getBarExtent(span, bar);
			return extent ? { ...extent, category: span.category, isTemporary: span.isTemporary } : [];
		},
	);
}

/** Returns null for an absent, cancelled or expired TAF. */
export function getTafTimeline(taf: Taf | null, now: Timestamp): TafTimeline | null {
	const remainingPeriods = getRemainingPeriods(taf, now);
	const worstPeriod = findWorstConditions(remainingPeriods);
	if (taf === null || worstPeriod === null) return null;

	const periods = remainingPeriods.slice(0, SHOWN_PERIOD_COUNT);
	const lastEnd = Math.max(...periods.map(({ endsAt }) => endsAt));
	const bar = { startsAt: now, endsAt: Math.min(lastEnd, taf.endsAt) };
	return {
		...bar,
		periods,
		segments: buildSegments(taf, bar),
		worseLaterPeriod: periods.includes(worstPeriod) ? null : worstPeriod,
	};
}
