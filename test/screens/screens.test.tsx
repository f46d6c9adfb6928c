import { act, screen } from "expo-router/testing-library";
import { RefreshControl } from "react-native";
import * as sky from "@/aviation/sky/sky";
import { AppIcon } from "@/components/common/AppIcon";
import { MinimumsMark } from "@/components/minimums/MinimumsMark";
import { entrySaved } from "@/store/log/logSlice";
import { createNightEntry } from "@/test/support/logFixtures";
import { renderApp } from "@/test/support/renderApp";
import { createSimulatedPhone, launchPhone } from "@/test/support/simulatedPhone";
import { createAirport } from "@/test/support/weatherFixtures";
import { MINUTE_MS } from "@/utils/time";
import { pressElement } from "./pressElement";

const WAIT_OPTIONS = { timeout: 60_000 };

test.each([
	["/", "Field elevation 5,673 ft"],
	["/favorites", /Rocky Mountain Metro/],
	["/nearby", "KEIK"],
	["/currency", "80 days"],
	["/currency/night", "Entries That Count"],
	["/settings", "Invert Colors"],
	["/minimums", "Worst Category"],
	["/airport/KBJC", "12L/30R"],
	["/airport/KSEA", "16L/34R"],
	["/airport/NOSUCH", "Airport not found"],
	["/airport/search", "Add Favorite"],
	["/log", "28 Dec 2026"],
	["/log/entry", "Night current through 7 April"],
	["/log/type", "Day Landings"],
	["/settings/tail-number", /heads your morning briefing/],
	["/settings/briefing", "Saturday"],
	["/settings/wind-unit", "Miles per Hour"],
	["/settings/pressure-unit", "Hectopascals"],
	["/settings/times", "Zulu"],
	["/settings/refresh-interval", "60 Minutes"],
	["/settings/currency-items", "Instructor Refresher"],
	["/settings/airport-data", "Rebuild Airport Data"],
	["/settings/disclaimer", /not a primary flight-planning tool/],
	["/settings/about", /OurAirports/],
])("%s shows %s", async (url, expectedText) => {
	const phone = await launchPhone(["KBJC"]);
	await phone.dispatch(entrySaved(createNightEntry("2026-12-28")));
	await renderApp(phone, url);
	expect(await screen.findByText(expectedText, {}, WAIT_OPTIONS)).toBeOnTheScreen();
});

test.each([
	["/", "-RA", "check"],
	["/", "-FZRA", "warning-amber"],
	["/favorites", "TS", "warning-amber"],
])("%s marks %s within minimums with the %s icon", async (url, weatherCode, expectedIcon) => {
	const typedMetar = `30005KT 10SM ${weatherCode} OVC045 01/M02 A2992`;
	await renderApp(await launchPhone(["KBJC"], { typedMetar }), url);
	await screen.findAllByText(/^Within/, {}, WAIT_OPTIONS);
	expect(screen.UNSAFE_getByType(MinimumsMark).findByType(AppIcon).props.name).toBe(expectedIcon);
});

test("a fresh install shows the disclaimer", async () => {
	const phone = createSimulatedPhone();
	await phone.launch();
	await renderApp(phone);
	expect(await screen.findByText("I Understand")).toBeOnTheScreen();
});

test("pulling Home down requests weather", async () => {
	const phone = await launchPhone(["KBJC"]);
	await phone.advanceClock(2 * MINUTE_MS);
	await renderApp(phone);
	phone.requests = [];
	await act(async () => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
	expect(phone.requests.map(({ url }) => url)).toContainEqual(
		expect.stringContaining("metar?ids=KBJC"),
	);
});

test("a full favorites list says so", async () => {
	const airports = Array.from({ length: 100 }, (_, index) =>
		createAirport({ ident: `TEST-${index}`, station: null }),
	);
	await renderApp(await launchPhone(airports), "/airport/KSEA");
	pressElement(await screen.findByLabelText("Add to favorites", {}, WAIT_OPTIONS));
	expect(
		await screen.findByText("You can keep 100 favorites. Delete one to add KSEA."),
	).toBeOnTheScreen();
});

test("an unreadable log is reported before any screen opens", async () => {
	const phone = createSimulatedPhone({ storedRows: { "tiedown/log": "{" } });
	await phone.launch();
	await renderApp(phone);
	expect(screen.getByText("Your log couldn't be read")).toBeOnTheScreen();
});

test("a failed save is shown", async () => {
	const phone = await launchPhone(["KBJC"]);
	jest.spyOn(phone.services.storage, "setItem").mockRejectedValue(new Error("SQLITE_FULL"));
	await phone.dispatch(entrySaved(createNightEntry("2026-12-28")));
	await renderApp(phone, "/currency");
	expect(screen.getByText(/Your latest changes aren't saved/)).toBeOnTheScreen();
});

test("the error page retries a screen that threw", async () => {
	const consoleError = jest.spyOn(console, "error").mockImplementation(() => {});
	const getSky = jest.spyOn(sky, "getSky").mockImplementation(() => {
		throw new Error("Injected render failure");
	});
	await renderApp(await launchPhone(["KBJC"]));
	getSky.mockRestore();
	consoleError.mockRestore();
	await act(async () => pressElement(screen.getByText("Try Again")));
	expect(screen.getByText("Field elevation 5,673 ft")).toBeOnTheScreen();
});
