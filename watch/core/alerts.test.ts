import { INITIAL_ALERT_STATE, recordAlertDelivery } from "@/aviation/minimums/alertState";
import { createSnapshot, createTestWatch } from "@/test/support/watchFixtures";
import {
	addMinutes,
	EXCEEDED_GROUPS,
	MINIMUMS,
	NOW,
	STATION,
	WITHIN_GROUPS,
} from "@/test/support/weatherFixtures";
import { encodeMessage } from "./sync/messages";

function createWatchWithDelayedAlert() {
	const watch = createTestWatch(createSnapshot({ version: 1 }));
	watch.sendMetar(EXCEEDED_GROUPS, addMinutes(10));
	watch.sendMetar(WITHIN_GROUPS, addMinutes(20));
	watch.sendMetar(EXCEEDED_GROUPS, addMinutes(30));
	return watch;
}

test("one crossing gives one alert", () => {
	const watch = createTestWatch(createSnapshot());
	watch.sendMetar(EXCEEDED_GROUPS, addMinutes(20));
	expect(watch.getNotifications()).toMatchObject([
		{ deliverAt: addMinutes(20), content: { title: "KXYZ minimums exceeded" } },
	]);
	watch.sendMetar(EXCEEDED_GROUPS, addMinutes(40));
	expect(watch.getNotifications()).toEqual([]);
});

test("tells the phone what the pilot was told", () => {
	const watch = createTestWatch(createSnapshot());
	watch.sendMetar(EXCEEDED_GROUPS, addMinutes(20));
	expect(watch.getReport().alertState).toMatchObject({
		lastTold: "exceeded",
		lastAlertAt: addMinutes(20),
	});
});

test("does not repeat the phone's alert", () => {
	const alertState = recordAlertDelivery({ ...INITIAL_ALERT_STATE, airportIdent: STATION }, NOW);
	const watch = createTestWatch(createSnapshot({ metar: EXCEEDED_GROUPS, alertState }));
	watch.sendMetar(EXCEEDED_GROUPS, addMinutes(70));
	expect(watch.getNotifications()).toEqual([]);
});

test("alerts for a crossing in a snapshot that the phone did not alert for", () => {
	expect(
		createTestWatch(createSnapshot({ metar: EXCEEDED_GROUPS })).getNotifications(),
	).toHaveLength(1);
});

test("delays a second alert to the end of the hour", () => {
	expect(createWatchWithDelayedAlert().getNotifications()).toMatchObject([
		{ deliverAt: addMinutes(70) },
	]);
});

test("switching alerts off on the phone cancels a delayed alert", () => {
	const snapshot = createSnapshot({ version: 2, configuration: { areAlertsOn: false } });
	expect(createWatchWithDelayedAlert().sendSnapshot(snapshot).effects).toContainEqual({
		cancel: { notificationId: "minimums-exceeded" },
	});
});

test("sends nothing with alerts off", () => {
	const watch = createTestWatch(createSnapshot({ configuration: { areAlertsOn: false } }));
	expect(watch.sendMetar(EXCEEDED_GROUPS, addMinutes(20)).effects).toEqual([]);
});

test("without notification permission, the crossing does not count as told", () => {
	const watch = createTestWatch(createSnapshot({ version: 1 }));
	watch.device.canNotify = false;
	watch.sendMetar(EXCEEDED_GROUPS, addMinutes(20));
	watch.sendSnapshot(createSnapshot({ version: 2 }));
	expect(watch.getReport().alertState.lastTold).toBe("within");
});

describe("with the phone reachable", () => {
	const CANCELLATION = { cancel: { notificationId: "minimums-exceeded" } };

	function createLinkedWatch(groupsByMinute) {
		const watch = createTestWatch(createSnapshot());
		watch.device.isPhoneReachable = true;
		for (const [minute, groups] of Object.entries(groupsByMinute))
			watch.sendMetar(groups, addMinutes(Number(minute)));
		return watch;
	}

	function sendPhoneAlert(
		watch,
		alertMinute,
		{ airportIdent = STATION, minimums = MINIMUMS } = {},
	) {
		const alertState = recordAlertDelivery(
			{ ...INITIAL_ALERT_STATE, airportIdent },
			addMinutes(alertMinute),
		);
		return watch.sendEvent({ phoneReply: { text: encodeMessage({ alertState, minimums }) } });
	}

	test("an alert is scheduled before the phone replies", () => {
		expect(createLinkedWatch({ 20: EXCEEDED_GROUPS }).getNotifications()).toMatchObject([
			{ deliverAt: addMinutes(20) + 10_000 },
		]);
	});

	test("the phone's alert for the same crossing cancels it", () => {
		const watch = createLinkedWatch({ 20: EXCEEDED_GROUPS });
		watch.now = addMinutes(20.1);
		expect(sendPhoneAlert(watch, 20.05).effects).toContainEqual(CANCELLATION);
	});

	test.each([
		["the phone's alert for an earlier crossing", 10, {}],
		["the phone's alert for another airport", 20.05, { airportIdent: "KABC" }],
		["an echo of the watch's own report", 20, {}],
	])("%s does not cancel it", (_name, alertMinute, settings) => {
		const watch = createLinkedWatch({ 20: EXCEEDED_GROUPS });
		watch.now = addMinutes(20.1);
		expect(sendPhoneAlert(watch, alertMinute, settings).effects).not.toContainEqual(CANCELLATION);
	});

	test("the phone's alert under newer minimums is not cleared under the old ones", () => {
		const watch = createLinkedWatch({ 20: WITHIN_GROUPS });
		sendPhoneAlert(watch, 19, { minimums: { ...MINIMUMS, crosswindKt: 0 } });
		expect(watch.getNotifications()).toEqual([]);
	});
});
