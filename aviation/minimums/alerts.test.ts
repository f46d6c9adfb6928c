import * as v from "valibot";
import { createDisplayOptions } from "@/test/support/displayOptions";
import {
	addMinutes,
	createAirportStatus,
	EXCEEDED_GROUPS as EXCEEDED,
	UNKNOWN_GROUPS as UNKNOWN,
	WITHIN_GROUPS as WITHIN,
} from "@/test/support/weatherFixtures";
import { mergeAlertStates } from "./alertMerge";
import { reduceAlerts, resetAlerts } from "./alerts";
import { alertStateSchema, INITIAL_ALERT_STATE } from "./alertState";

const WITHDRAWAL = { type: "withdraw", id: "minimums-cleared" };
const ALERT = [WITHDRAWAL, { type: "notify", id: "minimums-exceeded" }];
const DELAYED_ALERT = [
	WITHDRAWAL,
	{ type: "schedule", id: "minimums-exceeded", deliverAt: addMinutes(60) },
];
const CLEARING_NOTICE = [{ type: "notify", id: "minimums-cleared" }];
const CANCELLATION = [{ type: "cancel", id: "minimums-exceeded" }];

function createInput(minute, metar, { device = "phone", isPhoneReachable, ...given } = {}) {
	const now = addMinutes(minute);
	const status = createAirportStatus({ metar, now, ...given });
	return { status, now, options: createDisplayOptions(), device, isPhoneReachable };
}

/** Passes `state` through its schema first, as a restart would. */
function checkAt(state, ...inputArguments) {
	return reduceAlerts(
		v.parse(alertStateSchema, JSON.parse(JSON.stringify(state))),
		createInput(...inputArguments),
	);
}

function resetAt(state, ...inputArguments) {
	return resetAlerts(state, createInput(...inputArguments));
}

function mergeAt(local, remote, minute, device) {
	return mergeAlertStates(local, remote, { now: addMinutes(minute), device });
}

const alerted = checkAt(INITIAL_ALERT_STATE, 0, EXCEEDED).state;
const cleared = checkAt(alerted, 20, WITHIN).state;
const delayed = checkAt(cleared, 40, EXCEEDED).state;

describe("reduceAlerts", () => {
	test.each([
		["the first METAR within sends nothing", INITIAL_ALERT_STATE, 0, WITHIN, []],
		["the first exceeded METAR alerts", INITIAL_ALERT_STATE, 0, EXCEEDED, ALERT],
		["an overlapping refresh sends nothing more", alerted, 0, EXCEEDED, []],
		["staying exceeded for hours sends nothing more", alerted, 300, EXCEEDED, []],
		["an unknown spell sends nothing", alerted, 20, UNKNOWN, []],
		["a return to within sends a clearing notice", alerted, 20, WITHIN, CLEARING_NOTICE],
		["exceeded again within the hour is delayed", cleared, 59, EXCEEDED, DELAYED_ALERT],
		["exceeded again after the hour alerts at once", cleared, 60, EXCEEDED, ALERT],
		["clearing first cancels a delayed alert silently", delayed, 50, WITHIN, CANCELLATION],
		["an unknown spell keeps a delayed alert", delayed, 50, UNKNOWN, []],
		["a delivered delayed alert is not repeated", delayed, 130, EXCEEDED, []],
		["a delivered delayed alert gets a clearing notice", delayed, 70, WITHIN, CLEARING_NOTICE],
	])("%s", (_name, state, minute, metar, expected) => {
		expect(checkAt(state, minute, metar).commands).toMatchObject(expected);
	});

	test("the hourly limit runs from a delayed alert's delivery", () => {
		const { state } = checkAt(delayed, 70, WITHIN);
		expect(checkAt(state, 80, EXCEEDED).state.delayedAlert.deliverAt).toBe(addMinutes(120));
	});

	test("a clock set back delays an alert by at most an hour", () => {
		expect(checkAt(cleared, -1440, EXCEEDED).state.delayedAlert.deliverAt).toBe(addMinutes(-1380));
	});

	test("the alert names the failing item and the observation's time", () => {
		expect(checkAt(INITIAL_ALERT_STATE, 0, EXCEEDED).commands[1].content).toEqual({
			channel: "minimums",
			title: "KXYZ minimums exceeded",
			body: "Crosswind 15 kt, your limit is 10. Observed 18:00: 360° 15 kt • 10 SM • Clear.",
		});
	});

	test("the clearing notice names a hazard", () => {
		expect(checkAt(alerted, 20, "27008KT 10SM VCTS CLR").commands[0].content).toMatchObject({
			title: "KXYZ back within your minimums",
			body: expect.stringContaining("Thunderstorm nearby"),
		});
	});
});

