import { resolve } from "node:path";

const REFERENCE_DIRECTORY = process.env.REFERENCE_DIRECTORY ?? "../shared/reference";

/** Reference data is third-party material that is read in place and never committed. */
export function getReferencePath(relativePath) {
	return resolve(REFERENCE_DIRECTORY, relativePath);
}
