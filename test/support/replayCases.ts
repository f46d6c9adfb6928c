import { resolve } from "node:path";
import { readCaseFile } from "@/dev/replay/caseFile";
import { findMismatches } from "@/dev/replay/mismatches";

/** Defines one test per case in `test/cases/<fileName>`. `runnersByKind` maps a kind to its runner. */
export function defineCaseTests(fileName, runnersByKind) {
	test.each(readCaseFile(resolve("test/cases", fileName)))("$name", async (replayCase) => {
		const actual = await runnersByKind[replayCase.kind](replayCase);
		expect(findMismatches(actual, replayCase.expect)).toEqual([]);
	});
}
