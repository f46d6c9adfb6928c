import { useDeferredValue, type ReactElement } from "react";
import { Animated, FlatList, StyleSheet, View } from "react-native";
import { Column } from "@/components/common/Column";
import { SPACING } from "@/contexts/theme";
import type { PageProps } from "./Page";
import { PageFrame } from "./PageFrame";
import { usePageScroll } from "./usePageScroll";

interface ListPageProps<Item> extends PageProps {
	items: readonly Item[];
	getKey(item: Item): string;
	renderItem(item: Item, index: number): ReactElement;
	footer?: ReactElement | null;
}

// Animated's wrapper type loses the item type parameter.
const AnimatedList = Animated.FlatList as unknown as typeof FlatList;

/** A Page whose `children` are followed by a virtualized list. */
export function ListPage<Item>({
	items,
	getKey,
	renderItem,
	footer,
	children,
	onRefresh,
	...headerProps
}: ListPageProps<Item>) {
	const { scrollProps, scrollTrack } = usePageScroll(onRefresh);
	const deferredList = useDeferredValue(
		<AnimatedList
			{...scrollProps}
			data={items}
			initialNumToRender={7}
			maxToRenderPerBatch={2}
			windowSize={3}
			keyExtractor={getKey}
			renderItem={({ item, index }) => <View style={styles.block}>{renderItem(item, index)}</View>}
			ListHeaderComponent={<Column gap="section">{children}</Column>}
			ListFooterComponent={footer}
		/>,
		null,
	);
	return (
		<PageFrame {...headerProps}>
			{deferredList}
			{scrollTrack}
		</PageFrame>
	);
}

const styles = StyleSheet.create({
	block: { marginVertical: SPACING.section / 2 },
});
