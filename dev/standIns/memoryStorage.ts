import type { KeyValueStorage } from "@/services/storage";

interface MemoryStorage extends KeyValueStorage {
	rows: Map<string, string>;
}

export function createMemoryStorage(initialRows: Record<string, string> = {}): MemoryStorage {
	const rows = new Map(Object.entries(initialRows));
	return {
		rows,
		getItem: async (key) => rows.get(key) ?? null,
		setItem: async (key, value) => void rows.set(key, value),
		removeItem: async (key) => void rows.delete(key),
		getAllKeys: async () => [...rows.keys()],
	};
}
