import type { RiseAndSet } from "@/aviation/sky/riseAndSet";
import { getSky } from "@/aviation/sky/sky";
import {
	formatMoonPhase,
	formatNightLandingHours,
	listRiseAndSetTexts,
} from "@/aviation/sky/skyText";
import type { DisplayOptions } from "@/utils/displayOptions";
import { drawMoon } from "../drawings/moon";
import type { AirportData } from "../faceData";
import type { PageFace, Row } from "../faces";
import { joinSentences, speakMoonPhase, speakRiseAndSet } from "../labels";
import { COLORS, createCaptions, createRow } from "../style";
import { createAirportZoneRow } from "./notices";

export function createRiseAndSetRows(
	bodyName: string,
	events: RiseAndSet,
	options: DisplayOptions,
): Row[] {
	return listRiseAndSetTexts(events, options).map((text, index) =>
		createRow("caption", {
			text: index === 0 ? bodyName : undefined,
			trailing: { text, color: COLORS.foreground },
		}),
	);
}

export function buildSkyPage(data: AirportData): PageFace {
	const { airport, now, options } = data;
	const { sun, moon, moonPhase, nightPeriod } = getSky(airport, now, options.airportTimeZone);
	const nightHours = formatNightLandingHours(nightPeriod, now, options);
	const zoneRow = createAirportZoneRow(data);
	return {
		rows: [
			createRow("row", { drawing: drawMoon(moonPhase) }),
			...createRiseAndSetRows("Sun", sun, options),
			...createRiseAndSetRows("Moon", moon, options),
			zoneRow,
			...createCaptions([formatMoonPhase(moonPhase), nightHours], COLORS.muted),
		],
		label: joinSentences([
			speakMoonPhase(moonPhase),
			speakRiseAndSet("Sun", sun, options),
			speakRiseAndSet("Moon", moon, options),
			nightHours,
			zoneRow.text,
		]),
	};
}
