import * as v from "valibot";
import { logEntrySchema, type LogEntry } from "@/aviation/currency/logEntry";
import { visitChunks, type ProgressCallback } from "@/aviation/logbook";
import type { Timestamp } from "@/utils/time";
import { favoritesSchema } from "../favorites/favoritesSlice";
import { logSchema } from "../log/logSlice";
import { minimumsStateSchema } from "../minimums/minimumsSlice";
import { settingsSchema } from "../settings/settingsSlice";
import type { RootState } from "../types";
import { updateChecksum } from "./backupChecksum";
import { TransferError } from "./transferError";

const BACKUP_FORMAT_VERSION = 1;

const FORMAT_NAME = "tiedown-backup";
/** Recognizes a backup by its first field, even when the rest is cut off. */
const SIGNATURE_PATTERN = new RegExp(`^\\s*\\{\\s*"format"\\s*:\\s*"${FORMAT_NAME}"`);

const NOT_A_BACKUP_MESSAGE =
	"This file is not a Tiedown backup. If it is a logbook, import it instead.";
const NEWER_VERSION_MESSAGE =
	"This backup is from a newer version of Tiedown. Update the app and try again.";
const DAMAGED_MESSAGE =
	"This backup is damaged, cut short or edited, so nothing was restored. Try another copy.";

export type BackupSlices = Pick<RootState, "settings" | "favorites" | "minimums" | "log">;

export interface Backup {
	createdAt: Timestamp;
	slices: BackupSlices;
}

const versionSchema = v.pipe(
	v.string(),
	v.trimStart(),
	v.parseJson(),
	v.looseObject({ version: v.number() }),
);

const fileSchema = v.object({
	version: v.literal(BACKUP_FORMAT_VERSION),
	header: v.looseObject({}),
	/** Kept apart from the header, so that a long log is validated in slices. */
	entries: v.custom<unknown[]>(Array.isArray),
	checksum: v.number(),
});

const headerSchema = v.object({
	createdAt: v.number(),
	settings: settingsSchema,
	favorites: favoritesSchema,
	minimums: minimumsStateSchema,
	log: v.omit(logSchema, ["entries"]),
});

function parsePart<Output>(schema: v.GenericSchema<unknown, Output>, input: unknown): Output {
	const result = v.safeParse(schema, input);
	if (!result.success) throw new TransferError(DAMAGED_MESSAGE);
	return result.output;
}

export async function serializeBackup(
	{ createdAt, slices }: Backup,
	onProgress?: ProgressCallback,
): Promise<string> {
	const { settings, favorites, minimums } = slices;
	const { entries, ...log } = slices.log;
	const headerJson = JSON.stringify({ createdAt, settings, favorites, minimums, log });
	let checksum = updateChecksum(headerJson);
	const chunkTexts: string[] = [];
	await visitChunks(entries, onProgress, (chunk) => {
		const lines = chunk.map((entry) => JSON.stringify(entry));
		checksum = updateChecksum(lines.join(""), checksum);
		chunkTexts.push(lines.join(",\n"));
	});
	return [
		`{"format":"${FORMAT_NAME}","version":${BACKUP_FORMAT_VERSION},"checksum":${checksum},`,
		`"header":${headerJson},`,
		`"entries":[`,
		chunkTexts.join(",\n"),
		"]}\n",
	].join("\n");
}

/** Rejects with a TransferError unless the whole of `text` is a valid backup. */
export async function parseBackup(text: string, onProgress?: ProgressCallback): Promise<Backup> {
	if (!SIGNATURE_PATTERN.test(text)) throw new TransferError(NOT_A_BACKUP_MESSAGE);
	// JSON.parse cannot be sliced, so it starts a slice of its own.
	await onProgress?.(0);
	const json = parsePart(versionSchema, text);
	if (json.version > BACKUP_FORMAT_VERSION) throw new TransferError(NEWER_VERSION_MESSAGE);

	const file = parsePart(fileSchema, json);
	const { createdAt, log, ...otherSlices } = parsePart(headerSchema, file.header);
	let checksum = updateChecksum(JSON.stringify(file.header));
	const entries: LogEntry[] = [];
	await visitChunks(file.entries, onProgress, (chunk) => {
		for (const entry of chunk) {
			entries.push(parsePart(logEntrySchema, entry));
			checksum = updateChecksum(JSON.stringify(entry), checksum);
		}
	});
	if (checksum !== file.checksum) throw new TransferError(DAMAGED_MESSAGE);
	return { createdAt, slices: { ...otherSlices, log: { ...log, entries } } };
}
