import type { AirportStatus } from "@/aviation/airportStatus";
import type { DisplayOptions } from "@/utils/displayOptions";
import { HOUR_MS, type Timestamp } from "@/utils/time";
import {
	CLEARED_NOTIFICATION_ID,
	EXCEEDED_NOTIFICATION_ID,
	getCancelCommands,
	recordAlertDelivery,
	settleAlertState,
	type AlertCommand,
	type AlertDevice,
	type AlertState,
	type AlertUpdate,
} from "./alertState";
import { createAlertContent } from "./alertText";

const MIN_ALERT_INTERVAL_MS = HOUR_MS;

export interface AlertInput {
	/** The primary airport's status at `now`. */
	status: AirportStatus;
	now: Timestamp;
	options: DisplayOptions;
	/** The device that runs the commands. */
	device: AlertDevice;
	/** Set by the watch, which then leaves a delayed alert of the phone's to the phone. */
	isPhoneReachable?: boolean;
}

function handleExceeded(state: AlertState, input: AlertInput): AlertUpdate {
	const { status, now, options, device, isPhoneReachable } = input;
	const isLeftToPhone =
		device === "watch" && isPhoneReachable && state.delayedAlert?.device === "phone";
	if (state.lastTold === "exceeded" || isLeftToPhone) return { state, commands: [] };

	const deliverAt = Math.max(now, (state.lastAlertAt ?? -Infinity) + MIN_ALERT_INTERVAL_MS);
	const alert = {
		id: EXCEEDED_NOTIFICATION_ID,
		content: createAlertContent(status, deliverAt, options),
	};
	const withdrawal: AlertCommand = { type: "withdraw", id: CLEARED_NOTIFICATION_ID };
	if (deliverAt === now) {
		return {
			state: recordAlertDelivery(state, now),
			commands: [withdrawal, { type: "notify", ...alert }],
		};
	}
	// Scheduling again replaces the pending alert's text with the latest observation.
	return {
		state: {
			...state,
			delayedAlert: { deliverAt, device },
			changedAt: state.delayedAlert ? state.changedAt : now,
		},
		commands: [withdrawal, { type: "schedule", deliverAt, ...alert }],
	};
}

function handleWithin(
	state: AlertState,
	{ status, now, options, device }: AlertInput,
): AlertUpdate {
	if (state.lastTold === "within" && state.delayedAlert === null) return { state, commands: [] };
	const commands = getCancelCommands(state, device);
	if (state.isClearingDue) {
		const content = createAlertContent(status, now, options);
		commands.push({ type: "notify", id: CLEARED_NOTIFICATION_ID, content });
	}
	return {
		state: {
			...state,
			lastTold: "within",
			isClearingDue: false,
			delayedAlert: null,
			changedAt: now,
		},
		commands,
	};
}

/**
 * Call after the minimums, the primary airport or the alerts switch change. Sends nothing: the
 * status on screen becomes what the pilot was last told, and a delayed alert is cancelled.
 */
export function resetAlerts(
	previous: AlertState,
	{ status, now, device }: Pick<AlertInput, "now" | "device"> & { status: AirportStatus | null },
): AlertUpdate {
	const state = settleAlertState(previous, now, device);
	const airportIdent = status?.airport.ident ?? null;
	const isExceeded = status?.minimumsCheck.state === "exceeded";
	return {
		state: {
			airportIdent,
			lastTold: isExceeded ? "exceeded" : "within",
			isClearingDue: state.isClearingDue && isExceeded && state.airportIdent === airportIdent,
			lastAlertAt: state.lastAlertAt,
			delayedAlert: null,
			lastObservedAt: status?.metar?.observedAt ?? null,
			changedAt: now,
		},
		commands: getCancelCommands(state, device),
	};
}

/** Call after every refresh while alerts are on. Repeating a call delivers nothing more. */
export function reduceAlerts(previous: AlertState, input: AlertInput): AlertUpdate {
	const { airport, metar, minimumsCheck } = input.status;
	if ((previous.airportIdent ?? airport.ident) !== airport.ident)
		return resetAlerts(previous, input);

	const settled = settleAlertState(previous, input.now, input.device);
	const isSuperseded = metar === null || metar.observedAt < (settled.lastObservedAt ?? -Infinity);
	if (isSuperseded || minimumsCheck.state === "unknown") return { state: settled, commands: [] };

	const state = { ...settled, airportIdent: airport.ident, lastObservedAt: metar.observedAt };
	return minimumsCheck.state === "exceeded"
		? handleExceeded(state, input)
		: handleWithin(state, input);
}
