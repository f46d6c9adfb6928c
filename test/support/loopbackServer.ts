import { once } from "node:events";
import { createServer } from "node:http";

const openServers = [];

/** Returns the base URL of a server that is closed after the current test. */
export async function startLoopbackServer(handleRequest) {
	const server = createServer(handleRequest).listen(0, "127.0.0.1");
	openServers.push(server);
	await once(server, "listening");
	return `http://127.0.0.1:${server.address().port}/`;
}

afterEach(() => {
	for (const server of openServers.splice(0)) {
		server.closeAllConnections();
		server.close();
	}
});
