import { router } from "expo-router";
import { formatShortName } from "@/aviation/airports/airportText";
import type { Airport } from "@/aviation/airports/types";
import { isNotReporting } from "@/aviation/airportStatus";
import { openAirport } from "@/components/airport/openAirport";
import { TextButton } from "@/components/controls/TextButton";
import { Page } from "@/components/page/Page";
import { CurrentConditions } from "@/components/weather/CurrentConditions";
import { ForecastSection } from "@/components/weather/ForecastSection";
import { RawReport } from "@/components/weather/RawReport";
import { useAirportView } from "@/components/weather/useAirportView";
import { useShowToast } from "@/contexts/ToastContext";
import { useAppDispatch, useAppSelector, useAppStore } from "@/store/hooks";
import { startRefreshCycle } from "@/store/weather/refreshCycle";
import { selectWeatherFailure } from "@/store/weather/refreshSlice";
import { refreshFavorites } from "@/store/weather/refreshWeather";
import { joinDetails } from "@/utils/text";
import { AltimeterSection } from "./AltimeterSection";
import { DensityAltitudeSection } from "./DensityAltitudeSection";
import { NextExpirySection } from "./NextExpirySection";
import { RunwaySection } from "./RunwaySection";
import { SkySection } from "./SkySection";

interface HomePageProps {
	airport: Airport;
}

export function HomePage({ airport }: HomePageProps) {
	const dispatch = useAppDispatch();
	const store = useAppStore();
	const showToast = useShowToast();
	const view = useAirportView(airport);
	const { metar } = view.status;
	const isLoading = useAppSelector((state) => state.refresh.loadingStations.history.length > 0);

	// Most refreshes change nothing on screen, so a successful one is acknowledged.
	const refreshWeather = async () => {
		if (isNotReporting(view.status)) {
			// A refresh cycle also updates the nearest reporting airport.
			dispatch(startRefreshCycle());
			showToast({ message: "Checking for new reports" });
			return;
		}
		await dispatch(refreshFavorites());
		if (!selectWeatherFailure(store.getState(), [airport]))
			showToast({ message: "Checked for new reports just now" });
	};

	return (
		<Page
			title={joinDetails([airport.code, formatShortName(airport)])}
			leftAction={{
				icon: "refresh",
				label: "Refresh weather",
				disabled: isLoading,
				onPress: refreshWeather,
			}}
			rightAction={{
				icon: "tune",
				label: "Personal minimums",
				onPress: () => router.push("/minimums"),
			}}
			onRefresh={refreshWeather}
		>
			<CurrentConditions {...view} />
			<NextExpirySection />
			{metar && <RunwaySection {...view} />}
			<ForecastSection {...view} />
			{metar && <AltimeterSection {...view} />}
			<DensityAltitudeSection {...view} />
			<SkySection {...view} />
			{metar && (
				<RawReport name="METAR" issuedAt={metar.observedAt} now={view.now} lines={[metar.raw]} />
			)}
			<TextButton label="Runways and Full Text" onPress={() => openAirport(airport)} />
		</Page>
	);
}
