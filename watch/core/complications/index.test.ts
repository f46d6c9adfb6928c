import { readFileSync } from "node:fs";
import * as fc from "fast-check";
import { createEntry, createNightEntry } from "@/test/support/logFixtures";
import { createSnapshot, createTestWatch, formatRows } from "@/test/support/watchFixtures";
import { addMinutes, createAirport, NOW } from "@/test/support/weatherFixtures";
import { DAY_MS, HOUR_MS } from "@/utils/time";
import { listComplications } from ".";

const TAF =
	"27010KT P6SM SKC BECMG 0720/0722 4SM BKN020 TEMPO 0722/0724 2SM OVC008 FM080430 27005KT P6SM SKC";
const METAR_IDS = [
	"category",
	"altimeter",
	"densityAltitude",
	"crosswind",
	"metarSummary",
	"runwayWind",
	"metarLine",
	"altimeterGauge",
	"windArrow",
];
const ALL_IDS = listComplications().map(({ id }) => id);

function createFullWatch() {
	const airport = createAirport({ timeZoneId: "America/Chicago" });
	const snapshot = createSnapshot({ airport, taf: TAF, entries: [createNightEntry("2026-10-19")] });
	return createTestWatch(snapshot, airport.timeZoneId);
}

const getContent = (id, options) => createTestWatch(createSnapshot(options)).getFace(id).content;

