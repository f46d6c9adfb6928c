import { readdirSync, readFileSync } from "node:fs";
import { decodeMetarReply, decodeTafReply } from "@/aviation/weather/replies";
import { readCaseFile } from "@/dev/replay/caseFile";
import { findMismatches } from "@/dev/replay/mismatches";
import { runWeatherCase } from "@/dev/replay/weatherCase";
import { getReferencePath } from "@/test/support/referenceData";
import { NOW } from "@/test/support/weatherFixtures";

test.each([
	["metars.jsonl.gz", 4947],
	["tafs.jsonl.gz", 2644],
])("every case in %s passes", async (fileName, expectedCount) => {
	const replayCases = readCaseFile(getReferencePath(`weather/${fileName}`));
	const failures = [];
	for (const replayCase of replayCases) {
		const mismatches = findMismatches(await runWeatherCase(replayCase), replayCase.expect);
		if (mismatches.length > 0) failures.push({ name: replayCase.name, mismatches });
	}
	expect(replayCases).toHaveLength(expectedCount);
	expect(failures).toEqual([]);
});

test.each(readdirSync(getReferencePath("weather/replies")))(
	"every record in %s decodes",
	(fileName) => {
		const body = readFileSync(getReferencePath(`weather/replies/${fileName}`), "utf8");
		const stations = JSON.parse(body).map(({ icaoId }) => icaoId);
		const decodeReply = fileName.startsWith("taf") ? decodeTafReply : decodeMetarReply;
		const { reports } = decodeReply(body, { stations, now: NOW });
		expect(reports.map(({ station }) => station)).toEqual(stations);
	},
);
