import * as Location from "expo-location";
import type { Position } from "@/aviation/airports/types";
import { MINUTE_MS } from "@/utils/time";

export interface Locator {
	hasPermission(): Promise<boolean>;
	/** Prompts if the system still allows it. Resolves to whether access is granted. */
	requestPermission(): Promise<boolean>;
	/** Rejects when location services are disabled or yield no fix. */
	getPosition(): Promise<Position>;
}

/** Android delivers a coarse fix at most this often, so a request for a newer one can time out. */
const MAX_FIX_AGE_MS = 10 * MINUTE_MS;

export const nativeLocator: Locator = {
	hasPermission: async () => (await Location.getForegroundPermissionsAsync()).granted,
	requestPermission: async () => (await Location.requestForegroundPermissionsAsync()).granted,
	async getPosition() {
		const { coords } =
			(await Location.getLastKnownPositionAsync({ maxAge: MAX_FIX_AGE_MS })) ??
			(await Location.getCurrentPositionAsync({
				accuracy: Location.Accuracy.Balanced,
				// Closing Android's dialog resumes the app, whose refresh would open the dialog again.
				mayShowUserSettingsDialog: false,
			}));
		return { lat: coords.latitude, lon: coords.longitude };
	},
};
