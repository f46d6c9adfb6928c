import { formatAltimeter, formatTrend, formatTrendChange } from "@/aviation/weather/text/altimeter";
import { formatFeet } from "@/aviation/weather/text/sky";
import { formatTemperature } from "@/aviation/weather/text/temperature";
import { joinDetails } from "@/utils/text";
import { formatAge } from "@/utils/timeText";
import { drawArrow } from "../drawings/arrow";
import { drawKollsmanWindow } from "../drawings/kollsmanWindow";
import type { MetarData } from "../faceData";
import type { PageFace, Row } from "../faces";
import { speakAltimeterReport, speakDensityAltitude } from "../labels";
import { COLORS, createCaptions, createRow, getReportColor } from "../style";
import { createStaleRows } from "./notices";

const TREND_BEARINGS_DEG = { rising: 45, steady: 90, falling: 135 };

/** Adds which airport's report `rows` come from, and how old it is. */
function addSourceRows(data: MetarData, rows: readonly Row[]): Row[] {
	const source = joinDetails([
		data.status.airport.code,
		formatAge(data.metar.observedAt, data.now),
	]);
	return [...createStaleRows(data), ...rows, ...createCaptions([source], COLORS.muted)];
}

export function buildAltimeterPage(data: MetarData): PageFace {
	const { status, metar, options } = data;
	const { altimeterTrend: trend } = status;
	const color = getReportColor(status);
	const arrow = trend ? drawArrow(TREND_BEARINGS_DEG[trend.direction], color) : undefined;
	return {
		rows: addSourceRows(data, [
			createRow("row", { drawing: drawKollsmanWindow(metar.altimeterInHg, color, options) }),
			createRow(trend ? "value" : "row", { drawing: arrow, text: formatTrend(trend), color }),
			...createCaptions([formatTrendChange(trend, options)], color),
		]),
		label: speakAltimeterReport(data),
	};
}

export function buildDensityAltitudePage(data: MetarData): PageFace {
	const { status, metar, options } = data;
	const inputs = [formatTemperature(metar.tempC), formatAltimeter(metar.altimeterInHg, options)];
	return {
		rows: addSourceRows(data, [
			createRow("hero", {
				text: formatFeet(status.densityAltitudeFt),
				color: getReportColor(status),
			}),
			...createCaptions([`Field ${formatFeet(status.elevationFt)}`]),
			...createCaptions([joinDetails(inputs)], COLORS.muted),
		]),
		label: speakDensityAltitude(data),
	};
}
