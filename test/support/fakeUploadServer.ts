export function buildRefusal(status, code) {
  return {status, body: {code, message: code}};
}

/**
 * Replaces `XMLHttpRequest` with a model of `POST /drawings`. `respond` takes
 * the form's fields and returns `{status, body}`, or null for a network error.
 */
export function installFakeUploadServer() {
  const drawings = new Map();
  const requests = [];

  function storeDrawing({clientUploadId, localDate}) {
    const status = drawings.has(clientUploadId) ? 200 : 201;
    const body = {
      imageKey: 'image.jpg',
      localDate,
      earnedAchievements: [],
      completedChallenges: [],
      skippedChallengeIds: [],
    };
    drawings.set(clientUploadId, body);
    return {status, body};
  }
  const respond = jest.fn(storeDrawing);

  globalThis.XMLHttpRequest = class extends EventTarget {
    upload = new EventTarget();
    headers = {};

    open() {}

    setRequestHeader(name, value) {
      this.headers[name] = value;
    }

    async send(form) {
      this.fields = Object.fromEntries(form);
      requests.push(this);
      const response = await respond(this.fields);
      if (response) {
        this.status = response.status;
        this.response = response.body;
        this.dispatchEvent(new Event('load'));
      }
      this.dispatchEvent(new Event('loadend'));
    }

    abort() {
      this.dispatchEvent(new Event('loadend'));
    }

    emitProgress(loaded, total) {
      const event = Object.assign(new Event('progress'), {loaded, total});
      this.upload.dispatchEvent(event);
    }
  };

  return {drawings, requests, respond, storeDrawing};
}
