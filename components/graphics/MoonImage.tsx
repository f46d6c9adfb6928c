import { Image, StyleSheet, View } from "react-native";
import { Path } from "react-native-svg";
import moonPhotograph from "@/assets/images/moon.png";
import type { MoonPhase } from "@/aviation/sky/moonPhase";
import { scaleSize } from "@/utils/scale";
import { Graphic } from "./Graphic";

interface MoonImageProps {
	phase: MoonPhase;
}

const MOON_SIZE = 80;

/** Runs down the unlit limb and back up along the terminator. */
function buildShadowPath({ litLimbX, terminatorX }: MoonPhase): string {
	const limbSweep = litLimbX > 0 ? 0 : 1;
	const terminatorSweep = terminatorX > 0 ? 0 : 1;
	return `M0 -50A50 50 0 0 ${limbSweep} 0 50A${Math.abs(terminatorX) * 50} 50 0 0 ${terminatorSweep} 0 -50Z`;
}

export function MoonImage({ phase }: MoonImageProps) {
	return (
		<View aria-hidden>
			<Image
				source={moonPhotograph}
				style={[styles.photograph, { transform: [{ rotate: `${phase.imageRotationDeg}deg` }] }]}
			/>
			<Graphic size={MOON_SIZE}>
				<Path d={buildShadowPath(phase)} fill="black" fillOpacity={0.82} />
			</Graphic>
		</View>
	);
}

const styles = StyleSheet.create({
	photograph: { position: "absolute", width: scaleSize(MOON_SIZE), height: scaleSize(MOON_SIZE) },
});
