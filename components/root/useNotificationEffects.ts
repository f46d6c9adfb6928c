import { router, type Href } from "expo-router";
import { useEffect, useRef, useState } from "react";
import type { NotificationChannel } from "@/aviation/notification";
import { useServices } from "@/contexts/ServicesContext";
import { useAppSelector } from "@/store/hooks";
import { playAlertHaptic } from "@/utils/haptics";

const ROUTES_BY_CHANNEL: Record<NotificationChannel, Href> = {
	minimums: "/",
	briefing: "/",
	currency: "/currency",
};

function openChannelRoute(channel: NotificationChannel): void {
	if (router.canDismiss()) router.dismissTo(ROUTES_BY_CHANNEL[channel]);
	else router.navigate(ROUTES_BY_CHANNEL[channel]);
}

/**
 * Opens the screen of a tapped notification, and plays a haptic when an alert is delivered.
 * Returns the number of notifications tapped.
 */
export function useNotificationEffects(): number {
	const { notifier, appLifecycle } = useServices();
	const lastAlertAt = useAppSelector((state) => state.notifications.alerts.lastAlertAt);
	const previousAlertAt = useRef(lastAlertAt);
	const [tapCount, setTapCount] = useState(0);

	useEffect(
		() =>
			notifier.subscribeToTaps((channel) => {
				openChannelRoute(channel);
				setTapCount((count) => count + 1);
			}),
		[notifier],
	);

	useEffect(() => {
		if (lastAlertAt !== previousAlertAt.current && appLifecycle.isForeground()) playAlertHaptic();
		previousAlertAt.current = lastAlertAt;
	}, [lastAlertAt, appLifecycle]);

	return tapCount;
}
