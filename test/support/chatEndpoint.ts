import type { IncomingHttpHeaders, ServerResponse } from 'node:http';
import { text } from 'node:stream/consumers';
import type { ModelSettings } from '@/functions/src/scenarios/model/modelSettings';
import type { BatchInput } from '@/functions/src/scenarios/model/scenarioModel';
import { buildBatchOutput, buildInterpretationOutput } from '../fakeModel';
import { startLoopbackServer } from './loopbackServer';

interface ChatBody {
  model: string;
  messages: { role: string; content: string }[];
  max_completion_tokens: number;
  response_format: { json_schema: { name: string; strict: boolean; schema: object } };
}

export interface ReceivedChatRequest {
  path: string | undefined;
  headers: IncomingHttpHeaders;
  body: ChatBody;
  schemaName: string;
  /** The parsed user message. It has no `interpretation` in stage 1. */
  input: BatchInput;
}

export type ChatResponder = (response: ServerResponse, request: ReceivedChatRequest) => unknown;

export function sendJson(response: ServerResponse, status: number, body: unknown, headers = {}) {
  response.writeHead(status, { 'content-type': 'application/json', ...headers });
  response.end(JSON.stringify(body));
}

export function buildCompletion(content: string | null, finishReason = 'stop') {
  return {
    choices: [{ finish_reason: finishReason, message: { content, refusal: null } }],
    usage: { prompt_tokens: 120, completion_tokens: 30 },
  };
}

export function buildValidContent({ schemaName, input }: ReceivedChatRequest) {
  return JSON.stringify(
    schemaName === 'interpretation' ? buildInterpretationOutput(input) : buildBatchOutput(input),
  );
}

export const sendValidCompletion: ChatResponder = (response, request) =>
  sendJson(response, 200, buildCompletion(buildValidContent(request)));

/** Starts a Chat Completions endpoint on loopback, which records the requests that it receives. */
export async function startChatEndpoint(respond: ChatResponder = sendValidCompletion) {
  const requests: ReceivedChatRequest[] = [];
  const { url, close } = await startLoopbackServer(async (incoming, response) => {
    const body: ChatBody = JSON.parse(await text(incoming));
    const request = {
      path: incoming.url,
      headers: incoming.headers,
      body,
      schemaName: body.response_format.json_schema.name,
      input: JSON.parse(body.messages[1]?.content ?? 'null'),
    };
    requests.push(request);
    await respond(response, request);
  });
  const settings: ModelSettings = {
    baseUrl: `${url}/v1`,
    modelName: 'loopback-model',
    apiKey: 'test-key',
    maxOutputTokens: 4000,
    reasoningEffort: null,
  };
  return { settings, requests, close };
}
