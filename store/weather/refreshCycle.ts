import { MINUTE_MS } from "@/utils/time";
import type { AppThunk } from "../types";
import { refreshCycleStarted } from "./refreshSlice";

export function startRefreshCycle(): AppThunk {
	return (dispatch, _getState, { services }) => {
		dispatch(refreshCycleStarted(services.clock.getTime()));
	};
}

export function startRefreshCycleIfDue(): AppThunk {
	return (dispatch, getState) => {
		const { device, refresh, settings } = getState();
		// The absolute value also covers a clock that was set back.
		const elapsedMs = Math.abs(device.now - refresh.cycleStartedAt);
		if (elapsedMs >= settings.refreshIntervalMin * MINUTE_MS) dispatch(startRefreshCycle());
	};
}
