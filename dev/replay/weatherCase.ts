import { getAirportStatus } from "@/aviation/airportStatus";
import { getOutlook } from "@/aviation/minimums/outlook";
import { isTemporary } from "@/aviation/weather/forecast";
import { getTafTimeline } from "@/aviation/weather/timeline";
import { formatCaseTime, type ReplayCase } from "./caseFile";
import { resolveWeatherGiven } from "./weatherGiven";

export async function runWeatherCase(replayCase: Pick<ReplayCase, "given">) {
	const input = await resolveWeatherGiven(replayCase.given);
	const status = getAirportStatus(input);
	const { metar, activeRunway, minimumsCheck } = status;
	const periods = getTafTimeline(status.taf, input.now)?.periods ?? [];
	return {
		category: status.category,
		ceilingFt: metar?.ceilingFt ?? null,
		visSm: metar?.visibility?.statuteMiles ?? null,
		windDirDeg: metar?.wind?.directionDeg ?? null,
		windKt: metar?.wind?.speedKt ?? null,
		gustKt: metar?.wind?.gustKt ?? null,
		tempC: metar?.tempC ?? null,
		dewpointC: metar?.dewpointC ?? null,
		altimInHg: metar?.altimeterInHg ?? null,
		densityAltitudeFt: status.densityAltitudeFt,
		runway: activeRunway?.end.ident ?? null,
		headwindKt: activeRunway?.components?.headwindKt ?? null,
		crosswindKt: activeRunway?.components?.crosswindKt ?? null,
		stale: status.reportState === "stale",
		trend: status.altimeterTrend?.direction ?? "unknown",
		minimums: minimumsCheck.state,
		failing: minimumsCheck.failing.map(({ key }) => key).sort(),
		periods: periods.map((period) => ({
			from: formatCaseTime(period.startsAt),
			temporary: isTemporary(period),
			category: period.category,
		})),
		outlook: getOutlook(status, input.now).map(({ startsAt, state }) => ({
			from: formatCaseTime(startsAt),
			state,
		})),
	};
}
