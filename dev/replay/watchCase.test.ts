import { defineCaseTests } from "@/test/support/replayCases";
import { createMetarRecord } from "@/test/support/weatherFixtures";
import { runWatchCase } from "./watchCase";

defineCaseTests("watch.jsonl", { watch: runWatchCase });

test("a case without an airport takes it from the METAR", async () => {
	const { complications } = await runWatchCase({
		given: {
			now: "2027-01-07T18:10:00Z",
			metars: [createMetarRecord("27008KT 2SM OVC008 15/05 A2992")],
			log: [{ date: "2026-12-28", type: "night", count: 3 }],
		},
	});
	expect(complications).toHaveLength(16);
	expect(complications).toContainEqual({ family: "circular", label: "KXYZ. IFR" });
	expect(complications).toContainEqual({
		family: "inline",
		label: "Night currency expires in 80 days",
	});
});
