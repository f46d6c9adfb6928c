import type { ReactNode } from "react";
import { View } from "react-native";
import Svg from "react-native-svg";
import { scaleSize } from "@/utils/scale";

interface GraphicProps {
	/** Unscaled side length in points. */
	size: number;
	children: ReactNode;
}

/** A decorative square canvas whose coordinates run from -50 to 50, with the origin at its center. */
export function Graphic({ size, children }: GraphicProps) {
	return (
		<View aria-hidden>
			<Svg width={scaleSize(size)} height={scaleSize(size)} viewBox="-50 -50 100 100">
				{children}
			</Svg>
		</View>
	);
}
