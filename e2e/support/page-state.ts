import type { BrowserContext, Page } from '@playwright/test';

const SETTLE_TIMEOUT_MS = 3000;

declare global {
  interface Window {
    /** While it is an array, long timeouts that expire are queued here instead of run. */
    deferredCallbacks?: (() => void)[];
  }
}

/** Prepares each page of `context` for `deferLongTimeouts`. */
export async function installTimeoutDeferral(context: BrowserContext): Promise<void> {
  await context.addInitScript(() => {
    const MIN_DEFERRED_DELAY_MS = 1000;
    window.setTimeout = new Proxy(window.setTimeout, {
      apply(setNativeTimeout, _receiver, [callback, delayMs, ...callbackArguments]) {
        const runCallback = () => callback(...callbackArguments);
        return setNativeTimeout(() => {
          if (window.deferredCallbacks && delayMs >= MIN_DEFERRED_DELAY_MS) {
            window.deferredCallbacks.push(runCallback);
          } else {
            runCallback();
          }
        }, delayMs);
      },
    });
  });
}

/** Keeps a toast or a countdown as it is. Returns the function that runs the timeouts that expired meanwhile. */
export async function deferLongTimeouts(page: Page): Promise<() => Promise<void>> {
  await page.evaluate(() => {
    window.deferredCallbacks = [];
  });
  return () =>
    page.evaluate(() => {
      const callbacks = window.deferredCallbacks;
      window.deferredCallbacks = undefined;
      callbacks?.forEach((callback) => callback());
    });
}

/** Waits until the images have loaded and the document has not changed for `quietDurationMs` and three frames. */
export async function waitUntilSettled(page: Page, quietDurationMs = 60): Promise<void> {
  await page.evaluate(
    async ({ quietDurationMs, timeoutMs }) => {
      const deadline = performance.now() + timeoutMs;
      let changedAt = performance.now();
      let quietFrameCount = 0;
      const observer = new MutationObserver((mutations) => {
        // A skeleton pulses for as long as it is shown.
        if (mutations.some(({ target }) => !(target instanceof Element && target.role === 'progressbar'))) {
          changedAt = performance.now();
          quietFrameCount = 0;
        }
      });
      observer.observe(document.body, { subtree: true, childList: true, attributes: true });
      const isSettled = () =>
        quietFrameCount >= 3 &&
        performance.now() - changedAt >= quietDurationMs &&
        [...document.images].every((image) => image.complete || image.loading === 'lazy');
      while (!isSettled() && performance.now() < deadline) {
        await new Promise(requestAnimationFrame);
        quietFrameCount += 1;
      }
      observer.disconnect();
    },
    { quietDurationMs, timeoutMs: SETTLE_TIMEOUT_MS },
  );
}

/** The preview takes its font scale from the root font size, which it reads when the viewport is resized. */
export async function setFontScale(page: Page, fontScale: number): Promise<void> {
  await page.evaluate((percent) => {
    document.documentElement.style.fontSize = `${percent}%`;
    window.visualViewport?.dispatchEvent(new Event('resize'));
  }, fontScale * 100);
}

/** Returns the function that scrolls each scrolled view back to the same fraction of its range, after a new layout. */
export async function saveScrollPositions(page: Page): Promise<() => Promise<void>> {
  const positions = await page.evaluateHandle(() =>
    [...document.querySelectorAll('div')]
      .filter((element) => element.scrollTop > 0 || element.scrollLeft > 0)
      .map((element) => ({
        element,
        top: element.scrollTop / (element.scrollHeight - element.clientHeight || 1),
        left: element.scrollLeft / (element.scrollWidth - element.clientWidth || 1),
      })),
  );
  return async function restoreScrollPositions() {
    const scrolledViewCount = await positions.evaluate((savedPositions) => {
      for (const { element, top, left } of savedPositions) {
        element.scrollTop = top * (element.scrollHeight - element.clientHeight);
        element.scrollLeft = left * (element.scrollWidth - element.clientWidth);
      }
      return savedPositions.length;
    });
    if (scrolledViewCount > 0) {
      await waitUntilSettled(page);
    }
  };
}
