import { formatAltimeter } from "@/aviation/weather/text/altimeter";
import { formatSummary, speakConditions } from "@/aviation/weather/text/conditions";
import { formatPresentWeather } from "@/aviation/weather/text/presentWeather";
import { formatTemperatures } from "@/aviation/weather/text/temperature";
import { Column } from "@/components/common/Column";
import { Section } from "@/components/common/Section";
import { ConditionsRow } from "@/components/weather/ConditionsRow";
import type { AirportView } from "@/components/weather/useAirportView";
import { joinDetails } from "@/utils/text";
import { formatDayAndTime, getForeignZoneName } from "@/utils/timeText";

export function HistorySection({ status, now, options }: AirportView) {
	return (
		<Section caption={joinDetails(["Recent Observations", getForeignZoneName(now, options)])}>
			<Column gap="small">
				{status.history.map((metar) => {
					const timeText = formatDayAndTime(metar.observedAt, now, options);
					return (
						<ConditionsRow
							key={metar.observedAt}
							timeText={timeText}
							conditions={metar}
							details={joinDetails([
								formatSummary(metar, options),
								formatPresentWeather(metar.weatherCodes),
								formatTemperatures(metar),
								formatAltimeter(metar.altimeterInHg, options),
							])}
							spokenLabel={`${timeText}, ${speakConditions(metar, options)}`}
						/>
					);
				})}
			</Column>
		</Section>
	);
}
