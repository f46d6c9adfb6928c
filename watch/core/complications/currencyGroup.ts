import { isAnchorKey } from "@/aviation/currency/items";
import { getNextExpiry } from "@/aviation/currency/nextExpiry";
import { getWatchText } from "@/aviation/currency/statusText";
import type { CurrencyStatus } from "@/aviation/currency/types";
import { toTimestamp } from "@/utils/time";
import {
	CURRENCY_HIDDEN,
	selectCurrencyData,
	type CurrencyData,
	type EmptyState,
	type FaceContext,
} from "../faceData";
import type { ComplicationFace } from "../faces";
import { speakCurrency } from "../labels";
import { createCaptions } from "../style";
import { COMPLICATIONS } from "./catalog";
import { createGauge } from "./gauge";
import { createTimelineBuilder, type Schedule } from "./group";
import { createDailySchedule } from "./schedules";

const TIMELINE_DAY_COUNT = 31;
const SUMMARY_ROW_COUNT = 3;

function buildNightFace({ statuses }: CurrencyData): ComplicationFace | EmptyState {
	const status = statuses.find(({ key }) => key === "night");
	if (!status) return CURRENCY_HIDDEN;
	const { value, spoken } = getWatchText(status);
	// "Not current" is too long for a circle.
	const notCurrentText = status.state === "lapsed" ? value : "No";
	return {
		content: createGauge(
			String(status.daysLeft ?? notCurrentText),
			COMPLICATIONS.nightCurrency.caption,
			status.meterFraction,
		),
		label: spoken,
	};
}

/** Sorts items that are not current first, then by days left, then anchors never logged. */
function getUrgencyRank({ key, daysLeft, reason }: CurrencyStatus): number {
	return reason === "notLogged" && isAnchorKey(key) ? Number.MAX_SAFE_INTEGER : (daysLeft ?? -1);
}

function buildSummaryFace({ statuses }: CurrencyData): ComplicationFace {
	const mostUrgent = [...statuses]
		.sort((first, second) => getUrgencyRank(first) - getUrgencyRank(second))
		.slice(0, SUMMARY_ROW_COUNT);
	return {
		content: {
			list: { rows: createCaptions(mostUrgent.map((status) => getWatchText(status).line)) },
		},
		label: speakCurrency(mostUrgent),
	};
}

function buildNextExpiryFace({ statuses }: CurrencyData): ComplicationFace | EmptyState {
	const nextExpiry = getNextExpiry(statuses);
	if (!nextExpiry) return CURRENCY_HIDDEN;
	return { content: { line: { text: nextExpiry.line } }, label: nextExpiry.spoken };
}

function getCurrencySchedule({ state, now, options }: FaceContext): Schedule {
	const schedule = createDailySchedule(now, options.deviceTimeZone, TIMELINE_DAY_COUNT);
	const { nextEntryDate } = state.logCache.summary;
	if (nextEntryDate === null) return schedule;
	// Today's summary leaves out an entry with a later date, so it cannot describe that day.
	const summaryEndsAt = toTimestamp(nextEntryDate, 0, options.deviceTimeZone);
	return { ...schedule, endsAt: Math.min(schedule.endsAt, summaryEndsAt) };
}

export const buildCurrencyTimelines = createTimelineBuilder({
	selectData: selectCurrencyData,
	getSchedule: getCurrencySchedule,
	complications: [
		{ id: "nightCurrency", buildFace: buildNightFace },
		{ id: "currencySummary", buildFace: buildSummaryFace },
		{ id: "nextExpiry", buildFace: buildNextExpiryFace },
	],
});
