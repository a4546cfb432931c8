import Constants from 'expo-constants';

/** CLUB_SERVICE_URL as it was at build time; see app.config.js. */
export const getServiceUrl = () => Constants.expoConfig.extra.serviceUrl;
