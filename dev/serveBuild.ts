import { createServer } from "node:http";
import { serveWebBuild } from "./webBuildHandler";

createServer(serveWebBuild).listen(Number(process.env.PORT), "127.0.0.1");
