import { BottomTabBarHeightContext } from "expo-router/js-tabs";
import { use, type ReactNode } from "react";
import { KeyboardAvoidingView, Platform, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StorageNotice } from "@/components/storage/StorageNotice";
import { SPACING } from "@/contexts/theme";
import { usePalette } from "@/contexts/ThemeContext";
import { PageHeader, type PageHeaderProps } from "./PageHeader";

interface PageFrameProps extends PageHeaderProps {
	children: ReactNode;
}

/** The safe area, header and keyboard handling shared by Page and ListPage. */
export function PageFrame({ children, ...headerProps }: PageFrameProps) {
	const palette = usePalette();
	const insets = useSafeAreaInsets();
	const hasTabBar = use(BottomTabBarHeightContext) !== undefined;
	return (
		<KeyboardAvoidingView
			// On iOS the scroll view insets itself, which also reveals the focused field.
			enabled={Platform.OS === "android"}
			behavior="padding"
			style={[styles.fill, { backgroundColor: palette.background, paddingTop: insets.top }]}
		>
			<PageHeader {...headerProps} />
			<View style={styles.notice}>
				<StorageNotice />
			</View>
			<View style={[styles.fill, { marginBottom: hasTabBar ? 0 : insets.bottom }]}>{children}</View>
		</KeyboardAvoidingView>
	);
}

const styles = StyleSheet.create({
	fill: { flex: 1 },
	notice: { paddingHorizontal: SPACING.gutter },
});
