import { createFunctions } from '@/functions/src/createFunctions';
import { createFirebaseDependencies } from '@/functions/src/firebaseDependencies';
import { createHttpFxFeed, readFxFeedSettings } from '@/functions/src/fx/httpFxFeed';
import { fakeFxFeed } from './fakeFxFeed';

// Each service uses its release adapter when it is configured in the environment.
export = createFunctions(() => ({
  ...createFirebaseDependencies(),
  fxFeed: process.env.FX_FEED_URL ? createHttpFxFeed(readFxFeedSettings()) : fakeFxFeed,
}));
