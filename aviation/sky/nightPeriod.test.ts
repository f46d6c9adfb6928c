import * as fc from "fast-check";
import { getPosition } from "suncalc";
import { HOUR_MS, MINUTE_MS, UTC_TIME_ZONE } from "@/utils/time";
import { getNightPeriod } from "./nightPeriod";
import { getRiseAndSet } from "./riseAndSet";

const LONDON = { lat: 51.47, lon: -0.46 };
const TROMSO = { lat: 69.68, lon: 18.92 };

const getSun = (position, date) => getRiseAndSet("sun", position, date, UTC_TIME_ZONE);

test.each([
	["at noon it is tonight's", "2027-01-08T12:00Z"],
	["in the evening it is in progress", "2027-01-08T22:00Z"],
	["at 02:00 it is still in progress", "2027-01-09T02:00Z"],
	["in the hour before sunrise it is the next one", "2027-01-08T07:30Z"],
])("%s", (_name, time) => {
	expect(getNightPeriod(LONDON, Date.parse(time))).toEqual({
		start: getSun(LONDON, "2027-01-08").set + HOUR_MS,
		end: getSun(LONDON, "2027-01-09").rise - HOUR_MS,
	});
});

test.each([
	["under the midnight sun", TROMSO],
	["when the sun is down for under two hours", { lat: 65.5, lon: 22 }],
])("there is none %s", (_name, position) => {
	expect(getNightPeriod(position, Date.parse("2027-06-21T12:00Z"))).toBeNull();
});

test("it has no bounds in the middle of polar night", () => {
	expect(getNightPeriod(TROMSO, Date.parse("2026-12-21T12:00Z"))).toEqual({
		start: null,
		end: null,
	});
});

test("it has no end after the last sunset of the year", () => {
	expect(getNightPeriod(TROMSO, Date.parse("2026-11-26T10:30Z"))).toEqual({
		start: getSun(TROMSO, "2026-11-26").set + HOUR_MS,
		end: null,
	});
});

test("it ends an hour before the first sunrise of the year", () => {
	expect(getNightPeriod(TROMSO, Date.parse("2027-01-15T02:00Z"))).toEqual({
		start: null,
		end: getSun(TROMSO, "2027-01-15").rise - HOUR_MS,
	});
});

test("it is in progress exactly when the sun is down for an hour on either side", () => {
	const positions = fc.record({
		lat: fc.integer({ min: -89, max: 89 }),
		lon: fc.integer({ min: -180, max: 180 }),
	});
	const property = fc.property(
		positions,
		fc.noBias(fc.nat(365 * 24 * 60)),
		(position, minuteOfYear) => {
			const now = Date.parse("2027-01-01") + minuteOfYear * MINUTE_MS;
			const altitudesDeg = Array.from(
				{ length: 25 },
				(_, index) =>
					getPosition(new Date(now + (index - 12) * 5 * MINUTE_MS), position.lat, position.lon)
						.altitude,
			);
			const heightAboveHorizonDeg = Math.max(...altitudesDeg) + 0.35;
			// Skips times within rounding distance of a bound.
			fc.pre(Math.abs(heightAboveHorizonDeg) > 0.15);

			const period = getNightPeriod(position, now);
			const isInProgress = period !== null && (period.start === null || period.start <= now);
			expect(isInProgress).toBe(heightAboveHorizonDeg < 0);
		},
	);
	fc.assert(property, { numRuns: 2000 });
});
