import * as Location from "expo-location";
import { MINUTE_MS } from "@/utils/time";
import { nativeLocator } from "./locator";

jest.mock("expo-location");

const FIX = { coords: { latitude: 39.9, longitude: -105.1, altitude: 1700 } };

beforeEach(() => {
	jest.resetAllMocks();
	Location.getLastKnownPositionAsync.mockResolvedValue(null);
	Location.getCurrentPositionAsync.mockResolvedValue(FIX);
});

test("a fix from the last 10 minutes is used without a new request", async () => {
	Location.getLastKnownPositionAsync.mockResolvedValue(FIX);
	expect(await nativeLocator.getPosition()).toEqual({ lat: 39.9, lon: -105.1 });
	expect(Location.getLastKnownPositionAsync).toHaveBeenCalledWith({ maxAge: 10 * MINUTE_MS });
	expect(Location.getCurrentPositionAsync).not.toHaveBeenCalled();
});

test("a new request never opens the system's location dialog", async () => {
	expect(await nativeLocator.getPosition()).toEqual({ lat: 39.9, lon: -105.1 });
	expect(Location.getCurrentPositionAsync).toHaveBeenCalledWith(
		expect.objectContaining({ mayShowUserSettingsDialog: false }),
	);
});

test("getPosition rejects when there is no fix", async () => {
	Location.getCurrentPositionAsync.mockRejectedValue(new Error("Location is unavailable"));
	await expect(nativeLocator.getPosition()).rejects.toThrow("unavailable");
});

test("hasPermission does not prompt", async () => {
	Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: false });
	expect(await nativeLocator.hasPermission()).toBe(false);
	expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test("coarse access counts as granted", async () => {
	Location.requestForegroundPermissionsAsync.mockResolvedValue({
		granted: true,
		android: { accuracy: "coarse" },
	});
	expect(await nativeLocator.requestPermission()).toBe(true);
});
