import { planReminders } from "@/aviation/currency/reminders";
import { selectDeviceTimeZone } from "../device/deviceSlice";
import { yieldToEventLoop } from "@/utils/async";
import type { StoreListener } from "../listeners";
import { selectLogSummary } from "../log/currencySelectors";
import { selectHasUnreadableData } from "../persistence/storageSlice";
import { reconcileNotifications, selectCanNotify } from "./notifierThunks";

export const reminderListener: StoreListener = {
	selectInputs: (state) => [
		state.log,
		state.device.timeZoneId,
		state.refresh.cycleCount,
		selectCanNotify(state),
	],
	async effect(dispatch, getState, { services }) {
		// Planning is too long to share a task with the tap that caused it.
		await yieldToEventLoop();
		const state = getState();
		if (selectHasUnreadableData(state)) return;
		const planned = planReminders({
			summary: selectLogSummary(state),
			ifrAnswer: state.log.ifrAnswer,
			hiddenKeys: state.log.hiddenKeys,
			now: services.clock.getTime(),
			timeZone: selectDeviceTimeZone(state),
		});
		await dispatch(reconcileNotifications("currency", planned));
	},
};
