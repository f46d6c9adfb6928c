import { MINUTE_MS, type Timestamp } from "@/utils/time";
import { MAX_CLOCK_SKEW_MS } from "@/utils/timeText";
import type { Metar } from "./types";

const STALE_AFTER_MS = 90 * MINUTE_MS;

export function isInFuture(timestamp: Timestamp, now: Timestamp): boolean {
	return timestamp > now + MAX_CLOCK_SKEW_MS;
}

/** The last instant at which `metar` is fresh. */
export function getFreshUntil(metar: Metar): Timestamp {
	return metar.observedAt + STALE_AFTER_MS;
}

/** An observation ahead of the clock has an unknown age, so it counts as stale too. */
export function isStale(metar: Metar, now: Timestamp): boolean {
	return now > getFreshUntil(metar) || isInFuture(metar.observedAt, now);
}
