import { findWorstConditions, isTemporary, splitAtChanges } from "@/aviation/weather/forecast";
import { formatCategory } from "@/aviation/weather/text/conditions";
import { speakTimeline } from "@/aviation/weather/text/forecast";
import type { TafPeriod } from "@/aviation/weather/types";
import { joinDetails } from "@/utils/text";
import { HOUR_MS } from "@/utils/time";
import { formatClockTime, getForeignZoneName } from "@/utils/timeText";
import { drawForecastBar } from "../drawings/forecastBar";
import { selectForecastData, type FaceContext, type ForecastData } from "../faceData";
import type { ComplicationFace, Drawing, DrawingText } from "../faces";
import { joinSentences } from "../labels";
import { getPrimaryStatus } from "../state";
import { COLORS, createRow, getCategoryColor } from "../style";
import { createTimelineBuilder, type Schedule } from "./group";
import { createPeriodicSchedule } from "./schedules";

/** Covers a 30-hour TAF that is issued ahead of its start. */
const HOURLY_ENTRY_COUNT = 36;
const LABEL_FONT_SIZE = 11;

/** Returns "Now", "15:00" or "3:00p". An improving BECMG counts from the end of its transition. */
function formatColumnTime(period: TafPeriod, { now, options }: ForecastData): string {
	const { startsAt, transitionEndsAt, transitionFrom = period } = period;
	const isImproving = findWorstConditions([period, transitionFrom]) !== period;
	const time = isImproving ? (transitionEndsAt ?? startsAt) : startsAt;
	if (time <= now) return "Now";
	return formatClockTime(time, options).replace(" AM", "a").replace(" PM", "p");
}

/** The bar above a column of words for each period, which a tinted face needs. */
function drawLabeledBar(data: ForecastData): Drawing {
	const bar = drawForecastBar(data.timeline);
	const { periods } = data.timeline;
	const texts = periods.flatMap((period, index): DrawingText[] => {
		const x = Math.round((bar.width * (index + 0.5)) / periods.length);
		const category = formatCategory(period.category);
		return [
			{
				text: formatColumnTime(period, data),
				center: [x, bar.height + 7],
				fontSize: LABEL_FONT_SIZE,
				color: COLORS.foreground,
			},
			{
				text: isTemporary(period) ? `(${category})` : category,
				center: [x, bar.height + 20],
				fontSize: LABEL_FONT_SIZE,
				color: getCategoryColor(period.category),
			},
		];
	});
	return { ...bar, height: bar.height + 27, texts };
}

function buildForecastFace(data: ForecastData): ComplicationFace {
	const { airport, timeline, now, options } = data;
	const laterCategory = timeline.worseLaterPeriod?.category;
	const trailing =
		laterCategory === undefined
			? { text: "Forecast", color: COLORS.muted }
			: { text: `${laterCategory ?? "Unknown"} later`, color: getCategoryColor(laterCategory) };
	const rows = [
		createRow("caption", {
			text: joinDetails([airport.code, getForeignZoneName(now, options)]),
			trailing,
		}),
		createRow("caption", { drawing: drawLabeledBar(data) }),
	];
	const label = joinSentences([`${airport.code} forecast`, speakTimeline(timeline, now, options)]);
	return { content: { list: { rows } }, label };
}

/** Every period boundary, and every hour, so that the bar keeps starting near the present. */
function getForecastSchedule({ state, now }: FaceContext): Schedule {
	const taf = getPrimaryStatus(state, now)?.taf;
	if (!taf) return { changeTimes: [] };
	const { endsAt } = taf;
	const hours = createPeriodicSchedule(now, HOUR_MS, HOURLY_ENTRY_COUNT).changeTimes;
	const boundaries = splitAtChanges(taf, taf).map(({ startsAt }) => startsAt);
	return { changeTimes: [...hours.filter((time) => time < endsAt), ...boundaries, endsAt] };
}

export const buildForecastTimelines = createTimelineBuilder({
	selectData: selectForecastData,
	getSchedule: getForecastSchedule,
	complications: [{ id: "forecast", buildFace: buildForecastFace }],
});
