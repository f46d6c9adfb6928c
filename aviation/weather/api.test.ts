import { buildMetarPath, buildStationPath, buildTafPath } from "./api";

test("a METAR path lists each station once, in alphabetical order", () => {
	expect(buildMetarPath(["KSEA", "KBJC", "KSEA"], 5)).toBe(
		"metar?ids=KBJC,KSEA&format=json&hours=5",
	);
});

test("a METAR path without history has no hours parameter", () => {
	expect(buildMetarPath(["KBJC"])).toBe("metar?ids=KBJC&format=json");
});

test("a station id is percent-encoded", () => {
	expect(buildTafPath(["K&x=1"])).toBe("taf?ids=K%26x%3D1&format=json");
});

test("a bounding box has at most three decimals", () => {
	const box = { minLat: 38.16666, minLon: -107.1, maxLat: 41, maxLon: -103.90049 };
	expect(buildStationPath(box)).toBe("stationinfo?bbox=38.167,-107.1,41,-103.9&format=json");
});
