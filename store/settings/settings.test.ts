import * as v from "valibot";
import { launchPhone } from "@/test/support/simulatedPhone";
import { selectPressureUnit } from "./displaySelectors";
import { settingsSchema } from "./settingsSlice";

test.each([
	["n123ab ", "N123AB"],
	["G-ABCD", "GABCD"],
	["D–EABC", "DEABC"],
	["", ""],
])("tail number %j becomes %j", (input, expected) => {
	expect(v.parse(settingsSchema.entries.tailNumber, input)).toBe(expected);
});

test.each(["N", "N1234567", "N12*", "Nß12"])("tail number %j is refused", (input) => {
	expect(v.is(settingsSchema.entries.tailNumber, input)).toBe(false);
});

test.each([
	["US", "inHg"],
	["CA", "inHg"],
	["GB", "hPa"],
	["DE", "hPa"],
])("the pressure unit in region %s defaults to %s", async (regionCode, expectedUnit) => {
	expect(selectPressureUnit((await launchPhone([], { regionCode })).getState())).toBe(expectedUnit);
});
