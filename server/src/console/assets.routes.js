import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';
import express, { Router } from 'express';
import { colors } from '../../../common/palette.js';

const ASSETS_DIRECTORY = fileURLToPath(new URL('./assets', import.meta.url));

const FONT_MODULES = {
  'inter-400.ttf': '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf',
  'inter-600.ttf': '@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf',
  'fraunces-600.ttf': '@expo-google-fonts/fraunces/600SemiBold/Fraunces_600SemiBold.ttf',
};

const toKebabCase = (name) => name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);

function buildPaletteCss() {
  const declarations = Object.entries(colors).map(
    ([name, value]) => `--${toKebabCase(name)}: ${value};`,
  );
  return `:root { ${declarations.join(' ')} }`;
}

export function createAssetsRouter() {
  const router = Router();
  const paletteCss = buildPaletteCss();
  router.get('/palette.css', (request, response) => response.type('css').send(paletteCss));

  for (const [fileName, moduleName] of Object.entries(FONT_MODULES)) {
    const fontPath = createRequire(import.meta.url).resolve(moduleName);
    router.get(`/${fileName}`, (request, response) =>
      response.sendFile(fontPath, { maxAge: '30d', dotfiles: 'allow' }),
    );
  }
  return router.use(express.static(ASSETS_DIRECTORY));
}
