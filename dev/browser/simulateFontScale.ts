import { Dimensions } from 'react-native';

const SCALED_PROPERTIES = ['fontSize', 'lineHeight'] as const;

function scaleElementText({ style }: HTMLElement, fontScale: number): void {
  if (style.fontFamily === 'ionicons') {
    return;
  }
  for (const property of SCALED_PROPERTIES) {
    // A value in calc() has been scaled already.
    if (style[property].endsWith('px')) {
      style[property] = `calc(${style[property]} * ${fontScale})`;
    }
  }
}

/** Imitates the system text size: reports `fontScale` and multiplies rendered text by it. */
export function simulateFontScale(fontScale: number): void {
  const getDimensions = Dimensions.get;
  Dimensions.get = (name) => Object.assign(getDimensions(name), { fontScale });
  Dimensions.addEventListener('change', ({ window }) => Object.assign(window, { fontScale }));

  const observer = new MutationObserver(() => {
    for (const element of document.querySelectorAll<HTMLElement>(
      '[style*="font-size"]:not(svg *)',
    )) {
      scaleElementText(element, fontScale);
    }
  });
  observer.observe(document.body, { subtree: true, childList: true, attributeFilter: ['style'] });
}
