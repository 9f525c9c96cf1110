import type { SiteSettings } from './siteSettings';

/** Lets iOS open share links in the app. */
export function createAppleAssociation({ appleTeamId, applicationId }: SiteSettings): object {
  const appIDs = [`${appleTeamId}.${applicationId}`];
  return { applinks: { details: [{ appIDs, components: [{ '/': '/s/*' }] }] } };
}

/** Lets Android open share links in the app. */
export function createAndroidAssociation(settings: SiteSettings): object {
  return [
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: settings.applicationId,
        sha256_cert_fingerprints: settings.androidFingerprints,
      },
    },
  ];
}
