import { scaleSize } from "@/utils/scale";

export const FONT_FAMILY = "PublicSans";

function defineTextStyle(fontSize: number, lineHeight: number) {
	return {
		fontFamily: FONT_FAMILY,
		fontSize: scaleSize(fontSize),
		lineHeight: scaleSize(lineHeight),
	};
}

export const TEXT_STYLES = {
	hero: defineTextStyle(80, 92),
	value: defineTextStyle(28, 35),
	row: defineTextStyle(24, 30),
	title: defineTextStyle(18, 25),
	caption: defineTextStyle(15, 21),
	badge: defineTextStyle(12, 16),
};

export type TextVariant = keyof typeof TEXT_STYLES;

export const SPACING = {
	tiny: scaleSize(4),
	small: scaleSize(8),
	medium: scaleSize(14),
	section: scaleSize(26),
	gutter: scaleSize(30),
};

/** Not scaled: a thumb is the same size on every phone. */
export const MIN_TARGET_SIZE = 44;
