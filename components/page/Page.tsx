import { useDeferredValue, type ReactNode } from "react";
import { Animated } from "react-native";
import { Column } from "@/components/common/Column";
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
	return (
		<PageFrame {...headerProps}>
			<Animated.ScrollView tabIndex={0} {...scrollProps}>
				<Column gap="section">{body}</Column>
			</Animated.ScrollView>
			{scrollTrack}
		</PageFrame>
	);
}
