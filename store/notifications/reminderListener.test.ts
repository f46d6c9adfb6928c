import * as fc from "fast-check";
import { createEntry, createNightEntry } from "@/test/support/logFixtures";
import { launchPhone } from "@/test/support/simulatedPhone";
import { createAirport } from "@/test/support/weatherFixtures";
import { addCalendarDays } from "@/utils/calendar";
import { selectCurrencyStatuses } from "../log/currencySelectors";
import { entryDeleted, entrySaved, itemVisibilityChanged } from "../log/logSlice";
import { settingsChanged } from "../settings/settingsSlice";
import { requestNotificationPermission } from "./notifierThunks";

const TODAY = "2027-01-07";
const ENTRY_TYPES = ["night", "day", "ipc", "medical", "review", "refresher"];

async function launchWithNightLandings(options) {
	const phone = await launchPhone([], options);
	await phone.dispatch(entrySaved(createNightEntry("2026-12-28")));
	return phone;
}

const listDeliveryTimes = (phone) =>
	phone
		.listPending("currency")
		.map(({ deliverAt }) => new Date(deliverAt).toISOString().slice(0, 16));

test("reminders are at 09:00 local, 30, 7, 1 and 0 days before expiry", async () => {
	expect(listDeliveryTimes(await launchWithNightLandings())).toEqual([
		"2027-02-26T16:00",
		"2027-03-21T15:00",
		"2027-03-27T15:00",
		"2027-03-28T15:00",
	]);
});

test("a time-zone change moves the reminders", async () => {
	const phone = await launchWithNightLandings();
	await phone.updateEnvironment({ timeZoneId: "Pacific/Honolulu" });
	expect(listDeliveryTimes(phone)).toEqual([
		"2027-02-26T19:00",
		"2027-03-21T19:00",
		"2027-03-27T19:00",
		"2027-03-28T19:00",
	]);
});

test("granting permission schedules the reminders", async () => {
	const phone = await launchWithNightLandings({ notificationPermission: "undetermined" });
	await phone.dispatch(requestNotificationPermission());
	expect(phone.listPending("currency")).toHaveLength(4);
});

test("a launch restores reminders that the system dropped", async () => {
	const phone = await launchWithNightLandings();
	await phone.updateEnvironment({ notifications: [] });
	await phone.launch();
	expect(phone.listPending("currency")).toHaveLength(4);
});

test("every item and a daily briefing leave room under iOS's 64 pending notifications", async () => {
	const phone = await launchPhone([createAirport()]);
	await phone.dispatch(
		settingsChanged({ briefing: { minuteOfDay: 0, weekdays: [0, 1, 2, 3, 4, 5, 6] } }),
	);
	for (const type of ENTRY_TYPES)
		await phone.dispatch(
			entrySaved(createEntry(type, TODAY, { count: 3, takeoffs: 3, validMonths: 24 })),
		);
	expect(await phone.services.notifier.listPending()).toHaveLength(56);
});

test("after any sequence of edits, the scheduled reminders equal those that the log calls for", async () => {
	const idArbitrary = fc.constantFrom("a", "b", "c", "d");
	const actionArbitrary = fc.oneof(
		{
			weight: 4,
			arbitrary: fc
				.tuple(
					idArbitrary,
					fc.constantFrom(...ENTRY_TYPES),
					fc.nat(250),
					fc.integer({ min: 1, max: 4 }),
				)
				.map(([id, type, ageDays, count]) =>
					entrySaved(
						createEntry(type, addCalendarDays(TODAY, -ageDays), {
							id,
							count,
							takeoffs: count,
							validMonths: 6,
						}),
					),
				),
		},
		idArbitrary.map(entryDeleted),
		fc
			.record({ key: fc.constantFrom("night", "ifr", "medical"), isVisible: fc.boolean() })
			.map(itemVisibilityChanged),
	);

	await fc.assert(
		fc.asyncProperty(fc.array(actionArbitrary), async (actions) => {
			const phone = await launchPhone([], { timeZoneId: "UTC" });
			for (const action of actions) await phone.dispatch(action);
			const expectedTimes = selectCurrencyStatuses(phone.getState())
				.flatMap(({ expiresOn, graceEndsOn }) => [expiresOn, graceEndsOn].filter(Boolean))
				.flatMap((deadline) =>
					[30, 7, 1, 0].map((leadDays) => addCalendarDays(deadline, -leadDays)),
				)
				.filter((date) => date > TODAY)
				.map((date) => `${date}T09:00`);
			expect(listDeliveryTimes(phone)).toEqual(expectedTimes.sort());
		}),
	);
});
