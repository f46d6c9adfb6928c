import { joinDetails } from "@/utils/text";
import { formatAge, getForeignZoneName } from "@/utils/timeText";
import type { AirportData, MetarData } from "../faceData";
import type { Row } from "../faces";
import { COLORS, createRow } from "../style";

/** The first row of a page that shows a stale report. */
export function createStaleRows({ status, metar, now }: MetarData): Row[] {
	if (status.reportState !== "stale") return [];
	return [createRow("caption", { text: formatAge(metar.observedAt, now), badge: "STALE" })];
}

/** Null once either device has checked the weather since the watch's request failed. */
export function formatUpdateFailure({ state, status }: MetarData): string | null {
	const hasFailed = (state.lastFailureAt ?? 0) > (status.checkedAt ?? 0);
	return hasFailed ? "Could not update" : null;
}

/** "KBJC", or "KBJC • Times in MST" when the watch is in another zone. */
export function createAirportZoneRow({ airport, now, options }: AirportData): Row {
	const zoneName = getForeignZoneName(now, options);
	const text = joinDetails([airport.code, zoneName && `Times in ${zoneName}`]);
	return createRow("caption", { text, color: COLORS.muted });
}

export function formatPermissionNotice({ state, canNotify }: MetarData): string | null {
	const isBlocked = state.configuration.areAlertsOn && !canNotify;
	return isBlocked ? "No alerts on this watch: notifications are off" : null;
}
