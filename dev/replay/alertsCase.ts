import * as v from "valibot";
import { getAirportStatus } from "@/aviation/airportStatus";
import { reduceAlerts } from "@/aviation/minimums/alerts";
import {
	CLEARED_NOTIFICATION_ID,
	INITIAL_ALERT_STATE,
	type AlertCommand,
} from "@/aviation/minimums/alertState";
import { decodeMetarReply } from "@/aviation/weather/replies";
import { mergeMetars } from "@/aviation/weather/stationWeather";
import type { StationWeather } from "@/aviation/weather/types";
import type { DisplayOptions } from "@/utils/displayOptions";
import { UTC_TIME_ZONE, type Timestamp } from "@/utils/time";
import { formatCaseTime, type ReplayCase } from "./caseFile";
import { deriveGivenAirport, resolveGivenAirport } from "./givenAirport";
import { givenTimeSchema, sharedGivenEntries } from "./weatherGiven";

const givenSchema = v.object({ ...sharedGivenEntries, until: givenTimeSchema });

const DISPLAY_OPTIONS: DisplayOptions = {
	windUnit: "kt",
	pressureUnit: "inHg",
	timeDisplay: "zulu",
	uses24HourClock: true,
	airportTimeZone: UTC_TIME_ZONE,
	deviceTimeZone: UTC_TIME_ZONE,
};

interface Delivery {
	id: string;
	deliverAt: Timestamp;
}

/** Acts as the system does: a delivery after `now` is pending and can be replaced or cancelled. */
function applyCommand(deliveries: Delivery[], command: AlertCommand, now: Timestamp): Delivery[] {
	if (command.type === "withdraw") return deliveries;
	const kept = deliveries.filter(({ id, deliverAt }) => id !== command.id || deliverAt <= now);
	if (command.type === "cancel") return kept;
	return [
		...kept,
		{ id: command.id, deliverAt: command.type === "schedule" ? command.deliverAt : now },
	];
}

export async function runAlertsCase(replayCase: Pick<ReplayCase, "given">) {
	const { airport: givenAirport, metars, minimums, until } = v.parse(givenSchema, replayCase.given);
	const airport = await resolveGivenAirport(givenAirport ?? deriveGivenAirport(metars), until);
	const station = airport.station ?? airport.ident;
	const { reports } = decodeMetarReply(JSON.stringify(metars), { stations: [station], now: until });

	let weather: StationWeather | undefined;
	let state = INITIAL_ALERT_STATE;
	let deliveries: Delivery[] = [];
	for (const metar of reports.sort((first, second) => first.observedAt - second.observedAt)) {
		const now = metar.observedAt;
		weather = mergeMetars(weather, station, [metar], now);
		const status = getAirportStatus({ airport, weather, minimums, now });
		const update = reduceAlerts(state, { status, now, options: DISPLAY_OPTIONS, device: "phone" });
		state = update.state;
		for (const command of update.commands) deliveries = applyCommand(deliveries, command, now);
	}
	return {
		delivered: deliveries
			.filter(({ deliverAt }) => deliverAt <= until)
			.map(({ id, deliverAt }) => ({
				at: formatCaseTime(deliverAt),
				type: id === CLEARED_NOTIFICATION_ID ? "cleared" : "exceeded",
			})),
	};
}
