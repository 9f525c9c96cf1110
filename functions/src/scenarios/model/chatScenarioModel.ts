import { INTERPRETATION_PROMPT } from '../prompts/interpretation';
import { buildProjectionPrompt } from '../prompts/projection';
import { createChatClient } from './chatClient';
import { convertToJsonSchema } from './jsonSchema';
import type { ModelSettings } from './modelSettings';
import { batchOutputSchema, interpretationOutputSchema } from './outputSchemas';
import type { ScenarioModel } from './scenarioModel';

/** Returns the release model: the prompts, sent to the configured Chat Completions endpoint. */
export function createChatScenarioModel(settings: ModelSettings): ScenarioModel {
  const client = createChatClient(settings);
  const interpretationJsonSchema = convertToJsonSchema(interpretationOutputSchema);
  const batchJsonSchema = convertToJsonSchema(batchOutputSchema);

  return {
    modelId: settings.modelName,
    interpretScenario: (input, options) =>
      client.requestJson(
        {
          schemaName: 'interpretation',
          jsonSchema: interpretationJsonSchema,
          instructions: INTERPRETATION_PROMPT,
          data: input,
        },
        options,
      ),
    projectHoldings: (input, options) =>
      client.requestJson(
        {
          schemaName: 'projections',
          jsonSchema: batchJsonSchema,
          instructions: buildProjectionPrompt(input.interpretation.episodeIds),
          data: input,
        },
        options,
      ),
  };
}
