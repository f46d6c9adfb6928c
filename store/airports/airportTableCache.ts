import { openAirportTable } from "@/aviation/airports/table";
import type { AirportTable } from "@/aviation/airports/types";
import type { BundledFiles } from "@/services/bundledFiles";
import { createTimeSlicer } from "@/utils/async";

export interface AirportTableCache {
	/** Loads the table on first use. A failed load is not cached. */
	getTable(): Promise<AirportTable>;
	reloadTable(onProgress?: (fraction: number) => void): Promise<AirportTable>;
}

export function createAirportTableCache(bundledFiles: BundledFiles): AirportTableCache {
	let tablePromise: Promise<AirportTable> | null = null;

	async function loadTable(onProgress?: (fraction: number) => void): Promise<AirportTable> {
		return openAirportTable(await bundledFiles.readAirportData(), createTimeSlicer(onProgress));
	}

	const reloadTable: AirportTableCache["reloadTable"] = (onProgress) => {
		tablePromise = loadTable(onProgress).catch((error: unknown) => {
			tablePromise = null;
			throw error;
		});
		return tablePromise;
	};

	return { getTable: () => tablePromise ?? reloadTable(), reloadTable };
}
