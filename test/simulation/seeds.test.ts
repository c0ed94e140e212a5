import { Simulation } from './seeded/Simulation';

/** `SEEDS=17` replays one seed, and `SEEDS=1-1000` runs a range. */
function listSeeds(range = process.env.SEEDS ?? '1-20') {
  const [first, last = first] = range.split('-').map(Number);
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

it.concurrent.each(listSeeds())('loses, duplicates and leaks nothing with seed %i', async seed => {
  const simulation = new Simulation(seed, process.env.SIMULATION_API_URL);

  const violations = await simulation.run();

  expect({ violations, trace: violations.length > 0 ? simulation.trace : [] }).toEqual({
    violations: [],
    trace: [],
  });
});
