import { StyleSheet, useWindowDimensions, View } from "react-native";
import type { AltimeterTrend } from "@/aviation/weather/altimeterTrend";
import { formatTrend, formatTrendChange, speakAltimeter } from "@/aviation/weather/text/altimeter";
import { AppIcon, type IconName } from "@/components/common/AppIcon";
import { AppText } from "@/components/common/AppText";
import { Row } from "@/components/common/Row";
import { Section } from "@/components/common/Section";
import { KollsmanWindow } from "@/components/graphics/KollsmanWindow";
import type { AirportView } from "@/components/weather/useAirportView";
import { SPACING } from "@/contexts/theme";
import { scaleSize } from "@/utils/scale";
import { formatObservedCaption } from "./observedCaption";

const TREND_WIDTH = scaleSize(125);
const TREND_ICONS: Record<AltimeterTrend["direction"], IconName> = {
	rising: "north-east",
	falling: "south-east",
	steady: "east",
};

export function AltimeterSection({ status, options }: AirportView) {
	const { fontScale } = useWindowDimensions();
	const trend = status.altimeterTrend;
	const altimeterInHg = status.metar?.altimeterInHg ?? null;
	return (
		<Section caption={formatObservedCaption("Altimeter", status)}>
			<Row
				accessible
				role="group"
				aria-label={speakAltimeter(altimeterInHg, trend, options)}
				style={styles.row}
			>
				<KollsmanWindow altimeterInHg={altimeterInHg} options={options} />
				<View style={[styles.trend, { flexBasis: TREND_WIDTH * fontScale }]}>
					<Row>
						{trend && <AppIcon name={TREND_ICONS[trend.direction]} size={22} />}
						<AppText variant={trend ? "row" : "title"}>{formatTrend(trend)}</AppText>
					</Row>
					<AppText>{formatTrendChange(trend, options)}</AppText>
				</View>
			</Row>
		</Section>
	);
}

const styles = StyleSheet.create({
	row: { columnGap: SPACING.medium },
	trend: { flexGrow: 1, flexShrink: 1 },
});
