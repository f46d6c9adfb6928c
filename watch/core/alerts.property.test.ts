import * as fc from "fast-check";
import { EXCEEDED_NOTIFICATION_ID } from "@/aviation/minimums/alertState";
import { createWatchPair } from "@/test/support/watchPair";
import { EXCEEDED_GROUPS, NOW, WITHIN_GROUPS } from "@/test/support/weatherFixtures";
import { MINUTE_MS, SECOND_MS } from "@/utils/time";

const UNKNOWN_GROUPS = "27008KT 10SM";
const FETCH_ACTIONS = ["fetchOnPhone", "fetchOnWatch"];
const DELIVERY_ACTIONS = ["deliverToPhone", "deliverToWatch"];
const SYNC_ACTIONS = [...DELIVERY_ACTIONS, ...DELIVERY_ACTIONS];

const ANY_WAIT = { waitMin: fc.integer({ min: 5, max: 80 }) };
const ANY_LINK = { isReachable: fc.boolean(), losesLiveMessages: fc.boolean() };
const actionsArbitrary = fc
	.array(fc.constantFrom(...FETCH_ACTIONS, ...DELIVERY_ACTIONS), { minLength: 1, maxLength: 4 })
	.filter((actions) => actions.some((action) => FETCH_ACTIONS.includes(action)));

/** A round publishes a METAR, which at least one device fetches. By default, the hourly limit has passed. */
function assertForRounds(overrides, assertResult) {
	const roundArbitrary = fc.record({
		groups: fc.constantFrom(
			EXCEEDED_GROUPS,
			WITHIN_GROUPS,
			EXCEEDED_GROUPS,
			WITHIN_GROUPS,
			UNKNOWN_GROUPS,
		),
		waitMin: fc.constant(65),
		isReachable: fc.constant(true),
		losesLiveMessages: fc.constant(false),
		// Shorter or longer than the watch holds a notification.
		stepMs: fc.constantFrom(SECOND_MS, 15 * SECOND_MS),
		actions: actionsArbitrary,
		...overrides,
	});
	const roundsArbitrary = fc.array(roundArbitrary, { minLength: 1, maxLength: 8 });
	fc.assert(
		fc.property(roundsArbitrary, (rounds) => assertResult(runRounds(rounds))),
		{ numRuns: 150 },
	);
}

function runActions(pair, actions, stepMs) {
	for (const action of actions) {
		pair.now += stepMs;
		pair[action]();
	}
}

/** `devicesByCrossing` lists the devices that alerted between each crossing and the next. */
function runRounds(rounds) {
	const pair = createWatchPair();
	const crossingTimes = [];
	let now = NOW;
	let knownGroups = WITHIN_GROUPS;
	for (const { groups, waitMin, stepMs, actions, ...link } of rounds) {
		now += waitMin * MINUTE_MS;
		if (groups === EXCEEDED_GROUPS && knownGroups === WITHIN_GROUPS) crossingTimes.push(now);
		if (groups !== UNKNOWN_GROUPS) knownGroups = groups;
		Object.assign(pair, link, { now });
		pair.publishMetar(groups);
		runActions(pair, actions, stepMs);
	}
	const devicesByCrossing = crossingTimes.map(() => []);
	for (const { id, deliverAt, device } of pair.notifications) {
		if (id !== EXCEEDED_NOTIFICATION_ID) continue;
		devicesByCrossing[crossingTimes.findLastIndex((time) => time <= deliverAt)].push(device);
	}
	return { pair, devicesByCrossing, lastGroups: rounds.at(-1).groups };
}

test("linked, each crossing gives exactly one alert, however late the snapshots are", () => {
	assertForRounds({}, ({ devicesByCrossing }) => {
		for (const devices of devicesByCrossing) expect(devices).toHaveLength(1);
	});
});

test("linked, a crossing under the hourly limit gives at most one alert", () => {
	const actions = actionsArbitrary.map((firstActions) => [...firstActions, ...SYNC_ACTIONS]);
	assertForRounds({ ...ANY_WAIT, actions }, ({ devicesByCrossing }) => {
		for (const devices of devicesByCrossing) expect(devices.length).toBeLessThanOrEqual(1);
	});
});

test("linked or apart, a crossing gives at most one alert from each device", () => {
	assertForRounds({ ...ANY_WAIT, ...ANY_LINK }, ({ devicesByCrossing }) => {
		for (const devices of devicesByCrossing) expect(devices).toEqual([...new Set(devices)]);
	});
});

test("linked or apart, exceeded weather ends in an alert once the devices have synced", () => {
	assertForRounds({ ...ANY_WAIT, ...ANY_LINK }, ({ pair, lastGroups }) => {
		fc.pre(lastGroups === EXCEEDED_GROUPS);
		pair.isReachable = true;
		runActions(pair, SYNC_ACTIONS, SECOND_MS);
		expect(pair.notifications.at(-1)?.id).toBe(EXCEEDED_NOTIFICATION_ID);
	});
});
