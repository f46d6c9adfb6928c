import { DASH } from "@/utils/text";
import type { Metar } from "../types";

type Temperatures = Pick<Metar, "tempC" | "dewpointC">;

function formatDegrees(celsius: number | null, suffix: string, missingText = DASH): string {
	return celsius === null ? missingText : `${Math.round(celsius)}${suffix}`;
}

/** Returns "18 °C". */
export function formatTemperature(celsius: number | null): string {
	return formatDegrees(celsius, " °C");
}

/** Returns "18° / 2°". */
export function formatTemperatures({ tempC, dewpointC }: Temperatures): string {
	return `${formatDegrees(tempC, "°")} / ${formatDegrees(dewpointC, "°")}`;
}

export function speakTemperatures({ tempC, dewpointC }: Temperatures): string {
	const temperature = formatDegrees(tempC, " Celsius", "unknown");
	return `temperature ${temperature}, dewpoint ${formatDegrees(dewpointC, " Celsius", "unknown")}`;
}
