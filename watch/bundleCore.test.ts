import { createSampleLog } from "@/dev/sampleLog";
import { runCoreInQuickJs } from "@/test/support/quickJsCore";
import { createSnapshot } from "@/test/support/watchFixtures";
import { NOW } from "@/test/support/weatherFixtures";
import { bundleWatchCore } from "./bundleCore";
import { handleEventJson } from "./core";
import { encodeMessage } from "./core/sync/messages";

test("the bundle is under 200 KB", () => {
	expect(Buffer.byteLength(bundleWatchCore())).toBeLessThan(200_000);
});

test("the bundle gives the same output in QuickJS as the source does in Node", () => {
	const snapshot = createSnapshot({
		metar: "30014G22KT 1 1/2SM -SN BKN008 M02/M04 A2996",
		taf: "27010KT P6SM SKC PROB30 0720/0722 1/2SM FZRA VV002",
		entries: createSampleLog({ entryCount: 300, today: "2027-01-07", seed: 1 }),
	});
	const inputText = JSON.stringify({
		event: { snapshot: { text: encodeMessage(snapshot) } },
		now: NOW,
		timeZone: snapshot.configuration.primary.timeZone,
		device: { isPhoneReachable: true, canNotify: true },
	});
	const [outputText] = runCoreInQuickJs([inputText]);
	expect(JSON.parse(outputText)).toEqual(JSON.parse(handleEventJson(inputText)));
});
