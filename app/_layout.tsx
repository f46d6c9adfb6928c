import { PublicSans_400Regular } from "@expo-google-fonts/public-sans/400Regular";
import MaterialIcons from "@expo/vector-icons/MaterialIcons";
import { useFonts } from "expo-font";
import { hideAsync } from "expo-splash-screen";
import { useEffect } from "react";
import { RootStack } from "@/components/root/RootStack";
import { UnreadableDataPage } from "@/components/storage/UnreadableDataPage";
import { FONT_FAMILY } from "@/contexts/theme";
import { useAppSelector } from "@/store/hooks";

export { ErrorPage as ErrorBoundary } from "@/components/root/ErrorPage";

export default function RootLayout() {
	const [areFontsLoaded, fontError] = useFonts({
		[FONT_FAMILY]: PublicSans_400Regular,
		...MaterialIcons.font,
	});
	const storageStatus = useAppSelector((state) => state.storage.status);
	const isReady = (areFontsLoaded || fontError !== null) && storageStatus !== "loading";

	useEffect(() => {
		if (isReady) void hideAsync();
	}, [isReady]);

	if (!isReady) return null;
	return storageStatus === "blocked" ? <UnreadableDataPage /> : <RootStack />;
}
