export const DISCLAIMER_TEXT =
	"Tiedown is not a primary flight-planning tool. Get a briefing from approved sources before every flight. Weather and airport data can be late, incomplete or wrong, and currency is only as complete as your log. The decision to fly rests with you as pilot in command.";
