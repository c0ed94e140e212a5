import { setTimeout as sleep } from 'node:timers/promises';

import { CrashError, createNetworkError, sendOverHttp } from '../support/TestDevice';
import { runWithClockSkew } from './clockSkew';
import { Random } from './Random';

const YEAR_MS = 365 * 24 * 60 * 60 * 1000;
const CRASH_PROBABILITY = 0.04;
// Lets the engine store the previous page or batch, which it does while a request is in flight.
const PIPELINE_DELAY_MS = 5;
const FAULT_WEIGHTS = {
  none: 26,
  dropRequest: 1,
  dropResponse: 3,
  duplicateRequest: 2,
  delayRequest: 2,
  delayResponse: 3,
  deliverAfterTimeout: 2,
};

/** Drives a `TestDevice` through network faults, crashes and a wrong clock, one step at a time. */
export class FaultyDevice {
  hasFaults = true;
  /** Requests that timed out on the device, and have yet to reach the server. */
  lateRequests = [];
  runningSync = null;
  resumeMessage = null;

  constructor(name, device, simulation) {
    this.name = name;
    this.device = device;
    this.simulation = simulation;
    this.random = new Random(simulation.random.nextInteger(0, 2 ** 31));
    this.clockSkewMs = this.random.pickItem([0, 0, -YEAR_MS, -90_000, 90_000, YEAR_MS]);
    device.sendRequest = config => this.sendRequest(config);
    device.commit = statements => this.commit(statements);
  }

  runAction(action) {
    return runWithClockSkew(this.clockSkewMs, action);
  }

  /** Starts a sync or resumes the running one, and returns when it ends or a message is delayed. */
  async advanceSync() {
    const isDelayed = new Promise(resolve => (this.onDelay = resolve));
    const { resumeMessage } = this;
    this.resumeMessage = null;
    resumeMessage?.();
    this.runningSync ??= this.runAction(() => this.device.sync.syncNow()).finally(
      () => (this.runningSync = null),
    );
    await Promise.race([this.runningSync, isDelayed.then(() => sleep(PIPELINE_DELAY_MS))]);
  }

  async deliverLateRequests() {
    for (const config of this.lateRequests.splice(0)) {
      await this.deliverRequest(config).catch(() => undefined);
    }
  }

  async stopFaults() {
    this.hasFaults = false;
    if (this.runningSync) {
      await this.advanceSync();
    }
    await this.deliverLateRequests();
  }

  delayMessage() {
    this.onDelay();
    return new Promise(resolve => (this.resumeMessage = resolve));
  }

  async deliverRequest(config) {
    const { ledger } = this.simulation;
    ledger.writeCount += config.method === 'put' ? 1 : 0;
    const response = await sendOverHttp(config).catch(error => {
      if (error.status >= 500) {
        ledger.violations.push(`${config.method} ${config.url} got status ${error.status}.`);
      }
      throw error;
    });
    if (config.url === '/sync/push') {
      ledger.addPushResults(JSON.parse(response.data).results);
    }
    return response;
  }

  async sendRequest(config) {
    const fault = this.hasFaults ? this.random.pickWeighted(FAULT_WEIGHTS) : 'none';
    if (fault !== 'none') {
      this.simulation.log(`${this.name}: ${fault} ${config.url}`);
    }
    switch (fault) {
      case 'dropRequest':
        throw createNetworkError(config);
      case 'dropResponse':
        await this.deliverRequest(config).catch(() => undefined);
        throw createNetworkError(config);
      case 'duplicateRequest': {
        const copies = [this.deliverRequest(config), this.deliverRequest(config)];
        await Promise.allSettled(copies);
        return copies[1];
      }
      case 'delayRequest':
        await this.delayMessage();
        return this.deliverRequest(config);
      case 'delayResponse':
        return this.deliverRequest(config).finally(() => this.delayMessage());
      case 'deliverAfterTimeout':
        this.lateRequests.push(config);
        throw createNetworkError(config);
      default:
        return this.deliverRequest(config);
    }
  }

  async commit(statements) {
    if (!this.hasFaults || !this.random.nextBoolean(CRASH_PROBABILITY)) {
      return this.device.connection.executeBatch(statements);
    }
    const isCommitted = this.random.nextBoolean();
    this.simulation.log(`${this.name}: crash ${isCommitted ? 'after' : 'before'} a commit`);
    this.device.restart();
    if (isCommitted) {
      await this.device.connection.executeBatch(statements);
    }
    throw new CrashError();
  }
}
