function loadScaleSize(screenSize) {
	jest.resetModules();
	jest.spyOn(jest.requireActual("react-native").Dimensions, "get").mockReturnValue(screenSize);
	return jest.requireActual("./scale").scaleSize;
}

test.each([
	["the design size", { width: 390, height: 844 }, 100],
	["a small phone", { width: 320, height: 568 }, 87],
	["a small phone in landscape", { width: 568, height: 320 }, 87],
	["a tablet", { width: 820, height: 1180 }, 110],
])("100 points scale for %s", (_, screenSize, expectedSize) => {
	expect(loadScaleSize(screenSize)(100)).toBe(expectedSize);
});
