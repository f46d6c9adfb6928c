#include "engine.h"

#include <stdlib.h>
#include <string.h>

#include "generated/quickjs.h"

// Secondary threads have 512 KB of stack on watchOS; QuickJS assumes 1 MB by default.
#define MAX_STACK_BYTES (256 * 1024)

struct Engine {
	JSRuntime *runtime;
	JSContext *context;
};

Engine *engine_create(void) {
	Engine *engine = calloc(1, sizeof(Engine));
	if (!engine) return NULL;
	engine->runtime = JS_NewRuntime();
	if (engine->runtime) engine->context = JS_NewContext(engine->runtime);
	if (!engine->context) {
		engine_destroy(engine);
		return NULL;
	}
	JS_SetMaxStackSize(engine->runtime, MAX_STACK_BYTES);
	return engine;
}

void engine_destroy(Engine *engine) {
	if (engine->context) JS_FreeContext(engine->context);
	if (engine->runtime) JS_FreeRuntime(engine->runtime);
	free(engine);
}

static JSValue evaluate_source(Engine *engine, const char *source) {
	// A Swift actor may run each call on a different thread.
	JS_UpdateStackTop(engine->runtime);
	return JS_Eval(engine->context, source, strlen(source), "core.js", JS_EVAL_TYPE_GLOBAL);
}

/// Takes ownership of `value`.
static EngineResult convert_result(JSContext *context, JSValue value) {
	bool is_exception = JS_IsException(value);
	if (is_exception) value = JS_GetException(context);
	const char *text = JS_ToCString(context, value);
	EngineResult result = {.text = text ? strdup(text) : NULL, .is_exception = is_exception};
	JS_FreeCString(context, text);
	JS_FreeValue(context, value);
	return result;
}

EngineResult engine_evaluate(Engine *engine, const char *source) {
	return convert_result(engine->context, evaluate_source(engine, source));
}

EngineResult engine_call(Engine *engine, const char *function_expression, const char *argument) {
	JSContext *context = engine->context;
	JSValue function = evaluate_source(engine, function_expression);
	if (JS_IsException(function)) return convert_result(context, function);

	JSValue input = JS_NewString(context, argument);
	JSValue output =
		JS_IsException(input) ? JS_EXCEPTION : JS_Call(context, function, JS_UNDEFINED, 1, &input);
	JS_FreeValue(context, input);
	JS_FreeValue(context, function);
	return convert_result(context, output);
}
