import { isNotReporting } from "@/aviation/airportStatus";
import { MinimumsSection } from "@/components/minimums/MinimumsSection";
import { NearestReport } from "@/components/nearby/NearestReport";
import { RefreshProblem } from "./RefreshProblem";
import type { AirportView } from "./useAirportView";
import { WeatherHero } from "./WeatherHero";

/** The top of Home and of an airport's page. */
export function CurrentConditions(view: AirportView) {
	const { airport } = view.status;
	return (
		<>
			<WeatherHero {...view} />
			<RefreshProblem airports={[airport]} />
			<MinimumsSection {...view} />
			{isNotReporting(view.status) && <NearestReport airport={airport} />}
		</>
	);
}
