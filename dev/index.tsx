import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import { enableScreens } from "react-native-screens";
import { createRuntime } from "@/store/runtime";
import { SECOND_MS } from "@/utils/time";
import {
	browserBundledFiles,
	BrowserDateTimePicker,
	browserFileExchange,
	browserStorage,
} from "./browser/browserServices";
import { createStoredObservable } from "./browser/storedObservable";
import { DevShell } from "./panel/DevShell";
import { DEFAULT_ENVIRONMENT } from "./standIns/environment";
import { createSimulatedServices } from "./standIns/simulatedServices";
import { createSimulatedWatch } from "./watch/simulatedWatch";

// Detaches inactive tabs, as is the default on a phone.
enableScreens();

const environment = createStoredObservable("dev/environment", DEFAULT_ENVIRONMENT);
const services = createSimulatedServices({
	environment,
	bundledFiles: browserBundledFiles,
	getBaseTime: () => Date.now(),
});
const watch = createSimulatedWatch({ environment, services, createState: createStoredObservable });
const runtime = createRuntime({
	...services,
	DateTimePicker: BrowserDateTimePicker,
	fileExchange: browserFileExchange,
	storage: browserStorage,
	watchLink: watch.link,
});

watch.start();
// The simulated clock ticks whenever its offset is written.
setInterval(
	() => environment.updateState({ clockOffsetMs: environment.getState().clockOffsetMs }),
	15 * SECOND_MS,
);

registerRootComponent(() => <DevShell runtime={runtime} environment={environment} watch={watch} />);
