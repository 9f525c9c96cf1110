import { createChatScenarioModel } from '@/functions/src/scenarios/model/chatScenarioModel';
import { readModelSettings } from '@/functions/src/scenarios/model/modelSettings';
import { PROMPT_VERSION } from '@/functions/src/scenarios/prompts/version';
import { EVALUATION_CASES } from './evaluation/cases';
import {
  scoreCase,
  summariseScores,
  type CaseScore,
  type EvaluationSummary,
} from './evaluation/scoring';
import { runCommand } from './runCommand';

function formatSeconds(durationMs: number): string {
  return `${(durationMs / 1000).toFixed(1)} s`;
}

function printScore({ name, failures, latencyMs }: CaseScore): void {
  console.log(
    `${failures.length === 0 ? 'pass' : 'FAIL'} ${formatSeconds(latencyMs).padStart(7)}  ${name}`,
  );
  for (const failure of failures) console.log(`${' '.repeat(16)}${failure}`);
}

function printSummary(summary: EvaluationSummary): void {
  const tokens = `${summary.inputTokenCount} input, ${summary.outputTokenCount} output`;
  console.log(`
Passed       ${summary.passCount} of ${summary.caseCount}
Repair rate  ${summary.repairRatePct.toFixed(1)}% of requests
Latency      ${formatSeconds(summary.medianLatencyMs)} median, ${formatSeconds(summary.maxLatencyMs)} maximum
Tokens       ${summary.outputTokenCount > 0 ? tokens : 'not reported by the endpoint'}`);
}

async function evaluateModel(): Promise<void> {
  const model = createChatScenarioModel(readModelSettings());
  console.log(`Model ${model.modelId}, prompt version ${PROMPT_VERSION}\n`);

  // One case at a time, so that the provider's rate limit does not distort the latency.
  const scores: CaseScore[] = [];
  for (const evaluationCase of EVALUATION_CASES) {
    const score = await scoreCase(evaluationCase, model);
    printScore(score);
    scores.push(score);
  }

  const summary = summariseScores(scores);
  printSummary(summary);
  process.exitCode = summary.passCount === summary.caseCount ? 0 : 1;
}

void runCommand(evaluateModel);
