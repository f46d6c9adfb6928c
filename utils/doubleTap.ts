export const DOUBLE_TAP_INTERVAL_MS = 400;
/** Well under a target's size, so that quick taps on adjacent controls all count. */
const DOUBLE_TAP_RADIUS_PT = 24;

export interface Tap {
	x: number;
	y: number;
	timeMs: number;
}

export function isDoubleTap(previousTap: Tap | null, tap: Tap): boolean {
	if (previousTap === null) return false;
	// The absolute value also covers a clock that was set back.
	const intervalMs = Math.abs(tap.timeMs - previousTap.timeMs);
	const distancePt = Math.hypot(tap.x - previousTap.x, tap.y - previousTap.y);
	return intervalMs < DOUBLE_TAP_INTERVAL_MS && distancePt < DOUBLE_TAP_RADIUS_PT;
}
