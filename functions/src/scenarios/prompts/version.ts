/** Stored with every result. Increment it when a prompt or an output schema changes. */
export const PROMPT_VERSION = '2';
