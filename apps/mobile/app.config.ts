import type { ConfigContext } from "expo/config";

/** Adds the operator's Firebase project, which Android needs for pushes, to app.json. */
export default function configureApp({ config }: ConfigContext) {
  const googleServicesFile = process.env.GOOGLE_SERVICES_JSON;
  return { ...config, android: { ...config.android, googleServicesFile } };
}
