import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

export interface PickedFile {
	name: string;
	sizeBytes: number;
	readText(): Promise<string>;
}

export interface SharedFile {
	name: string;
	mimeType: string;
	text: string;
}

/** The system's file picker and share sheet. */
export interface FileExchange {
	/** Resolves to null when the picker is cancelled. */
	pickFile(): Promise<PickedFile | null>;
	shareFile(file: SharedFile): Promise<void>;
}

export const nativeFileExchange: FileExchange = {
	async pickFile() {
		// No MIME filter: document providers label CSV files inconsistently.
		const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
		const asset = assets?.[0];
		if (!asset) return null;
		const file = new File(asset.uri);
		return { name: asset.name, sizeBytes: file.size, readText: () => file.text() };
	},
	async shareFile({ name, mimeType, text }) {
		const file = new File(Paths.cache, name);
		file.create({ overwrite: true });
		file.write(text);
		await shareAsync(file.uri, { mimeType });
	},
};
