import { test as baseTest, expect } from "@playwright/test";
import { DOUBLE_TAP_INTERVAL_MS, isDoubleTap } from "../../../utils/doubleTap";

/** 11:00 in Denver, the simulated phone's zone. */
const START_TIME = Date.parse("2027-01-07T18:00:00Z");

/** Its only runway, 09/27, has true headings of 090° and 270°. */
export const RUNWAY_27_AIRPORT = "KTKV";

async function getCenter(locator) {
	const { x, y, width, height } = await locator.boundingBox();
	return { x: x + width / 2, y: y + height / 2 };
}

export function createAppDriver(page) {
	const phone = page.getByRole("main");
	const panel = page.getByRole("complementary", { name: "Dev tools" });

	// Screens beneath the current one stay mounted, hidden from the accessibility tree.
	const getText = (text) =>
		phone
			.getByText(text, { exact: true })
			.and(phone.locator(":not([aria-hidden=true] *)"))
			.filter({ visible: true });
	const getButton = (name) => phone.getByRole("button", { name, exact: true });
	const getField = (name) => phone.getByRole("textbox", { name, exact: true });
	const tapButton = (name) => tapControl(getButton(name).first());
	const openTab = (name) => tapControl(phone.getByRole("tab", { name }));

	let previousTap = null;

	/** Waits first if the app would ignore this tap as the second of a double tap. */
	async function tapControl(locator) {
		await locator.hover();
		const center = await getCenter(locator);
		if (isDoubleTap(previousTap, { ...center, timeMs: Date.now() }))
			await page.waitForTimeout(DOUBLE_TAP_INTERVAL_MS);
		await locator.click();
		previousTap = { ...center, timeMs: Date.now() };
	}

	async function pickAirport(fieldName, code) {
		await getField(fieldName).fill(code);
		await tapButton(new RegExp(`^${code} `));
	}

	async function launch(environment = {}) {
		await page.addInitScript(
			({ startTime, overrides }) => {
				localStorage["dev/environment"] ??= JSON.stringify({
					clockOffsetMs: startTime - Date.now(),
					...overrides,
				});
			},
			{ startTime: START_TIME, overrides: environment },
		);
		await page.goto("/");
	}

	return {
		page,
		phone,
		panel,
		getText,
		getButton,
		getField,
		tapButton,
		openTab,
		pickAirport,
		launch,
		selectChoice: (name) => tapControl(phone.getByRole("radio", { name, exact: true })),
		toggleSwitch: (name) => tapControl(phone.getByRole("switch", { name, exact: true })),
		setPanelOption: (label, value) =>
			panel.getByRole("combobox", { name: label, exact: true }).selectOption(value),
		clickPanelButton: (name) => panel.getByRole("button", { name, exact: true }).click(),
		/** `group` is "Scheduled" or "Delivered". */
		getNotifications: (group) =>
			panel.getByRole("list", { name: `${group} notifications` }).getByRole("listitem"),

		async expectTexts(...texts) {
			for (const text of texts) await expect(getText(text).first()).toBeVisible();
		},

		/** Completes the first run. `metar` is a report's text after its time group. */
		async launchWithAirport(code, { metar = "27008KT 10SM CLR 15/05 A2992", ...environment } = {}) {
			await launch({ scenario: "Typed METAR", typedMetar: metar, ...environment });
			await tapButton("I Understand");
			await pickAirport("Your Primary Airport", code);
			await expect(getButton("Refresh weather")).toBeVisible();
		},

		async addFavorite(code) {
			await tapButton("Add favorite");
			await pickAirport("Airport", code);
		},

		async sendMetar(metar) {
			await panel.getByRole("textbox", { name: "Typed METAR" }).fill(metar);
			await panel.getByRole("button", { name: "Send" }).click();
		},

		/** Taps again once `nextLocator` is shown. The events are stamped 200 ms apart on any machine. */
		async doubleTapButton(name, nextLocator) {
			await getButton(name).hover();
			await page.waitForTimeout(DOUBLE_TAP_INTERVAL_MS);
			const center = await getCenter(getButton(name));
			const session = await page.context().newCDPSession(page);
			const dispatchTap = async (timeMs) => {
				const event = { ...center, button: "left", clickCount: 1, timestamp: timeMs / 1000 };
				for (const type of ["mousePressed", "mouseReleased"])
					await session.send("Input.dispatchMouseEvent", { ...event, type });
			};
			const firstTapAt = Date.now();
			await dispatchTap(firstTapAt);
			await nextLocator.waitFor();
			await dispatchTap(firstTapAt + 200);
			await page.waitForTimeout(DOUBLE_TAP_INTERVAL_MS);
		},

		async swipeLeft(locator) {
			const { x, y, width, height } = await locator.boundingBox();
			await page.mouse.move(x + width - 20, y + height / 2);
			await page.mouse.down();
			await page.mouse.move(x + 20, y + height / 2, { steps: 12 });
			await page.mouse.up();
		},

		/** Relaunches at Home, once the queued storage writes have committed. */
		async restart() {
			await page.evaluate(async () => {
				const awaitRequest = (request) =>
					new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
				const database = await awaitRequest(indexedDB.open("keyval-store"));
				// Each read queues behind the write in progress, and a save is a short chain of writes.
				for (let readCount = 0; readCount < 40; readCount++) {
					await awaitRequest(database.transaction("keyval").objectStore("keyval").count());
				}
			});
			await page.goto("/");
		},
	};
}

export const test = baseTest.extend({
	app: async ({ page }, provideFixture) => {
		const pageErrors = [];
		page.on("pageerror", (error) => pageErrors.push(error.message));
		await provideFixture(createAppDriver(page));
		expect(pageErrors).toEqual([]);
	},
});

export { expect };
