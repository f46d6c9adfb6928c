const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

/** Continues a 32-bit FNV-1a hash over the UTF-16 code units of `text`. Part of the backup format. */
export function updateChecksum(text: string, previousChecksum = FNV_OFFSET_BASIS): number {
	const { imul } = Math;
	let checksum = previousChecksum;
	for (let index = 0; index < text.length; index++) {
		checksum = imul(checksum ^ text.charCodeAt(index), FNV_PRIME);
	}
	return checksum >>> 0;
}
