import { expect, type CDPSession, type Locator, type Page } from '@playwright/test';
import { listAccessibilityViolations } from './accessibility';
import { PREVIEW_URL } from './environment';

const SWIPE_STEP_COUNT = 10;
const SCROLL_STEP_PX = 500;
const NOTCHED_PHONE_MIN_HEIGHT = 800;

/** Operates one installation of the app in the browser preview. */
export class AppDriver {
  private constructor(
    readonly page: Page,
    private readonly devTools: CDPSession,
  ) {}

  static async create(page: Page): Promise<AppDriver> {
    const devTools = await page.context().newCDPSession(page);
    const hasNotch = page.viewportSize()!.height >= NOTCHED_PHONE_MIN_HEIGHT;
    await devTools.send('Emulation.setSafeAreaInsetsOverride', {
      insets: hasNotch ? { top: 47, bottom: 34 } : { top: 20 },
    });
    return new AppDriver(page, devTools);
  }

  /** Cold-starts the app with its stored data. A `path` such as /clusters/1 acts as a deep link. */
  async launch(path = '/'): Promise<void> {
    await this.page.goto(path);
    await this.page.getByRole('button').or(this.page.getByRole('tab')).first().waitFor();
  }

  /** Launches the app past the first-run screens. */
  async open(path = '/'): Promise<void> {
    await this.page.addInitScript(() => {
      // The script also runs in the in-app browser's frame, which has no storage.
      if (window === window.top) {
        localStorage.setItem('onboarding', '{"state":{"isCompleted":true},"version":1}');
      }
    });
    await this.launch(path);
  }

  /** Selects a bottom tab or a segment. */
  async openTab(name: string): Promise<void> {
    await this.page.getByRole('tab', { name, exact: true }).click();
  }

  async pressButton(name: string | RegExp): Promise<void> {
    await this.page.getByRole('button', { name, exact: true }).click();
  }

  /** The app's own files stay available offline, as on a phone, so `launch` still works. */
  async setOffline(isOffline: boolean): Promise<void> {
    const context = this.page.context();
    if (isOffline) {
      await context.route(`${PREVIEW_URL}/**`, async route =>
        route.fulfill({ response: await route.fetch() }),
      );
    }
    await context.setOffline(isOffline);
    // Otherwise this DevTools session resets navigator.onLine at the next page load.
    await this.devTools.send('Network.overrideNetworkState', {
      offline: isOffline,
      latency: 0,
      downloadThroughput: -1,
      uploadThroughput: -1,
    });
  }

  /** Returns the cluster card whose accessible name contains `text`. */
  getCard(text: string): Locator {
    return this.page
      .getByTestId('cluster-card')
      .filter({ has: this.page.getByRole('button', { name: text }) });
  }

  /** Scrolls the list under the screen's centre until `target` is mounted, then into view. */
  async scrollTo(target: Locator): Promise<Locator> {
    const { width, height } = this.page.viewportSize()!;
    await this.page.mouse.move(width / 2, height / 2);
    await expect(async () => {
      if ((await target.count()) === 0) {
        await this.page.mouse.wheel(0, SCROLL_STEP_PX);
      }
      await target.scrollIntoViewIfNeeded({ timeout: 300 });
    }).toPass({ intervals: [0], timeout: 60_000 });
    return target;
  }

  /** Holds a finger on `target` until a sheet opens. */
  async longPress(target: Locator): Promise<void> {
    await this.dispatchTouch('touchStart', await this.getCenter(target));
    await this.page.getByRole('dialog').waitFor();
    await this.dispatchTouch('touchEnd');
  }

  async swipeLeft(target: Locator, distancePx = 150): Promise<void> {
    const { x, y } = await this.getCenter(target);
    await this.dispatchTouch('touchStart', { x, y });
    for (let step = 1; step <= SWIPE_STEP_COUNT; step++) {
      await this.dispatchTouch('touchMove', { x: x - (distancePx * step) / SWIPE_STEP_COUNT, y });
    }
    await this.dispatchTouch('touchEnd');
  }

  /** Fails the test on a serious or critical axe-core violation. */
  async checkAccessibility(stateName: string): Promise<void> {
    await this.waitForStableFrame();
    await this.expectNoViolations(stateName);
  }

  /** Writes build/screenshots/WIDTHxHEIGHT/NAME.png, and checks the state's accessibility. */
  async captureScreenshot(name: string): Promise<void> {
    const { width, height } = this.page.viewportSize()!;
    await this.waitForStableFrame(`build/screenshots/${width}x${height}/${name}.png`);
    await this.expectNoViolations(name);
  }

  private async expectNoViolations(stateName: string) {
    const violations = await listAccessibilityViolations(this.page);
    expect.soft(violations, `accessibility violations in ${stateName}`).toEqual([]);
  }

  /** Resolves once two frames in a row are equal. With `path`, writes the last one there. */
  private async waitForStableFrame(path?: string) {
    // A skeleton or spinner never settles, so the number of frames is limited.
    const maxFrameCount = 6;
    let previousFrame: Buffer | undefined;
    for (let frameIndex = 0; frameIndex < maxFrameCount; frameIndex++) {
      const frame = await this.page.screenshot({ path });
      if (previousFrame?.equals(frame)) {
        return;
      }
      previousFrame = frame;
    }
  }

  private async getCenter(target: Locator) {
    await target.scrollIntoViewIfNeeded();
    const box = (await target.boundingBox())!;
    return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  }

  private async dispatchTouch(
    type: 'touchStart' | 'touchMove' | 'touchEnd',
    point?: { x: number; y: number },
  ) {
    await this.devTools.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: point ? [point] : [],
    });
  }
}
