import { DARK_PALETTE } from "@/contexts/theme";
import { COLORS } from "./style";

test("the watch's colors equal the phone's dark palette", () => {
	expect(DARK_PALETTE).toMatchObject(COLORS);
});
