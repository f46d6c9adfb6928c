import type { FaceContext } from "../faceData";
import type { ComplicationDescriptor, ComplicationTimeline } from "../faces";
import { COMPLICATIONS, type ComplicationId } from "./catalog";
import { buildCurrencyTimelines } from "./currencyGroup";
import { buildEmptyFace, OUT_OF_DATE } from "./emptyFace";
import { buildForecastTimelines } from "./forecastGroup";
import { buildMetarTimelines } from "./metarGroup";
import { buildMoonTimelines, buildSunTimelines } from "./skyGroups";

export function listComplications(): ComplicationDescriptor[] {
	return (Object.keys(COMPLICATIONS) as ComplicationId[]).map((id) => {
		const { name, family, pageId } = COMPLICATIONS[id];
		return { id, name, family, pageId, fallbackFace: buildEmptyFace(id, OUT_OF_DATE) };
	});
}

/** `context` is null before the first snapshot. */
export function buildWeatherTimelines(context: FaceContext | null): ComplicationTimeline[] {
	return [...buildMetarTimelines(context), ...buildForecastTimelines(context)];
}

export function buildAllTimelines(context: FaceContext | null): ComplicationTimeline[] {
	return [
		...buildWeatherTimelines(context),
		...buildMoonTimelines(context),
		...buildSunTimelines(context),
		...buildCurrencyTimelines(context),
	];
}
