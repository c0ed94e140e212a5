import { Simulation } from './seeded/Simulation';
import { startSimulationBackend } from './support/backend';

const MAX_SEED = 30;

it.each([
  ['no_idempotency', /A replay of change|failed to apply change/],
  ['skipping_cursor', /and the server|is lost/],
])('catches the server defect %s', async (defect, expectedViolation) => {
  const backend = await startSimulationBackend(defect);
  let violations = [];
  try {
    for (let seed = 1; seed <= MAX_SEED && violations.length === 0; seed++) {
      violations = await new Simulation(seed, backend.apiUrl).run();
    }
  } finally {
    await backend.stop();
  }

  expect(violations).toContainEqual(expect.stringMatching(expectedViolation));
});
