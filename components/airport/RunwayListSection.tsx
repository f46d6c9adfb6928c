import { getRunwayLayout } from "@/aviation/airports/runwayLayout";
import { getSteadyDirectionDeg } from "@/aviation/weather/runwayWind";
import { AppText } from "@/components/common/AppText";
import { Column } from "@/components/common/Column";
import { Row } from "@/components/common/Row";
import { Section } from "@/components/common/Section";
import { FieldDiagram } from "@/components/graphics/FieldDiagram";
import { formatObservedCaption } from "@/components/home/observedCaption";
import type { AirportView } from "@/components/weather/useAirportView";
import { RunwayDetails } from "./RunwayDetails";

export function RunwayListSection(view: AirportView) {
	const { airport, activeRunway, metar } = view.status;
	const segments = getRunwayLayout(airport);
	return (
		<Section caption={formatObservedCaption("Runways and Wind", view.status)}>
			<Column gap="medium">
				{segments.length > 0 && (
					<Row justify="center">
						<FieldDiagram
							segments={segments}
							activeRunway={activeRunway?.runway}
							windDirectionDeg={getSteadyDirectionDeg(metar?.wind ?? null)}
						/>
					</Row>
				)}
				{airport.runways.map((runway, index) => (
					<RunwayDetails key={index} runway={runway} {...view} />
				))}
				<AppText color="muted">
					{airport.runways.length > 0
						? "Runway headings are magnetic. Reported winds are true."
						: "No runways are listed for this airport."}
				</AppText>
			</Column>
		</Section>
	);
}
