/** The Settings tab. */
export function SettingsScreen() {
  return null;
}
