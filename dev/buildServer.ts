import { createServer, type Server } from "node:http";
import serveFiles from "serve-handler";

const OPTIONS = { public: "build/web", rewrites: [{ source: "**", destination: "/index.html" }] };

/** Serves the output of `npm run build:web` on the loopback interface. */
export function startBuildServer(port: number): Server {
	return createServer((request, response) => serveFiles(request, response, OPTIONS)).listen(
		port,
		"127.0.0.1",
	);
}
