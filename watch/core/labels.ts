// Spoken labels that pages and complications share.
import type { AirportStatus } from "@/aviation/airportStatus";
import { getWatchText } from "@/aviation/currency/statusText";
import type { CurrencyStatus } from "@/aviation/currency/types";
import type { RiseAndSet } from "@/aviation/sky/riseAndSet";
import type { MoonPhase } from "@/aviation/sky/moonPhase";
import { formatIllumination, listRiseAndSetTexts } from "@/aviation/sky/skyText";
import { speakAltimeter } from "@/aviation/weather/text/altimeter";
import { speakFeet } from "@/aviation/weather/text/sky";
import type { DisplayOptions } from "@/utils/displayOptions";
import { capitalizeFirst } from "@/utils/text";
import type { EmptyState, MetarData } from "./faceData";

export function joinSentences(sentences: readonly (string | null | undefined)[]): string {
	return sentences.filter(Boolean).join(". ");
}

export function speakEmptyState(name: string, { airportCode, text, hint }: EmptyState): string {
	return joinSentences([name, airportCode, text, hint]);
}

/** Names the airport, and a stale report, before any value. */
export function speakReport({ airport, reportState }: AirportStatus, text: string): string {
	return joinSentences([
		airport.code,
		reportState === "stale" ? "Stale report" : null,
		capitalizeFirst(text),
	]);
}

export function speakAltimeterReport({ status, metar, options }: MetarData): string {
	return speakReport(status, speakAltimeter(metar.altimeterInHg, status.altimeterTrend, options));
}

export function speakDensityAltitude({ status }: MetarData): string {
	const { densityAltitudeFt, elevationFt } = status;
	return speakReport(
		status,
		`Density altitude ${speakFeet(densityAltitudeFt)}, field elevation ${speakFeet(elevationFt)}`,
	);
}

export function speakMoonPhase(moonPhase: MoonPhase): string {
	return `${moonPhase.name}, ${formatIllumination(moonPhase)} of the moon lit`;
}

export function speakRiseAndSet(
	bodyName: string,
	events: RiseAndSet,
	options: DisplayOptions,
): string {
	return `${bodyName}: ${listRiseAndSetTexts(events, options).join(", ")}`;
}

export function speakCurrency(statuses: readonly CurrencyStatus[]): string {
	return joinSentences(statuses.map((status) => getWatchText(status).spoken));
}
