import OpenAI from 'openai';
import type { ReasoningEffort } from 'openai/resources/shared';
import { z } from 'zod';
import { AppError } from '@/domain/errors';
import { buildRepairPrompt } from '../prompts/repair';
import type { JsonSchema } from './jsonSchema';
import { extractJsonText } from './jsonText';
import type { ModelSettings } from './modelSettings';
import { sendWithRetries } from './retry';
import type { ModelRequestOptions, ModelResponse } from './scenarioModel';

export interface ChatRequest {
  schemaName: string;
  jsonSchema: JsonSchema;
  instructions: string;
  /** Sent as JSON in the user message, so that no text in it can end its own delimiters. */
  data: object;
}

export interface ChatClient {
  requestJson(request: ChatRequest, options: ModelRequestOptions): Promise<ModelResponse>;
}

const choiceSchema = z.object({
  finish_reason: z.string().nullish(),
  message: z.object({ content: z.string().nullish(), refusal: z.string().nullish() }).nullish(),
});

const completionSchema = z.object({
  choices: z.tuple([choiceSchema], choiceSchema),
  usage: z
    .object({ prompt_tokens: z.number(), completion_tokens: z.number() })
    .nullable()
    .catch(null),
});

function buildMessages(
  { instructions, jsonSchema, data }: ChatRequest,
  repair: ModelRequestOptions['repair'],
): OpenAI.ChatCompletionMessageParam[] {
  // The schema is repeated for endpoints that ignore response_format.
  const messages: OpenAI.ChatCompletionMessageParam[] = [
    { role: 'system', content: `${instructions}\n\n# JSON Schema\n${JSON.stringify(jsonSchema)}` },
    { role: 'user', content: JSON.stringify(data) },
  ];
  if (!repair) return messages;
  return [
    ...messages,
    // Some endpoints reject an empty message.
    { role: 'assistant', content: repair.response.text.trim() || '(no output)' },
    { role: 'user', content: buildRepairPrompt(repair.violations) },
  ];
}

function parseCompletion(body: unknown): ModelResponse {
  const completion = completionSchema.safeParse(body).data;
  if (!completion) {
    throw new AppError('model_unavailable', 'The response body is not a chat completion');
  }
  const { choices, usage } = completion;
  const { finish_reason: finishReason, message } = choices[0];
  if (message?.refusal || finishReason?.startsWith('content_filter')) {
    throw new AppError('refused', `The provider refused, with finish_reason ${finishReason}`);
  }
  return {
    text: extractJsonText(message?.content ?? ''),
    isTruncated: finishReason === 'length',
    usage: usage
      ? { inputTokenCount: usage.prompt_tokens, outputTokenCount: usage.completion_tokens }
      : null,
  };
}

/** Returns a client of an OpenAI-compatible Chat Completions endpoint. */
export function createChatClient(settings: ModelSettings): ChatClient {
  const { baseUrl, apiKey, modelName, maxOutputTokens, reasoningEffort } = settings;
  // An omitted option would be read from the OPENAI_* environment variables.
  const client = new OpenAI({
    baseURL: baseUrl,
    apiKey,
    organization: null,
    project: null,
    maxRetries: 0,
  });

  return {
    async requestJson(request, options): Promise<ModelResponse> {
      const { signal, repair } = options;
      const body: OpenAI.ChatCompletionCreateParamsNonStreaming = {
        model: modelName,
        messages: buildMessages(request, repair),
        response_format: {
          type: 'json_schema',
          json_schema: { name: request.schemaName, strict: true, schema: request.jsonSchema },
        },
        // The same limit would truncate the response again.
        max_completion_tokens: repair?.response.isTruncated ? maxOutputTokens * 2 : maxOutputTokens,
        reasoning_effort: (reasoningEffort as ReasoningEffort) ?? undefined,
      };
      // Unlike the SDK's timeout, signal also covers a body that stalls after the headers.
      return parseCompletion(
        await sendWithRetries(() => client.chat.completions.create(body, { signal }), options),
      );
    },
  };
}
