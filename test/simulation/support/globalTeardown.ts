export default function stopSharedBackend() {
  return globalThis.backend.stop();
}
