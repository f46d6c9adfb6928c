import { formatMissingForecast } from "@/aviation/airportStatusText";
import { getOutlook, getOutlookMarks } from "@/aviation/minimums/outlook";
import { getRemainingPeriods, isTemporary } from "@/aviation/weather/forecast";
import {
	formatPeriodBadge,
	formatPeriodDetails,
	formatPeriodStart,
	formatWorseLater,
	speakPeriod,
} from "@/aviation/weather/text/forecast";
import { getTafTimeline } from "@/aviation/weather/timeline";
import { AppText } from "@/components/common/AppText";
import { Column } from "@/components/common/Column";
import { InlineError } from "@/components/common/InlineError";
import { Section } from "@/components/common/Section";
import { ForecastBar } from "@/components/graphics/ForecastBar";
import { useAppSelector } from "@/store/hooks";
import { selectWeatherFailure } from "@/store/weather/refreshSlice";
import { joinDetails } from "@/utils/text";
import { formatAge, formatDayAndTime, getForeignZoneName } from "@/utils/timeText";
import { ConditionsRow } from "./ConditionsRow";
import type { AirportView } from "./useAirportView";

interface ForecastSectionProps extends AirportView {
	/** Lists every remaining period instead of the timeline of the next four. */
	isComplete?: boolean;
}

export function ForecastSection({ status, now, options, isComplete }: ForecastSectionProps) {
	const hasUpdateFailed = useAppSelector(
		(state) => selectWeatherFailure(state, [status.airport], "taf") !== null,
	);
	const timeline = getTafTimeline(status.taf, now);
	if (!timeline) {
		return (
			<Section caption="Forecast">
				<AppText variant="row" color="muted">
					{formatMissingForecast(status)}
				</AppText>
			</Section>
		);
	}

	const periods = isComplete ? getRemainingPeriods(status.taf, now) : timeline.periods;
	const worseLaterText = isComplete ? null : formatWorseLater(timeline, now, options);
	return (
		<Section caption={joinDetails(["Forecast", getForeignZoneName(now, options)])}>
			<Column gap="small">
				{hasUpdateFailed && status.taf && (
					<InlineError message={`Not updated. Issued ${formatAge(status.taf.issuedAt, now)}.`} />
				)}
				{!isComplete && (
					<ForecastBar
						segments={timeline.segments}
						marks={getOutlookMarks(getOutlook(status, now), timeline)}
						endLabel={formatDayAndTime(timeline.endsAt, now, options)}
					/>
				)}
				{periods.map((period, index) => (
					<ConditionsRow
						key={index}
						timeText={formatPeriodStart(period, now, options)}
						conditions={period}
						badge={formatPeriodBadge(period)}
						details={joinDetails([
							formatPeriodDetails(period, now, options),
							(isComplete || isTemporary(period)) &&
								`Until ${formatDayAndTime(period.endsAt, now, options)}`,
						])}
						spokenLabel={speakPeriod(period, now, options)}
					/>
				))}
				{worseLaterText !== null && <AppText variant="title">{worseLaterText}</AppText>}
			</Column>
		</Section>
	);
}
