import { View } from "react-native";
import { getSteadyDirectionDeg } from "@/aviation/weather/runwayWind";
import {
	formatActiveRunwayNote,
	formatActiveRunway,
	formatRunwayLines,
	speakActiveRunway,
} from "@/aviation/weather/text/runway";
import { formatWindRange } from "@/aviation/weather/text/wind";
import { AppText } from "@/components/common/AppText";
import { Section } from "@/components/common/Section";
import { WindDiagram } from "@/components/graphics/WindDiagram";
import type { AirportView } from "@/components/weather/useAirportView";
import { Illustrated } from "./Illustrated";
import { formatObservedCaption } from "./observedCaption";

export function RunwaySection({ status, options }: AirportView) {
	const { activeRunway } = status;
	const wind = status.metar?.wind ?? null;
	const headingDeg = activeRunway?.end.headingTrueDeg ?? null;
	const lines = [...formatRunwayLines(activeRunway, wind, options), formatWindRange(wind)].filter(
		(line) => line !== null,
	);

	return (
		<View>
			<Illustrated
				graphic={
					headingDeg !== null && (
						<WindDiagram
							runwayHeadingDeg={headingDeg}
							windDirectionDeg={getSteadyDirectionDeg(wind)}
						/>
					)
				}
			>
				<Section caption={formatObservedCaption("Active Runway", status)}>
					<View accessible role="group" aria-label={speakActiveRunway(activeRunway, wind, options)}>
						<AppText variant="value">{formatActiveRunway(activeRunway)}</AppText>
						{lines.map((line) => (
							<AppText key={line}>{line}</AppText>
						))}
					</View>
				</Section>
			</Illustrated>
			{activeRunway && (
				<AppText color="muted">
					{activeRunway.components
						? formatActiveRunwayNote(status.airport)
						: "The longest runway. Another may be in use."}
				</AppText>
			)}
		</View>
	);
}
