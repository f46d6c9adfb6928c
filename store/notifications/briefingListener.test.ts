import { launchPhone } from "@/test/support/simulatedPhone";
import { NOW } from "@/test/support/weatherFixtures";
import { HOUR_MS } from "@/utils/time";
import { settingsChanged } from "../settings/settingsSlice";

const DAILY_AT_SEVEN = { minuteOfDay: 7 * 60, weekdays: [0, 1, 2, 3, 4, 5, 6] };

/** The phone's clock reads 11:00 in Denver. */
async function launchWithBriefing(options) {
	const phone = await launchPhone(["KBJC"], options);
	await phone.dispatch(settingsChanged({ tailNumber: "N123AB", briefing: DAILY_AT_SEVEN }));
	return phone;
}

const listDeliveryTimes = (phone) =>
	phone
		.listPending("briefing")
		.map(({ deliverAt }) => new Date(deliverAt).toISOString().slice(0, 16));

test("no briefing is scheduled until a weekday is chosen", async () => {
	expect((await launchPhone(["KBJC"])).listPending("briefing")).toEqual([]);
});

test("clearing the weekdays cancels every briefing", async () => {
	const phone = await launchWithBriefing();
	await phone.dispatch(settingsChanged({ briefing: { ...DAILY_AT_SEVEN, weekdays: [] } }));
	expect(phone.listPending("briefing")).toEqual([]);
});

test("after a night with no background run, the briefing gives the forecast", async () => {
	const phone = await launchWithBriefing();
	await phone.updateEnvironment({ isForeground: false, clockOffsetMs: 21 * HOUR_MS });
	expect(phone.listDelivered("briefing")).toMatchObject([
		{
			content: {
				title: "N123AB • KBJC morning briefing",
				body: expect.stringMatching(/^Forecast for 07:00/),
			},
		},
	]);
});

test("a background run shortly before rewrites the briefing with the observation", async () => {
	const phone = await launchWithBriefing();
	await phone.updateEnvironment({ isForeground: false, clockOffsetMs: 19.5 * HOUR_MS });
	await phone.runtime.runBackgroundRefresh();
	expect(phone.listPending("briefing")[0].content.body).toMatch(
		/^Observed 05:53: VFR • 270° 8 kt.*Runway 30R. Within minimums/,
	);
});

test("the briefing stays at 07:00 across a daylight-saving change", async () => {
	const phone = await launchWithBriefing({
		clockOffsetMs: Date.parse("2027-03-12T18:00:00Z") - NOW,
	});
	expect(listDeliveryTimes(phone).slice(0, 2)).toEqual(["2027-03-13T14:00", "2027-03-14T13:00"]);
});

test("the briefing follows the phone to another time zone", async () => {
	const phone = await launchWithBriefing();
	await phone.updateEnvironment({ timeZoneId: "America/New_York" });
	expect(listDeliveryTimes(phone).slice(0, 2)).toEqual(["2027-01-08T12:00", "2027-01-09T12:00"]);
});

test("flying west after the briefing does not repeat it", async () => {
	const phone = await launchWithBriefing();
	await phone.advanceClock(21 * HOUR_MS);
	await phone.updateEnvironment({ timeZoneId: "Pacific/Honolulu" });
	expect(listDeliveryTimes(phone)[0]).toBe("2027-01-09T17:00");
});
