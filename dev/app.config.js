import { readFileSync } from 'node:fs';
import { join } from 'node:path';

// The shipped config with the browser added. The dev entry finds the service's address itself.
export default function createDevConfig({ projectRoot }) {
  const { expo } = JSON.parse(readFileSync(join(projectRoot, '../app.json'), 'utf8'));
  const { name, slug, scheme, version, orientation, userInterfaceStyle } = expo;
  const platforms = ['ios', 'android', 'web'];
  const web = { favicon: join(projectRoot, '../assets/icon.png') };
  return { name, slug, scheme, version, orientation, userInterfaceStyle, platforms, web };
}
