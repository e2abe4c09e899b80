import { readFileSync } from 'node:fs';
import { join } from 'node:path';

type ExportedAsset = { path: string; ext: string };

type NativeExport = { bundlePath: string; assets: ExportedAsset[] };

/** Lists the files that `expo export` wrote to `outputDirectory` for `platform`. */
export function readNativeExport(outputDirectory: string, platform: string): NativeExport {
  const metadata = JSON.parse(readFileSync(join(outputDirectory, 'metadata.json'), 'utf8'));
  const { bundle, assets }: { bundle: string; assets: ExportedAsset[] } =
    metadata.fileMetadata[platform];
  return {
    bundlePath: join(outputDirectory, bundle),
    assets: assets.map((asset) => ({ ...asset, path: join(outputDirectory, asset.path) })),
  };
}
