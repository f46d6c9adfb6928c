import * as fc from "fast-check";
import { createSampleLog } from "@/dev/sampleLog";
import { createNightEntry } from "@/test/support/logFixtures";
import { createSnapshot, createTestWatch } from "@/test/support/watchFixtures";
import { addMinutes, createAirport, MINIMUMS, NOW } from "@/test/support/weatherFixtures";
import { encodeMessage } from "./sync/messages";

function createLimitSnapshot(version, crosswindKt) {
	return createSnapshot({ version, configuration: { minimums: { ...MINIMUMS, crosswindKt } } });
}

test("the highest version wins in any order of arrival", () => {
	fc.assert(
		fc.property(
			fc.array(fc.integer({ min: 1, max: 40 }), { minLength: 1, maxLength: 5 }),
			(versions) => {
				const watch = createTestWatch();
				for (const version of versions) watch.sendSnapshot(createLimitSnapshot(version, version));
				expect(watch.getPageLines("main")).toContain(
					`Limits 3,000 ft • 5 SM • ${Math.max(...versions)} kt • MVFR`,
				);
			},
		),
		{ numRuns: 15 },
	);
});

test("a repeated version changes nothing", () => {
	const watch = createTestWatch(createLimitSnapshot(5, 10));
	const { state } = watch.output;
	watch.now = addMinutes(1);
	expect(watch.sendSnapshot(createLimitSnapshot(5, 20)).state).toBe(state);
});

test("an older snapshot is answered with the version to exceed", () => {
	const watch = createTestWatch(createSnapshot({ version: 9 }));
	watch.sendSnapshot(createSnapshot({ version: 2 }));
	expect(watch.getReport()).toMatchObject({ snapshotVersion: 9, syncedAt: NOW });
});

test.each([
	["empty", () => ""],
	["cut off", (text) => text.slice(0, -20)],
	["of an unknown format", (text) => text.replace('"format":1', '"format":2')],
	["holding an impossible limit", (text) => text.replace('"crosswindKt":20', '"crosswindKt":200')],
	["holding a damaged log", (text) => text.replace('"encodedLog":"[]"', '"encodedLog":"[{"')],
])("a snapshot that is %s changes nothing", (_name, damageText) => {
	const watch = createTestWatch(createLimitSnapshot(1, 10));
	const expectedOutput = { ...watch.output, effects: [] };
	const text = damageText(encodeMessage(createLimitSnapshot(2, 20)));
	expect(watch.sendEvent({ snapshot: { text } })).toEqual(expectedOutput);
});

test("a snapshot with any number replaced throws nothing and shows no NaN", () => {
	const text = encodeMessage(
		createSnapshot({ taf: "27010KT P6SM SKC", entries: [createNightEntry("2027-01-01")] }),
	);
	const numberMatches = [...text.matchAll(/(?<=[:[,])-?\d[\d.]*/g)];
	fc.assert(
		fc.property(
			fc.constantFrom(...numberMatches),
			fc.constantFrom("null", "-1", "0", "0.5", '"x"', "[]"),
			(match, replacement) => {
				const damaged =
					text.slice(0, match.index) + replacement + text.slice(match.index + match[0].length);
				const { pageSet, timelines } = createTestWatch().sendEvent({ snapshot: { text: damaged } });
				expect(JSON.stringify([pageSet, timelines])).not.toMatch(/NaN|undefined/);
			},
		),
	);
});

test("a log of 10,000 entries syncs", () => {
	const entries = [
		...createSampleLog({ entryCount: 9999, today: "2026-06-01", seed: 1 }),
		createNightEntry("2026-12-28"),
	];
	expect(createTestWatch(createSnapshot({ entries })).getPageLines("currency")).toContain(
		"Night | 80 d",
	);
});

test("the phone's older observation does not replace the watch's newer one", () => {
	const watch = createTestWatch(createSnapshot({ version: 1 }));
	watch.sendMetar("27008KT 2SM OVC008 15/05 A2992", addMinutes(30));
	watch.sendSnapshot(createSnapshot({ version: 2 }));
	expect(watch.getPageLines("main")).toContain("IFR");
});

test("a new primary airport does not inherit the previous one's weather", () => {
	const watch = createTestWatch(createSnapshot({ version: 1 }));
	const airport = createAirport({ ident: "KABC", code: "KABC", station: "KABC" });
	watch.sendSnapshot(createSnapshot({ version: 2, airport, weather: null }));
	expect(watch.getPageLines("main").slice(0, 2)).toEqual(["KABC", "Weather not loaded"]);
});

test("a damaged state file is replaced by the next snapshot of any version", () => {
	const watch = createTestWatch(createSnapshot({ version: 9 }));
	watch.output.state = watch.output.state.slice(0, 100);
	watch.sendSnapshot(createSnapshot({ version: 1 }));
	expect(watch.getPageLines("main")).toContain("VFR");
});
