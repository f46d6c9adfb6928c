import type { Timestamp } from "@/utils/time";
import {
	getCancelCommands,
	settleAlertState,
	type AlertDevice,
	type AlertState,
	type AlertUpdate,
} from "./alertState";

function getLaterTime(first: Timestamp | null, second: Timestamp | null): Timestamp | null {
	return first === null || second === null ? (first ?? second) : Math.max(first, second);
}

function combineStates(phone: AlertState, watch: AlertState): AlertState {
	const lastAlertAt = getLaterTime(phone.lastAlertAt, watch.lastAlertAt);
	// Only the phone changes the airport, so a watch that names another one is behind.
	const isWatchBehind = phone.airportIdent !== null && phone.airportIdent !== watch.airportIdent;
	if (isWatchBehind) return { ...phone, lastAlertAt };

	const areBothDelayed = phone.delayedAlert !== null && watch.delayedAlert !== null;
	const latest = areBothDelayed || phone.changedAt >= watch.changedAt ? phone : watch;
	return {
		...latest,
		airportIdent: watch.airportIdent,
		lastAlertAt,
		lastObservedAt: getLaterTime(phone.lastObservedAt, watch.lastObservedAt),
	};
}

/**
 * Merges the other device's state into that of `device`. The later change wins, the hourly limit
 * spans both devices, and of two delayed alerts the phone's is kept.
 */
export function mergeAlertStates(
	local: AlertState,
	remote: AlertState,
	{ now, device }: { now: Timestamp; device: AlertDevice },
): AlertUpdate {
	const own = settleAlertState(local, now, device);
	// A remote copy of this device's delayed alert is an echo: only `local` knows its outcome.
	const isEcho = remote.delayedAlert?.device === device;
	const other = isEcho ? own : settleAlertState(remote, now, device);
	const state = device === "phone" ? combineStates(own, other) : combineStates(other, own);
	const keepsOwnAlert = state.delayedAlert?.device === device;
	return { state, commands: keepsOwnAlert ? [] : getCancelCommands(own, device) };
}
