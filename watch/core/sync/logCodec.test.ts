import { summarizeLog } from "@/aviation/currency/summary";
import { createSampleLog } from "@/dev/sampleLog";
import { createNightEntry } from "@/test/support/logFixtures";
import { decodeLog, encodeLog } from "./logCodec";

const TODAY = "2027-01-07";

test.each([0, 1, 500, 20_000])(
	"a log of %i entries has the same summary after decoding",
	(entryCount) => {
		const entries = createSampleLog({ entryCount, today: TODAY, seed: entryCount });
		const decoded = decodeLog(encodeLog(entries));
		expect(decoded).toHaveLength(entryCount);
		expect(summarizeLog(decoded, TODAY)).toEqual(summarizeLog(entries, TODAY));
	},
);

test("20,000 entries leave room in an application context", () => {
	const entries = createSampleLog({ entryCount: 20_000, today: TODAY, seed: 1 });
	expect(encodeLog(entries).length).toBeLessThan(150_000);
});

test("notes stay on the phone", () => {
	expect(encodeLog([{ ...createNightEntry(TODAY), note: "private" }])).not.toContain("private");
});

test.each(["1.5", "1e300", "null", '"20000"'])("refuses the day %s", (day) => {
	const damaged = encodeLog([createNightEntry(TODAY)]).replace(/\[\d+\]/, `[${day}]`);
	expect(decodeLog(damaged)).toBeNull();
});
