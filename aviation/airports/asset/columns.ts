import { strFromU8 } from "fflate";
import { unpackArchive, type Archive, type ProgressListener } from "./archive";
import {
	getIndexArrayType,
	MANIFEST_ENTRY,
	type DictionaryColumns,
	type DictionaryValues,
	type Manifest,
	type TextColumns,
} from "./format";
import { indexTextColumn, type TextColumn } from "./textColumn";
import { decodeWords } from "./wordCoding";

type ValueGetter = <Name extends keyof DictionaryColumns>(
	name: Name,
	row: number,
) => DictionaryColumns[Name];

/** The unpacked asset. A row becomes an `Airport` only when a lookup returns it. */
export interface Columns {
	manifest: Manifest;
	codes: TextColumn<TextColumns["codes"]>;
	names: TextColumn<TextColumns["names"]>;
	lat: Int32Array;
	lon: Int32Array;
	firstRunwayRows: Uint32Array;
	getValue: ValueGetter;
}

function readDictionaryColumns(archive: Archive, dictionaries: DictionaryValues): ValueGetter {
	const indexesByName = new Map<keyof DictionaryColumns, Uint8Array | Uint16Array>();
	for (const name of Object.keys(dictionaries) as (keyof DictionaryColumns)[]) {
		const IndexArray = getIndexArrayType(dictionaries[name].length);
		indexesByName.set(name, new IndexArray(archive.getBytes(name).buffer));
	}
	return (name, row) => dictionaries[name][indexesByName.get(name)![row]!]!;
}

function computeFirstRunwayRows(airportCount: number, getValue: ValueGetter): Uint32Array {
	const firstRows = new Uint32Array(airportCount);
	for (let row = 1; row < airportCount; row++) {
		firstRows[row] = firstRows[row - 1]! + getValue("runwayCount", row - 1);
	}
	return firstRows;
}

export async function readColumns(
	assetBytes: Uint8Array,
	onProgress: ProgressListener,
): Promise<Columns> {
	const scaleProgress = (startPercent: number, endPercent: number) => (fraction: number) =>
		onProgress((startPercent + fraction * (endPercent - startPercent)) / 100);

	const archive = await unpackArchive(assetBytes, scaleProgress(0, 60));
	const manifest: Manifest = JSON.parse(strFromU8(archive.getBytes(MANIFEST_ENTRY)));
	const getValue = readDictionaryColumns(archive, manifest.dictionaries);
	const codedNames = {
		vocabulary: archive.getTextChunks("nameVocabulary").join(""),
		wordIndexes: new Uint16Array(archive.getBytes("nameWordIndexes").buffer),
	};
	await onProgress(0.6);
	const nameChunks = await decodeWords(codedNames, scaleProgress(65, 85));
	return {
		manifest,
		getValue,
		lat: new Int32Array(archive.getBytes("lat").buffer),
		lon: new Int32Array(archive.getBytes("lon").buffer),
		names: await indexTextColumn(nameChunks, scaleProgress(85, 90)),
		firstRunwayRows: computeFirstRunwayRows(manifest.airportCount, getValue),
		codes: await indexTextColumn(archive.getTextChunks("codes"), scaleProgress(90, 100)),
	};
}
