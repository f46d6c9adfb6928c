import { defineCaseTests } from "@/test/support/replayCases";
import { runCurrencyCase } from "./currencyCase";

defineCaseTests("currency.jsonl", { currency: runCurrencyCase });
