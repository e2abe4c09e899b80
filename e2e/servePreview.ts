import { startStaticServer } from '../scripts/staticServer';

/** Playwright's global setup. The returned function is its teardown. */
export default async function servePreview() {
  const { url, close } = await startStaticServer('dev/dist');
  process.env.PREVIEW_URL = url;
  return close;
}
