import { PLAN_LIMITS } from '@/domain/account/account';
import { html } from '@/domain/html/html';
import { renderEmailLink, renderLegalPage } from './legalPage';
import type { SiteSettings } from './siteSettings';

export function renderTermsPage({ operatorName, supportEmail }: SiteSettings): string {
  const { free, pro } = PLAN_LIMITS;
  return renderLegalPage(
    'Terms of use',
    `Squall is provided by ${operatorName}. By using it you agree to these terms.`,
    [
      {
        heading: 'Squall gives no advice',
        items: [
          'Every result is hypothetical and for information only. It is not financial, investment, tax or legal advice, and it takes no account of your circumstances.',
          'Projections and their reasoning are written by an AI model and can be wrong. Confidence is the model’s own rating, not a probability.',
          'Historical figures show what a benchmark did during a past period. They don’t predict the future.',
          'Values rest on the prices that you enter and on exchange rates that may be out of date. Your decisions are your own.',
        ],
      },
      {
        heading: 'Plans',
        items: [
          `The free plan includes ${free.portfolioCount} portfolio and ${free.monthlyAnalysisCount} analyses a month. Squall Pro includes unlimited portfolios and ${pro.monthlyAnalysisCount} analyses a month.`,
          'Only analyses that finish count. The count restarts on the first of each month, at midnight UTC.',
          'The App Store or Google Play bills you for Pro, and renews it automatically until you cancel there. Refunds are handled by the store.',
          'If Pro ends you keep every portfolio and result, but can’t add another portfolio.',
        ],
      },
      {
        heading: 'Your part',
        items: [
          'Keep your email account secure: anyone who can read it can sign in as you.',
          'Anyone with a link that you share can read that result, including your scenario’s text, until you revoke the link.',
          'Don’t use Squall to create or share unlawful or abusive content, or to disrupt the service. We may close an account that does.',
        ],
      },
      {
        heading: 'Our part',
        items: [
          'We provide Squall as it is, and it may change or be unavailable at times.',
          'As far as the law allows, we aren’t liable for losses from decisions based on a result. Nothing here limits rights that consumer law gives you.',
          html`Questions go to ${renderEmailLink(supportEmail)}.`,
        ],
      },
    ],
  );
}
