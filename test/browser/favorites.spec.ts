import { expect, test } from "./support/app";

const getCodes = (app) => app.getText(/^K[A-Z]{3}$/);

test.beforeEach(async ({ app }) => {
	await app.launchWithAirport("KBJC");
	await app.openTab("Favorites");
	await app.addFavorite("KLMO");
});

test("a swipe deletes a favorite, and Undo restores it", async ({ app }) => {
	await app.swipeLeft(app.getButton(/^KBJC /));
	await expect(getCodes(app)).toHaveText(["KLMO"]);
	await app.tapButton("Undo");
	await expect(getCodes(app)).toHaveText(["KBJC", "KLMO"]);
	await expect(app.getButton(/^KBJC .*Primary/)).toBeVisible();
});

test("the order survives a restart", async ({ app }) => {
	await app.tapButton("Edit favorites");
	await app.tapButton("Move KLMO up");
	await app.restart();
	await app.openTab("Favorites");
	await expect(getCodes(app)).toHaveText(["KLMO", "KBJC"]);
});

test("deleting the primary promotes the next favorite", async ({ app }) => {
	await app.tapButton("Edit favorites");
	await app.tapButton("Delete KBJC");
	await app.expectTexts("KBJC deleted. KLMO is now your primary airport.");
	await app.openTab("Home");
	await app.expectTexts("KLMO • Vance Brand");
});

test("deleting the last favorite returns to the picker", async ({ app }) => {
	await app.tapButton("Edit favorites");
	await app.tapButton("Delete KBJC");
	await app.tapButton("Delete KLMO");
	await expect(app.getField("Your Primary Airport")).toBeEditable();
});

test("a favorite becomes primary from its page", async ({ app }) => {
	await app.tapButton(/^KLMO /);
	await app.tapButton(/^Make Primary/);
	await app.restart();
	await app.expectTexts("KLMO • Vance Brand");
});

test("the star saves an airport from its page", async ({ app }) => {
	await app.tapButton("Add favorite");
	await app.getField("Airport").fill("aspen");
	await app.tapButton("View KASE");
	await app.tapButton("Add to favorites");
	await app.restart();
	await app.openTab("Favorites");
	await expect(getCodes(app)).toHaveText(["KBJC", "KLMO", "KASE"]);
});

test("a double tap on Delete does not delete the next favorite too", async ({ app }) => {
	await app.tapButton("Edit favorites");
	await app.doubleTapButton("Delete KBJC", app.getButton("Undo"));
	await expect(getCodes(app)).toHaveText(["KLMO"]);
});
