import { use, useDeferredValue, useEffect, useRef, type ReactNode } from "react";
import { Animated, type ScrollView } from "react-native";
import { Column } from "@/components/common/Column";
import { NotificationTapContext } from "@/contexts/NotificationTapContext";
import { PageFrame } from "./PageFrame";
import type { PageHeaderProps } from "./PageHeader";
import { usePageScroll } from "./usePageScroll";

export interface PageProps extends PageHeaderProps {
	children?: ReactNode;
	/** Enables pull to refresh. */
	onRefresh?(): Promise<unknown>;
}

export function Page({ children, onRefresh, ...headerProps }: PageProps) {
	const { scrollProps, scrollTrack } = usePageScroll(onRefresh);
	// Navigation and store updates render synchronously. Deferring the body lets React time-slice it.
	const body = useDeferredValue(children, null);

	// A tab keeps its scroll offset, which would hide the status that a tapped notification is about.
	const scrollViewRef = useRef<ScrollView>(null);
	const notificationTapCount = use(NotificationTapContext);
	useEffect(() => {
		if (notificationTapCount > 0) scrollViewRef.current?.scrollTo({ y: 0, animated: false });
	}, [notificationTapCount]);

	return (
		<PageFrame {...headerProps}>
			<Animated.ScrollView ref={scrollViewRef} tabIndex={0} {...scrollProps}>
				<Column gap="section">{body}</Column>
			</Animated.ScrollView>
			{scrollTrack}
		</PageFrame>
	);
}
