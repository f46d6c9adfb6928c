import { startBuildServer } from "./buildServer";

startBuildServer(Number(process.env.PORT));
