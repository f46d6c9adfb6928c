import type { Unsubscribe } from "@/utils/async";
import type { AppThunk } from "../types";
import { startRefreshCycle, startRefreshCycleIfDue } from "../weather/refreshCycle";
import { deviceChanged } from "./deviceSlice";

function readClock(): AppThunk {
	return (dispatch, _getState, { services: { clock } }) => {
		dispatch(deviceChanged({ now: clock.getTime(), timeZoneId: clock.getTimeZoneId() }));
	};
}

/** Reads everything that can change while the app is not in the foreground. */
export function readDeviceState(): AppThunk<Promise<void>> {
	return async (dispatch, _getState, { services }) => {
		const { device, notifier, networkMonitor, backgroundScheduler } = services;
		dispatch(readClock());
		dispatch(
			deviceChanged({
				uses24HourClock: device.uses24HourClock(),
				regionCode: device.getRegionCode(),
			}),
		);
		// A failed query must not block launch. The fallbacks raise a warning and keep requests enabled.
		const [notificationPermission, isBackgroundRefreshAllowed, isOnline] = await Promise.all([
			notifier.permission().catch(() => "denied" as const),
			backgroundScheduler.scheduleRefresh().catch(() => false),
			networkMonitor.isOnline().catch(() => true),
		]);
		dispatch(deviceChanged({ notificationPermission, isBackgroundRefreshAllowed, isOnline }));
	};
}

export function subscribeToDevice(): AppThunk<Unsubscribe> {
	return (dispatch, getState, { services: { clock, appLifecycle, networkMonitor } }) => {
		const subscriptions = [
			clock.subscribeToTicks(() => {
				dispatch(readClock());
				if (appLifecycle.isForeground()) dispatch(startRefreshCycleIfDue());
			}),
			appLifecycle.subscribeToForeground(() => {
				void dispatch(readDeviceState());
				dispatch(startRefreshCycle());
			}),
			networkMonitor.subscribeToChanges((isOnline) => {
				const wasOnline = getState().device.isOnline;
				dispatch(deviceChanged({ isOnline }));
				if (isOnline && !wasOnline) dispatch(startRefreshCycle());
			}),
		];
		return () => subscriptions.forEach((unsubscribe) => unsubscribe());
	};
}
