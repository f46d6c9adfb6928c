import AsyncStorage from "@react-native-async-storage/async-storage";
import { Platform } from "react-native";

export interface KeyValueStorage {
	getItem(key: string): Promise<string | null>;
	/** Atomic for a single key: after a rejection, the key holds its previous value. */
	setItem(key: string, value: string): Promise<void>;
	removeItem(key: string): Promise<void>;
	getAllKeys(): Promise<readonly string[]>;
}

/**
 * On iOS a rejected write stays in AsyncStorage's in-memory manifest, and the next successful
 * operation commits it. The rollback corrects that manifest even when it also fails to write.
 */
async function setItemWithRollback(key: string, value: string): Promise<void> {
	const previousValue = await AsyncStorage.getItem(key);
	try {
		await AsyncStorage.setItem(key, value);
	} catch (error) {
		if (previousValue === null) await AsyncStorage.removeItem(key);
		else await AsyncStorage.setItem(key, previousValue);
		throw error;
	}
}

export const nativeStorage: KeyValueStorage =
	Platform.OS === "ios" ? { ...AsyncStorage, setItem: setItemWithRollback } : AsyncStorage;
