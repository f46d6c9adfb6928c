import { createMetar, createRunway } from "@/test/support/weatherFixtures";
import { findActiveRunway, getWindComponents, getWorstCrosswind } from "./runwayWind";

const mainRunway = createRunway("09/27", 90);

function parseWind(groups) {
	return createMetar(groups).wind;
}

test.each([
	["27020KT", { headwindKt: 20, crosswindKt: 0, crosswindSide: null, gustCrosswindKt: null }],
	["30020KT", { headwindKt: 17, crosswindKt: 10, crosswindSide: "right" }],
	[
		"24014G26KT",
		{ crosswindKt: 7, gustCrosswindKt: 13, gustHeadwindKt: 23, crosswindSide: "left" },
	],
	["36010KT", { headwindKt: 0, crosswindKt: 10, crosswindSide: "right" }],
	["12010KT", { headwindKt: -9, crosswindKt: 5, crosswindSide: "left" }],
])("the components of %s on runway 27 are %j", (groups, expected) => {
	expect(getWindComponents(mainRunway.ends[1], parseWind(groups))).toMatchObject(expected);
});

describe("findActiveRunway", () => {
	const wind = parseWind("35015KT");

	test("the end with the greatest headwind is active", () => {
		const shortRunway = createRunway("18/36", 180, { lengthFt: 2000 });
		expect(findActiveRunway([mainRunway, shortRunway], wind).end.ident).toBe("36");
	});

	test.each([
		{ isClosed: true },
		{ kind: "helipad" },
		{ kind: "water" },
		{ kind: "unpaved" },
		{ kind: "unknown" },
	])("a runway with %j is never active beside a paved one", (overrides) => {
		expect(
			findActiveRunway([createRunway("18/36", 180, overrides), mainRunway], wind).end.ident,
		).toBe("27");
	});

	test.each(["unpaved", "water"])(
		"a runway of kind %s is active when the paved one is closed",
		(kind) => {
			const runways = [{ ...mainRunway, isClosed: true }, createRunway("18/36", 180, { kind })];
			expect(findActiveRunway(runways, wind).end.ident).toBe("36");
		},
	);

	test("a water lane is never active beside a grass strip", () => {
		const runways = [
			{ ...mainRunway, kind: "unpaved" },
			createRunway("18W/36W", 180, { kind: "water" }),
		];
		expect(findActiveRunway(runways, wind).end.ident).toBe("27");
	});

	test("a helipad alone gives no runway", () => {
		expect(findActiveRunway([createRunway("H1", 0, { kind: "helipad" })], wind)).toBeNull();
	});

	test.each([
		[3, "36R"],
		[4, "36L"],
	])("with a longer runway %d degrees off the best end, %s is active", (offsetDeg, expected) => {
		const runways = [
			createRunway("18R/36L", 179),
			createRunway("18L/36R", 179 + offsetDeg, { lengthFt: 9000 }),
		];
		expect(findActiveRunway(runways, wind).end.ident).toBe(expected);
	});

	test.each(["36002KT", "VRB15KT"])("%s gives the longest runway without components", (groups) => {
		const runways = [createRunway("18/36", 180, { lengthFt: 2000 }), mainRunway];
		expect(findActiveRunway(runways, parseWind(groups))).toMatchObject({
			runway: mainRunway,
			components: null,
		});
	});

	test("3 kt is not calm", () => {
		expect(findActiveRunway([mainRunway], parseWind("27003KT")).components.headwindKt).toBe(3);
	});

	test.each(["/////KT", "47010KT"])("%s favors no runway", (groups) => {
		expect(findActiveRunway([mainRunway], parseWind(groups))).toBeNull();
	});
});

test.each([
	["30014G26KT", 13, "direction"],
	["27020KT 240V310", 13, "range"],
	["34020KT 310V040", 20, "range"],
	["VRB15G25KT", 25, "variable"],
	["00000KT", 0, "direction"],
])("the worst crosswind of %s is %d kt by %s", (groups, crosswindKt, basis) => {
	const wind = parseWind(groups);
	expect(getWorstCrosswind(findActiveRunway([mainRunway], wind), wind)).toMatchObject({
		crosswindKt,
		basis,
	});
});

test.each([
	["no runway", []],
	["a runway without a heading", [createRunway("A/B", null)]],
])("with %s the whole gust counts as crosswind", (_name, runways) => {
	const wind = parseWind("27008G18KT");
	expect(getWorstCrosswind(findActiveRunway(runways, wind), wind)).toEqual({
		crosswindKt: 18,
		isGust: true,
		basis: "noRunway",
	});
});
