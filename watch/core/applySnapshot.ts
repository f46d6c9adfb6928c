import { mergeAlertStates } from "@/aviation/minimums/alertMerge";
import {
	getCancelCommands,
	INITIAL_ALERT_STATE,
	type AlertState,
	type AlertUpdate,
} from "@/aviation/minimums/alertState";
import { NO_BACKOFF } from "@/aviation/weather/responseBackoff";
import { mergeStationWeather } from "@/aviation/weather/stationWeather";
import type { Timestamp } from "@/utils/time";
import { createEffects } from "./effects";
import { getLogCache } from "./logCache";
import type { Environment } from "./protocol";
import type { Transition, WatchState } from "./state";
import { decodeSnapshot, type Snapshot } from "./sync/messages";

function updateAlertState(
	local: AlertState,
	{ configuration, alertState }: Snapshot,
	now: Timestamp,
): AlertUpdate {
	return configuration.areAlertsOn
		? mergeAlertStates(local, alertState, { now, device: "watch" })
		: { state: alertState, commands: getCancelCommands(local, "watch") };
}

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
		return { state, effects: createEffects(state, [], now) };
	}
	const { configuration } = snapshot;
	const logCache = getLogCache(state, configuration.encodedLog, environment);
	if (logCache === null) return { state };

	const isSameStation =
		state?.configuration.primary?.airport.station === configuration.primary?.airport.station;
	const retained = isSameStation ? state : null;
	const alerts = updateAlertState(state?.alertState ?? INITIAL_ALERT_STATE, snapshot, now);
	const nextState: WatchState = {
		snapshotVersion: snapshot.version,
		snapshotSentAt: snapshot.sentAt,
		syncedAt: now,
		configuration,
		logCache,
		weather: snapshot.weather
			? mergeStationWeather(retained?.weather, snapshot.weather, now)
			: retained?.weather,
		alertState: alerts.state,
		lastRequestAt: retained?.lastRequestAt ?? null,
		lastFailureAt: retained?.lastFailureAt ?? null,
		backoffs: state?.backoffs ?? { metar: NO_BACKOFF, taf: NO_BACKOFF },
	};
	return { state: nextState, effects: createEffects(nextState, alerts.commands, now) };
}
