import { shallowEqual } from "react-redux";
import type { NotificationChannel, ScheduledNotification } from "@/aviation/notification";
import type { Notifier } from "@/services/notifier";
import { HOUR_MS } from "@/utils/time";
import { deviceChanged } from "../device/deviceSlice";
import type { AppThunk, RootState } from "../types";

/** Android may deliver an inexact alarm this late. */
const MAX_DELIVERY_DELAY_MS = HOUR_MS;

export const selectCanNotify = (state: RootState) =>
	state.device.notificationPermission === "granted";

export function requestNotificationPermission(): AppThunk<Promise<void>> {
	return async (dispatch, getState, { services }) => {
		if (getState().device.notificationPermission !== "undetermined") return;
		dispatch(
			deviceChanged({ notificationPermission: await services.notifier.requestPermission() }),
		);
	};
}

/** Runs `operation` and records whether it failed, for the banner. Resolves to true on success. */
export function callNotifier(
	channel: NotificationChannel,
	operation: (notifier: Notifier) => Promise<void>,
): AppThunk<Promise<boolean>> {
	return async (dispatch, getState, { services }) => {
		const hasSucceeded = await operation(services.notifier).then(
			() => true,
			() => false,
		);
		const otherChannels = getState().device.failedChannels.filter(
			(failedChannel) => failedChannel !== channel,
		);
		dispatch(
			deviceChanged({ failedChannels: hasSucceeded ? otherChannels : [...otherChannels, channel] }),
		);
		return hasSucceeded;
	};
}

function includesNotification(
	notifications: readonly ScheduledNotification[],
	{ id, deliverAt, content }: ScheduledNotification,
): boolean {
	return notifications.some(
		(other) =>
			other.id === id && other.deliverAt === deliverAt && shallowEqual(other.content, content),
	);
}

/** Makes the system's pending notifications on `channel` equal to `planned`. */
export function reconcileNotifications(
	channel: NotificationChannel,
	planned: readonly ScheduledNotification[],
): AppThunk<Promise<boolean>> {
	return (dispatch, getState, { services: { clock } }) =>
		dispatch(
			callNotifier(channel, async (notifier) => {
				const pending = (await notifier.listPending()).filter(
					({ content }) => content.channel === channel,
				);
				for (const notification of pending) {
					const overdueMs = clock.getTime() - notification.deliverAt;
					const isAwaitingDelivery = overdueMs >= 0 && overdueMs < MAX_DELIVERY_DELAY_MS;
					if (!isAwaitingDelivery && !includesNotification(planned, notification))
						await notifier.cancel(notification.id);
				}
				if (!selectCanNotify(getState())) return;
				for (const notification of planned) {
					const { id, deliverAt, content } = notification;
					if (!includesNotification(pending, notification))
						await notifier.schedule(id, deliverAt, content);
				}
			}),
		);
}
