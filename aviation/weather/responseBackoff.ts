import * as v from "valibot";
import { MINUTE_MS, type Timestamp } from "@/utils/time";
import { isRefusal } from "./response";

const MIN_BACKOFF_MS = MINUTE_MS;
const MAX_BACKOFF_MS = 15 * MINUTE_MS;

/** The period after a refusal in which an endpoint is not requested. */
export const backoffSchema = v.object({ startedAt: v.number(), durationMs: v.number() });

export type Backoff = v.InferOutput<typeof backoffSchema>;

export const NO_BACKOFF: Backoff = { startedAt: 0, durationMs: 0 };

/** A clock that was set back ends the backoff. */
export function isBackingOff({ startedAt, durationMs }: Backoff, now: Timestamp): boolean {
	return now >= startedAt && now < startedAt + durationMs;
}

/** A refusal doubles the duration, and any other `status` resets it. */
export function getNextBackoff(backoff: Backoff, status: number, now: Timestamp): Backoff {
	// Concurrent requests that fail together count as one refusal.
	if (isBackingOff(backoff, now)) return backoff;
	if (!isRefusal(status)) return NO_BACKOFF;
	const durationMs = Math.min(Math.max(backoff.durationMs * 2, MIN_BACKOFF_MS), MAX_BACKOFF_MS);
	return { startedAt: now, durationMs };
}
