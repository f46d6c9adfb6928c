import { useFocusEffect } from "expo-router";
import { useCallback } from "react";
import { BackHandler, Platform } from "react-native";
import type { IconButtonProps } from "@/components/controls/IconButton";

/** Sends Android's back button to `onBack`, and returns a header button that does the same. */
export function useStepBack(onBack: () => void): IconButtonProps {
	useFocusEffect(
		useCallback(() => {
			if (Platform.OS !== "android") return;
			const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
				onBack();
				return true;
			});
			return () => subscription.remove();
		}, [onBack]),
	);
	return { icon: "arrow-back-ios-new", label: "Back", onPress: onBack };
}
