import type { AirportStatus } from "@/aviation/airportStatus";
import type { NotificationContent } from "@/aviation/notification";
import { formatSummary } from "@/aviation/weather/text/conditions";
import { formatZonedTime } from "@/aviation/weather/text/zonedTime";
import type { DisplayOptions } from "@/utils/displayOptions";
import type { Timestamp } from "@/utils/time";
import { formatMinimumsLines } from "./statusText";

/** The clearing notice for a status within minimums, otherwise the alert. */
export function createAlertContent(
	status: AirportStatus,
	deliverAt: Timestamp,
	options: DisplayOptions,
): NotificationContent {
	const { airport, metar, minimumsCheck } = status;
	const sentences = formatMinimumsLines(status, options);
	if (metar) {
		const observedTime = formatZonedTime(metar.observedAt, deliverAt, options);
		sentences.push(`Observed ${observedTime}: ${formatSummary(metar, options)}`);
	}
	const headline =
		minimumsCheck.state === "within" ? "back within your minimums" : "minimums exceeded";
	return {
		channel: "minimums",
		title: `${airport.code} ${headline}`,
		body: `${sentences.join(". ")}.`,
	};
}
