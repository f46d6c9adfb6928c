import { createEntry, createNightEntry } from "@/test/support/logFixtures";
import { CURRENCY_KEYS } from "./items";
import { getNextExpiry } from "./nextExpiry";
import { getCurrencyStatuses } from "./statuses";
import { summarizeLog } from "./summary";

const TODAY = "2026-10-02";
const CURRENT_NIGHT = createNightEntry("2026-07-27");
const CURRENT_REVIEW = createEntry("review", "2025-01-15");
const IPC_IN_GRACE = createEntry("ipc", "2026-01-15");
const LAPSED_REVIEW = createEntry("review", "2020-01-15");

function findNextExpiry(entries, hiddenKeys = []) {
	return getNextExpiry(getCurrencyStatuses(summarizeLog(entries, TODAY), TODAY, null, hiddenKeys));
}

test("names the item that expires first", () => {
	expect(findNextExpiry([CURRENT_REVIEW, CURRENT_NIGHT])).toMatchObject({
		label: "Next Expiry",
		value: "Night, 23 days",
		line: "Night expires in 23 d",
	});
});

test("an item that is not current takes precedence over the next expiry", () => {
	expect(
		findNextExpiry([CURRENT_NIGHT, IPC_IN_GRACE], ["medical", "review", "refresher"]),
	).toMatchObject({
		label: "Not Current",
		value: "Instrument",
		detail: "Next: Night, 23 days",
		line: "IFR grace, not current",
	});
});

test("names every item that is not current", () => {
	expect(findNextExpiry([IPC_IN_GRACE, LAPSED_REVIEW])).toMatchObject({
		value: "Instrument and Flight Review",
		line: "IFR +1 not current",
	});
});

test("leaves out hidden items", () => {
	expect(
		findNextExpiry([CURRENT_NIGHT, IPC_IN_GRACE, CURRENT_REVIEW], ["night", "ifr"]).value,
	).toBe("Flight Review, 121 days");
});

test("says which items have no entry", () => {
	expect(findNextExpiry([CURRENT_REVIEW], ["refresher"]).detail).toBe(
		"Not logged: Night, Instrument and Medical",
	);
});

test("an empty log reads as not logged", () => {
	expect(findNextExpiry([])).toMatchObject({ kind: "empty", value: "Not logged" });
});

test("is null when every item is hidden", () => {
	expect(findNextExpiry([CURRENT_NIGHT], CURRENCY_KEYS)).toBeNull();
});
