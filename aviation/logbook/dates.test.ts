import { TODAY } from "@/test/support/logbookImport";
import { detectDateOrder, parseDateCell } from "./dates";

const detectOrder = (...texts) => detectDateOrder(texts.map((text) => parseDateCell(text, TODAY)));

test.each([
	"2026-12-05",
	" 2026/12/5 ",
	"2026.12.05.",
	"20261205",
	"'2026-12-05",
	"2026-12-05 00:00:00",
	"2026-12-05T23:30:00-07:00",
	"5 Dec 2026",
	"5-Dec-26",
	"05DEC26",
	"Dec 5, 2026",
	"Saturday, December 5th, 2026",
	"2026年12月5日",
	"46361",
	"46361.75",
])("reads %j as 5 December 2026 in any order", (text) => {
	expect(parseDateCell(text, TODAY)).toMatchObject({
		monthFirst: "2026-12-05",
		dayFirst: "2026-12-05",
	});
});

test.each([
	"2026-02-30",
	"13/13/2026",
	"Dec 2026",
	"12/5",
	"2026",
	"5 Foo 2026",
	"0026-12-05",
	"1/2/202",
	"####",
])("rejects %j", (text) => {
	expect(parseDateCell(text, TODAY)).toBeNull();
});

test("keeps both readings of a numeric date", () => {
	expect(parseDateCell("12/5/26 7:30 PM", TODAY)).toMatchObject({
		monthFirst: "2026-12-05",
		dayFirst: "2026-05-12",
		yearFirst: null,
	});
});

test.each([
	["1 May 98", "1998-05-01"],
	["1 May 28", "2028-05-01"],
])("expands the year of %j", (text, expected) => {
	expect(parseDateCell(text, TODAY).dayFirst).toBe(expected);
});

test.each([
	["12/20/2026", "monthFirst"],
	["20/12/2026", "dayFirst"],
])("%s settles the order of the other dates", (text, order) => {
	expect(detectOrder("01/02/2026", text)).toEqual({ isSettled: true, order });
});

test("the order is settled when it changes no date", () => {
	expect(detectOrder("11/11/2026", "2026-12-05").isSettled).toBe(true);
});

test.each([
	["no day is over 12", ["01/02/2026", "2026-12-20"], ["monthFirst", "dayFirst"]],
	["dates contradict each other", ["12/20/2026", "20/12/2026"], ["monthFirst", "dayFirst"]],
	["a short year may come first", ["24-12-26"], ["dayFirst", "yearFirst"]],
])("the order is open when %s", (_, texts, candidates) => {
	expect(detectOrder(...texts)).toMatchObject({ isSettled: false, candidates });
});
