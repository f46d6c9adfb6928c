import { MinimumsSection } from "@/components/minimums/MinimumsSection";
import { NearestReport } from "@/components/nearby/NearestReport";
import { RefreshProblem } from "./RefreshProblem";
import type { AirportView } from "./useAirportView";
import { WeatherHero } from "./WeatherHero";
import { isStale } from "@/aviation/weather/freshness";

/** The top of Home and of an airport's page. */
export function CurrentConditions(view: AirportView) {
	const { airport, reportState, metar, checkedAt } = view.status;
	const hasStoppedReporting = metar !== null && checkedAt !== null && isStale(metar, checkedAt);
	return (
		<>
			<WeatherHero {...view} />
			<RefreshProblem airports={[airport]} />
			<MinimumsSection {...view} />
			{(reportState === "noReport" || hasStoppedReporting) && <NearestReport airport={airport} />}
		</>
	);
}
