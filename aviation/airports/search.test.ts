import * as fc from "fast-check";
import { loadBundledAirportTable } from "@/dev/bundledAirports";
import { MAX_QUERY_LENGTH } from "./search";

let table;

beforeAll(async () => {
	table = await loadBundledAirportTable();
});

function searchIdents(query, limit = 20) {
	return table.searchAirports(query, limit).map(({ ident }) => ident);
}

test.each([
	["an IATA code", "lhr", "EGLL"],
	["a hyphenated ident", "us-0597", "US-0597"],
	["a station id", "k1k1", "1K1"],
	["an unfinished word", "heathr", "EGLL"],
	["words in reverse order", "metro mountain rocky", "KBJC"],
	["a code with a word", "denver bjc", "KBJC"],
	["accents that the name lacks", "HÉATHRÖW", "EGLL"],
	["letters without a decomposition", "lodz", "EPLL"],
	["punctuation", "seattle/tacoma!", "KSEA"],
	["a space for an apostrophe", "o hare", "KORD"],
	["a local name", "münchen", "EDDM"],
	["a town and state", "Boulder, CO", "KBDU"],
	["an abbreviation", "ft worth", "KDFW"],
	["an expanded abbreviation", "saint louis lambert", "KSTL"],
	["the displayed short name", "Denver Intl", "KDEN"],
])("finds an airport by %s", (_name, query, expectedIdent) => {
	expect(searchIdents(query)[0]).toBe(expectedIdent);
});

test("matches the start of a code", () => {
	expect(searchIdents("kbj")).toContain("KBJC");
});

test("does not match inside a word", () => {
	expect(searchIdents("eathrow")).toEqual([]);
});

test("ranks an exact code above a larger airport's name", () => {
	const idents = searchIdents("hea");
	expect(idents.filter((ident) => ["EGLL", "OAHR"].includes(ident))).toEqual(["OAHR", "EGLL"]);
});

test("ranks larger airports first", () => {
	const types = table.searchAirports("denver", 100).map(({ type }) => type);
	const typeRuns = types.filter((type, index) => type !== types[index - 1]);
	expect(typeRuns).toEqual(["large", "medium", "small", "heliport"]);
});

test.each(["", "  ", ".*", "✈️"])("returns nothing for %j", (query) => {
	expect(searchIdents(query)).toEqual([]);
});

test("ignores text beyond the maximum query length", () => {
	expect(searchIdents("heathrow".padEnd(MAX_QUERY_LENGTH) + "x".repeat(1e6))[0]).toBe("EGLL");
});

test("any query gives distinct airports within the limit", () => {
	const queries = fc.oneof(fc.string({ maxLength: 4 }), fc.string({ unit: "binary" }));
	fc.assert(
		fc.property(queries, fc.nat(30), (query, limit) => {
			const idents = searchIdents(query, limit);
			expect(idents).toEqual([...new Set(idents)].slice(0, limit));
		}),
	);
});
