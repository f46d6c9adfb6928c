import { HOUR_MS, MINUTE_MS } from "@/utils/time";
import { findMaxBy } from "./ranking";
import type { Metar } from "./types";

export const TREND_HOURS = 3;
const TREND_TOLERANCE_MS = 30 * MINUTE_MS;
const MIN_CHANGE_HUNDREDTHS = 2;

export interface AltimeterTrend {
	direction: "rising" | "falling" | "steady";
	/** Negative when the pressure fell. */
	changeInHg: number;
}

/** `metars` is sorted newest first. Returns null without a reading 2.5 to 3.5 hours older. */
export function getAltimeterTrend(metars: readonly Metar[]): AltimeterTrend | null {
	const [latest] = metars;
	if (!latest || latest.altimeterInHg === null) return null;
	const targetTime = latest.observedAt - TREND_HOURS * HOUR_MS;
	const candidates = metars.flatMap(({ observedAt, altimeterInHg }) => {
		const offsetMs = Math.abs(observedAt - targetTime);
		return altimeterInHg === null || offsetMs > TREND_TOLERANCE_MS
			? []
			: { altimeterInHg, offsetMs };
	});
	const baseline = findMaxBy(candidates, ({ offsetMs }) => -offsetMs);
	if (!baseline) return null;

	const changeHundredths = Math.round((latest.altimeterInHg - baseline.altimeterInHg) * 100);
	const changeInHg = changeHundredths / 100;
	if (Math.abs(changeHundredths) < MIN_CHANGE_HUNDREDTHS)
		return { direction: "steady", changeInHg };
	return { direction: changeHundredths > 0 ? "rising" : "falling", changeInHg };
}
