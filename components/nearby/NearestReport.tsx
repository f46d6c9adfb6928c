import { useCallback } from "react";
import { formatDistanceAndBearing } from "@/aviation/airports/airportText";
import type { Airport } from "@/aviation/airports/types";
import { AppText } from "@/components/common/AppText";
import { Section } from "@/components/common/Section";
import { MetarCard } from "@/components/weather/MetarCard";
import { RefreshProblem } from "@/components/weather/RefreshProblem";
import { useRefreshWhileFocused } from "@/components/weather/useRefreshWhileFocused";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import {
	findNearestReportingAirport,
	MAX_ALTERNATE_DISTANCE_NM,
} from "@/store/nearby/nearbyThunks";
import { useAsyncResult } from "@/utils/useAsyncResult";
import { NearbyProblem } from "./NearbyProblem";

interface NearestReportProps {
	airport: Airport;
}

/** Offers another airport's weather, under that airport's own name. */
export function NearestReport({ airport }: NearestReportProps) {
	const dispatch = useAppDispatch();
	const { result, runLoad } = useAsyncResult(
		useCallback(() => dispatch(findNearestReportingAirport(airport)), [airport, dispatch]),
	);
	useRefreshWhileFocused(runLoad);
	const isOnline = useAppSelector((state) => state.device.isOnline);
	const nearest = result.status === "loaded" ? result.value : undefined;

	return (
		<Section caption="Nearest Reporting Airport">
			{result.status === "loading" && <AppText color="muted">Looking…</AppText>}
			{result.status === "failed" && <NearbyProblem error={result.error} onRetry={runLoad} />}
			{nearest === null && (
				<AppText color="muted">{`None within ${MAX_ALTERNATE_DISTANCE_NM} NM`}</AppText>
			)}
			{nearest && (
				<MetarCard airport={nearest.airport} distanceText={formatDistanceAndBearing(nearest)} />
			)}
			{/* Being offline, or a failure at the airport's own station, is already shown above. */}
			{nearest && airport.station === null && isOnline && (
				<RefreshProblem airports={[nearest.airport]} />
			)}
		</Section>
	);
}
