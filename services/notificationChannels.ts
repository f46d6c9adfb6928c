import {
	AndroidImportance,
	getNotificationChannelsAsync,
	setNotificationChannelAsync,
	type NotificationChannelInput,
} from "expo-notifications";
import { Platform } from "react-native";
import { NOTIFICATION_CHANNELS, type NotificationChannel } from "@/aviation/notification";

const ANDROID_CHANNELS: Record<NotificationChannel, NotificationChannelInput> = {
	minimums: { name: "Minimums alerts", importance: AndroidImportance.HIGH },
	briefing: { name: "Morning briefing", importance: AndroidImportance.DEFAULT },
	currency: { name: "Currency reminders", importance: AndroidImportance.DEFAULT },
};

async function listAndroidChannels() {
	return Platform.OS === "android" ? getNotificationChannelsAsync() : [];
}

/** Idempotent: Android keeps the user's settings for an existing channel. */
export async function createAndroidChannels(): Promise<void> {
	if (Platform.OS !== "android") return;
	for (const channel of NOTIFICATION_CHANNELS) {
		await setNotificationChannelAsync(channel, ANDROID_CHANNELS[channel]);
	}
}

export async function hasAndroidChannels(): Promise<boolean> {
	return (await listAndroidChannels()).some(({ id }) => id in ANDROID_CHANNELS);
}

/** Android accepts a notification on a channel that the user disabled, and never shows it. */
export async function listDisabledChannelIds(): Promise<string[]> {
	return (await listAndroidChannels())
		.filter(({ importance }) => importance === AndroidImportance.NONE)
		.map(({ id }) => id);
}
