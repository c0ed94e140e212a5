/** The sheet that `showUpgradePrompt` opens. */
export function UpgradePrompt() {
  return null;
}
