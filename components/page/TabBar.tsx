import type { BottomTabBarProps } from "expo-router/js-tabs";
import { Platform, StyleSheet, View } from "react-native";
import { AppIcon, type IconName } from "@/components/common/AppIcon";
import { Touchable } from "@/components/controls/Touchable";
import { usePalette } from "@/contexts/ThemeContext";
import { scaleSize } from "@/utils/scale";

export const TABS: readonly { routeName: string; label: string; icon: IconName }[] = [
	{ routeName: "index", label: "Home", icon: "place" },
	{ routeName: "favorites", label: "Favorites", icon: "star" },
	{ routeName: "nearby", label: "Nearby", icon: "near-me" },
	{ routeName: "currency", label: "Currency", icon: "event-available" },
	{ routeName: "settings", label: "Settings", icon: "settings" },
];

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
	const palette = usePalette();
	const selectedRouteName = state.routes[state.index]?.name;
	return (
		<View
			role="tablist"
			style={[styles.bar, { backgroundColor: palette.background, paddingBottom: insets.bottom }]}
		>
			{TABS.map(({ routeName, label, icon }) => (
				<Touchable
					key={routeName}
					// "tab" maps to no iOS accessibility trait.
					role={Platform.OS === "ios" ? "button" : "tab"}
					aria-label={label}
					aria-selected={routeName === selectedRouteName}
					style={styles.tab}
					onPress={() => navigation.navigate(routeName)}
				>
					<AppIcon
						name={icon}
						size={36}
						color={routeName === selectedRouteName ? "foreground" : "faint"}
					/>
				</Touchable>
			))}
		</View>
	);
}

const styles = StyleSheet.create({
	bar: { flexDirection: "row" },
	tab: { flex: 1, alignItems: "center", height: scaleSize(62) },
});
