/** A WebSocket whose server side a test plays. */
export class FakeSocket {
  static instances = [];
  sentMessages = [];
  isClosed = false;

  constructor(url) {
    this.url = url;
    FakeSocket.instances.push(this);
  }

  send(message) {
    this.sentMessages.push(JSON.parse(message));
  }

  close() {
    this.isClosed = true;
  }

  receiveEvent(event) {
    this.onmessage?.({ data: JSON.stringify(event) });
  }

  closeFromServer(code = 1006) {
    this.onclose?.({ code });
  }
}
