export interface WatchLink {
	isSupported: boolean;
}

export function createNativeWatchLink(): WatchLink {
	return { isSupported: false };
}
