/** Resolves after the next frame has been drawn. */
export function waitForNextFrame(): Promise<void> {
  // A frame callback runs before drawing, and a timeout set from it runs after.
  return new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
}
