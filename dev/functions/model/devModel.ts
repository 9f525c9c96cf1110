import { setTimeout as sleep } from 'node:timers/promises';
import { modesSchema, type Modes } from '@/dev/controls/modes';
import { AppError } from '@/domain/errors';
import type {
  ModelResponse,
  ScenarioInput,
  ScenarioModel,
} from '@/functions/src/scenarios/model/scenarioModel';
import { interpretScenario } from './interpretScenario';
import { projectHolding } from './projectHolding';

const DEV_MODEL_MODES = modesSchema.shape.model.options;
type DevModelMode = Modes['model'];

const SLOW_STAGE_MS = 6_000;
/** No valid ticker contains an underscore. */
const FOREIGN_TICKER = 'NOT_HELD';

function createResponse(output: object): ModelResponse {
  return { text: JSON.stringify(output), isTruncated: false, usage: null };
}

/** Returns one to three times `SLOW_STAGE_MS`, so that batches finish at different times. */
function getSlowBatchMs({ holdings }: ScenarioInput): number {
  const tickerBytes = Buffer.from(holdings.map(({ ticker }) => ticker).join(''));
  const checksum = tickerBytes.reduce((sum, byte) => sum + byte, 0);
  return SLOW_STAGE_MS * (1 + (checksum % 11) / 5);
}

/**
 * Returns a deterministic model that derives its figures from the episode table. A tag in the
 * scenario text, such as `[dev:slow]`, overrides `getMode`.
 */
export function createDevModel(getMode: () => Promise<DevModelMode>): ScenarioModel {
  async function resolveMode({ scenario }: ScenarioInput): Promise<DevModelMode> {
    return DEV_MODEL_MODES.find((mode) => scenario.includes(`[dev:${mode}]`)) ?? getMode();
  }

  return {
    modelId: 'dev-model (not an AI)',

    async interpretScenario(input, { signal }): Promise<ModelResponse> {
      const mode = await resolveMode(input);
      if (mode === 'unavailable') {
        throw new AppError('model_unavailable', 'The dev model mode is unavailable');
      }
      if (mode === 'refusing') {
        return createResponse({ refusal: 'The dev model mode is refusing', interpretation: null });
      }
      if (mode === 'slow') await sleep(SLOW_STAGE_MS, undefined, { signal });
      return createResponse({ refusal: null, interpretation: interpretScenario(input) });
    },

    async projectHoldings(input, { signal }): Promise<ModelResponse> {
      const mode = await resolveMode(input);
      if (mode === 'slow') await sleep(getSlowBatchMs(input), undefined, { signal });
      const holdings = input.holdings.map((holding) => projectHolding(holding, input));
      if (mode !== 'invalid') return createResponse({ holdings });
      return createResponse({
        holdings: [...holdings, { ...holdings[0], ticker: FOREIGN_TICKER }],
      });
    },
  };
}
