import { StyleSheet, View } from "react-native";
import { speakAirportStatus } from "@/aviation/airportStatusText";
import { formatSummary } from "@/aviation/weather/text/conditions";
import { formatPresentWeather } from "@/aviation/weather/text/presentWeather";
import { formatTemperatures, speakTemperatures } from "@/aviation/weather/text/temperature";
import { AppText } from "@/components/common/AppText";
import { Badge } from "@/components/common/Badge";
import { DetailText } from "@/components/common/DetailText";
import { Row } from "@/components/common/Row";
import { AirportSymbol } from "@/components/graphics/AirportSymbol";
import { WeatherGlyph } from "@/components/graphics/WeatherGlyph";
import { SPACING } from "@/contexts/theme";
import { joinDetails } from "@/utils/text";
import { formatAge } from "@/utils/timeText";
import { CategoryText } from "./CategoryText";
import type { AirportView } from "./useAirportView";
import { useMissingReportText } from "./useMissingReportText";

export function WeatherHero({ status, now, options }: AirportView) {
	const { airport, metar, category } = status;
	const missingReportText = useMissingReportText(status);
	const isStale = status.reportState === "stale";
	const presentWeather = metar && formatPresentWeather(metar.weatherCodes);
	const spokenParts = [
		speakAirportStatus(status, now, options),
		metar && speakTemperatures(metar),
		airport.isTowered ? "towered" : "untowered",
	];

	return (
		<View accessible role="group" aria-label={spokenParts.filter(Boolean).join(", ")}>
			<Row justify="center" style={styles.headline}>
				<AirportSymbol airport={airport} size={68} />
				<CategoryText variant="hero" category={category} isStale={isStale} />
			</Row>
			<DetailText variant="title" isCentered color={isStale ? "muted" : "foreground"}>
				{metar ? formatSummary(metar, options) : missingReportText}
			</DetailText>
			{presentWeather && (
				<Row justify="center">
					<WeatherGlyph weatherCodes={metar.weatherCodes} />
					<AppText variant="title" isCentered>
						{presentWeather}
					</AppText>
				</Row>
			)}
			<Row justify="center" style={styles.footer}>
				{isStale && <Badge label="STALE" />}
				<AppText color="muted" isCentered>
					{joinDetails([
						metar && formatTemperatures(metar),
						metar && formatAge(metar.observedAt, now),
						airport.isTowered ? "Towered" : "Untowered",
					])}
				</AppText>
			</Row>
		</View>
	);
}

const styles = StyleSheet.create({
	// "MVFR" needs part of the gutter on the narrowest phones.
	headline: { columnGap: SPACING.medium, marginHorizontal: -SPACING.medium },
	footer: { marginTop: SPACING.tiny / 2 },
});
