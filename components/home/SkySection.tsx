import { getSky } from "@/aviation/sky/sky";
import {
	formatMoonPhase,
	formatNightLandingHours,
	formatNoPassengerHours,
	formatRiseAndSet,
	listRiseAndSetTexts,
} from "@/aviation/sky/skyText";
import { AppText } from "@/components/common/AppText";
import { Section } from "@/components/common/Section";
import { MoonImage } from "@/components/graphics/MoonImage";
import type { AirportView } from "@/components/weather/useAirportView";
import { useAppSelector } from "@/store/hooks";
import { selectCurrencyStatuses } from "@/store/log/currencySelectors";
import { joinDetails } from "@/utils/text";
import { getForeignZoneName } from "@/utils/timeText";
import { Illustrated } from "./Illustrated";

export function SkySection({ status, now, options }: AirportView) {
	const isNightLapsed = useAppSelector((state) =>
		selectCurrencyStatuses(state).some((item) => item.key === "night" && item.state !== "current"),
	);
	const { sun, moon, moonPhase, nightPeriod } = getSky(
		status.airport,
		now,
		options.airportTimeZone,
	);
	const zoneName = getForeignZoneName(now, options);
	return (
		<>
			<Section caption={joinDetails(["Sun", zoneName])}>
				<AppText variant="row">{formatRiseAndSet(sun, options)}</AppText>
				<AppText>{formatNightLandingHours(nightPeriod, now, options)}</AppText>
				{isNightLapsed && nightPeriod && (
					<AppText>{formatNoPassengerHours(nightPeriod, now, options)}</AppText>
				)}
			</Section>
			<Illustrated graphic={<MoonImage phase={moonPhase} />}>
				<Section caption={joinDetails(["Moon", zoneName])}>
					{listRiseAndSetTexts(moon, options).map((text) => (
						<AppText key={text} variant="row">
							{text}
						</AppText>
					))}
					<AppText>{formatMoonPhase(moonPhase)}</AppText>
				</Section>
			</Illustrated>
		</>
	);
}
