import { findHazards } from "@/aviation/weather/hazards";
import { formatCategory } from "@/aviation/weather/text/conditions";
import {
	formatPeriodBadge,
	formatPeriodStart,
	formatTransition,
	formatWorseLater,
	speakPeriod,
} from "@/aviation/weather/text/forecast";
import { formatHazards } from "@/aviation/weather/text/presentWeather";
import type { TafPeriod } from "@/aviation/weather/types";
import { drawForecastBar } from "../drawings/forecastBar";
import type { ForecastData } from "../faceData";
import type { PageFace, Row } from "../faces";
import { joinSentences } from "../labels";
import { createCaptions, createRow, getCategoryColor } from "../style";
import { createAirportZoneRow } from "./notices";

/** The characters of a time and a badge that fit beside a category: "16:00" and "PROB30". */
const MAX_INLINE_LENGTH = 11;

function createPeriodRows(period: TafPeriod, { now, options }: ForecastData): Row[] {
	const text = formatPeriodStart(period, now, options);
	const badge = formatPeriodBadge(period) ?? undefined;
	const trailing = {
		text: formatCategory(period.category),
		color: getCategoryColor(period.category),
	};
	const headRows =
		badge && text.length + badge.length > MAX_INLINE_LENGTH
			? [createRow("row", { text, trailing }), createRow("caption", { badge })]
			: [createRow("row", { text, badge, trailing })];
	const warnings = [
		formatHazards(findHazards(period.weatherCodes)),
		formatTransition(period, now, options),
	];
	return [...headRows, ...createCaptions(warnings)];
}

export function buildForecastPage(data: ForecastData): PageFace {
	const { airport, timeline, now, options } = data;
	const worseLater = formatWorseLater(timeline, now, options);
	return {
		rows: [
			createRow("row", { drawing: drawForecastBar(timeline) }),
			...timeline.periods.flatMap((period) => createPeriodRows(period, data)),
			...createCaptions([worseLater]),
			createAirportZoneRow(data),
		],
		label: joinSentences([
			airport.code,
			...timeline.periods.map((period) => speakPeriod(period, now, options)),
			worseLater,
		]),
	};
}
