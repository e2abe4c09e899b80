import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';

import { FONT_FAMILIES } from '@/constants/typography';

import { readNativeExport } from './nativeExport';

/** The text faces and the icon font. */
const EXPECTED_FONT_COUNT = Object.keys(FONT_FAMILIES).length + 1;

for (const platform of ['android', 'ios']) {
  const { bundlePath, assets } = readNativeExport('dist', platform);
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const developmentSources = sources.filter((path) => /^\/(dev|test|e2e|scripts)\//.test(path));
  const fontCount = assets.filter((asset) => asset.ext === 'ttf').length;

  assert(
    sources.includes('/src/AppRoot.tsx'),
    `Source map lacks /src/AppRoot.tsx: platform=${platform}`,
  );
  assert.deepEqual(
    developmentSources,
    [],
    `Development code is bundled: platform=${platform}, sources=${developmentSources}`,
  );
  assert(
    fontCount >= EXPECTED_FONT_COUNT,
    `Fonts are missing from the assets: platform=${platform}, fontCount=${fontCount}`,
  );
  console.info(`${platform}: ${sources.length} modules, ${fontCount} fonts, no development code`);
}
