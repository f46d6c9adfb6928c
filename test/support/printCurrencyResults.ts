// Usage: tsx test/support/printCurrencyResults.ts FILE. Runs as a child process, because Jest
// sandboxes process.env and a test therefore cannot change its own time zone.
import { readCaseFile } from "../../dev/replay/caseFile";
import { runCurrencyCase } from "../../dev/replay/currencyCase";

const utcOffsetHours = -new Date("2027-01-07").getTimezoneOffset() / 60;
const results = readCaseFile(process.argv[2]).map(runCurrencyCase);
console.log(JSON.stringify({ utcOffsetHours, results }));
