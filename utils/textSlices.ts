import { yieldToEventLoop } from "./async";

const MIN_SLICE_LENGTH = 250_000;

/** Yields between slices. Each ends at a line break, so no surrogate pair is split. */
export async function visitTextSlices(
	text: string,
	visitSlice: (slice: string) => void,
): Promise<void> {
	let startIndex = 0;
	while (startIndex < text.length) {
		const lineBreakIndex = text.indexOf("\n", startIndex + MIN_SLICE_LENGTH);
		const endIndex = lineBreakIndex === -1 ? text.length : lineBreakIndex;
		await yieldToEventLoop();
		visitSlice(text.slice(startIndex, endIndex));
		startIndex = endIndex;
	}
}
