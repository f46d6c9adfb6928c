import * as fc from "fast-check";
import { createEntry, evaluateLog, logArbitrary } from "@/test/support/logFixtures";
import { addCalendarDays, countDaysBetween, getMonthEndAfter } from "@/utils/calendar";

function createFlight(key, date, { takeoffs, landings, approaches, holds, tracking }) {
	return key === "ifr"
		? createEntry("instrument", date, {
				count: approaches,
				holding: holds > 0,
				interceptTrack: tracking > 0,
			})
		: createEntry(key, date, { count: landings, takeoffs });
}

describe.each([
	["night", "current"],
	["night", "lapsed"],
	["day", "current"],
	["day", "lapsed"],
	["ifr", "current"],
	["ifr", "grace"],
	["ifr", "unknown"],
])("the plan for %s when %s", (key, state) => {
	const scenarios = logArbitrary
		.map((log) => ({ ...log, ...evaluateLog(key, log.entries, log.today) }))
		.filter((scenario) => scenario.state === state);

	const evaluateAfterFlight = (entries, date, tasks) =>
		evaluateLog(key, [...entries, createFlight(key, date, tasks)], date);
	const getFullPeriodEnd = (date) =>
		key === "ifr" ? getMonthEndAfter(date, 6) : addCalendarDays(date, 90);

	test("gives the stated date when flown on any day up to its deadline", () => {
		fc.assert(
			fc.property(
				scenarios,
				fc.constantFrom(0, 0.3, 0.7, 1),
				({ entries, today, plan }, fraction) => {
					const availableDays = plan.flyBy ? countDaysBetween(today, plan.flyBy) : 500;
					const flightDate = addCalendarDays(today, Math.round(availableDays * fraction));
					expect(evaluateAfterFlight(entries, flightDate, plan.tasks)).toMatchObject({
						state: "current",
						expiresOn: plan.currentThrough ?? getFullPeriodEnd(flightDate),
					});
				},
			),
			{ numRuns: 200 },
		);
	});

	test("gains nothing when any one repetition is left out", () => {
		fc.assert(
			fc.property(scenarios, fc.nat(), ({ entries, today, plan }, taskIndex) => {
				const plannedTasks = Object.keys(plan.tasks).filter((task) => plan.tasks[task] > 0);
				const task = plannedTasks[taskIndex % plannedTasks.length];
				const flightDate = plan.flyBy ?? today;
				const status = evaluateAfterFlight(entries, flightDate, {
					...plan.tasks,
					[task]: plan.tasks[task] - 1,
				});
				expect(task).toBeDefined();
				expect(status.daysLeft).toBe(evaluateLog(key, entries, flightDate).daysLeft);
			}),
		);
	});
});
