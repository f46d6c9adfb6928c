import { AppText, type AppTextProps } from "./AppText";

interface DetailTextProps extends AppTextProps {
	/** The output of `joinDetails`. */
	children: string;
}

const MAX_UNBROKEN_LENGTH = 16;
const NO_BREAK_SPACE = "\u00A0";

/** Wraps between details, so that "BKN 9,000" is never split across lines. */
export function DetailText({ children, ...textProps }: DetailTextProps) {
	const details = children
		.split(" • ")
		.map((detail) =>
			detail.length <= MAX_UNBROKEN_LENGTH ? detail.replaceAll(" ", NO_BREAK_SPACE) : detail,
		);
	return <AppText {...textProps}>{details.join(`${NO_BREAK_SPACE}• `)}</AppText>;
}
