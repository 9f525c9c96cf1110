/** Returns a required setting. Secrets and `.env` values both arrive in the environment. */
export function requireVariable(name: string): string {
  const value = process.env[name];
  if (!value) throw new Error(`Environment variable ${name} must be set`);
  return value;
}
