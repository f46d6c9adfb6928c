import type { ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { Provider } from "react-redux";
import { ServicesContext } from "@/contexts/ServicesContext";
import { ThemeProvider } from "@/contexts/ThemeContext";
import { ToastProvider } from "@/contexts/ToastContext";
import type { Runtime } from "@/store/runtime";

interface RuntimeProviderProps {
	runtime: Runtime;
	children: ReactNode;
}

export function RuntimeProvider({ runtime, children }: RuntimeProviderProps) {
	return (
		<GestureHandlerRootView>
			<ServicesContext value={runtime.services}>
				<Provider store={runtime.store}>
					<ThemeProvider>
						<ToastProvider>{children}</ToastProvider>
					</ThemeProvider>
				</Provider>
			</ServicesContext>
		</GestureHandlerRootView>
	);
}
