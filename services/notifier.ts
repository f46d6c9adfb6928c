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

export type NotificationPermission = "granted" | "denied" | "undetermined";

export interface Notifier {
	/** Replaces a pending notification with the same id. A `deliverAt` that has passed delivers now. */
	schedule(id: string, deliverAt: Timestamp, content: NotificationContent): Promise<void>;
	/** Removes a pending notification. */
	cancel(id: string): Promise<void>;
	/** Removes a delivered notification from the notification center. */
	withdraw(id: string): Promise<void>;
	listPending(): Promise<ScheduledNotification[]>;
	permission(): Promise<NotificationPermission>;
	requestPermission(): Promise<NotificationPermission>;
	/** Also reports the tap that launched the app. */
	subscribeToTaps(onTap: (channel: NotificationChannel) => void): Unsubscribe;
}

const { AndroidImportance, SchedulableTriggerInputTypes } = Notifications;

const ANDROID_CHANNELS: Record<NotificationChannel, Notifications.NotificationChannelInput> = {
	minimums: { name: "Minimums alerts", importance: AndroidImportance.HIGH },
	briefing: { name: "Morning briefing", importance: AndroidImportance.DEFAULT },
	currency: { name: "Currency reminders", importance: AndroidImportance.DEFAULT },
};

/** iOS converts a date trigger to an interval in whole seconds and rejects one that is not positive. */
const MIN_TRIGGER_DELAY_MS = 2 * SECOND_MS;

// iOS reports a pending date trigger as a relative interval, so `deliverAt` is stored in the payload.
const payloadSchema = v.object({
	channel: v.picklist(NOTIFICATION_CHANNELS),
	deliverAt: v.number(),
});

async function createAndroidChannels(): Promise<void> {
	if (Platform.OS !== "android") return;
	for (const channel of NOTIFICATION_CHANNELS) {
		await Notifications.setNotificationChannelAsync(channel, ANDROID_CHANNELS[channel]);
	}
}

function toPermission(
	response: Notifications.NotificationPermissionsStatus,
): NotificationPermission {
	if (response.status === "granted") return "granted";
	// Android 13 reports "denied" before the first prompt; only `canAskAgain` distinguishes the two.
	return response.canAskAgain ? "undetermined" : "denied";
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

	return {
		async schedule(id, deliverAt, { channel, title, body }) {
			await createAndroidChannels();
			const isDue = deliverAt - Date.now() < MIN_TRIGGER_DELAY_MS;
			if (isDue) await Notifications.cancelScheduledNotificationAsync(id);
			await Notifications.scheduleNotificationAsync({
				identifier: id,
				content: { title, body, sound: true, data: { channel, deliverAt } },
				trigger: isDue
					? { channelId: channel }
					: { type: SchedulableTriggerInputTypes.DATE, date: deliverAt, channelId: channel },
			});
		},
		cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
		withdraw: (id) => Notifications.dismissNotificationAsync(id),
		async listPending() {
			const requests = await Notifications.getAllScheduledNotificationsAsync();
			return requests.flatMap(({ identifier, content: { title, body, data } }) => {
				if (!v.is(payloadSchema, data)) return [];
				const content = { channel: data.channel, title: title ?? "", body: body ?? "" };
				return { id: identifier, deliverAt: data.deliverAt, content };
			});
		},
		permission: async () => toPermission(await Notifications.getPermissionsAsync()),
		async requestPermission() {
			// Android 13 shows no prompt until a channel exists.
			await createAndroidChannels();
			return toPermission(
				await Notifications.requestPermissionsAsync({
					ios: { allowAlert: true, allowSound: true },
				}),
			);
		},
		subscribeToTaps(onTap) {
			const handleResponse = (response: Notifications.NotificationResponse | null) => {
				const payload = response?.notification.request.content.data;
				if (!v.is(payloadSchema, payload)) return;
				Notifications.clearLastNotificationResponse();
				onTap(payload.channel);
			};
			handleResponse(Notifications.getLastNotificationResponse());
			const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
			return () => subscription.remove();
		},
	};
}
