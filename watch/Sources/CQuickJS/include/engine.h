// A string-only interface to QuickJS, whose macros Swift cannot import.
#pragma once

#include <stdbool.h>

typedef struct Engine Engine;

typedef struct {
	/// UTF-8 result, or the exception's message. The caller frees it. NULL when out of memory.
	char *text;
	bool is_exception;
} EngineResult;

/// Returns NULL when out of memory.
Engine *engine_create(void);
void engine_destroy(Engine *engine);
EngineResult engine_evaluate(Engine *engine, const char *source);
/// Evaluates `function_expression` and calls the result with one string argument.
EngineResult engine_call(Engine *engine, const char *function_expression, const char *argument);
