import { createFunctions } from './createFunctions';
import { createFirebaseDependencies } from './firebaseDependencies';
import { createHttpFxFeed, readFxFeedSettings } from './fx/httpFxFeed';

export = createFunctions(() => ({
  ...createFirebaseDependencies(),
  fxFeed: createHttpFxFeed(readFxFeedSettings()),
}));
