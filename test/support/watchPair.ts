import { getAirportStatus } from "@/aviation/airportStatus";
import { mergeAlertStates } from "@/aviation/minimums/alertMerge";
import { reduceAlerts } from "@/aviation/minimums/alerts";
import { decodeMetarReply } from "@/aviation/weather/replies";
import { mergeMetars } from "@/aviation/weather/stationWeather";
import { applyEvent } from "@/watch/core/applyEvent";
import { createCommandEffects } from "@/watch/core/effects";
import { getDisplayOptions } from "@/watch/core/state";
import { decodeWatchReport, encodeMessage, encodePhoneReply } from "@/watch/core/sync/messages";
import { getRequestIds } from "@/watch/core/weatherRequests";
import { createSnapshot } from "./watchFixtures";
import { createMetarRecord, NOW, STATION } from "./weatherFixtures";

/**
 * The watch's core and the phone's alert rules, on a link whose every delivery the test orders.
 * It builds no faces and has no store, so a property test can run thousands of steps.
 */
export function createWatchPair() {
	// The phone's state is its latest snapshot.
	let snapshot = createSnapshot();
	let watchState = null;
	const { primary, minimums } = snapshot.configuration;
	const records = [];
	const queues = { forWatch: [], forPhone: [] };
	const pair = { now: NOW, isReachable: true, losesLiveMessages: false, notifications: [] };

	const getEnvironment = () => ({
		now: pair.now,
		timeZone: primary.timeZone,
		device: { isPhoneReachable: pair.isReachable, canNotify: true },
	});

	function performEffect(device, { schedule, cancel, sendToPhone }) {
		if (sendToPhone) queues.forPhone = [sendToPhone.text];
		const id = cancel?.notificationId ?? schedule?.notification.id;
		pair.notifications = pair.notifications.filter(
			(other) => other.device !== device || other.id !== id || other.deliverAt <= pair.now,
		);
		if (schedule)
			pair.notifications.push({ device, id, deliverAt: schedule.notification.deliverAt });
		pair.notifications.sort((first, second) => first.deliverAt - second.deliverAt);
	}

	function updatePhone({ state: alertState, commands }, weather = snapshot.weather) {
		for (const effect of createCommandEffects(commands, pair.now)) performEffect("phone", effect);
		snapshot = { ...snapshot, version: snapshot.version + 1, alertState, weather };
		queues.forWatch = [encodeMessage(snapshot)];
	}

	function receiveReport(text) {
		const { alertState } = decodeWatchReport(text);
		updatePhone(
			mergeAlertStates(snapshot.alertState, alertState, { now: pair.now, device: "phone" }),
		);
	}

	function runWatch(event) {
		const { state, effects = [], liveMessage } = applyEvent(watchState, event, getEnvironment());
		watchState = state;
		for (const effect of effects) performEffect("watch", effect);
		if (!liveMessage || pair.losesLiveMessages) return;
		const text = encodePhoneReply(snapshot);
		receiveReport(liveMessage);
		runWatch({ phoneReply: { text } });
	}

	const actions = {
		publishMetar(groups) {
			records.unshift(createMetarRecord(groups, { observedAt: pair.now }));
		},
		fetchOnPhone() {
			const { now } = pair;
			const { reports } = decodeMetarReply(JSON.stringify(records), { stations: [STATION], now });
			const weather = mergeMetars(snapshot.weather, STATION, reports, now);
			const status = getAirportStatus({ airport: primary.airport, weather, minimums, now });
			const options = getDisplayOptions(snapshot, getEnvironment());
			updatePhone(
				reduceAlerts(snapshot.alertState, { status, now, options, device: "phone" }),
				weather,
			);
		},
		fetchOnWatch() {
			const body = JSON.stringify(records);
			runWatch({ response: { requestId: getRequestIds(STATION).metar, status: 200, body } });
		},
		deliverToWatch() {
			if (pair.isReachable)
				queues.forWatch.splice(0).forEach((text) => runWatch({ snapshot: { text } }));
		},
		deliverToPhone() {
			if (pair.isReachable) queues.forPhone.splice(0).forEach(receiveReport);
		},
	};
	actions.fetchOnPhone();
	actions.deliverToWatch();
	return Object.assign(pair, actions);
}
