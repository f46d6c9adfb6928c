import { isDoubleTap } from "./doubleTap";

const PREVIOUS_TAP = { x: 100, y: 100, timeMs: 5000 };

test.each([
	["soon after, at nearly the same point", { x: 108, y: 95, timeMs: 5250 }, true],
	["half a second later", { x: 100, y: 100, timeMs: 5500 }, false],
	["on the adjacent row", { x: 100, y: 144, timeMs: 5250 }, false],
	["after the clock was set back", { x: 100, y: 100, timeMs: 1000 }, false],
	["from a screen reader, which has no position", { timeMs: 5250 }, false],
])("a tap %s: %j gives %s", (_, tap, expected) => {
	expect(isDoubleTap(PREVIOUS_TAP, tap)).toBe(expected);
});
