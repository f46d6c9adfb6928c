import { getTimeZone } from "@/utils/intlTimeZone";
import type { Timestamp } from "@/utils/time";
import { encodeLog } from "@/watch/core/sync/logCodec";
import type { Configuration, Snapshot } from "@/watch/core/sync/messages";
import { createTimeZoneTable } from "@/watch/core/sync/timeZoneTable";
import { createSelector } from "../createSelector";
import { selectToday } from "../device/deviceSlice";
import { selectFavorites, selectPrimaryAirport } from "../favorites/favoritesSlice";
import { selectDisplayOptions } from "../settings/displaySelectors";
import type { RootState } from "../types";
import { selectPrimaryWeather } from "../weather/statusSelectors";
import { selectNextVersion } from "./watchSlice";

const selectEncodedLog = createSelector([(state) => state.log.entries], encodeLog);

const selectPrimary = createSelector(
	[selectPrimaryAirport, selectToday],
	(airport, today) =>
		airport && {
			airport,
			timeZone: createTimeZoneTable(getTimeZone(airport.timeZoneId), Date.parse(today)),
		},
);

function buildConfiguration(state: RootState): Configuration {
	const { windUnit, pressureUnit, timeDisplay, uses24HourClock } = selectDisplayOptions(
		state,
		null,
	);
	return {
		display: { windUnit, pressureUnit, timeDisplay, uses24HourClock },
		refreshIntervalMin: state.settings.refreshIntervalMin,
		favoriteIdents: selectFavorites(state).map(({ ident }) => ident),
		primary: selectPrimary(state),
		minimums: state.minimums.limits,
		areAlertsOn: state.minimums.areAlertsOn,
		encodedLog: selectEncodedLog(state),
		ifrAnswer: state.log.ifrAnswer,
		hiddenCurrencyKeys: state.log.hiddenKeys,
	};
}

export function buildSnapshot(state: RootState, now: Timestamp): Snapshot {
	return {
		version: selectNextVersion(state, now),
		sentAt: now,
		configuration: buildConfiguration(state),
		weather: selectPrimaryWeather(state) ?? null,
		alertState: state.notifications.alerts,
	};
}

/** The values whose change calls for a new snapshot. Runs on every action, so it encodes nothing. */
export function selectSnapshotInputs(state: RootState): unknown[] {
	const { lastTold, delayedAlert } = state.notifications.alerts;
	return [
		state.settings,
		state.device.regionCode,
		state.device.uses24HourClock,
		state.favorites,
		state.minimums,
		state.log,
		selectPrimaryWeather(state),
		// Not the whole alert state: every report from the watch replaces it, and every snapshot
		// causes a report.
		lastTold,
		delayedAlert?.device,
	];
}
