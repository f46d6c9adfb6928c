import { registerRootComponent } from "expo";
import { AppRoot } from "@/components/root/AppRoot";
import { defineBackgroundRefresh } from "@/services/backgroundScheduler";
import { createNativeServices } from "@/services/nativeServices";
import { createRuntime } from "@/store/runtime";

const runtime = createRuntime(createNativeServices());

defineBackgroundRefresh(runtime.runBackgroundRefresh);
registerRootComponent(() => <AppRoot runtime={runtime} />);
