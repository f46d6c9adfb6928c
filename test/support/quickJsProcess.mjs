// Reads {source, inputTexts} on standard input and writes the core's output for each, as JSON.
import { json } from "node:stream/consumers";
import { getQuickJS } from "quickjs-emscripten";

const { source, inputTexts } = await json(process.stdin);
const context = (await getQuickJS()).newContext();
const handler = context.evalCode(`${source};TiedownCore.handleEventJson`).unwrap();

const outputTexts = inputTexts.map((inputText) =>
	context
		.newString(inputText)
		.consume((input) => context.callFunction(handler, context.undefined, input).unwrap())
		.consume((output) => context.getString(output)),
);
process.stdout.write(JSON.stringify(outputTexts));