describe("resetAlerts", () => {
	test("a delayed alert is cancelled and nothing is sent", () => {
		expect(resetAt(delayed, 45, EXCEEDED).commands).toEqual(CANCELLATION);
	});

	test.each([
		["an exceeded status on screen is not alerted", INITIAL_ALERT_STATE, EXCEEDED, EXCEEDED, []],
		["no clearing notice follows without an alert", INITIAL_ALERT_STATE, EXCEEDED, WITHIN, []],
		["unknown counts as within", INITIAL_ALERT_STATE, UNKNOWN, EXCEEDED, ALERT],
		["a status edited to within needs no clearing notice", alerted, WITHIN, WITHIN, []],
		[
			"an alert that still holds keeps its clearing notice",
			alerted,
			EXCEEDED,
			WITHIN,
			CLEARING_NOTICE,
		],
		["the hourly limit still applies", alerted, WITHIN, EXCEEDED, DELAYED_ALERT],
	])("%s", (_name, previous, metarOnScreen, nextMetar, expected) => {
		const { state } = resetAt(previous, 10, metarOnScreen);
		expect(checkAt(state, 30, nextMetar).commands).toMatchObject(expected);
	});

	test("an alert for one airport gets no clearing notice for another", () => {
		const otherAirport = { airport: { ident: "KABC" } };
		const { state } = resetAt(alerted, 10, EXCEEDED, otherAirport);
		expect(checkAt(state, 30, WITHIN, otherAirport).commands).toEqual([]);
	});
});

describe("mergeAlertStates", () => {
	const onWatch = { device: "watch" };

	test("the watch does not repeat the phone's alert", () => {
		const { state } = mergeAt(INITIAL_ALERT_STATE, alerted, 1, "watch");
		expect(checkAt(state, 5, EXCEEDED, onWatch).commands).toEqual([]);
	});

	test("the phone does not repeat the watch's alert", () => {
		const watchState = checkAt(INITIAL_ALERT_STATE, 0, EXCEEDED, onWatch).state;
		const { state } = mergeAt(INITIAL_ALERT_STATE, watchState, 1, "phone");
		expect(checkAt(state, 5, EXCEEDED).commands).toEqual([]);
	});

	test("an older observation on the other device clears nothing", () => {
		const { state } = mergeAt(INITIAL_ALERT_STATE, alerted, 1, "watch");
		expect(checkAt(state, 5, WITHIN, { ...onWatch, observedAt: addMinutes(-30) }).commands).toEqual(
			[],
		);
	});

	test("a late state changes nothing", () => {
		expect(mergeAt(cleared, alerted, 25, "watch")).toEqual({ state: cleared, commands: [] });
	});

	test.each([
		[true, []],
		[false, DELAYED_ALERT],
	])(
		"with the phone's alert delayed and isPhoneReachable %s, the watch runs %j",
		(isPhoneReachable, expected) => {
			expect(
				checkAt(delayed, 45, EXCEEDED, { ...onWatch, isPhoneReachable }).commands,
			).toMatchObject(expected);
		},
	);

	test("of two delayed alerts only the watch's is cancelled", () => {
		const watchState = checkAt(cleared, 42, EXCEEDED, onWatch).state;
		expect(mergeAt(watchState, delayed, 45, "watch").commands).toEqual(CANCELLATION);
		expect(mergeAt(delayed, watchState, 45, "phone").commands).toEqual([]);
	});

	test("the phone cancels its delayed alert when the watch saw conditions clear", () => {
		const watchState = checkAt(delayed, 50, WITHIN, onWatch).state;
		expect(mergeAt(delayed, watchState, 55, "phone").commands).toEqual(CANCELLATION);
	});

	test("the watch's copy of a cancelled alert does not count as delivered", () => {
		const phoneState = checkAt(delayed, 50, WITHIN).state;
		const watchState = checkAt(delayed, 65, UNKNOWN, onWatch).state;
		expect(mergeAt(phoneState, watchState, 70, "phone").state.lastTold).toBe("within");
	});

	test("the phone's new airport wins over a later change on the watch", () => {
		const phoneState = resetAt(INITIAL_ALERT_STATE, -10, WITHIN, {
			airport: { ident: "KABC" },
		}).state;
		expect(mergeAt(alerted, phoneState, 5, "watch").state).toMatchObject({
			airportIdent: "KABC",
			lastTold: "within",
		});
	});
});
