const STEP_COUNT = 12;
const FRAME_MS = 16;

/** Sends real touch events. Each path is one finger, moving horizontally: `{ fromX, toX, y }`. */
export async function dragFingers(page, ...paths) {
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= STEP_COUNT; step += 1) {
    const touchPoints = paths.map(({ fromX, toX, y }, id) => ({
      id,
      x: fromX + ((toX - fromX) * step) / STEP_COUNT,
      y,
    }));
    const type = step === 0 ? 'touchStart' : 'touchMove';
    await session.send('Input.dispatchTouchEvent', { type, touchPoints });
    await page.waitForTimeout(FRAME_MS);
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

export async function swipeJobRow(page, index = 0) {
  const box = await page.getByTestId('swipeable-row').nth(index).boundingBox();
  await dragFingers(page, { fromX: 290, toX: 40, y: box.y + box.height / 2 });
}
