import { speakFailingItem } from "@/aviation/minimums/itemText";
import { getSteadyDirectionDeg } from "@/aviation/weather/runwayWind";
import { formatAltimeterValue } from "@/aviation/weather/text/altimeter";
import {
	formatCategory,
	formatCompactSummary,
	formatInlineSummary,
	speakCategory,
	speakConditions,
} from "@/aviation/weather/text/conditions";
import { formatHazards } from "@/aviation/weather/text/presentWeather";
import {
	formatActiveRunway,
	formatRunwayLines,
	speakActiveRunway,
} from "@/aviation/weather/text/runway";
import { formatSky } from "@/aviation/weather/text/sky";
import {
	formatCompactWind,
	formatSpeeds,
	formatWind,
	omitKnots,
	speakWind,
} from "@/aviation/weather/text/wind";
import { capitalizeFirst, DASH, joinDetails } from "@/utils/text";
import { drawArrow } from "../drawings/arrow";
import type { MetarData } from "../faceData";
import type { ComplicationFace } from "../faces";
import { joinSentences, speakAltimeterReport, speakDensityAltitude, speakReport } from "../labels";
import { COLORS, createCaptions, createRow, getCategoryColor, getReportColor } from "../style";
import { COMPLICATIONS } from "./catalog";
import { createGauge } from "./gauge";

/** Centered on standard pressure. */
const ALTIMETER_RANGE_INHG = { min: 28.92, max: 30.92 };
/** The gauge is centered on the field's elevation. */
const DENSITY_ALTITUDE_SPAN_FT = 4000;

export function buildCategoryFace({ status }: MetarData): ComplicationFace {
	const { category } = status;
	const color = getCategoryColor(category);
	return {
		content: { dot: { text: formatCategory(category), color, isFilled: category !== null } },
		label: speakReport(status, speakCategory(category)),
	};
}

export function buildAltimeterFace(data: MetarData): ComplicationFace {
	const { altimeterInHg } = data.metar;
	const text = formatAltimeterValue(altimeterInHg, data.options);
	return {
		content: createGauge(
			text,
			COMPLICATIONS.altimeter.caption,
			altimeterInHg,
			ALTIMETER_RANGE_INHG,
		),
		label: speakAltimeterReport(data),
	};
}

export function buildDensityAltitudeFace(data: MetarData): ComplicationFace {
	const { densityAltitudeFt, elevationFt } = data.status;
	const excessFt =
		densityAltitudeFt === null || elevationFt === null ? null : densityAltitudeFt - elevationFt;
	const range = { min: -DENSITY_ALTITUDE_SPAN_FT, max: DENSITY_ALTITUDE_SPAN_FT };
	return {
		content: createGauge(
			String(densityAltitudeFt ?? DASH),
			COMPLICATIONS.densityAltitude.caption,
			excessFt,
			range,
		),
		label: speakDensityAltitude(data),
	};
}

/** The crosswind that the minimums check uses. The arc is full at the pilot's limit. */
export function buildCrosswindFace({ status, options }: MetarData): ComplicationFace {
	const item = status.minimumsCheck.items.find((candidate) => candidate.key === "crosswind");
	const caption = omitKnots(`${COMPLICATIONS.crosswind.caption} ${options.windUnit}`);
	if (!item?.value || item.state === "unknown") {
		return {
			content: createGauge(DASH, caption, null),
			label: speakReport(status, "Crosswind unknown"),
		};
	}
	const { crosswindKt } = item.value;
	const range = { min: 0, max: Math.max(item.limit, 1) };
	return {
		content: createGauge(formatSpeeds(crosswindKt, null, options), caption, crosswindKt, range),
		label: speakReport(status, speakFailingItem(item, options)),
	};
}

/** The only complication that keeps a stale report's values, since it has room for their age. */
export function buildMetarSummaryFace({ status, metar, options }: MetarData): ComplicationFace {
	const headline = status.reportState === "stale" ? "Stale" : formatCategory(status.category);
	const headRow = createRow("caption", {
		text: `${status.airport.code} ${headline}`,
		color: getReportColor(status, getCategoryColor(status.category)),
		elapsed: { since: metar.observedAt, color: COLORS.muted },
	});
	const hazardsOrAltimeter =
		formatHazards(status.hazards) ?? formatAltimeterValue(metar.altimeterInHg, options);
	const details = [
		formatCompactSummary(metar, options),
		joinDetails([formatSky(metar), hazardsOrAltimeter]),
	];
	return {
		content: { list: { rows: [headRow, ...createCaptions(details, getReportColor(status))] } },
		label: speakReport(status, speakConditions(metar, options)),
	};
}

export function buildRunwayWindFace({ status, metar, options }: MetarData): ComplicationFace {
	const { activeRunway } = status;
	const { wind } = metar;
	const lines = [
		`Runway ${formatActiveRunway(activeRunway)}`,
		...formatRunwayLines(activeRunway, wind, options),
		// "Calm/VRB" alone would hide a strong variable wind.
		wind && !activeRunway?.components ? formatWind(wind, options) : null,
	];
	const sentences = [
		speakActiveRunway(activeRunway, wind, options),
		wind && capitalizeFirst(speakWind(wind, options)),
	];
	return {
		content: { list: { rows: createCaptions(lines) } },
		label: speakReport(status, joinSentences(sentences)),
	};
}

export function buildMetarLineFace({ status, metar, options }: MetarData): ComplicationFace {
	const parts = [
		status.airport.code,
		formatCategory(status.category),
		formatInlineSummary(metar, options),
	];
	return {
		content: { line: { text: parts.join(" ") } },
		label: speakReport(status, speakConditions(metar, options)),
	};
}

/** North is up, and the arrow points downwind. */
export function buildWindArrowFace({ status, metar, options }: MetarData): ComplicationFace {
	const { wind } = metar;
	const label = speakReport(status, speakWind(wind, options));
	// The ring for "no direction" would make an unreported wind look calm.
	if (wind === null)
		return { content: createGauge(DASH, COMPLICATIONS.windArrow.caption, null), label };
	const directionDeg = getSteadyDirectionDeg(wind);
	const drawing = drawArrow(directionDeg === null ? null : directionDeg + 180, COLORS.foreground);
	return { content: { picture: { drawing, caption: formatCompactWind(wind, options) } }, label };
}
