/** Runs in the page. Returns the name of each control smaller than 48 × 48. */
export function listSmallTargets() {
  const roles = ['button', 'radio', 'checkbox', 'switch', 'tab', 'slider'];
  const selector = ['input', 'textarea', ...roles.map((role) => `[role=${role}]`)].join();
  return [...document.querySelectorAll(selector)]
    .filter(
      (element) =>
        element.checkVisibility() && Math.min(element.offsetWidth, element.offsetHeight) < 48,
    )
    .map((element) => element.ariaLabel);
}

/** Runs in the page. Returns each text that leaves its own box or an ancestor that clips it. */
export function listClippedTexts() {
  function isClipped(element) {
    const bounds = element.getBoundingClientRect();
    for (let ancestor = element.parentElement; ancestor; ancestor = ancestor.parentElement) {
      const { left, right } = ancestor.getBoundingClientRect();
      if (
        getComputedStyle(ancestor).overflowX === 'hidden' &&
        (bounds.left < left - 1 || bounds.right > right + 1)
      ) {
        return true;
      }
    }
    return (
      element.scrollWidth > element.clientWidth + 1 ||
      element.scrollHeight > element.clientHeight + 2
    );
  }

  return [...document.querySelectorAll('[dir=auto]:not(input, textarea, [aria-hidden])')]
    .filter((element) => element.checkVisibility() && isClipped(element))
    .map((element) => element.textContent);
}
