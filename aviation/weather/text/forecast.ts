import type { DisplayOptions } from "@/utils/displayOptions";
import { capitalizeFirst, joinDetails } from "@/utils/text";
import type { Timestamp } from "@/utils/time";
import { formatDayAndTime } from "@/utils/timeText";
import { splitGroups } from "../decode/fields";
import { splitChangeGroups } from "../decode/tafRawPeriods";
import { findWorstConditions, isTemporary } from "../forecast";
import type { TafTimeline } from "../timeline";
import type { TafPeriod } from "../types";
import { formatSummary, speakCategory, speakConditions } from "./conditions";
import { formatPresentWeather } from "./presentWeather";
import { formatZonedTime } from "./zonedTime";

export const NO_FORECAST_TEXT = "No forecast";

/** Returns "Now", "15:00" or "Sat 03:00". */
export function formatPeriodStart(
	period: TafPeriod,
	now: Timestamp,
	options: DisplayOptions,
): string {
	if (period.startsAt > now) return formatDayAndTime(period.startsAt, now, options);
	// Until a transition ends, "Now" would claim conditions that may not have arrived.
	const completedAt = period.transitionEndsAt ?? now;
	return completedAt > now ? `By ${formatDayAndTime(completedAt, now, options)}` : "Now";
}

/** Returns "TEMPO", "PROB30", "PROB30 TEMPO" or "BECMG"; null for other periods. */
export function formatPeriodBadge({ changeType, probabilityPercent }: TafPeriod): string | null {
	if (changeType === "BASE" || changeType === "FM") return null;
	if (probabilityPercent === null) return changeType;
	return changeType === "PROB"
		? `PROB${probabilityPercent}`
		: `PROB${probabilityPercent} ${changeType}`;
}

/** Returns "IFR possible until 22:00" or "Changing by 22:00" for an unfinished BECMG, else null. */
export function formatTransition(
	period: TafPeriod,
	now: Timestamp,
	options: DisplayOptions,
): string | null {
	const { transitionEndsAt, transitionFrom = period } = period;
	if (transitionEndsAt === null || transitionEndsAt <= now) return null;
	const end = formatDayAndTime(transitionEndsAt, now, options);
	const worstCategory = findWorstConditions([period, transitionFrom])?.category;
	const isImproving = worstCategory && worstCategory !== period.category;
	return isImproving ? `${worstCategory} possible until ${end}` : `Changing by ${end}`;
}

/** Returns "330° 12 kt • 2 SM • OVC 900 • Light snow", with the transition of a BECMG. */
export function formatPeriodDetails(
	period: TafPeriod,
	now: Timestamp,
	options: DisplayOptions,
): string {
	return joinDetails([
		formatSummary(period, options),
		formatPresentWeather(period.weatherCodes),
		formatTransition(period, now, options),
	]);
}

/** Returns "Worse later: IFR from Sat 03:00", or null when no later period is worse. */
export function formatWorseLater(
	{ worseLaterPeriod: period }: TafTimeline,
	now: Timestamp,
	options: DisplayOptions,
): string | null {
	if (period === null) return null;
	const start = formatDayAndTime(Math.max(period.startsAt, now), now, options);
	if (period.category === null) return `Category unknown from ${start}`;
	return `Worse later: ${period.category}${isTemporary(period) ? " possible" : ""} from ${start}`;
}

/** The raw TAF as lines, one per change group. */
export function splitRawTaf(raw: string): string[] {
	const lines = splitChangeGroups(splitGroups(raw)).map((groups) => groups.join(" "));
	const remarks = /RMK[\s\S]*/.exec(raw)?.[0] ?? "";
	return [...lines, remarks].filter(Boolean);
}

function speakPeriodTiming(period: TafPeriod, now: Timestamp, options: DisplayOptions): string {
	const speakTime = (time: Timestamp) => formatZonedTime(time, now, options);
	const start = period.startsAt > now ? `from ${speakTime(period.startsAt)}` : "now";
	if (period.transitionEndsAt !== null && period.transitionEndsAt > now) {
		return `${start} until ${speakTime(period.transitionEndsAt)}, becoming`;
	}
	if (!isTemporary(period)) return `${start},`;
	const { probabilityPercent } = period;
	const likelihood = probabilityPercent ? `${probabilityPercent} percent chance of` : "temporarily";
	return `${start} until ${speakTime(period.endsAt)}, ${likelihood}`;
}

export function speakPeriod(period: TafPeriod, now: Timestamp, options: DisplayOptions): string {
	return capitalizeFirst(
		`${speakPeriodTiming(period, now, options)} ${speakConditions(period, options)}`,
	);
}

/** The time and category of each period shown. */
export function speakTimeline(
	timeline: TafTimeline | null,
	now: Timestamp,
	options: DisplayOptions,
): string {
	if (timeline === null) return NO_FORECAST_TEXT;
	const sentences = timeline.periods.map((period) =>
		capitalizeFirst(`${speakPeriodTiming(period, now, options)} ${speakCategory(period.category)}`),
	);
	return [...sentences, formatWorseLater(timeline, now, options)].filter(Boolean).join(". ");
}
