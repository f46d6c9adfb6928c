import { WEATHER_BASE_URL } from "@/aviation/weather/api";
import type { Observable } from "@/dev/observable";
import type { Environment } from "@/dev/standIns/environment";
import type { SimulatedServices } from "@/dev/standIns/simulatedServices";
import { WEATHER_PROXY_PATH } from "@/dev/weather/proxyPath";
import { createSampleFetch } from "@/dev/weather/sampleFetch";
import { createAirportTableCache } from "@/store/airports/airportTableCache";
import { runWithTimeout } from "@/utils/async";
import type { FetchRequest, FetchResponse } from "@/watch/core/protocol";

/** Answers the core's requests from the same sample weather as the phone's. */
export function createSimulatedFetch(
	environment: Observable<Environment>,
	{ clock, bundledFiles }: SimulatedServices,
) {
	const sampleFetch = createSampleFetch({
		getEnvironment: environment.getState,
		getTime: clock.getTime,
		getAirportTable: createAirportTableCache(bundledFiles).getTable,
	});
	return ({ id: requestId, url, headers, timeoutMs }: FetchRequest): Promise<FetchResponse> =>
		runWithTimeout(async (signal) => {
			const localUrl = url.replace(WEATHER_BASE_URL, WEATHER_PROXY_PATH);
			const response = await sampleFetch(localUrl, { signal, headers, credentials: "omit" });
			return { requestId, status: response.status, body: await response.text() };
		}, timeoutMs).catch(() => ({ requestId, body: "" }));
}
