import type { AlertCommand } from "@/aviation/minimums/alertState";
import type { Timestamp } from "@/utils/time";
import type { CoreEffect } from "./protocol";
import type { WatchState } from "./state";
import { encodeMessage } from "./sync/messages";

function toEffect(command: AlertCommand, now: Timestamp): CoreEffect {
	const { id } = command;
	if (command.type === "cancel") return { cancel: { notificationId: id } };
	if (command.type === "withdraw") return { withdraw: { notificationId: id } };
	const deliverAt = command.type === "schedule" ? command.deliverAt : now;
	return { schedule: { notification: { id, deliverAt, content: command.content } } };
}

/** Runs `commands`, then reports the snapshot version and the alert state to the phone. */
export function createEffects(
	{ snapshotVersion, syncedAt, alertState }: WatchState,
	commands: readonly AlertCommand[],
	now: Timestamp,
): CoreEffect[] {
	const text = encodeMessage({ snapshotVersion, syncedAt, alertState, sentAt: now });
	return [...commands.map((command) => toEffect(command, now)), { sendToPhone: { text } }];
}
