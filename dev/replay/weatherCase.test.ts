import { defineCaseTests } from "@/test/support/replayCases";
import { createMetarRecord } from "@/test/support/weatherFixtures";
import { runAlertsCase } from "./alertsCase";
import { runWeatherCase } from "./weatherCase";

describe.each([
	"weather.jsonl",
	"minimums.jsonl",
	"outlook.jsonl",
	"weather-edges.jsonl",
	"minimums-edges.jsonl",
	"outlook-edges.jsonl",
])("%s", (fileName) => {
	defineCaseTests(fileName, { weather: runWeatherCase, alerts: runAlertsCase });
});

test("an alerts case without an airport or minimums uses the defaults", async () => {
	const given = {
		metars: [createMetarRecord("27005KT 1SM OVC004")],
		until: "2027-01-07T23:00:00Z",
	};
	expect(await runAlertsCase({ given })).toEqual({
		delivered: [{ at: "2027-01-07T18:00:00Z", type: "exceeded" }],
	});
});

test("a weather case with an invalid time is refused", async () => {
	await expect(runWeatherCase({ given: { now: "noon", metars: [] } })).rejects.toThrow("NaN");
});
