import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { visitTextSlices } from "@/utils/textSlices";

export interface PickedFile {
	name: string;
	sizeBytes: number;
	/** Decodes as UTF-8. An invalid byte becomes U+FFFD. */
	readText(): Promise<string>;
}

export interface SharedFile {
	/** iOS derives the file's type from the extension; Android uses `mimeType`. */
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

/** `File.text` is not used: on iOS it rejects a whole file for one byte of invalid UTF-8. */
async function readAndDeleteFile(file: File): Promise<string> {
	try {
		return new TextDecoder().decode(await file.bytes());
	} finally {
		file.delete();
	}
}

export const nativeFileExchange: FileExchange = {
	async pickFile() {
		// No MIME filter: document providers label CSV files inconsistently.
		const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
		const asset = assets?.[0];
		if (!asset) return null;
		const cachedCopy = new File(asset.uri);
		let textPromise: Promise<string> | undefined;
		return {
			name: asset.name,
			sizeBytes: cachedCopy.size,
			readText: () => (textPromise ??= readAndDeleteFile(cachedCopy)),
		};
	},
	async shareFile({ name, mimeType, text }) {
		// An Android receiver can read the file after shareAsync resolves, so the next share deletes it.
		const shareDirectory = new Directory(Paths.cache, "share");
		if (shareDirectory.exists) shareDirectory.delete();
		shareDirectory.create();
		const file = new File(shareDirectory, name);
		file.create();
		await visitTextSlices(text, (slice) => file.write(slice, { append: true }));
		await shareAsync(file.uri, { mimeType });
	},
};
