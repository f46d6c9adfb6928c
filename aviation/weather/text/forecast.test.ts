import { createDisplayOptions } from "@/test/support/displayOptions";
import { addMinutes, createTaf, NOW } from "@/test/support/weatherFixtures";
import { getTafTimeline } from "../timeline";
import {
	formatPeriodBadge,
	formatPeriodDetails,
	formatPeriodStart,
	speakTimeline,
	splitRawTaf,
} from "./forecast";

const options = createDisplayOptions();
const lines = [
	"27008KT 9999 OVC008",
	"BECMG 0720/0722 SCT030",
	"PROB30 TEMPO 0722/0800 3000 -SN",
	"FM080300 VRB03KT CAVOK",
	"PROB40 0806/0809 0400 FG",
	"RMK NXT FCST BY 080000Z",
];
const taf = createTaf(lines.join(" "));

test("the raw TAF has one change group per line", () => {
	expect(splitRawTaf(taf.raw)).toEqual([
		`TAF KXYZ 071720Z 0718/0818 ${lines[0]}`,
		...lines.slice(1),
	]);
});

test("a period is labelled by its start", () => {
	expect(taf.periods.map((period) => formatPeriodStart(period, NOW, options))).toEqual([
		"Now",
		"20:00",
		"22:00",
		"Fri 03:00",
		"Fri 06:00",
	]);
});

test("a BECMG under way is labelled by the end of its transition", () => {
	expect(formatPeriodStart(taf.periods[1], addMinutes(150), options)).toBe("By 22:00");
});

test("gradual, temporary and probable periods have a badge", () => {
	expect(taf.periods.map(formatPeriodBadge)).toEqual([
		null,
		"BECMG",
		"PROB30 TEMPO",
		null,
		"PROB40",
	]);
});

test("an improving BECMG names the category that can linger", () => {
	expect(formatPeriodDetails(taf.periods[1], NOW, options)).toBe(
		"270° 8 kt • 6+ SM • SCT 3,000 • IFR possible until 22:00",
	);
});

test("the spoken timeline ends with a worse later period", () => {
	expect(speakTimeline(getTafTimeline(taf, NOW), NOW, options).split(". ")).toEqual([
		"Now, IFR",
		"From 20:00 until 22:00, becoming VFR",
		"From 22:00 until Fri 00:00, 30 percent chance of IFR",
		"From Fri 03:00, VFR",
		"Worse later: LIFR possible from Fri 06:00",
	]);
});
