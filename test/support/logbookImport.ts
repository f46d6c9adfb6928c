import { planImport, readLogbook } from "@/aviation/logbook";
import { answerQuestions } from "@/dev/replay/importCase";

export const TODAY = "2027-01-07";

/** Returns "2026-12-05 night 3/2": landings/takeoffs, or approaches with "hold" and "track". */
function formatEntry({ date, type, count, takeoffs, holding, interceptTrack }) {
	const amount = {
		day: `${count}/${takeoffs}`,
		night: `${count}/${takeoffs}`,
		instrument: `${count}`,
	};
	return [date, type, amount[type], holding && "hold", interceptTrack && "track"]
		.filter(Boolean)
		.join(" ");
}

/** Imports text, or an array of lines. A question that `answers` omits gets its first choice. */
export async function importLogbook(content, { answers = {}, existingEntries = [] } = {}) {
	const logbook = await readLogbook([content].flat().join("\n"), { today: TODAY });
	const allAnswers = answerQuestions(logbook, answers);
	const plan = await planImport(logbook, { answers: allAnswers, existingEntries });
	return {
		...plan,
		entries: plan.newEntries.map(formatEntry),
		questionIds: Object.keys(allAnswers),
	};
}
