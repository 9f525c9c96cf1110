import type { SiteSettings } from '@/functions/src/web/siteSettings';

export const DEV_SITE_SETTINGS: SiteSettings = {
  operatorName: 'The Squall team',
  supportEmail: 'support@example.com',
  aiProviderName: 'the development model',
  applicationId: 'app.squall',
  appleTeamId: 'DEVTEAM000',
  appStoreAppId: '0',
  androidFingerprints: ['00:00'],
};
