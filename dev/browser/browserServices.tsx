import { Asset } from "expo-asset";
import { del, get, keys, set } from "idb-keyval";
import airportAsset from "@/assets/data/airports.bin";
import type { BundledFiles } from "@/services/bundledFiles";
import type { DateTimePickerProps } from "@/services/dateTimePicker";
import type { FileExchange } from "@/services/fileExchange";
import type { KeyValueStorage } from "@/services/storage";
import { visitTextSlices } from "@/utils/textSlices";

/** IndexedDB, because localStorage is too small for an imported logbook. */
export const browserStorage: KeyValueStorage = {
	getItem: async (key) => (await get<string>(key)) ?? null,
	setItem: set,
	removeItem: del,
	getAllKeys: keys<string>,
};

export const browserBundledFiles: BundledFiles = {
	async readAirportData() {
		const response = await fetch(Asset.fromModule(airportAsset).uri);
		return new Uint8Array(await response.arrayBuffer());
	},
};

export const browserFileExchange: FileExchange = {
	pickFile: () =>
		new Promise((resolve) => {
			const input = Object.assign(document.createElement("input"), { type: "file" });
			input.oncancel = () => resolve(null);
			input.onchange = () => {
				const file = input.files?.[0];
				resolve(
					file ? { name: file.name, sizeBytes: file.size, readText: () => file.text() } : null,
				);
			};
			input.click();
		}),
	async shareFile({ name, mimeType, text }) {
		const parts: Blob[] = [];
		await visitTextSlices(text, (slice) => parts.push(new Blob([slice])));
		const href = URL.createObjectURL(new Blob(parts, { type: mimeType }));
		Object.assign(document.createElement("a"), { href, download: name }).click();
		URL.revokeObjectURL(href);
	},
};

export function BrowserDateTimePicker({
	mode,
	label,
	value,
	maximumDate,
	isDark,
	onChange,
}: DateTimePickerProps) {
	return (
		<input
			autoFocus
			type={mode}
			aria-label={label}
			defaultValue={value}
			max={maximumDate}
			style={{
				colorScheme: isDark ? "dark" : "light",
				font: "20px PublicSans",
				padding: 10,
				marginTop: 8,
			}}
			onChange={({ target }) => target.value && onChange(target.value)}
		/>
	);
}
