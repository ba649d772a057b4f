/** Adds the settings of app.json that depend on the deployment. */
export default function extendAppConfig({ config }) {
  const passkeyDomain = process.env.EXPO_PUBLIC_PASSKEY_DOMAIN;
  if (!passkeyDomain) return config;
  return {
    ...config,
    ios: { ...config.ios, associatedDomains: [`webcredentials:${passkeyDomain}`] },
  };
}
