require("tsx/cjs");
const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");
const { WEATHER_BASE_URL } = require("../aviation/weather/api.ts");
const { createWeatherProxy } = require("./weather/weatherProxy.ts");

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.resolve(__dirname, "..")];
config.resolver.assetExts.push("bin");

const proxyWeather = createWeatherProxy(process.env.WEATHER_BASE_URL ?? WEATHER_BASE_URL);
config.server.enhanceMiddleware = (middleware) => (request, response, next) =>
	proxyWeather(request, response, () => middleware(request, response, next));

module.exports = config;
