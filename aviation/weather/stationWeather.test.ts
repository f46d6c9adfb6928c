import {
	addMinutes,
	createMetar,
	createStationWeather,
	createTaf,
	EXCEEDED_GROUPS,
	NOW,
	STATION,
	WITHIN_GROUPS,
} from "@/test/support/weatherFixtures";
import { mergeMetars, mergeStationWeather, mergeTaf } from "./stationWeather";

function createMetarAt(minute) {
	return createMetar(WITHIN_GROUPS, { observedAt: addMinutes(minute) });
}

const older = createMetarAt(-60);
const latest = createMetarAt(0);
const olderTaf = createTaf("27008KT P6SM SKC");
const amendedTaf = createTaf("27008KT 2SM OVC008", { issuedAt: addMinutes(-10) });

function mergeInto(storedMetars, metars, checkedAt = NOW) {
	return mergeMetars(createStationWeather({ metars: storedMetars }), STATION, metars, checkedAt);
}

describe("mergeMetars", () => {
	test("an older observation never replaces a newer one", () => {
		expect(mergeInto([latest], [older]).metars).toEqual([latest, older]);
	});

	test("a correction replaces the observation of the same time", () => {
		const correction = createMetar(`COR ${EXCEEDED_GROUPS}`);
		expect(mergeInto([latest], [correction]).metars).toEqual([correction]);
	});

	test("an original that arrives after its correction changes nothing", () => {
		const correction = createMetar(`CCA ${EXCEEDED_GROUPS}`);
		const original = createMetar(WITHIN_GROUPS, { fetchedAt: addMinutes(5) });
		expect(mergeInto([correction], [original], addMinutes(5)).metars).toEqual([correction]);
	});

	test("an unmarked change replaces the version fetched earlier", () => {
		const changed = createMetar(EXCEEDED_GROUPS, { fetchedAt: addMinutes(5) });
		expect(mergeInto([latest], [changed], addMinutes(5)).metars).toEqual([changed]);
	});

	test("a late reply does not move the check time back", () => {
		expect(mergeInto([latest], [older], addMinutes(-1)).metarCheckedAt).toBe(NOW);
	});

	test("an empty reply keeps the last observation, however old", () => {
		expect(mergeInto([latest], [], addMinutes(10_000))).toMatchObject({
			metars: [latest],
			metarCheckedAt: addMinutes(10_000),
		});
	});

	test("another station's observation is ignored", () => {
		expect(mergeInto([], [createMetar(WITHIN_GROUPS, { station: "KABC" })]).metars).toEqual([]);
	});

	test("history reaches six hours back", () => {
		expect(mergeInto([-361, -360].map(createMetarAt), [latest]).metars).toEqual([
			latest,
			createMetarAt(-360),
		]);
	});

	test("history is bounded in count", () => {
		const metars = Array.from({ length: 300 }, (_, index) => createMetarAt(-index));
		expect(mergeInto([], metars).metars).toHaveLength(48);
	});

	test("after the clock is set back, a future observation yields to a current one", () => {
		const stored = createStationWeather({
			metars: [createMetarAt(1440)],
			checkedAt: addMinutes(1440),
		});
		expect(mergeMetars(stored, STATION, [latest], NOW)).toMatchObject({
			metars: [latest],
			metarCheckedAt: NOW,
		});
	});
});

describe("mergeTaf", () => {
	test.each([
		["an amendment replaces the stored TAF", olderTaf, amendedTaf, NOW, amendedTaf],
		["an older TAF never replaces a newer one", amendedTaf, olderTaf, NOW, amendedTaf],
		["a TAF that the service no longer has is removed", olderTaf, null, NOW, null],
		["a late empty reply removes nothing", olderTaf, null, addMinutes(-1), olderTaf],
		[
			"a stored future TAF yields",
			createTaf("CAVOK", { startsAt: addMinutes(1440) }),
			olderTaf,
			NOW,
			olderTaf,
		],
	])("%s", (_name, stored, incoming, checkedAt, expected) => {
		expect(mergeTaf(createStationWeather({ taf: stored }), STATION, incoming, checkedAt).taf).toBe(
			expected,
		);
	});
});

describe("mergeStationWeather", () => {
	const earlier = createStationWeather({
		metars: [older],
		taf: olderTaf,
		checkedAt: addMinutes(-30),
	});
	const later = createStationWeather({ metars: [latest], taf: amendedTaf });

	test.each([
		["newer", earlier, later],
		["older", later, earlier],
	])("keeps the latest of each part when the incoming weather is %s", (_name, stored, incoming) => {
		expect(mergeStationWeather(stored, incoming, NOW)).toEqual({
			...later,
			metars: [latest, older],
		});
	});

	test("a device that never requested a TAF does not remove one", () => {
		const metarsOnly = mergeMetars(undefined, STATION, [latest], NOW);
		expect(mergeStationWeather(earlier, metarsOnly, NOW).taf).toBe(olderTaf);
	});

	test("two stations are never mixed", () => {
		const otherStation = createStationWeather({ station: "KABC" });
		expect(mergeStationWeather(later, otherStation, NOW)).toBe(otherStation);
	});
});
