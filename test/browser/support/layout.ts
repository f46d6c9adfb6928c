/** Emulates the system's 200% text size, which browsers lack. Icons and the hero do not scale on a phone. */
export function doubleTextSize(phone) {
	return phone.evaluate((root) => {
		const sizes = [...root.querySelectorAll("[dir=auto], [dir=auto] span")].map((element) => {
			const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
			return {
				element,
				fontFamily,
				fontSizePx: parseFloat(fontSize),
				lineHeightPx: parseFloat(lineHeight),
			};
		});
		for (const { element, fontFamily, fontSizePx, lineHeightPx } of sizes) {
			if (!fontFamily.includes("PublicSans") || fontSizePx > 60) continue;
			element.style.fontSize = `${fontSizePx * 2}px`;
			element.style.lineHeight = `${lineHeightPx * 2}px`;
		}
	});
}

/** Lists text that is cut off at the side, and controls smaller than 44 pt. */
export function findLayoutFaults(phone) {
	return phone.evaluate((root) => {
		const listShown = (selector) =>
			[...root.querySelectorAll(selector)].filter(
				(element) => element.checkVisibility() && !element.closest("[aria-hidden=true]"),
			);
		const screenRight = root.getBoundingClientRect().right;
		const clippedTexts = listShown("div[dir=auto]").filter(
			(element) => element.getBoundingClientRect().right > screenRight,
		);
		const smallTargets = listShown(
			"[role=button], [role=radio], [role=switch], [role=tab], input",
		).filter((element) => Math.min(element.offsetWidth, element.offsetHeight) < 44);
		return [...clippedTexts, ...smallTargets].map(
			(element) => element.ariaLabel ?? element.textContent,
		);
	});
}

export async function findSeriousViolations(page) {
	await page.addScriptTag({ path: require.resolve("axe-core/axe.min.js") });
	const { violations } = await page.evaluate(() => window.axe.run("main"));
	return violations
		.filter(({ impact }) => impact === "serious" || impact === "critical")
		.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}
