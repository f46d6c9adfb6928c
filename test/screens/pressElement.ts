import { fireEvent } from "expo-router/testing-library";

/** Presses as a screen reader does, with no position, so that two presses are never a double tap. */
export function pressElement(element) {
	return fireEvent.press(element, { nativeEvent: {} });
}
