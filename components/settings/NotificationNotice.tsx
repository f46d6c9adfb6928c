import type { NotificationChannel } from "@/aviation/notification";
import { useServices } from "@/contexts/ServicesContext";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { requestNotificationPermission } from "@/store/notifications/notifierThunks";
import { Notice } from "@/components/common/Notice";

interface NotificationNoticeProps {
	channel: NotificationChannel;
	/** Whether the pilot has set up anything that notifies on `channel`. */
	isInUse: boolean;
}

const CHANNEL_NOUNS: Record<NotificationChannel, string> = {
	minimums: "alerts",
	briefing: "briefings",
	currency: "reminders",
};

export function NotificationNotice({ channel, isInUse }: NotificationNoticeProps) {
	const dispatch = useAppDispatch();
	const { device } = useServices();
	const permission = useAppSelector((state) => state.device.notificationPermission);
	const hasFailed = useAppSelector((state) => state.device.failedChannels.includes(channel));
	const message = `Notifications are off, so ${CHANNEL_NOUNS[channel]} can't reach you.`;

	if (permission === "denied") {
		return (
			<Notice
				message={message}
				action={{ label: "Open Settings", onPress: () => void device.openSystemSettings() }}
			/>
		);
	}
	if (permission === "undetermined" && isInUse) {
		return (
			<Notice
				message={message}
				action={{ label: "Allow", onPress: () => void dispatch(requestNotificationPermission()) }}
			/>
		);
	}
	return hasFailed ? (
		<Notice
			message={`This phone didn't accept your latest ${CHANNEL_NOUNS[channel]}. Tiedown tries again at each refresh.`}
		/>
	) : null;
}
