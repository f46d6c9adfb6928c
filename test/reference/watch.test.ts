import { readCaseFile } from "@/dev/replay/caseFile";
import { createWatchInput } from "@/dev/replay/watchCase";
import { runCoreInQuickJs } from "@/test/support/quickJsCore";
import { getReferencePath } from "@/test/support/referenceData";
import { handleEventJson } from "@/watch/core";
import { applySnapshot } from "@/watch/core/applySnapshot";
import { getRequestIds } from "@/watch/core/weatherRequests";

/** Every METAR is compared, and every tenth TAF. */
const CASE_STRIDES = { metar: 1, taf: 10 };
const BATCH_SIZE = 250;
const TIMEOUT_MS = 30 * 60_000;

/** The case's records as a response to a watch without weather, so that each engine decodes them. */
async function createResponseInput(replayCase, reportType) {
	const input = await createWatchInput(replayCase);
	const state = {
		...applySnapshot(null, input.event.snapshot.text, input).state,
		weather: undefined,
	};
	const records = reportType === "metar" ? replayCase.given.metars : [replayCase.given.taf];
	const requestId = getRequestIds(records[0].icaoId)[reportType];
	const response = { requestId, status: 200, body: JSON.stringify(records) };
	return JSON.stringify({ ...input, state: JSON.stringify(state), event: { response } });
}

test.each(["metar", "taf"])(
	"QuickJS and Node give the same output for the reference %s reports",
	async (reportType) => {
		const cases = readCaseFile(getReferencePath(`weather/${reportType}s.jsonl.gz`)).filter(
			(_, index) => index % CASE_STRIDES[reportType] === 0,
		);
		const mismatchedNames = [];
		let decodedCount = 0;
		for (let start = 0; start < cases.length; start += BATCH_SIZE) {
			const batch = cases.slice(start, start + BATCH_SIZE);
			const inputTexts = await Promise.all(
				batch.map((replayCase) => createResponseInput(replayCase, reportType)),
			);
			runCoreInQuickJs(inputTexts).forEach((outputText, index) => {
				if (outputText !== handleEventJson(inputTexts[index]))
					mismatchedNames.push(batch[index].name);
				if (JSON.parse(JSON.parse(outputText).state).weather) decodedCount += 1;
			});
		}
		expect(mismatchedNames).toEqual([]);
		expect(decodedCount / cases.length).toBeGreaterThan(0.98);
	},
	TIMEOUT_MS,
);
