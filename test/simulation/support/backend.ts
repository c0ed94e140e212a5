import path from 'node:path';

import { PYTHON_ENVIRONMENT, startBackend } from '../../../dev/backend';

/** Starts the real server. `defect` names one that `server/simulation_api.py` injects. */
export function startSimulationBackend(defect = '') {
  return startBackend({
    application: 'simulation_api:app',
    environment: {
      PYTHONPATH: [PYTHON_ENVIRONMENT.PYTHONPATH, path.join(__dirname, '../server')].join(
        path.delimiter,
      ),
      SIMULATED_DEFECT: defect,
    },
  });
}
