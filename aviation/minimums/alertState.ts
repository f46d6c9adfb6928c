import * as v from "valibot";
import type { NotificationContent, ScheduledNotification } from "@/aviation/notification";
import { isInFuture } from "@/aviation/weather/freshness";
import type { Timestamp } from "@/utils/time";

export const EXCEEDED_NOTIFICATION_ID = "minimums-exceeded";
export const CLEARED_NOTIFICATION_ID = "minimums-cleared";

const deviceSchema = v.picklist(["phone", "watch"]);

export const alertStateSchema = v.object({
	airportIdent: v.nullable(v.string()),
	lastTold: v.picklist(["within", "exceeded"]),
	/** True from the delivery of an alert until its clearing notice. */
	isClearingDue: v.boolean(),
	lastAlertAt: v.nullable(v.number()),
	/** An alert that `device` has scheduled for the end of the hourly limit. */
	delayedAlert: v.nullable(v.object({ deliverAt: v.number(), device: deviceSchema })),
	/** The time of the newest observation checked. Older ones are ignored. */
	lastObservedAt: v.nullable(v.number()),
	/** When `lastTold` or `delayedAlert` last changed. Orders the phone's and the watch's states. */
	changedAt: v.number(),
});

export type AlertDevice = v.InferOutput<typeof deviceSchema>;
export type AlertState = v.InferOutput<typeof alertStateSchema>;

/** "cancel" removes a pending notification; "withdraw" removes a delivered one. */
export type AlertCommand =
	| { type: "notify"; id: string; content: NotificationContent }
	| ({ type: "schedule" } & ScheduledNotification)
	| { type: "cancel"; id: string }
	| { type: "withdraw"; id: string };

/** The caller stores `state`, then runs `commands` in order. */
export interface AlertUpdate {
	state: AlertState;
	commands: AlertCommand[];
}

export const INITIAL_ALERT_STATE: AlertState = {
	airportIdent: null,
	lastTold: "within",
	isClearingDue: false,
	lastAlertAt: null,
	delayedAlert: null,
	lastObservedAt: null,
	changedAt: 0,
};

export function recordAlertDelivery(state: AlertState, deliveredAt: Timestamp): AlertState {
	return {
		...state,
		lastTold: "exceeded",
		isClearingDue: true,
		lastAlertAt: deliveredAt,
		delayedAlert: null,
		changedAt: deliveredAt,
	};
}

export function getCancelCommands(
	{ delayedAlert }: AlertState,
	device: AlertDevice,
): AlertCommand[] {
	return delayedAlert?.device === device ? [{ type: "cancel", id: EXCEEDED_NOTIFICATION_ID }] : [];
}

/** Accounts for a delayed alert that the system has delivered, and for a clock set back. */
export function settleAlertState(
	state: AlertState,
	now: Timestamp,
	device: AlertDevice,
): AlertState {
	const { delayedAlert, lastAlertAt, lastObservedAt, changedAt } = state;
	if (delayedAlert && delayedAlert.deliverAt <= now) {
		const delivered = recordAlertDelivery(state, delayedAlert.deliverAt);
		// The other device may have cancelled its alert, so this assumption must not win a merge.
		return delayedAlert.device === device ? delivered : { ...delivered, changedAt };
	}
	const clampToClock = (time: Timestamp) => (isInFuture(time, now) ? now : time);
	return {
		...state,
		lastAlertAt: lastAlertAt === null ? null : clampToClock(lastAlertAt),
		lastObservedAt:
			lastObservedAt !== null && isInFuture(lastObservedAt, now) ? null : lastObservedAt,
		changedAt: clampToClock(changedAt),
	};
}
