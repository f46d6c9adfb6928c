import * as fc from "fast-check";
import { getRunwayLayout } from "./runwayLayout";

function createRunway(name, headingTrueDeg, overrides = {}) {
	const [firstIdent, secondIdent] = name.split("/");
	const reciprocalDeg = headingTrueDeg === null ? null : (headingTrueDeg + 180) % 360;
	return {
		ends: [
			{ ident: firstIdent, headingTrueDeg },
			{ ident: secondIdent, headingTrueDeg: reciprocalDeg },
		],
		lengthFt: 6000,
		kind: "paved",
		isClosed: false,
		midpoint: null,
		...overrides,
	};
}

function getThresholdsByIdent(...runways) {
	const thresholds = getRunwayLayout({ runways }).flatMap((segment) => segment.thresholds);
	return Object.fromEntries(thresholds.map(({ ident, x, y }) => [ident, { x, y }]));
}

const matchPoint = (x, y) => ({ x: expect.closeTo(x), y: expect.closeTo(y) });

test("runway 09 begins in the west", () => {
	expect(getThresholdsByIdent(createRunway("09/27", 90))).toEqual({
		"09": matchPoint(-1, 0),
		27: matchPoint(1, 0),
	});
});

test("runway 18 begins at the top", () => {
	expect(getThresholdsByIdent(createRunway("18/36", 180))[18]).toEqual(matchPoint(0, -1));
});

test("keeps surveyed runways to scale", () => {
	const thresholds = getThresholdsByIdent(
		createRunway("09L/27R", 90, { midpoint: { eastFt: 500, northFt: 8000 } }),
		createRunway("09R/27L", 90, { midpoint: { eastFt: 500, northFt: 0 } }),
	);
	expect(thresholds).toMatchObject({ "09L": matchPoint(-0.6, -0.8), "27L": matchPoint(0.6, 0.8) });
});

test.each([
	["unsurveyed", null, null],
	["partly surveyed", { eastFt: 100, northFt: 0 }, null],
	["identically surveyed", { eastFt: 0, northFt: 0 }, { eastFt: 0, northFt: 0 }],
])("spreads %s parallels with 18L to the east", (_name, rightMidpoint, otherMidpoint) => {
	const thresholds = getThresholdsByIdent(
		createRunway("18R/36L", 180, { midpoint: rightMidpoint }),
		createRunway("36R/18L", 0, { midpoint: otherMidpoint }),
		createRunway("18C/36C", 180, { midpoint: otherMidpoint }),
	);
	expect(thresholds["18L"].x - thresholds["18C"].x).toBeGreaterThan(0.3);
	expect(thresholds["18C"].x - thresholds["18R"].x).toBeGreaterThan(0.3);
});

test("draws a runway named by compass points along them", () => {
	expect(getThresholdsByIdent(createRunway("E/W", null)).E).toEqual(matchPoint(-1, 0));
});

test.each([
	["a closed runway", createRunway("09/27", 90, { isClosed: true })],
	["a helipad", createRunway("09H/27H", 90, { kind: "helipad" })],
	["a runway of unknown direction", createRunway("ALL/WAY", null)],
])("omits %s", (_name, runway) => {
	expect(getRunwayLayout({ runways: [runway] })).toEqual([]);
});

test("any field touches the unit circle from inside", () => {
	const offsetsFt = fc.integer({ min: -9000, max: 9000 });
	const overrides = fc.record({
		lengthFt: fc.option(fc.nat(16_000)),
		midpoint: fc.option(fc.record({ eastFt: offsetsFt, northFt: offsetsFt })),
	});
	const runway = fc.tuple(fc.nat(359), overrides).map((values) => createRunway("A/B", ...values));
	fc.assert(
		fc.property(fc.array(runway, { minLength: 1 }), (runways) => {
			const thresholds = getRunwayLayout({ runways }).flatMap((segment) => segment.thresholds);
			expect(Math.max(...thresholds.map(({ x, y }) => Math.hypot(x, y)))).toBeCloseTo(1);
		}),
	);
});
