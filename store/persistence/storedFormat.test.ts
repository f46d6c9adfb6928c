import storedRows from "@/test/fixtures/storage-v1.json";
import { createSimulatedPhone } from "@/test/support/simulatedPhone";
import { selectCurrencyStatuses } from "../log/currencySelectors";
import { selectPrimaryWeather } from "../weather/statusSelectors";

describe("the frozen rows of format version 1", () => {
	let state;
	beforeAll(async () => {
		const phone = createSimulatedPhone({ storedRows, scenario: "Offline" });
		await phone.launch();
		state = phone.getState();
	});

	test.each(["settings", "favorites", "minimums"])("restore every field of %s", (sliceName) => {
		expect(state[sliceName]).toMatchObject(JSON.parse(storedRows[`tiedown/${sliceName}`]).state);
	});

	test("restore every field of the log", () => {
		const header = JSON.parse(storedRows["tiedown/log"]);
		const entries = header.chunkKeys.flatMap((key) => JSON.parse(storedRows[key]));
		expect(state.log).toMatchObject({ ...header.state, entries });
	});

	test("give the same currency", () => {
		expect(
			selectCurrencyStatuses(state).map(({ key, expiresOn }) => `${key} ${expiresOn}`),
		).toEqual([
			"night 2027-03-28",
			"day 2027-04-02",
			"ifr 2027-05-31",
			"medical 2031-08-31",
			"review 2028-03-31",
		]);
	});

	test("restore the weather", () => {
		expect(selectPrimaryWeather(state).metars[0].raw).toContain("VRB15G25KT");
	});

	test("restore what the pilot was last told", () => {
		expect(state.notifications.alerts).toMatchObject({ lastTold: "exceeded", isClearingDue: true });
	});
});
