import * as fc from "fast-check";
import { decodeWords, encodeWords } from "./wordCoding";

async function roundTripText(text) {
	return (await decodeWords(encodeWords(text), () => {})).join("");
}

test("restores any text, including its white space", async () => {
	const texts = fc.string({ unit: fc.constantFrom("a", "b", " ", "\t", "\n") });
	await fc.assert(
		fc.asyncProperty(texts, async (text) => expect(await roundTripText(text)).toBe(text)),
	);
});

test("restores a text with more distinct words than a 16-bit index can address", async () => {
	const text = Array.from({ length: 140_000 }, (_, index) => index % 70_000).join(" ");
	expect(await roundTripText(text)).toBe(text);
});
