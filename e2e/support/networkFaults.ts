import type {Page, Route} from '@playwright/test';

/** Passes the next request with `method` and `urlPattern` to `handleRoute`. */
async function interceptNextRequest(
  page: Page,
  method: string,
  urlPattern: RegExp,
  handleRoute: (route: Route) => Promise<void>,
) {
  let isIntercepted = false;
  await page.route(urlPattern, route => {
    if (isIntercepted || route.request().method() !== method) {
      return route.fallback();
    }
    isIntercepted = true;
    return handleRoute(route);
  });
}

export function dropNextRequest(
  page: Page,
  method: string,
  urlPattern: RegExp,
) {
  return interceptNextRequest(page, method, urlPattern, route => route.abort());
}

/** The server handles the request, and the app gets a network error. */
export function dropNextResponse(
  page: Page,
  method: string,
  urlPattern: RegExp,
) {
  return interceptNextRequest(page, method, urlPattern, async route => {
    await route.fetch();
    await route.abort();
  });
}

/** Returns a function that sends the paused request. */
export async function pauseNextRequest(
  page: Page,
  method: string,
  urlPattern: RegExp,
) {
  let resumeRequest!: () => void;
  const resumption = new Promise<void>(resolve => (resumeRequest = resolve));
  await interceptNextRequest(page, method, urlPattern, async route => {
    await resumption;
    await route.continue();
  });
  return resumeRequest;
}

/**
 * Drops the responses to the first `dropCount` uploads. Returns an array that
 * collects the status of every upload's response.
 */
export async function dropUploadResponses(
  page: Page,
  apiUrl: string,
  dropCount: number,
) {
  // Playwright's own routing cannot forward a multipart body that holds a file.
  const devTools = await page.context().newCDPSession(page);
  const statuses: (number | undefined)[] = [];
  devTools.on('Fetch.requestPaused', event => {
    const {requestId, request, responseStatusCode} = event;
    const isUpload = request.method === 'POST';
    if (isUpload) {
      statuses.push(responseStatusCode);
    }
    return isUpload && statuses.length <= dropCount
      ? devTools.send('Fetch.failRequest', {requestId, errorReason: 'Failed'})
      : devTools.send('Fetch.continueRequest', {requestId});
  });
  await devTools.send('Fetch.enable', {
    patterns: [{urlPattern: `${apiUrl}/drawings`, requestStage: 'Response'}],
  });
  return statuses;
}
