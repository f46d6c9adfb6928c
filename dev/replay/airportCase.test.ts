import { defineCaseTests } from "@/test/support/replayCases";
import { runAirportCase } from "./airportCase";
import { runSearchCase } from "./searchCase";

defineCaseTests("airports.jsonl", { airport: runAirportCase, search: runSearchCase });
