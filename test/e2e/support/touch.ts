const MOVE_STEP_COUNT = 8;

export async function getCenter(locator) {
  const box = await locator.boundingBox();
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Puts one finger on each position, with real touch events. */
export async function startTouch(page, startPositions) {
  const client = await page.context().newCDPSession(page);
  const dispatchTouch = (type, positions) =>
    client.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: positions.map(({ x, y }, id) => ({ x, y, id })),
    });
  let currentPositions = startPositions;
  await dispatchTouch('touchStart', startPositions);

  return {
    async moveTo(endPositions, stepCount = MOVE_STEP_COUNT) {
      for (let step = 1; step <= stepCount; step++) {
        const positions = currentPositions.map((start, index) => ({
          x: start.x + ((endPositions[index].x - start.x) * step) / stepCount,
          y: start.y + ((endPositions[index].y - start.y) * step) / stepCount,
        }));
        await dispatchTouch('touchMove', positions);
      }
      currentPositions = endPositions;
    },
    async release() {
      await dispatchTouch('touchEnd', []);
      await client.detach();
    },
  };
}

export async function dragFinger(page, start, end) {
  const touch = await startTouch(page, [start]);
  await touch.moveTo([end]);
  await touch.release();
}

/** Drags the slider named `name` to `fraction` of its range. */
export async function dragSlider(page, name, fraction) {
  const thumbSize = 24;
  const slider = page.getByRole('slider', { name, exact: true });
  await slider.scrollIntoViewIfNeeded();
  const box = await slider.boundingBox();
  const getPosition = value => ({
    x: box.x + thumbSize / 2 + (box.width - thumbSize) * value,
    y: box.y + box.height / 2,
  });
  await dragFinger(
    page,
    getPosition(fraction < 0.5 ? 0.9 : 0.1),
    getPosition(fraction),
  );
}
