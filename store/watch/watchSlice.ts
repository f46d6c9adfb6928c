import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import * as v from "valibot";
import { selectHasUnreadableData } from "../persistence/storageSlice";
import type { RootState } from "../types";

export const watchSchema = v.object({
	availability: v.optional(
		v.picklist(["unsupported", "notPaired", "notInstalled", "available"]),
		"notPaired",
	),
	/** The version of the last snapshot handed to the link. */
	sentVersion: v.optional(v.number(), 0),
	hasSendFailed: v.optional(v.boolean(), false),
	/** Each increment sends a snapshot, even when nothing else has changed. */
	syncRequestCount: v.optional(v.number(), 0),
	lastReport: v.nullish(
		v.object({ snapshotVersion: v.number(), syncedAt: v.number(), sentAt: v.number() }),
		null,
	),
});

type WatchSyncState = v.InferOutput<typeof watchSchema>;
export type WatchAvailability = WatchSyncState["availability"];
export type WatchSyncStatus =
	Exclude<WatchAvailability, "available"> | "paused" | "failed" | "waiting" | "synced";

function getWatchVersion({ lastReport }: Pick<WatchSyncState, "lastReport">): number {
	return lastReport?.snapshotVersion ?? 0;
}

export const watchSlice = createSlice({
	name: "watch",
	initialState: v.parse(watchSchema, {}),
	reducers: {
		linkChanged(
			state,
			{ payload }: PayloadAction<Pick<WatchSyncState, "availability" | "lastReport">>,
		) {
			const isWatchAhead = getWatchVersion(payload) > state.sentVersion;
			const isAnotherWatch = getWatchVersion(payload) < getWatchVersion(state);
			if (isWatchAhead || isAnotherWatch) state.syncRequestCount += 1;
			Object.assign(state, payload);
		},
		snapshotSent(state, { payload: version }: PayloadAction<number>) {
			state.sentVersion = version;
			state.hasSendFailed = false;
		},
		sendFailed(state) {
			state.hasSendFailed = true;
		},
		syncRequested(state) {
			state.syncRequestCount += 1;
		},
	},
});

export const { linkChanged, snapshotSent, sendFailed, syncRequested } = watchSlice.actions;

/** The clock orders versions across a reinstall; the two counters cover a clock set back. */
export function selectNextVersion({ watch }: RootState, now: number): number {
	return Math.max(now, watch.sentVersion + 1, getWatchVersion(watch) + 1);
}

export function selectCanSync(state: RootState): boolean {
	return state.watch.availability === "available" && !selectHasUnreadableData(state);
}

/** "synced" only once the watch has confirmed the latest snapshot. */
export function selectWatchSyncStatus(state: RootState): WatchSyncStatus {
	const { watch } = state;
	if (watch.availability !== "available") return watch.availability;
	if (selectHasUnreadableData(state)) return "paused";
	if (watch.hasSendFailed) return "failed";
	return watch.lastReport?.snapshotVersion === watch.sentVersion ? "synced" : "waiting";
}
