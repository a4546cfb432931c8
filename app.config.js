export default function createAppConfig({ config }) {
  const serviceUrl = process.env.CLUB_SERVICE_URL ?? '';
  if (!serviceUrl.startsWith('https://') || !URL.canParse(serviceUrl)) {
    throw new Error(
      `CLUB_SERVICE_URL must be the club service's https:// address, but is "${serviceUrl}".`,
    );
  }
  return { ...config, extra: { serviceUrl: serviceUrl.replace(/\/+$/, '') } };
}
