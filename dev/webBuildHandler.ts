import type { RequestListener } from "node:http";
import serveFiles from "serve-handler";

const OPTIONS = { public: "build/web", rewrites: [{ source: "**", destination: "/index.html" }] };

/** Serves the output of `npm run build:web`. */
export const serveWebBuild: RequestListener = (request, response) =>
	serveFiles(request, response, OPTIONS);
