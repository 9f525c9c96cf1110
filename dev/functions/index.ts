import { createSmtpMailer, readSmtpSettings } from '@/functions/src/auth/smtpMailer';
import { createFunctions } from '@/functions/src/createFunctions';
import { createFirebaseDependencies } from '@/functions/src/firebaseDependencies';
import { createHttpFxFeed, readFxFeedSettings } from '@/functions/src/fx/httpFxFeed';
import { createChatScenarioModel } from '@/functions/src/scenarios/model/chatScenarioModel';
import { readModelSettings } from '@/functions/src/scenarios/model/modelSettings';
import { devMailer } from './devMailer';
import { createSetDevModes, createSwitchableFxFeed, readModes } from './devModes';
import { DEV_SITE_SETTINGS } from './devSiteSettings';
import { devStoreVerifiers } from './devStoreVerifiers';
import { fakeFxFeed } from './fakeFxFeed';
import { createDevModel } from './model/devModel';

// Each service uses its release adapter when it is configured in the environment.
const fxFeed = process.env.FX_FEED_URL ? createHttpFxFeed(readFxFeedSettings()) : fakeFxFeed;

const functions = createFunctions(() => ({
  ...createFirebaseDependencies(),
  scenarioModel: process.env.MODEL_BASE_URL
    ? createChatScenarioModel(readModelSettings())
    : createDevModel(async () => (await readModes()).model),
  mailer: process.env.SMTP_URL ? createSmtpMailer(readSmtpSettings()) : devMailer,
  signInSecret: 'dev-sign-in-secret',
  siteSettings: DEV_SITE_SETTINGS,
  storeVerifiers: devStoreVerifiers,
  fxFeed: createSwitchableFxFeed(fxFeed),
}));

export = { ...functions, setDevModes: createSetDevModes(fxFeed) };
