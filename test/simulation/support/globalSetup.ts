import { startSimulationBackend } from './backend';

export default async function startSharedBackend() {
  globalThis.backend = await startSimulationBackend();
  process.env.SIMULATION_API_URL = globalThis.backend.apiUrl;
}
