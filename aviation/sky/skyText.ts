import type { DisplayOptions } from "@/utils/displayOptions";
import { joinDetails } from "@/utils/text";
import type { Timestamp } from "@/utils/time";
import { formatClockTime } from "@/utils/timeText";
import type { MoonPhase } from "./moonPhase";
import type { NightPeriod } from "./nightPeriod";
import type { RiseAndSet } from "./riseAndSet";

const ALL_DAY_TEXT = { up: "Up all day", down: "Down all day" };

/** Returns ["Rises 06:58", "Sets 18:41"], ["Sets 01:10", "No rise"] or ["Up all day"], in time order. */
export function listRiseAndSetTexts(
	{ rise, set, allDay }: RiseAndSet,
	options: DisplayOptions,
): string[] {
	if (allDay) return [ALL_DAY_TEXT[allDay]];
	const riseText = rise === null ? "No rise" : `Rises ${formatClockTime(rise, options)}`;
	const setText = set === null ? "No set" : `Sets ${formatClockTime(set, options)}`;
	return (rise ?? Infinity) <= (set ?? Infinity) ? [riseText, setText] : [setText, riseText];
}

/**
 * Returns "06:58 – 18:41" only when the body is up between the two times. Any other day is spelled
 * out, as in "Sets 01:10 • Rises 15:22", so that this morning's set is not read as tonight's.
 */
export function formatRiseAndSet(events: RiseAndSet, options: DisplayOptions): string {
	const { rise, set } = events;
	if (rise === null || set === null || set < rise) {
		return joinDetails(listRiseAndSetTexts(events, options));
	}
	return `${formatClockTime(rise, options)} – ${formatClockTime(set, options)}`;
}

/** Returns "72%". */
export function formatIllumination({ illuminatedFraction }: MoonPhase): string {
	return `${Math.round(illuminatedFraction * 100)}%`;
}

/** Returns "Waxing gibbous • 72%". */
export function formatMoonPhase(moonPhase: MoonPhase): string {
	return joinDetails([moonPhase.name, formatIllumination(moonPhase)]);
}

function formatNightHours({ start, end }: NightPeriod, now: Timestamp, options: DisplayOptions) {
	const formatTime = (timestamp: Timestamp) => formatClockTime(timestamp, options);
	if (end !== null) {
		return start === null
			? `until ${formatTime(end)}`
			: `from ${formatTime(start)} to ${formatTime(end)}`;
	}
	const isUpcoming = start !== null && start > now;
	return isUpcoming
		? `from ${formatTime(start)} through the polar night`
		: "through the polar night";
}

/** Returns "Night landings count from 19:41 to 05:59". */
export function formatNightLandingHours(
	period: NightPeriod | null,
	now: Timestamp,
	options: DisplayOptions,
): string {
	if (!period) return "No landings count as night in the next 24 hours";
	return `Night landings count ${formatNightHours(period, now, options)}`;
}

/** Returns "No passengers from 19:41 to 05:59", for a pilot whose night currency has lapsed. */
export function formatNoPassengerHours(
	period: NightPeriod,
	now: Timestamp,
	options: DisplayOptions,
): string {
	return `No passengers ${formatNightHours(period, now, options)}`;
}
