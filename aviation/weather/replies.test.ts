import {
	addMinutes,
	createMetarRecord,
	createTafRecord,
	NOW,
	WITHIN_GROUPS,
} from "@/test/support/weatherFixtures";
import { decodeMetarReply, decodeStationReply, decodeTafReply } from "./replies";

const request = { stations: ["KXYZ", "KABC"], now: NOW };
const validRecord = createMetarRecord(WITHIN_GROUPS);

function decodeRecords(records) {
	return decodeMetarReply(JSON.stringify(records), request);
}

describe.each([decodeMetarReply, decodeTafReply, decodeStationReply])("%p", (decodeReply) => {
	test.each([
		["HTML", "invalidJson", "<html>Bad gateway</html>"],
		["cut-off JSON", "invalidJson", '[{"icaoId":"KXYZ"'],
		["an object", "unexpectedShape", '{"error":"x"}'],
		["10 MB", "oversized", `[${" ".repeat(10_000_000)}]`],
	])("refuses %s as %s", (_name, reason, body) => {
		expect(() => decodeReply(body, request)).toThrow(expect.objectContaining({ reason }));
	});
});

test.each(["", "[]"])("the body %j means that the service has no report", (body) => {
	expect(decodeMetarReply(body, request)).toEqual({
		reports: [],
		isTruncated: false,
		unreadableStations: [],
	});
});

test("a station absent from a sound reply is not unreadable", () => {
	expect(decodeRecords([validRecord]).unreadableStations).toEqual([]);
});

test.each([
	["a future time", createMetarRecord("", { station: "KABC", observedAt: addMinutes(16) })],
	["a time of the wrong type", createMetarRecord("", { station: "KABC", obsTime: "now" })],
	["no raw text", createMetarRecord("", { station: "KABC", rawOb: 7 })],
	["no station", null],
])("a record with %s costs no other and leaves its station unreadable", (_name, record) => {
	expect(decodeRecords([record, validRecord])).toMatchObject({
		reports: [{ station: "KXYZ" }],
		unreadableStations: ["KABC"],
	});
});

test("a reply about another station leaves every requested station unreadable", () => {
	expect(decodeRecords([createMetarRecord(WITHIN_GROUPS, { station: "KSEA" })])).toMatchObject({
		reports: [],
		unreadableStations: ["KXYZ", "KABC"],
	});
});

test("a reply of 400 records is truncated and proves no absence", () => {
	expect(decodeRecords(Array(400).fill(validRecord))).toMatchObject({
		isTruncated: true,
		unreadableStations: ["KABC"],
	});
});

test("a TAF dated in the future is dropped", () => {
	const record = createTafRecord("27008KT P6SM SKC", { startsAt: addMinutes(360) });
	expect(decodeTafReply(JSON.stringify([record]), request).reports).toEqual([]);
});

test("a station reply keeps the sites that issue METARs", () => {
	const records = [
		{ id: "KBJC", icaoId: null, lat: 39.9, lon: -105.1, siteType: ["METAR", "TAF"] },
		{ id: "41001", lat: 34.5, lon: -72.6, siteType: [] },
		{ id: "KBAD", lat: "north", lon: 0, siteType: ["METAR"] },
	];
	expect(decodeStationReply(JSON.stringify(records))).toEqual({
		stations: [{ id: "KBJC", lat: 39.9, lon: -105.1 }],
		isTruncated: false,
	});
});

test("a station reply without a readable record is refused", () => {
	expect(() => decodeStationReply("[1,{}]")).toThrow("no readable station record");
});
