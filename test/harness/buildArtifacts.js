import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { loadConfig, runBuild } from 'metro';
import { buildDevServer } from '../support/devServer';

const METRO_CONFIG_PATH = path.resolve(
  __dirname,
  '../../dev/preview/metro.config.js',
);

async function buildPreviewBundle(bundlePath) {
  const config = await loadConfig({ config: METRO_CONFIG_PATH });
  // A development bundle, so that React's warnings reach the console.
  await runBuild(config, {
    entry: 'dev/index.preview.js',
    platform: 'web',
    dev: true,
    minify: false,
    bundleOut: bundlePath,
  });
}

/** Playwright's global setup: builds the app and the dev server once for all tests. */
export default async function buildArtifacts() {
  const directory = await mkdtemp(path.join(tmpdir(), 'aplomb-browser-tests-'));
  const removeArtifacts = () => rm(directory, { recursive: true });
  process.env.PREVIEW_BUNDLE_PATH = path.join(directory, 'preview.js');
  process.env.DEV_SERVER_PATH = path.join(directory, 'dev-server');
  await Promise.all([
    buildPreviewBundle(process.env.PREVIEW_BUNDLE_PATH),
    buildDevServer(process.env.DEV_SERVER_PATH),
  ]);
  return removeArtifacts;
}
