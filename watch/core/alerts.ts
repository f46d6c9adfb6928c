import { mergeAlertStates } from "@/aviation/minimums/alertMerge";
import { reduceAlerts } from "@/aviation/minimums/alerts";
import type { AlertState } from "@/aviation/minimums/alertState";
import { createCommandEffects, createReportEffect, encodeReport } from "./effects";
import {
	createHeldNotification,
	HOLD_DURATION_MS,
	isDuplicate,
	isPending,
} from "./heldNotification";
import type { Environment } from "./protocol";
import { getDisplayOptions, getPrimaryStatus, type Transition, type WatchState } from "./state";
import { decodePhoneReply } from "./sync/messages";

/** Checks the stored weather against the minimums. Repeating a call delivers nothing more. */
export function checkAlerts(previous: WatchState, environment: Environment): Transition {
	const { now, device } = environment;
	const { isPhoneReachable, canNotify } = device;
	const status = getPrimaryStatus(previous, now);
	// An alert that the watch cannot show must not count as told, or the phone would stay silent.
	if (status === null || !previous.configuration.areAlertsOn || !canNotify)
		return { state: previous };

	const { state: alertState, commands } = reduceAlerts(previous.alertState, {
		status,
		now,
		options: getDisplayOptions(previous, environment),
		device: "watch",
		isPhoneReachable,
	});
	const state = { ...previous, alertState };
	const notification = commands.find(({ type }) => type === "notify");
	if (notification) {
		state.heldNotification = isPhoneReachable
			? createHeldNotification(notification.id, status, previous.alertState, now)
			: null;
	}
	const notifyAt = isPhoneReachable ? now + HOLD_DURATION_MS : now;
	// A new observation can be a crossing only by the phone's record of what the pilot was last told.
	const isNewObservation = alertState.lastObservedAt !== previous.alertState.lastObservedAt;
	const needsReply = isPhoneReachable && (isNewObservation || commands.length > 0);
	return {
		state,
		effects: [...createCommandEffects(commands, notifyAt), createReportEffect(state, now)],
		liveMessage: needsReply ? encodeReport(state, now) : undefined,
	};
}

export function mergePhoneAlerts(
	previous: WatchState,
	phoneState: AlertState,
	environment: Environment,
): Transition {
	const { now } = environment;
	const { heldNotification: held } = previous;
	const { state: alertState, commands } = mergeAlertStates(previous.alertState, phoneState, {
		now,
		device: "watch",
	});
	if (held && isPending(held, now) && isDuplicate(held, phoneState, now)) {
		commands.push({ type: "cancel", id: held.id });
	}
	const state = { ...previous, alertState };
	// Either device may have checked the latest weather against an outdated alert state.
	const check: Transition = alertState.delayedAlert ? { state } : checkAlerts(state, environment);
	const { effects = [createReportEffect(state, now)] } = check;
	return { ...check, effects: [...createCommandEffects(commands, now), ...effects] };
}

export function applyPhoneReply(
	state: WatchState,
	text: string,
	environment: Environment,
): Transition {
	const reply = decodePhoneReply(text);
	const { primary, minimums } = state.configuration;
	// Checking the phone's alert against outdated minimums could give a false clearing notice.
	const hasSameSettings =
		reply !== null &&
		reply.alertState.airportIdent === primary?.airport.ident &&
		JSON.stringify(reply.minimums) === JSON.stringify(minimums);
	return hasSameSettings ? mergePhoneAlerts(state, reply.alertState, environment) : { state };
}
