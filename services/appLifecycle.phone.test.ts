import { AppState } from "react-native";
import { nativeAppLifecycle } from "./appLifecycle";

// iOS is "inactive" during a foreground launch. Both platforms report "background" in a headless one.
test.each([
	["active", true],
	["inactive", true],
	["background", false],
])("isForeground in state %s is %s", (appState, expectedIsForeground) => {
	AppState.currentState = appState;
	expect(nativeAppLifecycle.isForeground()).toBe(expectedIsForeground);
});

test("only a change to active is reported", () => {
	const onForeground = jest.fn();
	nativeAppLifecycle.subscribeToForeground(onForeground);
	const [, emitState] = AppState.addEventListener.mock.lastCall;
	for (const appState of ["inactive", "background", "active"]) emitState(appState);
	expect(onForeground).toHaveBeenCalledTimes(1);
});
