import { act, renderRouter } from "expo-router/testing-library";
import { RuntimeProvider } from "@/components/root/RuntimeProvider";

export async function renderApp(phone, initialUrl = "/") {
	const wrapper = ({ children }) => (
		<RuntimeProvider runtime={phone.runtime}>{children}</RuntimeProvider>
	);
	renderRouter("./app", { initialUrl, wrapper });
	await act(async () => {});
}

// renderRouter installs fake timers and does not remove them.
afterEach(() => jest.useRealTimers());
