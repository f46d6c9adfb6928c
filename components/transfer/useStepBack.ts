import { useFocusEffect } from "expo-router";
import { useCallback } from "react";
import { BackHandler, Platform } from "react-native";
import type { IconButtonProps } from "@/components/controls/IconButton";
import { BACK_ACTION } from "@/components/page/PageHeader";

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
	return { ...BACK_ACTION, onPress: onBack };
}
