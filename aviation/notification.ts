import type { Timestamp } from "@/utils/time";

export const NOTIFICATION_CHANNELS = ["minimums", "briefing", "currency"] as const;

/** Selects the Android channel and the screen that a tap opens. */
export type NotificationChannel = (typeof NOTIFICATION_CHANNELS)[number];

export interface NotificationContent {
	channel: NotificationChannel;
	title: string;
	body: string;
}

export interface ScheduledNotification {
	/** Stable: scheduling the same id again replaces the pending notification. */
	id: string;
	deliverAt: Timestamp;
	content: NotificationContent;
}
