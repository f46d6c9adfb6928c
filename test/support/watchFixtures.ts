import { getCurrentComplications } from "@/dev/watch/currentFaces";
import { createSampleSnapshot } from "@/dev/watch/sampleSnapshot";
import { getTimeZone } from "@/utils/intlTimeZone";
import { handleEvent } from "@/watch/core";
import { decodeWatchReport, encodeMessage } from "@/watch/core/sync/messages";
import { createTimeZoneTable } from "@/watch/core/sync/timeZoneTable";
import { getRequestIds } from "@/watch/core/weatherRequests";
import {
	createAirport,
	createMetar,
	createMetarRecord,
	createStationWeather,
	createTaf,
	MINIMUMS,
	NOW,
	STATION,
	WITHIN_GROUPS,
} from "./weatherFixtures";

/** `metar` and `taf` are report groups; a null `metar` is a station that reports nothing. */
export function createSnapshot({
	metar = WITHIN_GROUPS,
	taf,
	airport = createAirport(),
	entries = [],
	configuration,
	...overrides
} = {}) {
	const weather = createStationWeather({
		metars: metar ? [createMetar(metar)] : [],
		taf: taf ? createTaf(taf) : null,
	});
	const snapshot = createSampleSnapshot({
		now: NOW,
		airport,
		weather,
		minimums: MINIMUMS,
		entries,
	});
	return {
		...snapshot,
		...overrides,
		configuration: { ...snapshot.configuration, ...configuration },
	};
}

export function formatRows(rows) {
	return rows
		.map(({ text, badge, trailing }) => [text, badge, trailing?.text].filter(Boolean).join(" | "))
		.filter(Boolean);
}

/** Runs the core and keeps its state and last output. Set `now` or `device` between events. */
export function createTestWatch(snapshot, timeZoneId = "UTC") {
	const timeZone = createTimeZoneTable(getTimeZone(timeZoneId), NOW);
	const watch = {
		now: NOW,
		device: { isPhoneReachable: false, canNotify: true },
		output: {},
		sendEvent(event) {
			const { now, device, output } = watch;
			watch.output = handleEvent({ state: output.state, event, now, timeZone, device });
			return watch.output;
		},
		sendTick(now = watch.now) {
			watch.now = now;
			return watch.sendEvent({ tick: {} });
		},
		sendSnapshot: (body) => watch.sendEvent({ snapshot: { text: encodeMessage(body) } }),
		sendResponse: (reportType, response) =>
			watch.sendEvent({
				response: { requestId: getRequestIds(STATION)[reportType], body: "", ...response },
			}),
		sendMetar(groups, now) {
			watch.now = now;
			const body = JSON.stringify([createMetarRecord(groups, { observedAt: now })]);
			return watch.sendResponse("metar", { status: 200, body });
		},
		getPage: (pageId) => watch.output.pageSet.pages.find(({ id }) => id === pageId),
		getPageLines: (pageId) => formatRows(watch.getPage(pageId).rows),
		/** Reads the last output's timeline without running the core. */
		getFace: (complicationId, time = watch.now) =>
			getCurrentComplications(watch.output.timelines, time).find(({ id }) => id === complicationId)
				.face,
		getNotifications: () =>
			watch.output.effects.flatMap((effect) => effect.schedule?.notification ?? []),
		getReport: () => decodeWatchReport(watch.output.effects.at(-1)?.sendToPhone?.text),
	};
	if (snapshot) watch.sendSnapshot(snapshot);
	else watch.sendTick();
	return watch;
}
