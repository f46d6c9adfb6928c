import { reduceAlerts, resetAlerts } from "@/aviation/minimums/alerts";
import type { AlertCommand, AlertUpdate } from "@/aviation/minimums/alertState";
import type { Notifier } from "@/services/notifier";
import type { Timestamp } from "@/utils/time";
import { selectPrimaryAirport } from "../favorites/favoritesSlice";
import type { StoreListener } from "../listeners";
import { selectDisplayOptions } from "../settings/displaySelectors";
import type { AppThunk, RootState } from "../types";
import { selectAirportStatus, selectPrimaryWeather } from "../weather/statusSelectors";
import { notificationsChanged } from "./notificationsSlice";
import { callNotifier, selectCanNotify } from "./notifierThunks";

function runCommand(notifier: Notifier, command: AlertCommand, now: Timestamp): Promise<void> {
	switch (command.type) {
		case "notify":
			return notifier.schedule(command.id, now, command.content);
		case "schedule":
			return notifier.schedule(command.id, command.deliverAt, command.content);
		case "cancel":
			return notifier.cancel(command.id);
		case "withdraw":
			return notifier.withdraw(command.id);
	}
}

/** Restores the previous state if a command fails, so that the next refresh retries the alert. */
export function applyAlertUpdate(
	{ state, commands }: AlertUpdate,
	now: Timestamp,
): AppThunk<Promise<void>> {
	return async (dispatch, getState) => {
		const previousState = getState().notifications.alerts;
		dispatch(notificationsChanged({ alerts: state }));
		const hasSucceeded = await dispatch(
			callNotifier("minimums", async (notifier) => {
				for (const command of commands) await runCommand(notifier, command, now);
			}),
		);
		if (!hasSucceeded) dispatch(notificationsChanged({ alerts: previousState }));
	};
}

function selectAlertSettingsKey({ favorites, minimums }: RootState): string {
	return JSON.stringify([favorites.primaryIdent, minimums]);
}

export const alertListener: StoreListener = {
	selectInputs: (state) => [
		state.favorites.primaryIdent,
		state.minimums,
		selectPrimaryWeather(state),
		selectCanNotify(state),
	],
	async effect(dispatch, getState, { services }) {
		const state = getState();
		const { alerts } = state.notifications;
		const now = services.clock.getTime();
		const airport = selectPrimaryAirport(state);
		const status = airport && selectAirportStatus(state, airport, now);
		const alertSettingsKey = selectAlertSettingsKey(state);

		if (alertSettingsKey !== state.notifications.alertSettingsKey) {
			dispatch(notificationsChanged({ alertSettingsKey }));
			await dispatch(applyAlertUpdate(resetAlerts(alerts, { status, now, device: "phone" }), now));
		} else if (status && state.minimums.areAlertsOn && selectCanNotify(state)) {
			const options = selectDisplayOptions(state, status.airport);
			await dispatch(
				applyAlertUpdate(reduceAlerts(alerts, { status, now, options, device: "phone" }), now),
			);
		}
	},
};
