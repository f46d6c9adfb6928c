import { useMemo, useState } from "react";
import {
	Animated,
	RefreshControl,
	StyleSheet,
	type LayoutChangeEvent,
	type ScrollViewProps,
} from "react-native";
import { SPACING } from "@/contexts/theme";
import { usePalette } from "@/contexts/ThemeContext";
import { ScrollTrack } from "./ScrollTrack";

/** Returns the props for a page's Animated scroll view and the track that follows it. */
export function usePageScroll(onRefresh?: () => Promise<unknown>) {
	const palette = usePalette();
	const [scrollOffset] = useState(() => new Animated.Value(0));
	const [viewportHeight, setViewportHeight] = useState(0);
	const [contentHeight, setContentHeight] = useState(0);
	const [isRefreshing, setIsRefreshing] = useState(false);
	const onScroll = useMemo(
		() =>
			Animated.event([{ nativeEvent: { contentOffset: { y: scrollOffset } } }], {
				useNativeDriver: true,
			}),
		[scrollOffset],
	);

	const handleRefresh = () => {
		setIsRefreshing(true);
		void onRefresh?.().finally(() => setIsRefreshing(false));
	};

	const scrollProps = {
		onScroll,
		scrollEventThrottle: 16,
		showsVerticalScrollIndicator: false,
		keyboardShouldPersistTaps: "handled",
		automaticallyAdjustKeyboardInsets: true,
		contentContainerStyle: styles.content,
		onLayout: (event: LayoutChangeEvent) => setViewportHeight(event.nativeEvent.layout.height),
		onContentSizeChange: (_: number, height: number) => setContentHeight(height),
		refreshControl: onRefresh && (
			<RefreshControl
				refreshing={isRefreshing}
				tintColor={palette.foreground}
				colors={[palette.background]}
				progressBackgroundColor={palette.foreground}
				onRefresh={handleRefresh}
			/>
		),
	} satisfies ScrollViewProps;

	const scrollTrack = (
		<ScrollTrack
			scrollOffset={scrollOffset}
			viewportHeight={viewportHeight}
			contentHeight={contentHeight}
		/>
	);
	return { scrollProps, scrollTrack };
}

const styles = StyleSheet.create({
	content: {
		paddingHorizontal: SPACING.gutter,
		paddingTop: SPACING.small,
		paddingBottom: SPACING.section,
	},
});
