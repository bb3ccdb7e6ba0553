/** Stops an entry point with the names of the settings that it lacks. */
export function requireSettings<Name extends string>(
  settings: Record<Name, string | undefined>,
): Record<Name, string> {
  const missing = (Object.keys(settings) as Name[]).filter((name) => !settings[name]?.trim());
  if (missing.length > 0) {
    throw new Error(`Missing setting: ${missing.join(', ')}. See docs/deployment.md.`);
  }
  return settings as Record<Name, string>;
}
