import { mergeAlertStates } from "@/aviation/minimums/alertMerge";
import { findMaxBy } from "@/aviation/weather/ranking";
import type { AppleWatchLink, WatchLinkState } from "@/services/watchLink";
import { coalesceCalls, yieldToEventLoop, type Unsubscribe } from "@/utils/async";
import {
	decodeWatchReport,
	encodeMessage,
	encodePhoneReply,
	type WatchReport,
} from "@/watch/core/sync/messages";
import type { StoreListener } from "../listeners";
import { applyAlertUpdate } from "../notifications/alertListener";
import type { AppThunk } from "../types";
import { buildSnapshot, selectSnapshotInputs } from "./snapshot";
import {
	linkChanged,
	selectCanSync,
	sendFailed,
	snapshotSent,
	syncRequested,
	type WatchAvailability,
} from "./watchSlice";

const snapshotListener: StoreListener = {
	selectInputs: (state) => [
		selectCanSync(state),
		state.watch.syncRequestCount,
		...selectSnapshotInputs(state),
	],
	async effect(dispatch, getState, { services: { watchLink, clock } }) {
		if (!watchLink.isSupported || !selectCanSync(getState())) return;
		// Lets the screen draw the change, and the alert listener record it, before encoding starts.
		await yieldToEventLoop();
		const snapshot = buildSnapshot(getState(), clock.getTime());
		const text = encodeMessage(snapshot);
		dispatch(snapshotSent(snapshot.version));
		await watchLink
			.sendMessage(text, encodePhoneReply(snapshot))
			.catch(() => dispatch(sendFailed()));
	},
};

export const watchListeners: StoreListener[] = [snapshotListener];

function getAvailability({ isPaired, isAppInstalled }: WatchLinkState): WatchAvailability {
	if (!isPaired) return "notPaired";
	return isAppInstalled ? "available" : "notInstalled";
}

function findLatestReport({ lastMessage, lastLiveMessage }: WatchLinkState): WatchReport | null {
	const reports = [lastMessage, lastLiveMessage].flatMap((text) => decodeWatchReport(text) ?? []);
	return findMaxBy(reports, ({ sentAt }) => sentAt) ?? null;
}

function readLinkState(watchLink: AppleWatchLink): AppThunk<Promise<void>> {
	return async (dispatch, getState, { services }) => {
		const linkState = await watchLink.readState();
		const availability = getAvailability(linkState);
		const report = availability === "available" ? findLatestReport(linkState) : null;
		if (report === null) {
			dispatch(linkChanged({ availability, lastReport: null }));
			return;
		}
		const { alertState, ...lastReport } = report;
		const isNewReport = report.sentAt !== getState().watch.lastReport?.sentAt;
		dispatch(linkChanged({ availability, lastReport }));
		if (!isNewReport) return;
		const now = services.clock.getTime();
		const update = mergeAlertStates(getState().notifications.alerts, alertState, {
			now,
			device: "phone",
		});
		await dispatch(applyAlertUpdate(update, now));
		// The watch cancels its own delayed alert only when a snapshot names the phone's.
		const areBothDelayed =
			alertState.delayedAlert?.device === "watch" && update.state.delayedAlert?.device === "phone";
		if (areBothDelayed) dispatch(syncRequested());
	};
}

/** Awaited before any listener starts, so that the phone knows of the watch's alerts first. */
export function connectToWatch(): AppThunk<Promise<Unsubscribe>> {
	return async (dispatch, _getState, { services: { watchLink } }) => {
		if (!watchLink.isSupported) {
			dispatch(linkChanged({ availability: "unsupported", lastReport: null }));
			return () => {};
		}
		const updateLinkState = coalesceCalls(() => dispatch(readLinkState(watchLink)));
		const unsubscribe = watchLink.subscribeToChanges(updateLinkState);
		await updateLinkState();
		return unsubscribe;
	};
}
