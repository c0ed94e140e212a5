export function createFakeAudio(_device) {
  return {};
}
