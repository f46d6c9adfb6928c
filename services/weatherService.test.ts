import { startLoopbackServer } from "@/test/support/loopbackServer";
import { createMetarRecord, NOW, STATION, WITHIN_GROUPS } from "@/test/support/weatherFixtures";
import { HOUR_MS, MINUTE_MS } from "@/utils/time";
import { classifyWeatherError, createWeatherClient } from "./weatherService";

const METAR_BODY = JSON.stringify([createMetarRecord(WITHIN_GROUPS)]);

/** `getReply` maps a request's query to `{ status, body }`. */
async function startService(getReply) {
	const service = { requests: [], deviceTime: NOW };
	const baseUrl = await startLoopbackServer((request, response) => {
		service.requests.push(request);
		const { status = 200, body } = getReply(new URL(request.url, baseUrl).searchParams);
		response.writeHead(status, { Date: new Date(NOW).toUTCString() }).end(body);
	});
	service.client = createWeatherClient({ baseUrl, fetch, getTime: () => service.deviceTime });
	service.getFailure = () =>
		service.client.fetchMetars([STATION]).then(() => null, classifyWeatherError);
	return service;
}

function createStations(stationCount) {
	return Array.from({ length: stationCount }, (_, index) => `K${100 + index}`);
}

function createHistoryReply(query, reportsPerStation) {
	const records = query
		.get("ids")
		.split(",")
		.flatMap((station) =>
			Array.from({ length: reportsPerStation }, (_, index) =>
				createMetarRecord(WITHIN_GROUPS, { station, observedAt: NOW - index * 20 * MINUTE_MS }),
			),
		);
	return { body: JSON.stringify(records.slice(0, 400)) };
}

test("decodes a METAR reply", async () => {
	const { client } = await startService(() => ({ body: METAR_BODY }));
	expect((await client.fetchMetars([STATION])).reports).toMatchObject([
		{ station: STATION, category: "VFR" },
	]);
});

test("requests JSON with a User-Agent that names the app", async () => {
	const { client, requests } = await startService(() => ({ status: 204 }));
	await client.fetchMetars(["KSEA", "KBJC"], 5);
	expect(requests).toMatchObject([
		{
			url: "/metar?ids=KBJC,KSEA&format=json&hours=5",
			headers: { "user-agent": expect.stringContaining("Tiedown") },
		},
	]);
});

test("status 204 means that there is no report", async () => {
	const { client } = await startService(() => ({ status: 204 }));
	expect(await client.fetchMetars([STATION])).toEqual({ reports: [], unreadableStations: [] });
});

test.each([400, 403, 410, 429, 500, 503])("status %d is a refusal", async (status) => {
	const service = await startService(() => ({ status, body: "[]" }));
	expect(await service.getFailure()).toBe("refused");
});

test.each([
	["HTML", "<html>Sign in to this network</html>"],
	["truncated JSON", METAR_BODY.slice(0, 40)],
	["an object", '{"error":"x"}'],
	["an empty body", ""],
	["10 MB", METAR_BODY + " ".repeat(10_000_000)],
])("a reply of %s is unreadable", async (_, body) => {
	const service = await startService(() => ({ body }));
	expect(await service.getFailure()).toBe("unreadable");
});

test.each([
	["wrong types", { icaoId: STATION, obsTime: "noon", rawOb: 7 }],
	["another station", createMetarRecord(WITHIN_GROUPS, { station: "KABC" })],
	["a future time", createMetarRecord(WITHIN_GROUPS, { observedAt: NOW + 3 * HOUR_MS })],
])("a record with %s leaves the station unreadable", async (_, record) => {
	const { client } = await startService(() => ({ body: JSON.stringify([record]) }));
	expect(await client.fetchMetars([STATION])).toEqual({
		reports: [],
		unreadableStations: [STATION],
	});
});

test("a device clock behind the server's is reported", async () => {
	const service = await startService(() => ({ body: METAR_BODY }));
	service.deviceTime = NOW - 2 * HOUR_MS;
	expect(await service.getFailure()).toBe("clockBehind");
});

test("a dropped connection is unreachable", async () => {
	const baseUrl = await startLoopbackServer((_, response) => response.destroy());
	const client = createWeatherClient({ baseUrl, fetch, getTime: () => NOW });
	expect(await client.fetchTafs([STATION]).catch(classifyWeatherError)).toBe("unreachable");
});

test("a stalled body is aborted after 10 s", async () => {
	jest.useFakeTimers();
	const stalledFetch = jest.fn(async () => ({ status: 200, text: () => new Promise(() => {}) }));
	const failure = createWeatherClient({ baseUrl: "/", fetch: stalledFetch, getTime: () => NOW })
		.fetchMetars([STATION])
		.catch(classifyWeatherError);
	const { signal } = stalledFetch.mock.calls[0][1];
	await jest.advanceTimersByTimeAsync(9999);
	const wasAbortedEarly = signal.aborted;
	await jest.advanceTimersByTimeAsync(1);
	jest.useRealTimers();
	expect([wasAbortedEarly, signal.aborted, await failure]).toEqual([false, true, "timeout"]);
});

test("backoff doubles after each refusal, up to 15 minutes", async () => {
	const requestMinutes = [];
	const service = await startService(() => {
		requestMinutes.push((service.deviceTime - NOW) / MINUTE_MS);
		return { status: 429 };
	});
	for (; service.deviceTime <= NOW + 45 * MINUTE_MS; service.deviceTime += MINUTE_MS)
		await service.getFailure();
	expect(requestMinutes).toEqual([0, 1, 3, 7, 15, 30, 45]);
});

test("100 stations that fit the record cap take one request", async () => {
	const { client, requests } = await startService((query) => createHistoryReply(query, 3));
	await client.fetchMetars(createStations(100), 2);
	expect(requests).toHaveLength(1);
});

test("a reply at the record cap is split until no record is missing", async () => {
	const { client } = await startService((query) => createHistoryReply(query, 15));
	expect((await client.fetchMetars(createStations(100), 5)).reports).toHaveLength(1500);
});

test("a station box at the record cap is split until no station is missing", async () => {
	const sites = createStations(600).map((id, index) => ({
		id,
		lat: 32.001 + index / 200,
		lon: -97,
		siteType: ["METAR"],
	}));
	const { client } = await startService((query) => {
		const [minLat, , maxLat] = query.get("bbox").split(",").map(Number);
		return {
			body: JSON.stringify(sites.filter(({ lat }) => lat >= minLat && lat <= maxLat).slice(0, 400)),
		};
	});
	expect(
		await client.fetchStations({ minLat: 32, minLon: -98, maxLat: 35, maxLon: -96 }),
	).toHaveLength(600);
});
