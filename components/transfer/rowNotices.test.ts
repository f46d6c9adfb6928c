import { listRowNotices } from "./rowNotices";

test("lists the rarest reason first", () => {
	const notices = listRowNotices({
		skippedRows: [
			{ lineNumber: 2, reason: "Other class" },
			{ lineNumber: 9, reason: "No date" },
		],
		partialRows: [{ lineNumber: 3, reason: "Other class" }],
	});
	expect(notices.map(({ lineNumber, outcome }) => `${lineNumber} ${outcome}`)).toEqual([
		"9 skipped",
		"2 skipped",
		"3 counted in part",
	]);
});
