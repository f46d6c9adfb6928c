// An in-memory expo-notifications, modeled on the library's Swift and Kotlin sources.

const GRANTED_RESPONSE = { status: "granted", canAskAgain: true };

export const AndroidImportance = { NONE: 2, DEFAULT: 5, HIGH: 6 };
export const SchedulableTriggerInputTypes = { DATE: "date" };

export const systemState = {};

export function resetSystemState() {
	Object.assign(systemState, {
		permission: GRANTED_RESPONSE,
		promptResult: GRANTED_RESPONSE,
		channels: new Map(),
		requests: new Map(),
		alarmIds: new Set(),
		deliveredRequests: new Map(),
		responseListeners: new Set(),
		lastResponse: null,
		handler: null,
	});
}

export function emitResponse(response) {
	systemState.lastResponse = response;
	systemState.responseListeners.forEach((listener) => listener(response));
}

export const scheduleNotificationAsync = jest.fn(async (request) => {
	if (request.trigger.type === "date") {
		systemState.requests.set(request.identifier, request);
		systemState.alarmIds.add(request.identifier);
	} else {
		systemState.deliveredRequests.set(request.identifier, request);
	}
});

export async function cancelScheduledNotificationAsync(id) {
	systemState.requests.delete(id);
	systemState.alarmIds.delete(id);
}

export async function dismissNotificationAsync(id) {
	systemState.deliveredRequests.delete(id);
}

export async function setNotificationChannelAsync(id, channel) {
	if (!systemState.channels.has(id)) systemState.channels.set(id, { id, ...channel });
}

export async function requestPermissionsAsync() {
	systemState.permission = systemState.promptResult;
	return systemState.permission;
}

export function setNotificationHandler(handler) {
	systemState.handler = handler;
}

export function clearLastNotificationResponse() {
	systemState.lastResponse = null;
}

export function addNotificationResponseReceivedListener(listener) {
	systemState.responseListeners.add(listener);
	return { remove: () => systemState.responseListeners.delete(listener) };
}

export const getAllScheduledNotificationsAsync = async () => [...systemState.requests.values()];
export const getNotificationChannelsAsync = async () => [...systemState.channels.values()];
export const getPermissionsAsync = async () => systemState.permission;
export const getLastNotificationResponse = () => systemState.lastResponse;
