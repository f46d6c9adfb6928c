import type { AlertCommand } from "@/aviation/minimums/alertState";
import type { Timestamp } from "@/utils/time";
import type { CoreEffect } from "./protocol";
import type { WatchState } from "./state";
import { encodeMessage } from "./sync/messages";

/** A "notify" command is delivered at `notifyAt`. */
export function createCommandEffects(
	commands: readonly AlertCommand[],
	notifyAt: Timestamp,
): CoreEffect[] {
	return commands.flatMap((command): CoreEffect[] => {
		const { id } = command;
		const cancellation = { cancel: { notificationId: id } };
		if (command.type === "cancel") return [cancellation];
		// A held notification counts as delivered while it is still pending.
		if (command.type === "withdraw") return [cancellation, { withdraw: { notificationId: id } }];
		const deliverAt = command.type === "schedule" ? command.deliverAt : notifyAt;
		return [{ schedule: { notification: { id, deliverAt, content: command.content } } }];
	});
}

export function encodeReport(
	{ snapshotVersion, syncedAt, alertState }: WatchState,
	now: Timestamp,
): string {
	return encodeMessage({ snapshotVersion, syncedAt, alertState, sentAt: now });
}

export function createReportEffect(state: WatchState, now: Timestamp): CoreEffect {
	return { sendToPhone: { text: encodeReport(state, now) } };
}
