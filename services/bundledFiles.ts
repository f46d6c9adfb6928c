import { Asset } from "expo-asset";
import { File } from "expo-file-system";
import airportAsset from "@/assets/data/airports.bin";

export interface BundledFiles {
	readAirportData(): Promise<Uint8Array>;
}

export const nativeBundledFiles: BundledFiles = {
	async readAirportData() {
		const { localUri, uri } = await Asset.fromModule(airportAsset).downloadAsync();
		if (localUri === null) throw new Error(`Asset ${uri} has no localUri after downloadAsync`);
		return new File(localUri).bytes();
	},
};
