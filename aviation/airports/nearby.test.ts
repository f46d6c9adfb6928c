import * as fc from "fast-check";
import { getDistanceNm, getSignedAngleDeg } from "./geo";
import { findReportingAirports, getCell, getCellBoundingBoxes, getCellKey } from "./nearby";

const createDegrees = (limit) =>
	fc.integer({ min: -limit * 1e4, max: limit * 1e4 }).map((units) => units / 1e4);
const positions = fc.record({ lat: createDegrees(90), lon: createDegrees(180) });
const getBoxes = (position) => getCellBoundingBoxes(getCell(position));

describe("getCell", () => {
	test.each([
		[39.001, -105.999, "39,-106"],
		[39.999, -105.001, "39,-106"],
		[-0.5, 0.5, "-1,0"],
		[90, 180, "89,-180"],
	])("%d, %d is in cell %s", (lat, lon, expectedKey) => {
		expect(getCellKey(getCell({ lat, lon }))).toBe(expectedKey);
	});
});

describe("getCellBoundingBoxes", () => {
	test("splits at the antimeridian", () => {
		expect(getBoxes({ lat: 0.5, lon: 179.5 })).toEqual([
			{ minLat: -0.833, minLon: 178.167, maxLat: 1.833, maxLon: 180 },
			{ minLat: -0.833, minLon: -180, maxLat: 1.833, maxLon: -179.167 },
		]);
	});

	test("spans every longitude when the pole is in range", () => {
		expect(getBoxes({ lat: -89.5, lon: 10 })).toEqual([
			{ minLat: -90, minLon: -180, maxLat: -88.167, maxLon: 180 },
		]);
	});

	test("covers every point within 50 NM", () => {
		const property = fc.property(
			positions,
			createDegrees(1),
			createDegrees(1),
			(origin, north, east) => {
				const lonOffset = east / Math.cos((origin.lat * Math.PI) / 180);
				const lat = origin.lat + north;
				const lon = getSignedAngleDeg(0, origin.lon + lonOffset);
				fc.pre(Math.abs(lat) <= 90 && getDistanceNm(origin, { lat, lon }) <= 50);
				const containsPoint = (box) =>
					lat >= box.minLat && lat <= box.maxLat && lon >= box.minLon && lon <= box.maxLon;
				expect(getBoxes(origin).some(containsPoint)).toBe(true);
			},
		);
		fc.assert(property, { numRuns: 3000 });
	});

	test("has at most three decimals", () => {
		fc.assert(
			fc.property(positions, (position) => {
				for (const degrees of getBoxes(position).flatMap(Object.values)) {
					expect(String(degrees)).toMatch(/^-?\d+(\.\d{1,3})?$/);
				}
			}),
		);
	});
});

describe("findReportingAirports", () => {
	const createStation = (id, northNm) => ({ id, lat: northNm / 60, lon: 0 });
	const createAirport = (ident, northNm, station = ident) => ({
		ident,
		station,
		lat: northNm / 60,
		lon: 0,
	});

	function findIdents(stations, airports, radiusNm) {
		const table = { findByStation: (id) => airports.filter(({ station }) => station === id) };
		return findReportingAirports(stations, { lat: 0, lon: 0 }, table, radiusNm).map(
			({ airport }) => airport.ident,
		);
	}

	test("sorts by distance", () => {
		const stations = [createStation("KAAA", 30), createStation("KBBB", -5)];
		expect(findIdents(stations, [createAirport("KAAA", 30), createAirport("KBBB", -5)])).toEqual([
			"KBBB",
			"KAAA",
		]);
	});

	test("measures the radius to the airport, not to its station", () => {
		const stations = [createStation("KAAA", 53), createStation("KBBB", 48)];
		expect(findIdents(stations, [createAirport("KAAA", 49), createAirport("KBBB", 51)])).toEqual([
			"KAAA",
		]);
	});

	test("accepts another radius", () => {
		expect(findIdents([createStation("KAAA", 90)], [createAirport("KAAA", 90)], 100)).toEqual([
			"KAAA",
		]);
	});

	test("refuses a station over 10 NM from the airport", () => {
		expect(findIdents([createStation("KAAA", 16)], [createAirport("KAAA", 5)])).toEqual([]);
	});

	test("takes the largest airport that is at the station", () => {
		const airports = [
			createAirport("DISTANT", 40, "KAAA"),
			createAirport("LARGER", 6, "KAAA"),
			createAirport("SMALLER", 5, "KAAA"),
		];
		expect(findIdents([createStation("KAAA", 5)], airports)).toEqual(["LARGER"]);
	});

	test("lists a repeated station once", () => {
		const station = createStation("KAAA", 5);
		expect(findIdents([station, station], [createAirport("KAAA", 5)])).toEqual(["KAAA"]);
	});
});
