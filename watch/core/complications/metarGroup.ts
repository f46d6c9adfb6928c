import { getFreshUntil } from "@/aviation/weather/freshness";
import { MAX_CLOCK_SKEW_MS } from "@/utils/timeText";
import { selectMetarData, type EmptyState, type MetarData } from "../faceData";
import type { ComplicationFace } from "../faces";
import { getPrimaryStatus } from "../state";
import { createTimelineBuilder } from "./group";
import {
	buildAltimeterFace,
	buildCategoryFace,
	buildCrosswindFace,
	buildDensityAltitudeFace,
	buildMetarLineFace,
	buildMetarSummaryFace,
	buildRunwayWindFace,
	buildWindArrowFace,
} from "./metarFaces";

/** Gray alone cannot mark a stale value on a tinted face, so the word replaces the value. */
function requireFreshReport(buildFace: (data: MetarData) => ComplicationFace) {
	return (data: MetarData): ComplicationFace | EmptyState => {
		const { reportState, airport } = data.status;
		if (reportState === "fresh") return buildFace(data);
		return { isEmpty: true, shortText: "Stale", text: "Stale report", airportCode: airport.code };
	};
}

export const buildMetarTimelines = createTimelineBuilder({
	selectData: selectMetarData,
	getSchedule({ state, now }) {
		const metar = getPrimaryStatus(state, now)?.metar;
		return {
			changeTimes: metar ? [metar.observedAt - MAX_CLOCK_SKEW_MS, getFreshUntil(metar) + 1] : [],
		};
	},
	complications: [
		{ id: "category", buildFace: requireFreshReport(buildCategoryFace) },
		{ id: "altimeter", buildFace: requireFreshReport(buildAltimeterFace) },
		{ id: "densityAltitude", buildFace: requireFreshReport(buildDensityAltitudeFace) },
		{ id: "crosswind", buildFace: requireFreshReport(buildCrosswindFace) },
		{ id: "metarSummary", buildFace: buildMetarSummaryFace },
		{ id: "runwayWind", buildFace: requireFreshReport(buildRunwayWindFace) },
		{ id: "metarLine", buildFace: requireFreshReport(buildMetarLineFace) },
		{ id: "altimeterGauge", buildFace: requireFreshReport(buildAltimeterFace) },
		{ id: "windArrow", buildFace: requireFreshReport(buildWindArrowFace) },
	],
});
