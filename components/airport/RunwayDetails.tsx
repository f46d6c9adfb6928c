import { StyleSheet, View } from "react-native";
import { toMagneticHeadingDeg } from "@/aviation/airports/magneticVariation";
import type { Runway, RunwayEnd } from "@/aviation/airports/types";
import { getWindComponents } from "@/aviation/weather/runwayWind";
import { formatRunwayLines } from "@/aviation/weather/text/runway";
import { formatFeet } from "@/aviation/weather/text/sky";
import { padDegrees } from "@/aviation/weather/text/wind";
import { AppText } from "@/components/common/AppText";
import { Badge } from "@/components/common/Badge";
import { Column } from "@/components/common/Column";
import { Row } from "@/components/common/Row";
import type { AirportView } from "@/components/weather/useAirportView";
import { scaleSize } from "@/utils/scale";
import { DASH, joinDetails } from "@/utils/text";

interface RunwayDetailsProps extends AirportView {
	runway: Runway;
}

export function RunwayDetails({ runway, status, now, options }: RunwayDetailsProps) {
	const wind = status.metar?.wind ?? null;
	const favoredEnd = status.activeRunway?.components ? status.activeRunway.end : null;
	const namedEnds = runway.ends.filter((end) => end.ident !== "");

	const formatHeading = ({ headingTrueDeg }: RunwayEnd) =>
		headingTrueDeg === null
			? DASH
			: `${padDegrees(toMagneticHeadingDeg(headingTrueDeg, status.airport, now))}°`;

	return (
		<Column gap="tiny">
			<Row>
				<AppText variant="row">{namedEnds.map((end) => end.ident).join("/") || "Unnamed"}</AppText>
				{runway.isClosed && <Badge label="CLOSED" />}
				<AppText color="muted">
					{joinDetails([
						runway.kind === "helipad" && "Helipad",
						formatFeet(runway.lengthFt),
						runway.surface,
					])}
				</AppText>
			</Row>
			{runway.kind !== "helipad" &&
				namedEnds.map((end, index) => (
					<Row key={index} accessible style={styles.end}>
						<View style={styles.endName}>
							<AppText>{joinDetails([end.ident, formatHeading(end)])}</AppText>
							{end === favoredEnd && <Badge label="FAVORED" />}
						</View>
						<AppText>
							{formatRunwayLines(
								{ runway, end, components: getWindComponents(end, wind) },
								wind,
								options,
							).join("\n")}
						</AppText>
					</Row>
				))}
		</Column>
	);
}

const styles = StyleSheet.create({
	end: { alignItems: "flex-start" },
	endName: { minWidth: scaleSize(90), alignItems: "flex-start" },
});
