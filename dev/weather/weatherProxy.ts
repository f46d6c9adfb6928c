import type { IncomingMessage, ServerResponse } from "node:http";
import { WEATHER_TIMEOUT_MS, WEATHER_USER_AGENT } from "@/aviation/weather/api";
import { WEATHER_PROXY_PATH } from "./proxyPath";

const ALLOWED_REQUEST = new RegExp(`^${WEATHER_PROXY_PATH}((metar|taf|stationinfo)\\?.*)`);

/** The weather service sends no CORS headers, so the browser reaches it through the dev server. */
export function createWeatherProxy(upstreamBaseUrl: string) {
	return async function proxyWeather(
		request: IncomingMessage,
		response: ServerResponse,
		next: () => void,
	): Promise<void> {
		const path = ALLOWED_REQUEST.exec(request.url ?? "")?.[1];
		if (!path) return next();
		try {
			const upstream = await fetch(upstreamBaseUrl + path, {
				headers: { "User-Agent": WEATHER_USER_AGENT },
				signal: AbortSignal.timeout(WEATHER_TIMEOUT_MS),
			});
			const body = await upstream.text();
			response.writeHead(upstream.status, { "Content-Type": "application/json" }).end(body);
		} catch {
			// A dropped connection reads as "unreachable" in the app, as it would on a phone.
			response.destroy();
		}
	};
}
