const NUMBER_TOLERANCE = 0.006;

function isRecord(value: unknown): value is Record<string, unknown> {
	return typeof value === "object" && value !== null && !Array.isArray(value);
}

/** Compares `actual` with the subset that `expected` names and describes each difference. */
export function findMismatches(actual: unknown, expected: unknown, path = "got"): string[] {
	if (expected === undefined || actual === expected) return [];
	if (isRecord(actual) && isRecord(expected)) {
		return Object.keys(expected).flatMap((key) =>
			findMismatches(actual[key], expected[key], `${path}.${key}`),
		);
	}
	if (Array.isArray(actual) && Array.isArray(expected) && actual.length === expected.length) {
		return expected.flatMap((item, index) =>
			findMismatches(actual[index], item, `${path}[${index}]`),
		);
	}
	if (typeof actual === "number" && typeof expected === "number") {
		if (Math.abs(actual - expected) <= NUMBER_TOLERANCE) return [];
	}
	return [`${path}: expected ${JSON.stringify(expected)}, received ${JSON.stringify(actual)}`];
}
