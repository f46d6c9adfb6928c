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

	const openSettings = { label: "Open Settings", onPress: () => void device.openSystemSettings() };

	if (permission === "denied") {
		return <Notice message={message} action={openSettings} />;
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
			message={`This phone didn't accept your latest ${CHANNEL_NOUNS[channel]}. Check that they are allowed in its settings.`}
			action={openSettings}
		/>
	) : null;
}
