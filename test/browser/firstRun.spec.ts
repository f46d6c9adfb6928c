import { expect, test } from "./support/app";

test("the searched airport becomes primary and Home loads its METAR", async ({ app }) => {
	await app.launchWithAirport("KBJC");
	await expect(app.getText("KBJC • Rocky Mountain Metro")).toBeVisible();
	await expect(app.getText("METAR KBJC 071753Z 27008KT 10SM CLR 15/05 A2992")).toBeVisible();
});

test("search is disabled until the disclaimer is accepted", async ({ app }) => {
	await app.launch();
	await expect(app.getField("Your Primary Airport")).not.toBeEditable();
});

test("the disclaimer is accepted once", async ({ app }) => {
	await app.launch();
	await app.tapButton("I Understand");
	await app.restart();
	await expect(app.getField("Your Primary Airport")).toBeEditable();
});

test("Use My Location lists the nearest airports", async ({ app }) => {
	await app.launch();
	await app.tapButton("I Understand");
	await app.tapButton("Use My Location");
	await expect(app.getButton(/^KBJC .*2\.6 NM S/)).toBeVisible();
});

test("a search without results says so", async ({ app }) => {
	await app.launch();
	await app.tapButton("I Understand");
	await app.getField("Your Primary Airport").fill("qqzzxx");
	await expect(app.getText("No airport found")).toBeVisible();
});
