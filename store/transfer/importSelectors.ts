import type { ImportHistory } from "@/aviation/logbook";
import { createSelector } from "../createSelector";
import { selectEntries } from "../log/currencySelectors";
import { isFromImport } from "../log/logSlice";
import type { RootState } from "../types";

const selectImports = (state: RootState) => state.log.imports;

export const selectImportHistory = createSelector([selectImports], (imports): ImportHistory => ({
	aircraftClass: imports.find(({ aircraftClass }) => aircraftClass)?.aircraftClass ?? null,
	chosenDateOrders: [...new Set(imports.flatMap(({ chosenDateOrder }) => chosenDateOrder ?? []))],
}));

/** `entryCount` is the number of the import's entries that are still in the log. */
export const selectLastImport = createSelector(
	[selectImports, selectEntries],
	(imports, entries) => {
		const record = imports.at(-1);
		if (!record) return null;
		return {
			...record,
			entryCount: entries.filter((entry) => isFromImport(entry, record.id)).length,
		};
	},
);
