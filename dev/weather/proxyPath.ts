export const WEATHER_PROXY_PATH = "/weather-api/";
