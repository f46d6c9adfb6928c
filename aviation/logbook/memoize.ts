/** Caches `compute` by its argument. The cache is unbounded, so create one per file. */
export function memoizeByText<Result extends object | string | number | boolean | null>(
	compute: (text: string) => Result,
): (text: string) => Result {
	const results = new Map<string, Result>();
	return (text) => {
		let result = results.get(text);
		if (result === undefined) {
			result = compute(text);
			results.set(text, result);
		}
		return result;
	};
}
