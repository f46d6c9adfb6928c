import { getMoonPhase } from "@/aviation/sky/moonPhase";
import { getNightPeriod } from "@/aviation/sky/nightPeriod";
import { getRiseAndSet } from "@/aviation/sky/riseAndSet";
import {
	formatIllumination,
	formatMoonPhase,
	formatNightLandingHours,
} from "@/aviation/sky/skyText";
import { joinDetails } from "@/utils/text";
import { HOUR_MS, toCalendarDate, type Timestamp } from "@/utils/time";
import { getForeignZoneName } from "@/utils/timeText";
import { findChangeTimes } from "../changeTimes";
import { drawMoon } from "../drawings/moon";
import { selectAirportData, type AirportData, type FaceContext } from "../faceData";
import type { ComplicationFace } from "../faces";
import { joinSentences, speakMoonPhase, speakRiseAndSet } from "../labels";
import { createRiseAndSetRows } from "../pages/skyPage";
import { COLORS, createCaptions } from "../style";
import { createTimelineBuilder, type Schedule } from "./group";
import { createDailySchedule, createPeriodicSchedule } from "./schedules";

const MOON_STEP_MS = 12 * HOUR_MS;
const MOON_STEP_COUNT = 7;
const SUN_DAY_COUNT = 7;

function buildMoonFace({ airport, now }: AirportData): ComplicationFace {
	const moonPhase = getMoonPhase(airport, now);
	const shortName = moonPhase.name.replace(/ (crescent|gibbous|moon)$/, "");
	const caption = `${formatIllumination(moonPhase)} ${shortName}`;
	return {
		content: { picture: { drawing: drawMoon(moonPhase), caption } },
		label: speakMoonPhase(moonPhase),
	};
}

/** Every change of the phase's name or percentage, so that the face always agrees with the page. */
function getMoonSchedule({ state, now }: FaceContext): Schedule {
	const { primary } = state.configuration;
	if (!primary) return { changeTimes: [] };
	const formatPhaseAt = (time: Timestamp) => formatMoonPhase(getMoonPhase(primary.airport, time));
	const { changeTimes: steps, endsAt } = createPeriodicSchedule(now, MOON_STEP_MS, MOON_STEP_COUNT);
	const phaseChanges = steps.flatMap((time) =>
		findChangeTimes(formatPhaseAt, time, time + MOON_STEP_MS),
	);
	return { changeTimes: [...steps, ...phaseChanges], endsAt };
}

function buildSunFace({ airport, now, options }: AirportData): ComplicationFace {
	const { airportTimeZone } = options;
	const sun = getRiseAndSet("sun", airport, toCalendarDate(now, airportTimeZone), airportTimeZone);
	const zoneName = getForeignZoneName(now, options);
	const sunRows = createRiseAndSetRows(joinDetails(["Sun", zoneName]), sun, options);
	const nightPeriod = getNightPeriod(airport, now);
	const nightHours = formatNightLandingHours(nightPeriod, now, options);
	const nightLine = nightPeriod && nightHours.replace(/ landings count( from)?/, "");
	return {
		content: { list: { rows: [...sunRows, ...createCaptions([nightLine], COLORS.muted)] } },
		label: joinSentences([
			airport.code,
			speakRiseAndSet("Sun", sun, options),
			nightHours,
			zoneName,
		]),
	};
}

/** Every midnight, and the end of every night, after which the next night is shown. */
function getSunSchedule({ state, now, options }: FaceContext): Schedule {
	const { primary } = state.configuration;
	if (!primary) return { changeTimes: [] };
	const { changeTimes: midnights, endsAt } = createDailySchedule(
		now,
		options.airportTimeZone,
		SUN_DAY_COUNT,
	);
	const nightEnds = midnights.flatMap((time) => getNightPeriod(primary.airport, time)?.end ?? []);
	return { changeTimes: [...midnights, ...nightEnds], endsAt };
}

export const buildMoonTimelines = createTimelineBuilder({
	selectData: selectAirportData,
	getSchedule: getMoonSchedule,
	complications: [
		{ id: "moon", buildFace: buildMoonFace },
		{ id: "moonPhase", buildFace: buildMoonFace },
	],
});

export const buildSunTimelines = createTimelineBuilder({
	selectData: selectAirportData,
	getSchedule: getSunSchedule,
	complications: [{ id: "sunTimes", buildFace: buildSunFace }],
});
