import { createEntry, createNightEntry } from "@/test/support/logFixtures";
import { createSnapshot, createTestWatch } from "@/test/support/watchFixtures";
import {
	addMinutes,
	createAirport,
	createMetar,
	createStationWeather,
} from "@/test/support/weatherFixtures";
import { COLORS } from "../style";

const getLines = (pageId, options) => createTestWatch(createSnapshot(options)).getPageLines(pageId);

test("every page asks for the phone before the first snapshot", () => {
	const labels = createTestWatch().output.pageSet.pages.map(({ label }) => label);
	expect(labels).toEqual(Array(6).fill(expect.stringContaining("Open Tiedown on your iPhone")));
});

test("the main page shows the weather, the runway, the failing item and the limits", () => {
	expect(getLines("main", { metar: "30020G30KT 10SM BKN080 15/05 A2992" }).slice(0, 7)).toEqual([
		"VFR",
		"300° 20G30 • 10 SM",
		"BKN 8,000",
		"27 | H17 X10G15",
		"Minimums exceeded",
		"Crosswind 15, limit 10",
		"Limits 3,000 ft • 5 SM • 10 kt • MVFR",
	]);
});

test("a thunderstorm is named beside a status within minimums", () => {
	const lines = getLines("main", { metar: "27008KT 10SM TS SCT050CB 15/05 A2992" });
	expect(lines[lines.indexOf("Within minimums") + 1]).toBe("Thunderstorm");
});

test.each(["main", "altimeter", "densityAltitude"])(
	"the %s page leads with a stale badge",
	(pageId) => {
		const watch = createTestWatch(createSnapshot());
		watch.sendTick(addMinutes(95));
		expect(watch.getPageLines(pageId)[0]).toBe("1 h 35 min ago | STALE");
	},
);

test("a stale report is neither green nor within minimums", () => {
	const watch = createTestWatch(createSnapshot());
	watch.sendTick(addMinutes(95));
	expect(JSON.stringify(watch.getPage("main"))).not.toContain(COLORS.VFR);
	expect(watch.getPageLines("main")).toContain("Minimums unknown");
});

test("the forecast page marks a temporary period and names its hazard", () => {
	expect(
		getLines("forecast", { taf: "27010KT P6SM SKC TEMPO 0720/0722 2SM TSRA BKN008CB" }),
	).toEqual(["Now | VFR", "20:00 | TEMPO | IFR", "Thunderstorm", "KXYZ"]);
});

test("times are in the airport's zone, which is named when it is not the watch's", () => {
	const airport = createAirport({ timeZoneId: "America/Denver" });
	expect(
		getLines("forecast", { airport, taf: "27010KT P6SM SKC FM072200 27010KT 4SM BKN020" }),
	).toEqual(["Now | VFR", "15:00 | MVFR", "KXYZ • Times in MST"]);
});

test("the altimeter page shows the trend", () => {
	const metars = [
		createMetar("27008KT 10SM CLR 15/05 A2996"),
		createMetar("27008KT 10SM CLR 15/05 A3001", { observedAt: addMinutes(-180) }),
	];
	expect(getLines("altimeter", { weather: createStationWeather({ metars }) }).slice(0, 2)).toEqual([
		"Falling",
		"0.05 inHg in 3 h",
	]);
});

test("density altitude is shown with the field's elevation", () => {
	const options = {
		airport: createAirport({ elevationFt: 5000 }),
		metar: "27008KT 10SM CLR 30/05 A2992",
	};
	expect(getLines("densityAltitude", options).slice(0, 2)).toEqual(["8,000 ft", "Field 5,000 ft"]);
});

test("polar night says that the sun stays down", () => {
	expect(getLines("sky", { airport: createAirport({ lat: 78, lon: 15 }) })).toContain(
		"Sun | Down all day",
	);
});

test("IFR grace reads not current", () => {
	const lines = getLines("currency", { entries: [createEntry("ipc", "2026-05-07")] });
	expect(lines.slice(1, 3)).toEqual(["IFR | Grace", "Not current"]);
});

test("an entry dated ahead of the watch's day counts once that day comes", () => {
	const watch = createTestWatch(createSnapshot({ entries: [createNightEntry("2027-01-08")] }));
	watch.sendTick(addMinutes(6 * 60));
	expect(watch.getPageLines("currency")[0]).toBe("Night | 90 d");
});

test("the main page says when the watch may not show alerts", () => {
	const watch = createTestWatch(createSnapshot());
	watch.device.canNotify = false;
	watch.sendTick();
	expect(watch.getPageLines("main")).toContain("No alerts on this watch: notifications are off");
});

test("the forecast page speaks a thunderstorm that leaves the category VFR", () => {
	const snapshot = createSnapshot({ taf: "27010KT P6SM SKC TEMPO 0720/0722 TS SCT050CB" });
	expect(createTestWatch(snapshot).getPage("forecast").label).toContain("thunderstorm");
});
