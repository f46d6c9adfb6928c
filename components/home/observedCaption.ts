import type { AirportStatus } from "@/aviation/airportStatus";
import { joinDetails } from "@/utils/text";

/** Marks a value derived from a stale report, since the hero's badge scrolls out of view. */
export function formatObservedCaption(caption: string, { reportState }: AirportStatus): string {
	return joinDetails([caption, reportState === "stale" && "Stale"]);
}
