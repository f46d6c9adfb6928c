import type { AirportStatus } from "@/aviation/airportStatus";
import { formatFailingItem } from "@/aviation/minimums/itemText";
import { getOutlook, type OutlookSpan, type OutlookState } from "@/aviation/minimums/outlook";
import { formatOutlookLine } from "@/aviation/minimums/outlookText";
import { formatMinimumsHeadline, formatMinimumsLines } from "@/aviation/minimums/statusText";
import type { NotificationContent } from "@/aviation/notification";
import { findWorstConditions, getPrevailingConditions } from "@/aviation/weather/forecast";
import { findActiveRunway } from "@/aviation/weather/runwayWind";
import { formatSummary } from "@/aviation/weather/text/conditions";
import { formatActiveRunway } from "@/aviation/weather/text/runway";
import { formatZonedTime } from "@/aviation/weather/text/zonedTime";
import type { Conditions } from "@/aviation/weather/types";
import type { DisplayOptions } from "@/utils/displayOptions";
import { joinDetails } from "@/utils/text";
import type { Timestamp } from "@/utils/time";

export interface BriefingContext {
	/** The primary airport's status at `deliverAt`. */
	status: AirportStatus;
	deliverAt: Timestamp;
	options: DisplayOptions;
}

const NO_WEATHER_TEXT = "No current weather. Open Tiedown for this morning's briefing";

const FORECAST_HEADLINES: Record<OutlookState, string> = {
	within: "Forecast within minimums",
	possible: "Minimums may be exceeded at times",
	exceeded: "Minimums exceeded in the forecast",
	unknown: "Minimums unknown",
};

function formatConditions(conditions: Conditions, { status, options }: BriefingContext): string {
	return joinDetails([
		conditions.category ?? "Category unknown",
		formatSummary(conditions, options),
		`Runway ${formatActiveRunway(findActiveRunway(status.airport.runways, conditions.wind))}`,
	]);
}

function describeObservation(context: BriefingContext): string[] | null {
	const { status, deliverAt, options } = context;
	if (status.metar === null || status.reportState !== "fresh") return null;
	const observedTime = formatZonedTime(status.metar.observedAt, deliverAt, options);
	return [
		`Observed ${observedTime}: ${formatConditions(status.metar, context)}`,
		formatMinimumsHeadline(status.minimumsCheck.state),
		...formatMinimumsLines(status, options),
	];
}

function describeForecast(
	context: BriefingContext,
	span: OutlookSpan | undefined,
): string[] | null {
	const { status, deliverAt, options } = context;
	if (status.taf === null || !span) return null;
	const conditions = findWorstConditions(getPrevailingConditions(status.taf, deliverAt));
	if (conditions === null) return null;

	const forecastTime = formatZonedTime(deliverAt, deliverAt, options);
	return [
		`Forecast for ${forecastTime}: ${formatConditions(conditions, context)}`,
		FORECAST_HEADLINES[span.state],
		...span.failing.map((item) => formatFailingItem(item, options)),
	];
}

/** Uses the observation if it is fresh on delivery, else the forecast, else asks to open the app. */
export function createBriefingContent(
	context: BriefingContext,
	tailNumber: string | null,
): NotificationContent {
	const { status, deliverAt, options } = context;
	const outlook = getOutlook(status, deliverAt);
	const weatherSentences = describeObservation(context) ?? describeForecast(context, outlook[0]);
	const sentences = weatherSentences
		? [...weatherSentences, formatOutlookLine(outlook, deliverAt, options)]
		: [NO_WEATHER_TEXT];
	return {
		channel: "briefing",
		title: joinDetails([tailNumber, `${status.airport.code} morning briefing`]),
		body: `${sentences.filter(Boolean).join(". ")}.`,
	};
}
