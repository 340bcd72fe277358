/** Replaces `WebSocket`, and returns the sockets that are opened from then on. */
export function installFakeWebSocket() {
  const sockets = [];
  globalThis.WebSocket = class FakeWebSocket {
    sentMessages = [];
    isClosed = false;

    constructor(url) {
      this.url = url;
      sockets.push(this);
    }

    send(text) {
      this.sentMessages.push(JSON.parse(text));
    }

    close() {
      this.isClosed = true;
    }

    emitOpen() {
      this.onopen?.();
    }

    emitMessage(message) {
      this.onmessage?.({data: JSON.stringify(message)});
    }

    emitClose(code) {
      this.onclose?.({code});
    }
  };
  return sockets;
}
