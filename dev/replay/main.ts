import { runAirportCase } from "./airportCase";
import { runAlertsCase } from "./alertsCase";
import { readCaseFile, type ReplayCase } from "./caseFile";
import { runCurrencyCase } from "./currencyCase";
import { runImportCase } from "./importCase";
import { findMismatches } from "./mismatches";
import { runSearchCase } from "./searchCase";
import { runWatchCase } from "./watchCase";
import { runWeatherCase } from "./weatherCase";

const RUNNERS_BY_KIND: Record<string, (replayCase: ReplayCase) => unknown> = {
	airport: runAirportCase,
	alerts: runAlertsCase,
	currency: runCurrencyCase,
	import: runImportCase,
	search: runSearchCase,
	watch: runWatchCase,
	weather: runWeatherCase,
};

/** Prints the case's result and resolves to whether it passed. */
async function runCase(replayCase: ReplayCase): Promise<boolean> {
	const { name, kind } = replayCase;
	try {
		const runKind = RUNNERS_BY_KIND[kind];
		if (!runKind) throw new Error(`Unknown kind "${kind}"`);
		const got = await runKind(replayCase);
		console.log(JSON.stringify({ name, got }));
		const mismatches = findMismatches(got, replayCase.expect);
		for (const mismatch of mismatches) console.error(`${name}: ${mismatch}`);
		return mismatches.length === 0;
	} catch (error) {
		console.log(JSON.stringify({ name, error: String(error) }));
		return false;
	}
}

async function replayFiles(filePaths: string[]): Promise<void> {
	if (filePaths.length === 0) throw new Error("Usage: npm run -s replay -- FILE...");
	const replayCases = filePaths.flatMap(readCaseFile);
	let failedCount = 0;
	for (const replayCase of replayCases) {
		if (!(await runCase(replayCase))) failedCount++;
	}
	console.error(`${replayCases.length - failedCount} passed, ${failedCount} failed`);
	if (failedCount > 0) process.exitCode = 1;
}

replayFiles(process.argv.slice(2)).catch((error: Error) => {
	console.error(error.message);
	process.exitCode = 1;
});
