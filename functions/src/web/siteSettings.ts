import { requireVariable } from '../environment';

/** What the public pages say about the operator and the published apps. */
export interface SiteSettings {
  operatorName: string;
  supportEmail: string;
  aiProviderName: string;
  /** The iOS bundle identifier and the Android package name. */
  applicationId: string;
  appleTeamId: string;
  /** The numeric id of the App Store listing. */
  appStoreAppId: string;
  /** SHA-256 fingerprints of the Android signing certificates. */
  androidFingerprints: string[];
}

export function readSiteSettings(): SiteSettings {
  return {
    operatorName: requireVariable('OPERATOR_NAME'),
    supportEmail: requireVariable('SUPPORT_EMAIL'),
    aiProviderName: requireVariable('AI_PROVIDER_NAME'),
    applicationId: requireVariable('APPLICATION_ID'),
    appleTeamId: requireVariable('APPLE_TEAM_ID'),
    appStoreAppId: requireVariable('APP_STORE_APP_ID'),
    androidFingerprints: requireVariable('ANDROID_CERT_FINGERPRINTS').split(/\s*,\s*/),
  };
}
