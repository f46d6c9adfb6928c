import { memo, useDeferredValue } from "react";
import { formatShortName } from "@/aviation/airports/airportText";
import type { Airport } from "@/aviation/airports/types";
import { formatMinimumsHeadline } from "@/aviation/minimums/statusText";
import { formatSummary, speakConditions } from "@/aviation/weather/text/conditions";
import { formatHazards } from "@/aviation/weather/text/presentWeather";
import { openAirport } from "@/components/airport/openAirport";
import { AppText } from "@/components/common/AppText";
import { Badge } from "@/components/common/Badge";
import { DetailText } from "@/components/common/DetailText";
import { Row } from "@/components/common/Row";
import { FlatCard } from "@/components/controls/FlatCard";
import { AirportSymbol } from "@/components/graphics/AirportSymbol";
import { MinimumsMark } from "@/components/minimums/MinimumsMark";
import { joinDetails } from "@/utils/text";
import { formatAge } from "@/utils/timeText";
import { CategoryText } from "./CategoryText";
import { useAirportView, type AirportView } from "./useAirportView";
import { useMissingReportText } from "./useMissingReportText";

interface MetarCardProps {
	airport: Airport;
	isPrimary?: boolean;
	distanceText?: string;
}

const CardContent = memo(function CardContent({
	airport,
	isPrimary,
	distanceText,
	status,
	now,
	options,
}: MetarCardProps & AirportView) {
	const { metar, minimumsCheck } = status;
	const missingReportText = useMissingReportText(status);
	const isStale = status.reportState === "stale";

	return (
		<FlatCard onPress={() => openAirport(airport)}>
			<Row justify="space-between">
				<Row>
					<AirportSymbol airport={airport} size={20} />
					<AppText variant="row" isUnderlined={isPrimary}>
						{airport.code}
					</AppText>
					{distanceText !== undefined && <AppText>{distanceText}</AppText>}
				</Row>
				<Row>
					{isStale && <Badge label="STALE" />}
					<CategoryText category={status.category} isStale={isStale} />
				</Row>
			</Row>
			<DetailText
				role="group"
				aria-label={metar ? speakConditions(metar, options) : missingReportText}
				color={isStale ? "muted" : "foreground"}
			>
				{metar ? formatSummary(metar, options) : missingReportText}
			</DetailText>
			<MinimumsMark
				state={minimumsCheck.state}
				hasHazards={status.hazards.length > 0}
				label={joinDetails([
					formatMinimumsHeadline(minimumsCheck.state),
					formatHazards(status.hazards),
				])}
			/>
			<DetailText color="muted">
				{joinDetails([
					isPrimary && "Primary",
					formatShortName(airport),
					metar && formatAge(metar.observedAt, now),
				])}
			</DetailText>
		</FlatCard>
	);
});

export const MetarCard = memo(function MetarCard(props: MetarCardProps) {
	// One refresh or tick updates every mounted card, which must not happen in a single task.
	const view = useDeferredValue(useAirportView(props.airport));
	return <CardContent {...props} {...view} airport={view.status.airport} />;
});
