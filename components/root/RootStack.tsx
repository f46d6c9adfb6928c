import { Stack } from "expo-router";
import { NotificationTapContext } from "@/contexts/NotificationTapContext";
import { usePalette } from "@/contexts/ThemeContext";
import { useAppSelector } from "@/store/hooks";
import { selectIsDisclaimerAccepted } from "@/store/settings/setupSelectors";
import { useNotificationEffects } from "./useNotificationEffects";

export function RootStack() {
	const palette = usePalette();
	const isDisclaimerAccepted = useAppSelector(selectIsDisclaimerAccepted);
	const notificationTapCount = useNotificationEffects();
	return (
		<NotificationTapContext value={notificationTapCount}>
			<Stack
				screenOptions={{
					headerShown: false,
					animation: "none",
					// From iOS 26 a rightward drag anywhere goes back, which competes with the sliders.
					fullScreenGestureEnabled: false,
					contentStyle: { backgroundColor: palette.background },
				}}
			>
				<Stack.Screen name="(tabs)" />
				<Stack.Protected guard={isDisclaimerAccepted}>
					<Stack.Screen name="airport/[ident]" />
					<Stack.Screen name="airport/search" />
				</Stack.Protected>
			</Stack>
		</NotificationTapContext>
	);
}
