export type Unsubscribe = () => void;

/** Resolves in a later task, so that pending input and rendering run first. */
export function yieldToEventLoop(): Promise<void> {
	return new Promise((resolve) => setTimeout(resolve, 0));
}

const TIME_SLICE_MS = 12;

/** Returns a function for long work to await often. It yields only when a time slice is used up. */
export function createTimeSlicer(
	onProgress?: (fraction: number) => void,
): (fraction: number) => Promise<void> {
	let sliceStartedAt = performance.now();
	return async (fraction) => {
		if (performance.now() - sliceStartedAt < TIME_SLICE_MS) return;
		onProgress?.(fraction);
		await yieldToEventLoop();
		sliceStartedAt = performance.now();
	};
}

/**
 * Serializes `task`: calls made during a run share one follow-up run. Each returned promise
 * settles with a run that started after the call.
 */
export function coalesceCalls(task: () => Promise<void> | void): () => Promise<void> {
	let latestRun = Promise.resolve();
	let isQueued = false;
	const startRun = () => {
		isQueued = false;
		return task();
	};
	return () => {
		if (!isQueued) {
			isQueued = true;
			latestRun = latestRun.then(startRun, startRun);
		}
		return latestRun;
	};
}

export class TimeoutError extends Error {}

/** Rejects with TimeoutError and aborts the signal if `operation` outlasts `timeoutMs`. */
export async function runWithTimeout<Result>(
	operation: (signal: AbortSignal) => Promise<Result>,
	timeoutMs: number,
): Promise<Result> {
	const controller = new AbortController();
	let timer: ReturnType<typeof setTimeout> | undefined;
	const timeout = new Promise<never>((_, reject) => {
		timer = setTimeout(() => {
			reject(new TimeoutError(`Operation timed out after ${timeoutMs} ms`));
			controller.abort();
		}, timeoutMs);
	});
	try {
		return await Promise.race([operation(controller.signal), timeout]);
	} finally {
		clearTimeout(timer);
	}
}