describe("catalog", () => {
	test.each([
		["circular", 6],
		["rectangular", 5],
		["inline", 2],
		["corner", 3],
	])("the %s family has %i complications", (family, expectedCount) => {
		expect(listComplications().filter((descriptor) => descriptor.family === family)).toHaveLength(
			expectedCount,
		);
	});

	test("each complication has a timeline", () => {
		expect(
			createFullWatch()
				.output.timelines.map(({ id }) => id)
				.sort(),
		).toEqual([...ALL_IDS].sort());
	});

	test("the widget extension declares each complication", () => {
		const source = readFileSync("targets/watch-widget/TiedownWidgets.swift", "utf8");
		expect(source.match(/(?<=ComplicationWidget\(id: ")\w+/g)).toEqual(ALL_IDS);
	});
});

describe("without a reload", () => {
	test.each(METAR_IDS)("%s says Stale in words after 90 minutes", (id) => {
		const watch = createFullWatch();
		expect(JSON.stringify(watch.getFace(id, addMinutes(90)))).not.toContain("Stale");
		const { content, label } = watch.getFace(id, addMinutes(90) + 1);
		expect(JSON.stringify(content)).toContain("Stale");
		expect(label).toContain("Stale");
	});

	test("TAF periods pass", () => {
		expect(createFullWatch().getFace("forecast", addMinutes(7 * 60)).label).toBe(
			"KXYZ forecast. Now, marginal VFR. From 22:30, VFR",
		);
	});

	test("currency counts down at local midnight and then lapses", () => {
		const watch = createFullWatch();
		const midnight = Date.parse("2027-01-08T06:00:00Z");
		const times = [midnight - 1, midnight, midnight + 9 * DAY_MS, midnight + 10 * DAY_MS];
		expect(times.map((time) => watch.getFace("nightCurrency", time).content.gauge.text)).toEqual([
			"10",
			"9",
			"0",
			"Lapsed",
		]);
	});

	test("the Moon agrees with its page at the quarter, when it changes fastest", () => {
		const quarterAt = NOW + 7 * DAY_MS;
		const watch = createFullWatch();
		const openedWatch = createFullWatch();
		watch.sendTick(quarterAt);
		for (let time = quarterAt; time < quarterAt + DAY_MS; time += 2.5 * HOUR_MS) {
			openedWatch.sendTick(time);
			expect(openedWatch.getPage("sky").label).toContain(watch.getFace("moon", time).label);
		}
	});

	test.each(ALL_IDS)("%s claims nothing a year later", (id) => {
		expect(createFullWatch().getFace(id, NOW + 365 * DAY_MS).label).toMatch(
			/Stale|No forecast|Open Tiedown/,
		);
	});

	test("every face equals the one that a reload would give", () => {
		const watch = createFullWatch();
		fc.assert(
			fc.property(fc.noBias(fc.integer({ min: NOW, max: NOW + 2 * DAY_MS })), (time) => {
				const reloadedWatch = createFullWatch();
				reloadedWatch.sendTick(time);
				for (const id of ALL_IDS)
					expect(watch.getFace(id, time)).toEqual(reloadedWatch.getFace(id));
			}),
			{ numRuns: 25 },
		);
	});

	test("every number and category that a complication speaks is on its page", () => {
		const listValues = (label) =>
			label.match(/\d[\d:,.]*\d%?|\d%?|(marginal |low )?[VI]FR|Stale/gi) ?? [];
		const watch = createFullWatch();
		fc.assert(
			fc.property(fc.noBias(fc.oneof(fc.nat(120), fc.nat(2 * 24 * 60))), (minute) => {
				const openedWatch = createFullWatch();
				openedWatch.sendTick(addMinutes(minute));
				for (const { id, pageId } of listComplications()) {
					expect(listValues(openedWatch.getPage(pageId).label.toLowerCase())).toEqual(
						expect.arrayContaining(
							listValues(watch.getFace(id, addMinutes(minute)).label.toLowerCase()),
						),
					);
				}
			}),
			{ numRuns: 25 },
		);
	});
});

test("a tick that changes nothing leaves every timeline identical", () => {
	const watch = createFullWatch();
	const { timelines } = watch.output;
	expect(watch.sendTick(addMinutes(14)).timelines).toEqual(timelines);
});

describe("missing data", () => {
	test.each([...METAR_IDS, "forecast", "moon", "moonPhase", "sunTimes"])(
		"%s says when there is no airport",
		(id) => {
			expect(createTestWatch(createSnapshot({ airport: null })).getFace(id).label).toContain(
				"No airport",
			);
		},
	);

	test.each(METAR_IDS)("%s says when there is no report", (id) => {
		expect(createTestWatch(createSnapshot({ metar: null })).getFace(id).label).toContain(
			"No weather reported",
		);
	});

	test.each(["crosswind", "altimeter", "densityAltitude", "windArrow"])(
		"%s shows a dash and no arc for an unknown value",
		(id) => {
			expect(getContent(id, { metar: "10SM CLR" }).gauge).toMatchObject({
				text: "–",
				fraction: null,
			});
		},
	);

	test("an unknown category is an empty ring", () => {
		expect(getContent("category", { metar: "27008KT 10SM" }).dot).toMatchObject({
			text: "–",
			isFilled: false,
		});
	});
});

describe("values", () => {
	test("the crosswind gauge takes the whole gust of a variable wind", () => {
		expect(getContent("crosswind", { metar: "VRB15G25KT 10SM CLR" }).gauge).toMatchObject({
			text: "25",
			fraction: 1,
		});
	});

	test("the runway complication shows the speed of a variable wind", () => {
		expect(
			formatRows(getContent("runwayWind", { metar: "VRB15G25KT 10SM CLR" }).list.rows),
		).toContain("VRB 15G25 kt");
	});

	test("a west wind's arrow points east", () => {
		const [tail, tip] = getContent("windArrow").picture.drawing.shapes[0].points;
		expect([tip[0] > tail[0], tip[1]]).toEqual([true, tail[1]]);
	});

	test("the forecast names each category in words", () => {
		const { texts } = getContent("forecast", { taf: TAF }).list.rows[1].drawing;
		expect(texts.map(({ text }) => text).join(" ")).toBe(
			"Now VFR 20:00 MVFR 22:00 (IFR) 04:30 VFR",
		);
	});

	test("an improvement is labeled with the end of its transition", () => {
		const { texts } = getContent("forecast", { taf: "27010KT 2SM OVC008 BECMG 0720/0722 P6SM SKC" })
			.list.rows[1].drawing;
		expect(texts.map(({ text }) => text).join(" ")).toBe("Now IFR 22:00 VFR");
	});

	test("current anchors do not push flying that was never logged out of the summary", () => {
		const entries = ["medical", "review", "refresher"].map((type) =>
			createEntry(type, "2027-01-01", { validMonths: 24 }),
		);
		expect(formatRows(getContent("currencySummary", { entries }).list.rows)).toContain(
			"Night not current",
		);
	});

	test("the currency summary leads with what has lapsed", () => {
		const entries = [
			createNightEntry("2027-01-01"),
			createEntry("ipc", "2027-01-01"),
			createEntry("review", "2027-01-01"),
			createEntry("refresher", "2020-01-01"),
		];
		expect(formatRows(getContent("currencySummary", { entries }).list.rows)).toEqual([
			"Refresher lapsed",
			"Night 84 d",
			"IFR 205 d",
		]);
	});
});
