import { jest } from '@jest/globals';
import { DeviceEventEmitter, Networking } from 'react-native';

// Import this file before axios, which selects its XMLHttpRequest adapter when it loads.
globalThis.XMLHttpRequest = jest.requireActual('react-native/Libraries/Network/XMLHttpRequest').default;
globalThis.FormData = jest.requireActual('react-native/Libraries/Network/FormData').default;

const REQUEST_ID = 1;

/** Answers the next request in the place of the native module, and resolves to what that module received. */
export function respondToNativeRequest({ status = 200, body = '{}', errorMessage = '', isTimeout = false } = {}) {
  return new Promise((resolve) => {
    jest
      .spyOn(Networking, 'sendRequest')
      .mockImplementation((method, _name, url, headers, data, responseType, _isIncremental, _timeout, onRequestId) => {
        onRequestId(REQUEST_ID);
        if (!errorMessage) {
          DeviceEventEmitter.emit('didReceiveNetworkResponse', [REQUEST_ID, status, {}, url]);
          DeviceEventEmitter.emit('didReceiveNetworkData', [
            REQUEST_ID,
            responseType === 'base64' ? Buffer.from(body).toString('base64') : body,
          ]);
        }
        DeviceEventEmitter.emit('didCompleteNetworkResponse', [REQUEST_ID, errorMessage, isTimeout]);
        resolve({ method, url, headers, parts: data?.getParts?.() });
      });
  });
}
