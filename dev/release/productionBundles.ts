import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';

interface ProductionBundle {
  platform: string;
  byteCount: number;
  /** The bundled modules, as absolute paths from the repository root. */
  sourcePaths: string[];
}

export const MAX_BUNDLE_BYTE_COUNT = 7_500_000;

const BUNDLE_DIRECTORY = 'dist/_expo/static/js';
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function readProductionBundle(platform: string): ProductionBundle {
  const directory = path.join(BUNDLE_DIRECTORY, platform);
  const fileName = readdirSync(directory).find((name) => name.endsWith('.hbc'));
  if (!fileName) throw new Error(`No Hermes bundle in ${directory}; run "npm run export"`);

  const bundlePath = path.join(directory, fileName);
  const sourceMap = sourceMapSchema.parse(JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')));
  return { platform, byteCount: statSync(bundlePath).size, sourcePaths: sourceMap.sources };
}

/** Reads the Hermes bundles that `npm run export` wrote. */
export function readProductionBundles(): ProductionBundle[] {
  return ['ios', 'android'].map(readProductionBundle);
}
