import { planBriefings, recordBriefings } from "@/aviation/briefing/plan";
import type { ScheduledNotification } from "@/aviation/notification";
import type { Timestamp } from "@/utils/time";
import { selectPrimaryAirport } from "../favorites/favoritesSlice";
import { yieldToEventLoop } from "@/utils/async";
import type { StoreListener } from "../listeners";
import { selectHasUnreadableData } from "../persistence/storageSlice";
import { selectDisplayOptions } from "../settings/displaySelectors";
import type { RootState } from "../types";
import { selectPrimaryWeather } from "../weather/statusSelectors";
import { notificationsChanged } from "./notificationsSlice";
import { reconcileNotifications, selectCanNotify } from "./notifierThunks";

function selectPlannedBriefings(state: RootState, now: Timestamp): ScheduledNotification[] {
	const airport = selectPrimaryAirport(state);
	if (!airport) return [];
	return planBriefings({
		airport,
		now,
		weather: selectPrimaryWeather(state),
		minimums: state.minimums.limits,
		schedule: state.settings.briefing,
		tailNumber: state.settings.tailNumber,
		records: state.notifications.briefingRecords,
		options: selectDisplayOptions(state, airport),
	});
}

export const briefingListener: StoreListener = {
	selectInputs: (state) => [
		state.settings,
		state.minimums.limits,
		state.device.timeZoneId,
		state.refresh.cycleCount,
		selectPrimaryAirport(state),
		selectPrimaryWeather(state),
		selectCanNotify(state),
	],
	async effect(dispatch, getState, { services }) {
		// Planning is too long to share a task with the tap that caused it.
		await yieldToEventLoop();
		const state = getState();
		if (selectHasUnreadableData(state)) return;
		const now = services.clock.getTime();
		const planned = selectPlannedBriefings(state, now);
		dispatch(
			notificationsChanged({
				briefingRecords: recordBriefings(state.notifications.briefingRecords, planned, now),
			}),
		);
		await dispatch(reconcileNotifications("briefing", planned));
	},
};
