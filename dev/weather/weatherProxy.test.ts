import { startLoopbackServer } from "@/test/support/loopbackServer";
import { createWeatherProxy } from "./weatherProxy";

async function startProxy(handleUpstreamRequest) {
	const proxyWeather = createWeatherProxy(await startLoopbackServer(handleUpstreamRequest));
	return startLoopbackServer((request, response) =>
		proxyWeather(request, response, () => response.writeHead(404).end()),
	);
}

test("forwards the path and query", async () => {
	const proxyUrl = await startProxy((request, response) => response.end(request.url));
	const response = await fetch(`${proxyUrl}weather-api/metar?ids=KBJC&format=json`);
	expect(await response.text()).toBe("/metar?ids=KBJC&format=json");
});

test.each([204, 429])("returns the upstream status %d", async (status) => {
	const proxyUrl = await startProxy((_, response) => response.writeHead(status).end());
	expect((await fetch(`${proxyUrl}weather-api/taf?ids=KBJC`)).status).toBe(status);
});

test("passes any other path to the next middleware", async () => {
	const proxyUrl = await startProxy((_, response) => response.end());
	expect((await fetch(`${proxyUrl}weather-api/other?ids=KBJC`)).status).toBe(404);
});

test("drops the connection when the upstream does", async () => {
	const proxyUrl = await startProxy((_, response) => response.destroy());
	await expect(fetch(`${proxyUrl}weather-api/metar?ids=KBJC`)).rejects.toThrow("fetch failed");
});
