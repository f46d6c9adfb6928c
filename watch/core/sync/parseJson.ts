import * as v from "valibot";

/** Returns null unless `text` is JSON that satisfies `schema`. */
export function parseJson<Schema extends v.GenericSchema>(
	schema: Schema,
	text: string | undefined,
): v.InferOutput<Schema> | null {
	const result = v.safeParse(v.pipe(v.string(), v.parseJson(), schema), text, { abortEarly: true });
	return result.success ? result.output : null;
}
