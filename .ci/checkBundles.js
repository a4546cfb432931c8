// Exports the iOS and Android bundles from the shipped entry and fails if they hold any tooling.
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

const OUTPUT_DIRECTORY = '.cache/phone-bundles';
const PLATFORMS = ['ios', 'android'];
const TOOLING_PATH = /^\/(dev|tests|bench)\//;

const readExportedJson = (path) => JSON.parse(readFileSync(join(OUTPUT_DIRECTORY, path), 'utf8'));

const args = ['expo', 'export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY];
for (const platform of PLATFORMS) args.push('--platform', platform);
// Hermes publishes no compiler for Linux on Arm.
if (process.platform === 'linux' && process.arch !== 'x64') args.push('--no-bytecode');
execFileSync('npx', args, {
  stdio: 'inherit',
  env: {
    ...process.env,
    CLUB_SERVICE_URL: 'https://club.example',
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
  },
});

const { fileMetadata } = readExportedJson('metadata.json');
for (const platform of PLATFORMS) {
  const { sources } = readExportedJson(`${fileMetadata[platform].bundle}.map`);
  if (!sources.includes('/index.js')) {
    throw new Error(`The ${platform} source map lacks /index.js, so its paths cannot be checked.`);
  }
  const toolingSources = sources.filter((source) => TOOLING_PATH.test(source));
  if (toolingSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${toolingSources.join(', ')}.`);
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/, tests/ or bench/`);
}
