import { useState } from "react";
import { formatDistanceAndBearing } from "@/aviation/airports/airportText";
import { NEARBY_RADIUS_NM } from "@/aviation/airports/nearby";
import type { Airport } from "@/aviation/airports/types";
import { AppText } from "@/components/common/AppText";
import { StatusMessage } from "@/components/common/StatusMessage";
import { ListPage } from "@/components/page/ListPage";
import { NearbyProblem } from "@/components/nearby/NearbyProblem";
import { useNearbyAirports } from "@/components/nearby/useNearbyAirports";
import { AirportSearch } from "@/components/search/AirportSearch";
import { MetarCard } from "@/components/weather/MetarCard";
import { RefreshProblem } from "@/components/weather/RefreshProblem";

export { ErrorPage as ErrorBoundary } from "@/components/root/ErrorPage";

export default function NearbyScreen() {
	const [center, setCenter] = useState<Airport | null>(null);
	const [isSearching, setIsSearching] = useState(false);
	const { result, reportingAirports, retryLoad } = useNearbyAirports(center);
	const isEmpty = reportingAirports.length === 0;

	const centerOn = (airport: Airport | null) => {
		setCenter(airport);
		setIsSearching(false);
	};

	return (
		<ListPage
			title={center ? `Near ${center.code}` : "Nearby"}
			leftAction={
				center && { icon: "my-location", label: "Use my location", onPress: () => centerOn(null) }
			}
			rightAction={
				isEmpty
					? null
					: {
							icon: isSearching ? "close" : "search",
							label: isSearching ? "Close search" : "Search near an airport",
							onPress: () => setIsSearching(!isSearching),
						}
			}
			items={isSearching ? [] : reportingAirports}
			getKey={({ airport }) => airport.ident}
			renderItem={(nearby) => (
				<MetarCard airport={nearby.airport} distanceText={formatDistanceAndBearing(nearby)} />
			)}
			onRefresh={retryLoad}
		>
			{isSearching || isEmpty ? (
				<AirportSearch
					key={center?.ident}
					label="Search Near an Airport"
					autoFocus={isSearching}
					onSelect={centerOn}
				>
					{result.status === "loading" && <AppText color="muted">Finding airports…</AppText>}
					{result.status === "failed" && <NearbyProblem error={result.error} onRetry={retryLoad} />}
					{result.status === "loaded" && isEmpty && (
						<StatusMessage
							title="No weather reported nearby"
							detail={`No airport within ${NEARBY_RADIUS_NM} NM has a report. Search for another place.`}
						/>
					)}
				</AirportSearch>
			) : (
				<RefreshProblem airports={reportingAirports.map(({ airport }) => airport)} />
			)}
		</ListPage>
	);
}
