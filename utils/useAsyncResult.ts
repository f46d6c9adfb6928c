import { useCallback, useRef, useState } from "react";

export type AsyncResult<Value> =
	{ status: "loading" } | { status: "loaded"; value: Value } | { status: "failed"; error: unknown };

/**
 * Tracks the latest call of `runLoad`. A loaded value stays visible while the same `load` runs
 * again, and is dropped when `load` changes.
 */
export function useAsyncResult<Value>(load: () => Promise<Value>) {
	const [settled, setSettled] = useState<{ load: typeof load; result: AsyncResult<Value> } | null>(
		null,
	);
	const latestCallId = useRef(0);

	const runLoad = useCallback(async () => {
		const callId = ++latestCallId.current;
		setSettled((previous) => (previous?.result.status === "failed" ? null : previous));
		const result = await load().then<AsyncResult<Value>, AsyncResult<Value>>(
			(value) => ({ status: "loaded", value }),
			(error: unknown) => ({ status: "failed", error }),
		);
		if (callId === latestCallId.current) setSettled({ load, result });
	}, [load]);

	const result: AsyncResult<Value> =
		settled?.load === load ? settled.result : { status: "loading" };
	return { result, runLoad };
}
