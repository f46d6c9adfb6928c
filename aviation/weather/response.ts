import type { Timestamp } from "@/utils/time";
import { isInFuture } from "./freshness";

export interface WeatherResponse {
	status: number;
	/** The Date header. */
	date?: string | null;
	body: string;
}

export type ResponseFailure = "refused" | "clockBehind" | "unreadable";

export function isRefusal(status: number): boolean {
	return status !== 200 && status !== 204;
}

/** Returns null when `body` can be passed to a reply decoder. */
export function findResponseFailure(
	{ status, date, body }: WeatherResponse,
	now: Timestamp,
): ResponseFailure | null {
	if (isRefusal(status)) return "refused";
	// By a slow clock, current reports are dated in the future and old ones appear fresh.
	if (date && isInFuture(Date.parse(date), now)) return "clockBehind";
	// Only status 204 means "no data".
	return status === 200 && body === "" ? "unreadable" : null;
}
