import { readFileSync } from "node:fs";
import { dirname, resolve } from "node:path";
import { gunzipSync } from "node:zlib";
import * as v from "valibot";

const replayCaseSchema = v.pipe(
	v.string(),
	v.parseJson(),
	v.object({
		name: v.string(),
		kind: v.string(),
		given: v.unknown(),
		expect: v.optional(v.unknown()),
	}),
);

export type ReplayCase = v.InferOutput<typeof replayCaseSchema> & {
	/** Directory of the case file; relative paths in `given` resolve against it. */
	directory: string;
};

/** Reads a `.jsonl` or `.jsonl.gz` file. */
export function readCaseFile(filePath: string): ReplayCase[] {
	const bytes = readFileSync(filePath);
	const text = new TextDecoder().decode(filePath.endsWith(".gz") ? gunzipSync(bytes) : bytes);
	const directory = dirname(resolve(filePath));
	return text.split("\n").flatMap((line, lineIndex) => {
		if (line.trim() === "") return [];
		const result = v.safeParse(replayCaseSchema, line);
		if (!result.success) {
			throw new Error(`${filePath}:${lineIndex + 1}: invalid case: ${result.issues[0].message}`);
		}
		return { ...result.output, directory };
	});
}

/** Formats a timestamp as cases write it: "2027-01-07T18:00:00Z". */
export function formatCaseTime(timestamp: number): string {
	return new Date(timestamp).toISOString().replace(/\.\d+Z$/, "Z");
}
