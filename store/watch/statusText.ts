import { formatAge } from "@/utils/timeText";
import { selectNow } from "../device/deviceSlice";
import type { RootState } from "../types";
import { selectWatchSyncStatus, type WatchSyncStatus } from "./watchSlice";

const STATUS_TEXTS: Record<WatchSyncStatus, string> = {
	unsupported: "Through notifications",
	notPaired: "Not paired",
	notInstalled: "Not installed",
	paused: "Paused",
	failed: "Couldn't send",
	waiting: "Waiting for watch",
	synced: "Synced",
};

/** Returns "12 min ago", or null before the first sync. */
export function selectLastSyncAge(state: RootState): string | null {
	const { lastReport } = state.watch;
	return lastReport && formatAge(lastReport.syncedAt, selectNow(state));
}

export function selectWatchStatusText(state: RootState): string {
	const status = selectWatchSyncStatus(state);
	const text = STATUS_TEXTS[status];
	return status === "synced" ? `${text} ${selectLastSyncAge(state)}` : text;
}
