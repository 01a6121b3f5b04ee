import type { Locator } from '@playwright/test';

const STEP_COUNT = 10;

/** Drags a finger across most of `target`. A mouse drag would end in a click. */
export async function swipeLeft(target: Locator): Promise<void> {
  const box = await target.boundingBox();
  if (!box) throw new Error('The swipe target is not visible');
  const page = target.page();
  const devTools = await page.context().newCDPSession(page);

  for (let step = 0; step <= STEP_COUNT; step += 1) {
    const x = box.x + box.width * (0.9 - (0.8 * step) / STEP_COUNT);
    await devTools.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x, y: box.y + box.height / 2 }],
    });
  }
  await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
