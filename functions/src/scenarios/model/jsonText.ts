const LEADING_REASONING_PATTERN = /^\s*<think>[\s\S]*?<\/think>/;
const CODE_FENCE_PATTERN = /^```(?:json)?[ \t]*\r?\n([\s\S]*?)^```/im;

/**
 * Returns the JSON object in `content`, without the reasoning block, prose or Markdown fence
 * that an endpoint adds when it ignores `response_format`. Text with no object is unchanged.
 */
export function extractJsonText(content: string): string {
  const visibleText = content.replace(LEADING_REASONING_PATTERN, '');
  const text = CODE_FENCE_PATTERN.exec(visibleText)?.[1] ?? visibleText;
  const startIndex = text.indexOf('{');
  const endIndex = text.lastIndexOf('}');
  return startIndex >= 0 && endIndex > startIndex ? text.slice(startIndex, endIndex + 1) : content;
}
