import { defineCaseTests } from "@/test/support/replayCases";
import { runImportCase } from "./importCase";

defineCaseTests("imports.jsonl", { import: runImportCase });
