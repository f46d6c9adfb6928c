import { AppText, type AppTextProps } from "./AppText";

interface DetailTextProps extends AppTextProps {
	/** The output of `joinDetails`. */
	children: string;
	/** A longer detail may wrap at its spaces. Lower it for a narrow column. */
	maxUnbrokenLength?: number;
}

const NO_BREAK_SPACE = "\u00A0";

/** Wraps between details, so that "BKN 9,000" is never split across lines. */
export function DetailText({ children, maxUnbrokenLength = 16, ...textProps }: DetailTextProps) {
	const details = children
		.split(" • ")
		.map((detail) =>
			detail.length <= maxUnbrokenLength ? detail.replaceAll(" ", NO_BREAK_SPACE) : detail,
		);
	return <AppText {...textProps}>{details.join(`${NO_BREAK_SPACE}• `)}</AppText>;
}
