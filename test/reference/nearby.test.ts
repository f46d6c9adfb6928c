// The expectation shares no code with the app: it reads the source CSV and measures with vectors.
import { readFileSync } from "node:fs";
import { gunzipSync } from "node:zlib";
import { parse } from "papaparse";
import { findReportingAirports, getCell, getCellBoundingBoxes } from "@/aviation/airports/nearby";
import { loadBundledAirportTable } from "@/dev/bundledAirports";
import { getReferencePath } from "@/test/support/referenceData";

const readText = (path) => gunzipSync(readFileSync(getReferencePath(path))).toString();

const stations = JSON.parse(readText("weather/stations.json.gz")).filter((station) =>
	station.siteType.includes("METAR"),
);
const airports = parse(readText("../source-data/airports.csv.gz"), {
	header: true,
	skipEmptyLines: true,
})
	.data.filter((row) => row.type !== "closed")
	.map((row) => ({
		ident: row.ident,
		lat: Number(row.latitude_deg),
		lon: Number(row.longitude_deg),
		station: [
			row.icao_code,
			row.gps_code,
			row.iso_country === "US" ? `K${row.local_code}` : "",
			row.ident,
		].find((code) => /^[A-Z][A-Z0-9]{3}$/.test(code)),
	}));

function toUnitVector({ lat, lon }) {
	const [phi, lambda] = [(lat * Math.PI) / 180, (lon * Math.PI) / 180];
	return [Math.cos(phi) * Math.cos(lambda), Math.cos(phi) * Math.sin(lambda), Math.sin(phi)];
}

function measureArcNm(from, to) {
	const toVector = toUnitVector(to);
	const chord = Math.hypot(...toUnitVector(from).map((value, axis) => value - toVector[axis]));
	return (2 * Math.asin(chord / 2) * 6371) / 1.852;
}

function listExpectedAirports(origin) {
	return airports
		.filter((airport) => measureArcNm(origin, airport) <= 50)
		.filter((airport) =>
			stations.some(
				(station) => station.id === airport.station && measureArcNm(station, airport) <= 10,
			),
		)
		.sort((first, second) => measureArcNm(origin, first) - measureArcNm(origin, second))
		.map((airport) => [airport.ident, expect.closeTo(measureArcNm(origin, airport), 2)]);
}

function listStationsInBox({ minLat, minLon, maxLat, maxLon }) {
	return stations.filter(
		({ lat, lon }) => lat >= minLat && lat <= maxLat && lon >= minLon && lon <= maxLon,
	);
}

test.each([
	["Dallas", { lat: 32.78, lon: -96.8 }, "KDAL"],
	["Los Angeles", { lat: 34.05, lon: -118.24 }, "KLAX"],
	["London, across the prime meridian", { lat: 51.51, lon: -0.01 }, "EGLC"],
	["Fiji, west of the antimeridian", { lat: -16.7, lon: 179.9 }, "NFNM"],
	["Fiji, east of the antimeridian", { lat: -16.7, lon: -179.95 }, "NFNS"],
	["Svalbard", { lat: 78.01, lon: 12.01 }, "ENSB"],
	["Sydney", { lat: -33.999, lon: 151.001 }, "YSSY"],
])("lists the reporting airports around %s", async (_name, origin, knownIdent) => {
	const cellStations = getCellBoundingBoxes(getCell(origin)).flatMap(listStationsInBox);

	const nearby = findReportingAirports(cellStations, origin, await loadBundledAirportTable());

	expect(nearby.map(({ airport }) => airport.ident)).toContain(knownIdent);
	expect(nearby.map(({ airport, distanceNm }) => [airport.ident, distanceNm])).toEqual(
		listExpectedAirports(origin),
	);
});
