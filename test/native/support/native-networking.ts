/** Replaces only the native module, so that axios and React Native's XMLHttpRequest really run. */
import { DeviceEventEmitter, NativeModules, Platform } from "react-native";
import XMLHttpRequest from "react-native/Libraries/Network/XMLHttpRequest";

// axios checks for XMLHttpRequest when it is imported.
globalThis.XMLHttpRequest = XMLHttpRequest;

// Node's version ignores fake timers. Expo's polyfill, like this one, uses `setTimeout`.
AbortSignal.timeout = (durationMs) => {
  const controller = new AbortController();
  setTimeout(() => controller.abort(), durationMs);
  return controller.signal;
};

let iosRequestCount = 0;

function decodeRequestBody({ string, base64 }) {
  if (base64 !== undefined) return new Uint8Array(Buffer.from(base64, "base64"));
  return string === undefined ? undefined : JSON.parse(string);
}

function emitResponse(requestId, { status, body }) {
  const headers = { "Content-Type": "application/json" };
  DeviceEventEmitter.emit("didReceiveNetworkResponse", [requestId, status, headers]);
  DeviceEventEmitter.emit("didReceiveNetworkData", [requestId, JSON.stringify(body) ?? ""]);
  DeviceEventEmitter.emit("didCompleteNetworkResponse", [requestId, null]);
}

/** `handleRequest` returns `{ status, body }`, or null to leave the request unanswered. */
export function installNativeNetworking(handleRequest) {
  function sendRequest(requestId, { method, url, data }) {
    const response = handleRequest({ method, url, body: decodeRequestBody(data) });
    if (response !== null) setTimeout(() => emitResponse(requestId, response));
  }

  NativeModules.Networking.sendRequest = Platform.select({
    android: (method, url, requestId, _headers, data) =>
      sendRequest(requestId, { method, url, data }),
    ios: (request, onRequestId) => {
      onRequestId(++iosRequestCount);
      sendRequest(iosRequestCount, request);
    },
  });
}
