import { setTimeout } from "node:timers/promises";
import open from "open";

const POLL_INTERVAL_MS = 500;

function isServerListening(url: string): Promise<boolean> {
	return fetch(url).then(
		() => true,
		() => false,
	);
}

export async function openBrowserWhenReady(url: string): Promise<void> {
	while (!(await isServerListening(url))) await setTimeout(POLL_INTERVAL_MS);
	await open(url);
}
