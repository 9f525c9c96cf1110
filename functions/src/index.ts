import { createSmtpMailer, readSmtpSettings } from './auth/smtpMailer';
import { createReleaseVerifiers } from './billing/releaseVerifiers';
import { createFunctions } from './createFunctions';
import { requireVariable } from './environment';
import { createFirebaseDependencies } from './firebaseDependencies';
import { createHttpFxFeed, readFxFeedSettings } from './fx/httpFxFeed';
import { createChatScenarioModel } from './scenarios/model/chatScenarioModel';
import { readModelSettings } from './scenarios/model/modelSettings';
import { readSiteSettings } from './web/siteSettings';

export = createFunctions(() => ({
  ...createFirebaseDependencies(),
  scenarioModel: createChatScenarioModel(readModelSettings()),
  mailer: createSmtpMailer(readSmtpSettings()),
  signInSecret: requireVariable('SIGN_IN_SECRET'),
  siteSettings: readSiteSettings(),
  storeVerifiers: createReleaseVerifiers(),
  fxFeed: createHttpFxFeed(readFxFeedSettings()),
}));
