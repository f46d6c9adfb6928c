import { addMinutes, createTaf, NOW } from "@/test/support/weatherFixtures";

function createServicePeriod(fcstChange, startHour, endHour, fields = {}) {
	const toSeconds = (hour) => addMinutes(hour * 60) / 1000;
	return { fcstChange, timeFrom: toSeconds(startHour), timeTo: toSeconds(endHour), ...fields };
}

function decodeLastPeriod(groups, options) {
	return createTaf(groups, options).periods.at(-1);
}

test("FM replaces everything", () => {
	expect(decodeLastPeriod("27008G20KT 2SM -RA OVC008 FM072200 P6SM")).toMatchObject({
		wind: null,
		ceilingFt: null,
		weatherCodes: [],
		category: null,
	});
});

test.each(["BECMG", "TEMPO", "PROB30", "INTER"])("%s inherits what it leaves unsaid", (keyword) => {
	expect(decodeLastPeriod(`27008G20KT P6SM -RA OVC008 ${keyword} 0720/0722 4SM`)).toMatchObject({
		wind: { gustKt: 20 },
		visibility: { statuteMiles: 4 },
		ceilingFt: 800,
		weatherCodes: ["-RA"],
	});
});

test("a TEMPO across several periods inherits the worst values", () => {
	const { periods } = createTaf("27008KT P6SM SKC TEMPO 0720/0802 -SN FM072200 36020KT 4SM OVC008");
	expect(periods[1]).toMatchObject({
		changeType: "TEMPO",
		wind: { speedKt: 20 },
		visibility: { statuteMiles: 4 },
		ceilingFt: 800,
	});
});

test("a TEMPO does not inherit from a period that starts as it ends", () => {
	const { periods } = createTaf("27008KT P6SM SKC TEMPO 0720/0722 -SN FM072200 36020KT 4SM OVC008");
	expect(periods[1].category).toBe("VFR");
});

test("a BECMG does not inherit from a TEMPO", () => {
	expect(
		decodeLastPeriod("27008KT 9999 NSC TEMPO 0718/0720 0500 FG BECMG 0720/0722 18005KT").category,
	).toBe("VFR");
});

test("an unreadable value is not replaced by an inherited one", () => {
	expect(decodeLastPeriod("27008KT P6SM SKC TEMPO 0720/0722 1/0SM VV///")).toMatchObject({
		visibility: null,
		ceilingFt: null,
	});
});

test.each([
	["2701525KT", "wind"],
	["/////KT", "wind"],
	["36018G27", "wind"],
	["36O18KT", "wind"],
	["////", "visibility"],
])("%s in a change group leaves the %s unknown", (group, field) => {
	expect(decodeLastPeriod(`27008KT P6SM SKC BECMG 0720/0722 ${group}`)[field]).toBeNull();
});

test("a change group misdated before the TAF does not hide the initial period", () => {
	expect(decodeLastPeriod("27008KT 2SM OVC008 BECMG 0704/0706 P6SM SKC")).toMatchObject({
		changeType: "BASE",
		category: "IFR",
	});
});

test.each(["NSW", "CAVOK"])("%s ends the inherited weather", (group) => {
	expect(
		decodeLastPeriod(`27008KT 3000 TSRA BKN010 BECMG 0720/0722 ${group}`).weatherCodes,
	).toEqual([]);
});

test("a visibility joined to its weather is read", () => {
	expect(decodeLastPeriod("27008KT CAVOK BECMG 0720/0722 3000-RA")).toMatchObject({
		category: "IFR",
		weatherCodes: ["-RA"],
	});
});

test("PROB30 TEMPO is one period with a probability", () => {
	expect(createTaf("27008KT CAVOK PROB30 TEMPO 0720/0722 3000 BR").periods).toMatchObject([
		{ changeType: "BASE" },
		{ changeType: "TEMPO", probabilityPercent: 30 },
	]);
});

test("a BECMG inherits a ceiling that the service dropped", () => {
	const clouds = [800, 1200, 1800].map((base) => ({ cover: "FEW", base }));
	const fcsts = [
		createServicePeriod("BECMG", 2, 24, { clouds }),
		createServicePeriod(null, 0, 2, { clouds }),
	];
	const { periods } = createTaf(
		"27008KT 9999 FEW008 FEW012 FEW018 BKN025 BECMG 0720/0722 18005KT",
		{ fcsts },
	);
	expect(periods.map(({ ceilingFt }) => ceilingFt)).toEqual([2500, 2500]);
});

