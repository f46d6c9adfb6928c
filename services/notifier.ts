import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import * as v from "valibot";
import {
	NOTIFICATION_CHANNELS,
	type NotificationChannel,
	type NotificationContent,
	type ScheduledNotification,
} from "@/aviation/notification";
import type { Unsubscribe } from "@/utils/async";
import { SECOND_MS, type Timestamp } from "@/utils/time";
import {
	createAndroidChannels,
	hasAndroidChannels,
	listDisabledChannelIds,
} from "./notificationChannels";

export type NotificationPermission = "granted" | "denied" | "undetermined";

export interface Notifier {
	/**
	 * Replaces a pending notification with the same id. A `deliverAt` that has passed delivers now.
	 * Rejects when the user has disabled `content.channel`.
	 */
	schedule(id: string, deliverAt: Timestamp, content: NotificationContent): Promise<void>;
	/** Removes a pending notification. */
	cancel(id: string): Promise<void>;
	/** Removes a delivered notification from the notification center. */
	withdraw(id: string): Promise<void>;
	/** Omits notifications on a disabled channel, which will not be delivered. */
	listPending(): Promise<ScheduledNotification[]>;
	permission(): Promise<NotificationPermission>;
	requestPermission(): Promise<NotificationPermission>;
	/** Also reports the tap that launched the app. */
	subscribeToTaps(onTap: (channel: NotificationChannel) => void): Unsubscribe;
}

/** iOS truncates a date trigger to whole seconds and rejects one that is not in the future. */
const MIN_TRIGGER_DELAY_MS = 2 * SECOND_MS;

// iOS reports a pending date trigger as a relative interval, so `deliverAt` is stored in the payload.
const payloadSchema = v.object({
	channel: v.picklist(NOTIFICATION_CHANNELS),
	deliverAt: v.number(),
});

async function submitRequest({ id, deliverAt, content }: ScheduledNotification): Promise<void> {
	const { channel, title, body } = content;
	const isDue = deliverAt - Date.now() < MIN_TRIGGER_DELAY_MS;
	// On Android, an immediate notification leaves a pending one with the same id in place.
	if (isDue) await Notifications.cancelScheduledNotificationAsync(id);
	await Notifications.scheduleNotificationAsync({
		identifier: id,
		content: { title, body, sound: true, data: { channel, deliverAt } },
		trigger: isDue
			? { channelId: channel }
			: {
					channelId: channel,
					type: Notifications.SchedulableTriggerInputTypes.DATE,
					date: deliverAt,
				},
	});
}

async function listRequests(): Promise<ScheduledNotification[]> {
	const requests = await Notifications.getAllScheduledNotificationsAsync();
	return requests.flatMap(({ identifier, content: { title, body, data } }) => {
		if (!v.is(payloadSchema, data)) return [];
		const content = { channel: data.channel, title: title ?? "", body: body ?? "" };
		return { id: identifier, deliverAt: data.deliverAt, content };
	});
}

/** A force stop cancels Android's alarms, while expo-notifications still lists their requests. */
async function restoreAndroidAlarms(): Promise<void> {
	if (Platform.OS !== "android") return;
	for (const request of await listRequests()) {
		if (request.deliverAt > Date.now()) await submitRequest(request);
	}
}

async function getPermission(): Promise<NotificationPermission> {
	const { status, canAskAgain } = await Notifications.getPermissionsAsync();
	if (status === "granted") return "granted";
	// Android 13 gives the same response before the first prompt and after a revocation in
	// settings. Channels exist only once the app has prompted or scheduled.
	return canAskAgain && !(await hasAndroidChannels()) ? "undetermined" : "denied";
}

async function requestPermission(): Promise<NotificationPermission> {
	// Android 13 shows no prompt until a channel exists.
	await createAndroidChannels();
	await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
	return getPermission();
}

function subscribeToTaps(onTap: (channel: NotificationChannel) => void): Unsubscribe {
	const handleResponse = (response: Notifications.NotificationResponse | null) => {
		const payload = response?.notification.request.content.data;
		if (!v.is(payloadSchema, payload)) return;
		Notifications.clearLastNotificationResponse();
		onTap(payload.channel);
	};
	const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
	handleResponse(Notifications.getLastNotificationResponse());
	return () => subscription.remove();
}

export function createNativeNotifier(): Notifier {
	Notifications.setNotificationHandler({
		handleNotification: async () => ({
			shouldShowBanner: true,
			shouldShowList: true,
			shouldPlaySound: true,
			shouldSetBadge: false,
		}),
	});

	let alarmRestoration: Promise<void> | null = null;
	/** Precedes every change, so that the restoration cannot undo one. A failure is not cached. */
	const restoreAlarmsOnce = () =>
		(alarmRestoration ??= restoreAndroidAlarms().catch((error: unknown) => {
			alarmRestoration = null;
			throw error;
		}));

	return {
		async schedule(id, deliverAt, content) {
			await restoreAlarmsOnce();
			await createAndroidChannels();
			if ((await listDisabledChannelIds()).includes(content.channel))
				throw new Error(`Notification channel "${content.channel}" is disabled`);
			await submitRequest({ id, deliverAt, content });
		},
		async cancel(id) {
			await restoreAlarmsOnce();
			await Notifications.cancelScheduledNotificationAsync(id);
		},
		withdraw: (id) => Notifications.dismissNotificationAsync(id),
		async listPending() {
			await restoreAlarmsOnce();
			const disabledChannelIds = await listDisabledChannelIds();
			return (await listRequests()).filter(
				({ content }) => !disabledChannelIds.includes(content.channel),
			);
		},
		permission: getPermission,
		requestPermission,
		subscribeToTaps,
	};
}
