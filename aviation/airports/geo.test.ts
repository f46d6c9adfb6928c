import { getBearingDeg, getDistanceNm, getSignedAngleDeg, normalizeDegrees } from "./geo";

const LOS_ANGELES = { lat: 33.95, lon: -118.4 };
const NEW_YORK = { lat: 40.6333, lon: -73.7833 };

test.each([
	[360, 0],
	[-360, 0],
	[-10, 350],
	[725, 5],
])("normalizes %d° to %d°", (degrees, expected) => {
	expect(normalizeDegrees(degrees)).toBe(expected);
});

test.each([
	[350, 10, 20],
	[10, 350, -20],
	[0, 360, 0],
	[90, 270, -180],
])("the signed angle from %d° to %d° is %d°", (fromDeg, toDeg, expected) => {
	expect(getSignedAngleDeg(fromDeg, toDeg)).toBe(expected);
});

test("a degree of latitude is 60 NM", () => {
	expect(getDistanceNm({ lat: 40, lon: 5 }, { lat: 41, lon: 5 })).toBeCloseTo(60, 1);
});

test("distance takes the short way across the antimeridian", () => {
	expect(getDistanceNm({ lat: 60, lon: 179.5 }, { lat: 60, lon: -179.5 })).toBeCloseTo(30, 1);
});

test("bearing takes the short way across the antimeridian", () => {
	expect(getBearingDeg({ lat: 0, lon: -179.5 }, { lat: 0, lon: 179.5 })).toBeCloseTo(270);
});

test("bearing follows the great circle", () => {
	expect(getBearingDeg(LOS_ANGELES, NEW_YORK)).toBeCloseTo(66, 0);
});
