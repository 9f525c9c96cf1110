import type { Firestore } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { getErrorCode } from '@/domain/errors';
import { renderResultDocument } from '@/domain/html/resultDocument';
import type { FunctionDependencies } from '../dependencies';
import { loadSharedResult } from '../sharing/shareLinks';
import { renderDeletionPage } from './deletionPage';
import { createAndroidAssociation, createAppleAssociation } from './linkAssociations';
import {
  GET_APP_LINK,
  renderAppPage,
  renderErrorPage,
  renderNotFoundPage,
  renderRevokedLinkPage,
  renderUnknownLinkPage,
} from './messagePages';
import { renderPrivacyPage } from './privacyPage';
import type { SiteSettings } from './siteSettings';
import { renderTermsPage } from './termsPage';

export interface WebResponse {
  status: number;
  type: 'html' | 'json';
  body: string;
}

const PAGE_LOCALE = 'en-AU';
const SHARE_PATH = /^\/s\/([^/]*)$/;

const PAGES = new Map<string, (settings: SiteSettings) => string>([
  ['/', renderAppPage],
  ['/app', renderAppPage],
  ['/terms', renderTermsPage],
  ['/privacy', renderPrivacyPage],
  ['/delete-account', renderDeletionPage],
]);

const ASSOCIATION_FILES = new Map<string, (settings: SiteSettings) => object>([
  ['/.well-known/apple-app-site-association', createAppleAssociation],
  ['/.well-known/assetlinks.json', createAndroidAssociation],
]);

async function getShareResponse(firestore: Firestore, token: string): Promise<WebResponse> {
  try {
    const result = await loadSharedResult(firestore, token);
    const body = renderResultDocument(result, { locale: PAGE_LOCALE, action: GET_APP_LINK });
    return { status: 200, type: 'html', body };
  } catch (error) {
    switch (getErrorCode(error)) {
      case 'share_revoked':
        return { status: 410, type: 'html', body: renderRevokedLinkPage() };
      case 'not_found':
        return { status: 404, type: 'html', body: renderUnknownLinkPage() };
      default:
        logger.error('Rendering a shared result failed', error);
        return { status: 500, type: 'html', body: renderErrorPage() };
    }
  }
}

export async function getWebResponse(
  path: string,
  { firestore, siteSettings }: FunctionDependencies,
): Promise<WebResponse> {
  const token = SHARE_PATH.exec(path)?.[1];
  if (token !== undefined) return getShareResponse(firestore, token);

  const createFile = ASSOCIATION_FILES.get(path);
  if (createFile) {
    return { status: 200, type: 'json', body: JSON.stringify(createFile(siteSettings)) };
  }

  const renderPage = PAGES.get(path);
  return renderPage
    ? { status: 200, type: 'html', body: renderPage(siteSettings) }
    : { status: 404, type: 'html', body: renderNotFoundPage() };
}
