/** Draws loops across the signature pad with the mouse. */
export const drawOn = async (pad) => {
  // Hovering waits for the sheet to come to rest.
  await pad.hover({ position: { x: 70, y: 90 } });
  const { x, y } = await pad.boundingBox();
  const { mouse } = pad.page();
  await mouse.down();
  for (let step = 1; step <= 30; step += 1) {
    const turn = step * 0.7;
    await mouse.move(
      x + 50 + step * 6 + 20 * Math.cos(turn),
      y + 90 - (55 - step) * Math.sin(turn),
    );
  }
  await mouse.up();
};
