import { defineCaseTests } from "@/test/support/replayCases";
import { runAirportCase } from "./airportCase";
import { runSearchCase } from "./searchCase";

describe.each(["airports.jsonl", "airports-edges.jsonl"])("%s", (fileName) => {
	defineCaseTests(fileName, { airport: runAirportCase, search: runSearchCase });
});
