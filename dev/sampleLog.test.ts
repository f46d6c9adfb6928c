import * as v from "valibot";
import { logEntrySchema } from "@/aviation/currency/logEntry";
import { createSampleLog } from "./sampleLog";

const OPTIONS = { entryCount: 500, today: "2027-01-07", seed: 1 };

test.each([0, 1, 500])("creates %i entries with distinct ids", (entryCount) => {
	const ids = createSampleLog({ ...OPTIONS, entryCount }).map(({ id }) => id);
	expect([ids.length, new Set(ids).size]).toEqual([entryCount, entryCount]);
});

test("every entry passes the storage schema", () => {
	expect(v.safeParse(v.array(logEntrySchema), createSampleLog(OPTIONS)).issues).toBeUndefined();
});

test("no entry is dated after today", () => {
	expect(createSampleLog(OPTIONS).filter(({ date }) => date > OPTIONS.today)).toEqual([]);
});

test("the same seed gives the same log", () => {
	expect(createSampleLog(OPTIONS)).toEqual(createSampleLog(OPTIONS));
});
