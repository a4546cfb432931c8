/** Options from the `npm run dev` command line, overridden by those a Chromium test injects. */
export const readDevOptions = () => ({
  ...JSON.parse(process.env.EXPO_PUBLIC_DEV_OPTIONS ?? '{}'),
  ...globalThis.marramDevOptions,
});
