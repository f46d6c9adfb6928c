import { createDisplayOptions } from "@/test/support/displayOptions";
import {
	addMinutes,
	createAirportStatus,
	createRunway,
	EXCEEDED_GROUPS,
	NOW,
	UNKNOWN_GROUPS,
	WITHIN_GROUPS,
} from "@/test/support/weatherFixtures";
import { getTimeZone } from "@/utils/intlTimeZone";
import { HOUR_MS } from "@/utils/time";
import { getOutlook, getOutlookMarks } from "./outlook";
import { formatOutlookLine } from "./outlookText";

const GOOD = "27008KT P6SM SKC";
const WINDY = "36018KT P6SM SKC";
const FRONT = `${GOOD} FM072200 ${WINDY} FM080400 ${GOOD}`;

function buildOutlook(given) {
	return getOutlook(createAirportStatus(given), given.now ?? NOW);
}

function buildLine(given) {
	return formatOutlookLine(buildOutlook(given), NOW, createDisplayOptions());
}

test.each([
	[
		"the runway is chosen anew for each wind",
		{ taf: FRONT, airport: { runways: [createRunway("09/27", 90), createRunway("18/36", 180)] } },
		["0 within"],
	],
	[
		"a failing PROB is possible",
		{ taf: `${GOOD} PROB30 0720/0722 1SM` },
		["0 within", "2 possible", "4 within"],
	],
	[
		"a passing TEMPO does not lift a failing period",
		{ taf: `${WINDY} TEMPO 0720/0722 27005KT` },
		["0 exceeded"],
	],
	[
		"a worsening BECMG counts from its start",
		{ taf: `${GOOD} BECMG 0720/0722 OVC008` },
		["0 within", "2 exceeded"],
	],
	[
		"an improving BECMG under way counts from its end",
		{ taf: `${WINDY} BECMG 0720/0722 27005KT`, now: addMinutes(180) },
		["3 exceeded", "4 within"],
	],
	[
		"an unreadable TEMPO is unknown",
		{ taf: `${GOOD} TEMPO 0720/0722 VV///` },
		["0 within", "2 unknown", "4 within"],
	],
	[
		"the time before the TAF starts is unknown",
		{ taf: GOOD, now: addMinutes(-30) },
		["-0.5 unknown", "0 within"],
	],
	[
		"a failing observation overrides until it is stale",
		{ taf: GOOD, metar: EXCEEDED_GROUPS, observedAt: addMinutes(-30) },
		["0 exceeded", "1 within"],
	],
	[
		"a stale observation does not override",
		{ taf: GOOD, metar: EXCEEDED_GROUPS, observedAt: addMinutes(-91) },
		["0 within"],
	],
	["a passing observation does not override", { taf: WINDY, metar: WITHIN_GROUPS }, ["0 exceeded"]],
	["nothing is claimed past the TAF's end", { taf: GOOD, now: addMinutes(1440) }, []],
	["nothing is claimed without a TAF", { metar: EXCEEDED_GROUPS }, []],
])("%s", (_name, given, expectedHoursAndStates) => {
	expect(
		buildOutlook(given).map(({ startsAt, state }) => `${(startsAt - NOW) / HOUR_MS} ${state}`),
	).toEqual(expectedHoursAndStates);
});

test("the marks cover what is not within, clipped to the bar", () => {
	expect(
		getOutlookMarks(buildOutlook({ taf: FRONT }), { startsAt: NOW, endsAt: addMinutes(480) }),
	).toEqual([{ state: "exceeded", startFraction: 0.5, endFraction: 1 }]);
});

test.each([
	[FRONT, "Within your minimums until 22:00, then crosswind 18 kt. Next window Fri 04:00"],
	[GOOD, "Within your minimums until the forecast ends, Fri 18:00"],
	[WINDY, "Outside your minimums until the forecast ends, Fri 18:00"],
	[`${WINDY} FM072200 ${GOOD}`, "Outside your minimums until 22:00, then within until Fri 18:00"],
	[
		`${GOOD} TEMPO 0718/0720 2SM`,
		"Visibility 2 SM possible until 20:00, then within until Fri 18:00",
	],
	[
		`${GOOD} BECMG 0720/0722 OVC008`,
		"Within your minimums until 20:00, then ceiling 800 ft. No later window forecast",
	],
	["CNL", null],
])("the line for %s is %j", (taf, expected) => {
	expect(buildLine({ taf, metar: WITHIN_GROUPS })).toBe(expected);
});

test.each([
	["missing", {}],
	["stale", { metar: WITHIN_GROUPS, observedAt: addMinutes(-91) }],
	["incomplete", { metar: UNKNOWN_GROUPS }],
	["failing at its last fresh instant", { metar: EXCEEDED_GROUPS, observedAt: addMinutes(-90) }],
])("the line is marked as forecast when the observation is %s", (_name, given) => {
	expect(buildLine({ taf: FRONT, ...given })).toMatch(
		/^Forecast only: within your minimums until 22:00/,
	);
});

test.each([
	[GOOD, "within your minimums until the forecast ends, Fri 18:00"],
	[`${WINDY} FM071900 ${GOOD}`, "outside your minimums until 19:00, then within until Fri 18:00"],
])(
	"a failing observation turning stale is not shown as an improvement under %s",
	(taf, expected) => {
		expect(buildLine({ taf, metar: EXCEEDED_GROUPS })).toBe(
			`Outside your minimums now. Forecast only: ${expected}`,
		);
	},
);

test("a failing forecast that outlasts a failing observation gives the end time", () => {
	expect(buildLine({ taf: `${WINDY} FM072200 ${GOOD}`, metar: EXCEEDED_GROUPS })).toBe(
		"Outside your minimums until 22:00, then within until Fri 18:00",
	);
});

test.each([
	[`${GOOD} PROB30 0720/0723 -TSRA`, "Thunderstorm in the forecast between 20:00 and 23:00"],
	[`${GOOD} -FZRA BECMG 0719/0721 NSW`, "Freezing rain in the forecast between now and 21:00"],
])("the line for %s starts with its hazard", (taf, expected) => {
	expect(buildLine({ taf, metar: WITHIN_GROUPS })).toBe(
		`${expected}. Within your minimums until the forecast ends, Fri 18:00`,
	);
});

test("the line names the airport's zone when it is not the device's", () => {
	const options = createDisplayOptions({ airportTimeZone: getTimeZone("America/Denver") });
	expect(formatOutlookLine(buildOutlook({ taf: FRONT }), NOW, options)).toContain(
		"until 15:00 MST",
	);
});
