import { speakAirportStatus } from "@/aviation/airportStatusText";
import {
	formatCompactMinimumsLines,
	formatLimits,
	formatMinimumsHeadline,
	speakMinimums,
} from "@/aviation/minimums/statusText";
import { formatCategory, formatCompactSummary } from "@/aviation/weather/text/conditions";
import { formatPresentWeather } from "@/aviation/weather/text/presentWeather";
import {
	formatActiveRunwayNote,
	formatActiveRunway,
	formatCompactComponents,
	formatMissingComponents,
	speakActiveRunway,
} from "@/aviation/weather/text/runway";
import { formatSky } from "@/aviation/weather/text/sky";
import { formatWindRange } from "@/aviation/weather/text/wind";
import { joinDetails } from "@/utils/text";
import { formatAge } from "@/utils/timeText";
import { drawAirportSymbol } from "../drawings/airportSymbol";
import type { MetarData } from "../faceData";
import type { PageFace, Row } from "../faces";
import { joinSentences } from "../labels";
import { COLORS, createCaptions, createRow, getCategoryColor, getReportColor } from "../style";
import { createStaleRows, formatPermissionNotice, formatUpdateFailure } from "./notices";

const DISCLAIMER = "Brief with approved sources before you fly.";

function createWeatherRows({ status, metar, options }: MetarData): Row[] {
	const categoryRow = createRow("hero", {
		drawing: drawAirportSymbol(status.airport),
		text: formatCategory(status.category),
		color: getReportColor(status, getCategoryColor(status.category)),
	});
	const details = [
		formatCompactSummary(metar, options),
		formatWindRange(metar.wind),
		joinDetails([formatSky(metar), formatPresentWeather(metar.weatherCodes)]),
	];
	return [categoryRow, ...createCaptions(details, getReportColor(status))];
}

function createRunwayRows({ status, metar, options }: MetarData): Row[] {
	const { activeRunway } = status;
	const color = getReportColor(status);
	const text = formatActiveRunway(activeRunway);
	if (!activeRunway?.components) {
		const runwayRow = createRow("row", { text: `Runway ${text}`, color });
		return [runwayRow, ...createCaptions([formatMissingComponents(metar.wind)], color)];
	}
	const trailing = { text: formatCompactComponents(activeRunway.components, options), color };
	return [createRow("row", { text, trailing, color })];
}

export function buildMainPage(data: MetarData): PageFace {
	const { status, metar, now, options } = data;
	const updateFailure = formatUpdateFailure(data);
	const permissionNotice = formatPermissionNotice(data);
	const limits = `Limits ${formatLimits(status.minimums, options)}`;
	const runwayNote = status.activeRunway?.components
		? formatActiveRunwayNote(status.airport)
		: null;
	// A stale report's age is in the row with its badge.
	const age =
		status.reportState === "fresh" && formatAge(metar.observedAt, now).replace(" ago", "");
	return {
		title: joinDetails([status.airport.code, age]),
		rows: [
			...createStaleRows(data),
			...createCaptions([updateFailure]),
			...createWeatherRows(data),
			...createRunwayRows(data),
			createRow("row", { text: formatMinimumsHeadline(status.minimumsCheck.state) }),
			...createCaptions([...formatCompactMinimumsLines(status, options), permissionNotice]),
			...createCaptions([limits, runwayNote, DISCLAIMER], COLORS.muted),
		],
		label: joinSentences([
			speakAirportStatus(status, now, options),
			updateFailure,
			speakActiveRunway(status.activeRunway, metar.wind, options),
			speakMinimums(status, options),
			permissionNotice,
			limits,
			DISCLAIMER,
		]),
	};
}
