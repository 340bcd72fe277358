// eslint-disable-next-line @react-native/no-deep-imports -- The package root does not export FormData.
import NativeFormData from 'react-native/Libraries/Network/FormData';
import {fetch, Headers, Request, Response} from 'whatwg-fetch';

// openapi-fetch reads `Request` when a client is created.
Object.assign(globalThis, {
  FormData: NativeFormData,
  Headers,
  Request,
  Response,
});

/**
 * Installs React Native's `fetch` on a fake `XMLHttpRequest` that answers with
 * `responses` in order, and then not at all. Returns the sent requests.
 */
export function installNativeFetch(responses) {
  const requests = [];
  globalThis.fetch = fetch;
  globalThis.XMLHttpRequest = class FakeXMLHttpRequest {
    open(method, url) {
      this.request = {method, url, headers: {}};
    }

    setRequestHeader(name, value) {
      this.request.headers[name] = value;
    }

    send(body) {
      const response = responses[requests.length];
      requests.push({...this.request, body});
      if (response) {
        this.status = response.status;
        this.responseText = JSON.stringify(response.body);
        this.getAllResponseHeaders = () => response.headers;
        this.onload();
      }
    }

    abort() {
      this.onabort();
    }
  };
  return requests;
}
