import { useCallback } from "react";
import { formatLocation, formatShortName } from "@/aviation/airports/airportText";
import type { Airport } from "@/aviation/airports/types";
import { isNotReporting } from "@/aviation/airportStatus";
import { splitRawTaf } from "@/aviation/weather/text/forecast";
import { AppText } from "@/components/common/AppText";
import { TextButton } from "@/components/controls/TextButton";
import { useFavoriteActions } from "@/components/favorites/useFavoriteActions";
import { DensityAltitudeSection } from "@/components/home/DensityAltitudeSection";
import { Page } from "@/components/page/Page";
import { CurrentConditions } from "@/components/weather/CurrentConditions";
import { ForecastSection } from "@/components/weather/ForecastSection";
import { RawReport } from "@/components/weather/RawReport";
import { useAirportView } from "@/components/weather/useAirportView";
import { useRefreshWhileFocused } from "@/components/weather/useRefreshWhileFocused";
import { useShowToast } from "@/contexts/ToastContext";
import { selectFavorite } from "@/store/favorites/favoritesSlice";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { startRefreshCycle } from "@/store/weather/refreshCycle";
import { refreshWeather } from "@/store/weather/refreshWeather";
import { joinDetails } from "@/utils/text";
import { HistorySection } from "./HistorySection";
import { RunwayListSection } from "./RunwayListSection";

interface AirportPageProps {
	airport: Airport;
}

export function AirportPage({ airport }: AirportPageProps) {
	const dispatch = useAppDispatch();
	const showToast = useShowToast();
	const view = useAirportView(airport);
	const { metar, taf } = view.status;
	const { addFavorite, removeFavorite } = useFavoriteActions();
	const isFavorite = useAppSelector((state) => selectFavorite(state, airport.ident) !== null);
	const isPrimary = useAppSelector((state) => state.favorites.primaryIdent === airport.ident);

	const { station } = airport;
	const refreshAirport = useCallback(
		() => dispatch(refreshWeather(station ? [station] : [])),
		[dispatch, station],
	);
	useRefreshWhileFocused(refreshAirport);

	const refreshPage = () => {
		// A refresh cycle also updates the nearest reporting airport.
		if (isNotReporting(view.status)) dispatch(startRefreshCycle());
		return refreshAirport();
	};

	const makePrimary = () => {
		if (addFavorite(airport, { isPrimary: true }))
			showToast({ message: `${airport.code} is now your primary airport` });
	};

	return (
		<Page
			title={joinDetails([airport.code, formatShortName(airport)])}
			rightAction={
				isFavorite
					? { icon: "star", label: "Remove from favorites", onPress: () => removeFavorite(airport) }
					: { icon: "star-border", label: "Add to favorites", onPress: () => addFavorite(airport) }
			}
			onRefresh={refreshPage}
		>
			<CurrentConditions {...view} />
			{!isPrimary && (
				<TextButton
					label="Make Primary"
					detail={
						isNotReporting(view.status)
							? "Shows on Home and your watch. With no reports, it gets no alerts."
							: "Shows on Home and your watch, with alerts."
					}
					onPress={makePrimary}
				/>
			)}
			<RunwayListSection {...view} />
			<DensityAltitudeSection {...view} />
			{metar && (
				<RawReport name="METAR" issuedAt={metar.observedAt} now={view.now} lines={[metar.raw]} />
			)}
			{taf && (
				<RawReport name="TAF" issuedAt={taf.issuedAt} now={view.now} lines={splitRawTaf(taf.raw)} />
			)}
			<ForecastSection isComplete {...view} />
			{metar && <HistorySection {...view} />}
			<AppText color="muted">{joinDetails([airport.name, formatLocation(airport)])}</AppText>
		</Page>
	);
}
