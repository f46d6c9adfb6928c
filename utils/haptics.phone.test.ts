import { notificationAsync, selectionAsync } from "expo-haptics";
import { playAlertHaptic, playPressHaptic, playSaveHaptic } from "./haptics";

jest.mock("expo-haptics");

test.each([
	["press", playPressHaptic, selectionAsync],
	["save", playSaveHaptic, notificationAsync],
	["alert", playAlertHaptic, notificationAsync],
])("the rejection of a %s haptic is handled", (_, playHaptic, nativeFunction) => {
	const rejection = Promise.reject(new Error("No vibrator"));
	const catchSpy = jest.spyOn(rejection, "catch");
	nativeFunction.mockReturnValue(rejection);
	playHaptic();
	expect(catchSpy).toHaveBeenCalledTimes(1);
});
