import { getCancelCommands, INITIAL_ALERT_STATE } from "@/aviation/minimums/alertState";
import { NO_BACKOFF } from "@/aviation/weather/responseBackoff";
import { mergeStationWeather } from "@/aviation/weather/stationWeather";
import { mergePhoneAlerts } from "./alerts";
import { createCommandEffects, createReportEffect } from "./effects";
import { getLogCache } from "./logCache";
import type { Environment } from "./protocol";
import type { Transition, WatchState } from "./state";
import { decodeSnapshot } from "./sync/messages";

export function applySnapshot(
	state: WatchState | null,
	text: string,
	environment: Environment,
): Transition {
	const { now } = environment;
	const snapshot = decodeSnapshot(text);
	if (snapshot === null) return { state };
	if (state !== null && snapshot.version <= state.snapshotVersion) {
		// The report tells a phone whose clock was set back which version it has to exceed.
		return { state, effects: [createReportEffect(state, now)] };
	}
	const { configuration } = snapshot;
	const logCache = getLogCache(state, configuration.encodedLog, environment);
	if (logCache === null) return { state };

	const isSameStation =
		state?.configuration.primary?.airport.station === configuration.primary?.airport.station;
	const retained = isSameStation ? state : null;
	const nextState: WatchState = {
		snapshotVersion: snapshot.version,
		snapshotSentAt: snapshot.sentAt,
		syncedAt: now,
		configuration,
		logCache,
		weather: snapshot.weather
			? mergeStationWeather(retained?.weather, snapshot.weather, now)
			: retained?.weather,
		alertState: state?.alertState ?? INITIAL_ALERT_STATE,
		heldNotification: retained?.heldNotification ?? null,
		lastRequestAt: retained?.lastRequestAt ?? null,
		lastFailureAt: retained?.lastFailureAt ?? null,
		backoffs: state?.backoffs ?? { metar: NO_BACKOFF, taf: NO_BACKOFF },
	};
	if (configuration.areAlertsOn)
		return mergePhoneAlerts(nextState, snapshot.alertState, environment);

	const cancellations = createCommandEffects(getCancelCommands(nextState.alertState, "watch"), now);
	const mutedState = { ...nextState, alertState: snapshot.alertState };
	return { state: mutedState, effects: [...cancellations, createReportEffect(mutedState, now)] };
}
