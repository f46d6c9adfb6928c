import { Asset } from "expo-asset";
import { File, Paths } from "expo-file-system";
import { nativeBundledFiles } from "./bundledFiles";

jest.mock("expo-asset", () => ({ Asset: { fromModule: jest.fn() } }));

// In an Android release build, `uri` is a resource name and only `localUri` is a file.
function mockDownload(localUri) {
	Asset.fromModule.mockReturnValue({
		downloadAsync: async () => ({ uri: "assets_data_airports", localUri }),
	});
}

test("the asset is read from its localUri", async () => {
	const file = new File(Paths.cache, "ExponentAsset-1.bin");
	file.create();
	file.write(Uint8Array.of(80, 75, 255));
	mockDownload(file.uri);
	expect([...(await nativeBundledFiles.readAirportData())]).toEqual([80, 75, 255]);
});

test("an asset without a localUri rejects", async () => {
	mockDownload(null);
	await expect(nativeBundledFiles.readAirportData()).rejects.toThrow("has no localUri");
});