test("a period with a damaged record is recovered from the raw text", () => {
	const fcsts = [createServicePeriod(null, 0, 24), { fcstChange: "TEMPO", timeFrom: "soon" }];
	expect(decodeLastPeriod("27008KT P6SM SKC TEMPO 0720/0722 1/2SM FG", { fcsts })).toMatchObject({
		startsAt: addMinutes(120),
		category: "LIFR",
	});
});

test.each([
	["OVX", 200],
	["NSC", "none"],
])(
	"a period that only the service decoded, with vertVis and %s, has the ceiling %j",
	(cover, expected) => {
		const fields = { visib: "6+", vertVis: 200, clouds: [{ cover, base: null }] };
		const fcsts = [createServicePeriod("TEMPO", 2, 4, fields)];
		expect(decodeLastPeriod("27008KT P6SM OVC050", { fcsts }).ceilingFt).toBe(expected);
	},
);

test("wind shear in a change group is not its wind", () => {
	expect(decodeLastPeriod("27008KT P6SM SKC BECMG 0720/0722 WS020/27045KT").wind.speedKt).toBe(8);
});

test("three layers that only the service decoded do not rule out a ceiling", () => {
	const clouds = [800, 1200, 1800].map((base) => ({ cover: "FEW", base }));
	const fcsts = [createServicePeriod(null, 0, 24, { visib: "6+", clouds })];
	expect(decodeLastPeriod("", { fcsts }).ceilingFt).toBeNull();
});

test.each([
	[{ wdir: 270, wspd: 8, wgst: 25 }, { wind: { gustKt: 25 } }],
	[{ visib: 2 }, { visibility: { statuteMiles: 2 } }],
	[{ clouds: [{ cover: "BKN", base: 800 }] }, { ceilingFt: 800 }],
])("the service's %j replaces a better value in the raw text", (fields, expected) => {
	const fcsts = [createServicePeriod(null, 0, 24, fields)];
	expect(decodeLastPeriod("27008KT P6SM BKN050", { fcsts })).toMatchObject(expected);
});

test.each(["TEMPO 0720/072", "FM0722000"])(
	"%s, with its unreadable time, is possible throughout",
	(heading) => {
		expect(decodeLastPeriod(`27008KT P6SM SKC ${heading} 1/2SM FG`)).toMatchObject({
			changeType: "TEMPO",
			startsAt: NOW,
			endsAt: addMinutes(1440),
			category: "LIFR",
		});
	},
);

test("the service's time stands in for an unreadable one", () => {
	const fcsts = [
		createServicePeriod(null, 0, 24),
		createServicePeriod("TEMPO", 2, 4, { visib: 0.5 }),
	];
	expect(createTaf("27008KT P6SM SKC TEMPO 0720/072 1/2SM", { fcsts }).periods).toMatchObject([
		{ category: "VFR" },
		{ category: "LIFR", startsAt: addMinutes(120) },
	]);
});

test("another station's TAF in the same text changes no value", () => {
	const groups =
		"27008KT 3000 BKN008 BECMG 0720/0722 03006KT TAF KABC 071720Z 0718/0818 00000KT 9999 FEW018";
	expect(decodeLastPeriod(groups).category).toBe("IFR");
});

test("a record with neither raw text nor periods is refused", () => {
	expect(createTaf("", { rawTAF: null })).toBeUndefined();
});

test("a period that ends before it starts is dropped", () => {
	const fcsts = [createServicePeriod(null, 0, 24), createServicePeriod("TEMPO", 4, 2)];
	expect(createTaf("27008KT P6SM SKC TEMPO 0722/0720 2SM", { fcsts }).periods).toHaveLength(1);
});

test("a change group in the next month is dated in that month", () => {
	const startsAt = Date.parse("2026-12-31T18:00:00Z");
	expect(
		decodeLastPeriod("27008KT P6SM SKC FM010230 18005KT P6SM SKC", { startsAt }).startsAt,
	).toBe(Date.parse("2027-01-01T02:30:00Z"));
});

test("a cancelled TAF has no periods", () => {
	expect(createTaf("CNL", { fcsts: [createServicePeriod(null, 0, 24)] }).periods).toEqual([]);
});

test("a post-dated issue time is limited to the fetch time", () => {
	expect(createTaf("27008KT CAVOK", { issuedAt: addMinutes(600), fetchedAt: NOW }).issuedAt).toBe(
		NOW,
	);
});
