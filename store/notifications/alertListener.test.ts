import { launchPhone } from "@/test/support/simulatedPhone";
import {
	addMinutes,
	createAirport,
	EXCEEDED_GROUPS,
	MINIMUMS,
	NOW,
	WITHIN_GROUPS,
} from "@/test/support/weatherFixtures";
import { MINUTE_MS } from "@/utils/time";
import { favoriteAdded } from "../favorites/favoritesSlice";
import { minimumsSaved } from "../minimums/minimumsSlice";
import { createRuntime } from "../runtime";
import { parseBackup } from "../transfer/backupFormat";
import { createBackupFile } from "../transfer/exportThunks";
import { restoreBackup } from "../transfer/restoreThunks";
import { refreshFavorites, refreshMetars } from "../weather/refreshWeather";

const EXCEEDED_TITLE = "KXYZ minimums exceeded";
const CLEARED_TITLE = "KXYZ back within your minimums";

async function launchWithSpy(airports = [createAirport()], options = {}) {
	const phone = await launchPhone(airports, options);
	const schedule = jest.spyOn(phone.services.notifier, "schedule");
	return {
		phone,
		schedule,
		listSentTitles: () => schedule.mock.calls.map(([, , content]) => content.title),
	};
}

function saveMinimums(limits, areAlertsOn = true) {
	return minimumsSaved({ limits: { ...MINIMUMS, ...limits }, areAlertsOn, savedAt: NOW });
}

/** Publishes a failing METAR without triggering a refresh. */
function publishExceededMetar(phone) {
	phone.environment.updateState({
		isForeground: false,
		typedMetar: EXCEEDED_GROUPS,
		scenarioStartedAt: addMinutes(5),
		clockOffsetMs: 5 * MINUTE_MS,
	});
}

test("a second exceeded METAR sends no second alert", async () => {
	const { phone, listSentTitles } = await launchWithSpy();
	await phone.receiveMetar(EXCEEDED_GROUPS);
	await phone.receiveMetar(EXCEEDED_GROUPS, 30);
	expect(listSentTitles()).toEqual([EXCEEDED_TITLE]);
});

test("the alert state survives a relaunch", async () => {
	const { phone, listSentTitles } = await launchWithSpy();
	await phone.receiveMetar(EXCEEDED_GROUPS);
	await phone.launch();
	await phone.receiveMetar(EXCEEDED_GROUPS, 70);
	await phone.receiveMetar(WITHIN_GROUPS);
	expect(listSentTitles()).toEqual([EXCEEDED_TITLE, CLEARED_TITLE]);
});

test("overlapping refreshes send one alert", async () => {
	const { phone, listSentTitles } = await launchWithSpy();
	publishExceededMetar(phone);
	await Promise.all([
		phone.runtime.runBackgroundRefresh(),
		phone.dispatch(refreshFavorites()),
		phone.dispatch(refreshMetars(["KXYZ"])),
	]);
	expect(listSentTitles()).toEqual([EXCEEDED_TITLE]);
});

test("a background run from a cold start has sent the alert when it resolves", async () => {
	const { phone, listSentTitles } = await launchWithSpy();
	phone.runtime.dispose();
	publishExceededMetar(phone);
	expect(await createRuntime(phone.services).runBackgroundRefresh()).toBe(true);
	expect(listSentTitles()).toEqual([EXCEEDED_TITLE]);
});

test("editing minimums sends nothing", async () => {
	const { phone, listSentTitles } = await launchWithSpy(undefined, {
		typedMetar: "36008KT 10SM CLR 15/05 A2992",
	});
	await phone.dispatch(saveMinimums({ crosswindKt: 5 }));
	await phone.receiveMetar("36008KT 10SM CLR 15/05 A2992");
	expect(listSentTitles()).toEqual([]);
});

test("changing the primary airport sends nothing", async () => {
	const runwaylessAirport = createAirport({ ident: "KABC", station: "KABC", runways: [] });
	const { phone, listSentTitles } = await launchWithSpy([createAirport(), runwaylessAirport], {
		typedMetar: "27020KT 10SM CLR 15/05 A2992",
	});
	await phone.dispatch(favoriteAdded({ airport: runwaylessAirport, isPrimary: true }));
	expect(phone.getState().notifications.alerts.lastTold).toBe("exceeded");
	expect(listSentTitles()).toEqual([]);
});

test("the first crossing after restoring identical settings alerts", async () => {
	const { phone, listSentTitles } = await launchWithSpy();
	const { text } = await phone.dispatch(createBackupFile());
	await phone.dispatch(restoreBackup(await parseBackup(text)));
	publishExceededMetar(phone);
	await phone.dispatch(refreshMetars(["KXYZ"]));
	expect(listSentTitles()).toEqual([EXCEEDED_TITLE]);
});

test("alerts that are switched off send nothing", async () => {
	const { phone, listSentTitles } = await launchWithSpy();
	await phone.dispatch(saveMinimums({}, false));
	await phone.receiveMetar(EXCEEDED_GROUPS);
	expect(listSentTitles()).toEqual([]);
});

test("no clearing notice follows an alert that denied permission suppressed", async () => {
	const { phone, listSentTitles } = await launchWithSpy(undefined, {
		notificationPermission: "denied",
	});
	await phone.receiveMetar(EXCEEDED_GROUPS);
	await phone.receiveMetar(WITHIN_GROUPS);
	await phone.updateEnvironment({ notificationPermission: "granted" });
	await phone.launch();
	expect(listSentTitles()).toEqual([]);
});

test("an alert that the system rejects is retried at the next refresh", async () => {
	const { phone, schedule } = await launchWithSpy();
	schedule.mockRejectedValue(new Error("Scheduling failed"));
	await phone.receiveMetar(EXCEEDED_GROUPS);
	schedule.mockRestore();
	await phone.receiveMetar(EXCEEDED_GROUPS);
	expect(phone.listDelivered("minimums")).toMatchObject([{ content: { title: EXCEEDED_TITLE } }]);
});

describe("exceeded again within the hour", () => {
	let phone;
	beforeEach(async () => {
		phone = await launchPhone([createAirport()]);
		for (const groups of [EXCEEDED_GROUPS, WITHIN_GROUPS, EXCEEDED_GROUPS])
			await phone.receiveMetar(groups, 10);
	});

	test("withdraws the clearing notice", () => {
		expect(phone.listDelivered("minimums")).toMatchObject([{ content: { title: EXCEEDED_TITLE } }]);
	});

	test("schedules the alert for the end of the hour", () => {
		expect(phone.listPending("minimums")).toMatchObject([{ deliverAt: addMinutes(70) }]);
	});

	test("editing minimums cancels the delayed alert", async () => {
		await phone.dispatch(saveMinimums({ crosswindKt: 12 }));
		expect(phone.listPending("minimums")).toEqual([]);
	});
});
