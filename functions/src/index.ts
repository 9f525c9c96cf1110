import { setGlobalOptions } from 'firebase-functions/options';
import { createSmtpMailer, readSmtpSettings } from './auth/smtpMailer';
import { createReleaseVerifiers } from './billing/releaseVerifiers';
import { createFunctions } from './createFunctions';
import { requireVariable } from './environment';
import { createFirebaseDependencies } from './firebaseDependencies';
import { createHttpFxFeed, readFxFeedSettings } from './fx/httpFxFeed';
import { createChatScenarioModel } from './scenarios/model/chatScenarioModel';
import { readModelSettings } from './scenarios/model/modelSettings';
import { readSiteSettings } from './web/siteSettings';

setGlobalOptions({
  // Every function builds all dependencies, so every function receives all secrets.
  secrets: ['FX_FEED_URL', 'MODEL_API_KEY', 'SIGN_IN_SECRET', 'SMTP_URL'],
  memory: '512MiB',
  // Limits the cost. One instance serves 80 concurrent requests.
  maxInstances: 10,
});

export = createFunctions(() => ({
  ...createFirebaseDependencies(),
  scenarioModel: createChatScenarioModel(readModelSettings()),
  mailer: createSmtpMailer(readSmtpSettings()),
  signInSecret: requireVariable('SIGN_IN_SECRET'),
  siteSettings: readSiteSettings(),
  storeVerifiers: createReleaseVerifiers(),
  fxFeed: createHttpFxFeed(readFxFeedSettings()),
}));
