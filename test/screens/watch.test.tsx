import { screen } from "expo-router/testing-library";
import { renderApp } from "@/test/support/renderApp";
import { launchPhone } from "@/test/support/simulatedPhone";
import { createAirport } from "@/test/support/weatherFixtures";
import { pressElement } from "./pressElement";

test("without a watch link, Settings says that alerts reach a watch as notifications", async () => {
	const phone = await launchPhone([createAirport()]);
	phone.services.watchLink = { isSupported: false };
	await phone.launch();
	await renderApp(phone, "/settings");
	pressElement(screen.getByText("Through notifications"));
	expect(
		screen.getByText(/reach a paired watch through this phone's notifications/),
	).toBeOnTheScreen();
});
