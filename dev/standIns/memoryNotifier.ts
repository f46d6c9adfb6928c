import type { ScheduledNotification } from "@/aviation/notification";
import type { Observable } from "@/dev/observable";
import type { Notifier } from "@/services/notifier";
import type { Timestamp } from "@/utils/time";
import type { Environment } from "./environment";

export function createMemoryNotifier(
	{ getState, updateState, subscribe }: Observable<Environment>,
	getTime: () => Timestamp,
): Notifier {
	const isPending = (notification: ScheduledNotification) => notification.deliverAt > getTime();
	const listWithout = (id: string, state: "pending" | "delivered") =>
		getState().notifications.filter(
			(other) => other.id !== id || isPending(other) !== (state === "pending"),
		);

	return {
		async schedule(id, deliverAt, content) {
			updateState({ notifications: [...listWithout(id, "pending"), { id, deliverAt, content }] });
		},
		cancel: async (id) => updateState({ notifications: listWithout(id, "pending") }),
		withdraw: async (id) => updateState({ notifications: listWithout(id, "delivered") }),
		listPending: async () => getState().notifications.filter(isPending),
		permission: async () => getState().notificationPermission,
		async requestPermission() {
			if (getState().notificationPermission === "undetermined")
				updateState({ notificationPermission: "granted" });
			return getState().notificationPermission;
		},
		subscribeToTaps: (onTap) =>
			subscribe(({ tappedChannel }) => tappedChannel && onTap(tappedChannel)),
	};
}
