import { AppError } from '../../../src/domain/errors';
import { addEntry, addLogbook, createWorkspace } from '../support/scenario';
import { CrashError, TestDevice } from '../support/TestDevice';
import { FaultyDevice } from './FaultyDevice';
import { findViolations } from './invariants';
import { Ledger } from './Ledger';
import { Random } from './Random';
import { USER_ACTIONS } from './userActions';

const MIN_STEP_COUNT = 30;
const MAX_STEP_COUNT = 80;
const MAX_SETTLE_ROUND_COUNT = 8;
const STEP_WEIGHTS = {
  runUserAction: 34,
  advanceSync: 17,
  deliverLateRequests: 3,
  restartDevice: 1,
  changeAccess: 2,
};

/** One workspace with 3 to 5 devices, and a run of random steps that `seed` decides. */
export class Simulation {
  ledger = new Ledger();
  trace = [];
  devices = [];

  constructor(seed, apiUrl) {
    this.random = new Random(seed);
    this.apiUrl = apiUrl;
  }

  /** Returns the violated invariants. */
  async run() {
    await this.createTeam();
    const stepCount = this.random.nextInteger(MIN_STEP_COUNT, MAX_STEP_COUNT);
    for (let stepIndex = 0; stepIndex < stepCount; stepIndex++) {
      await this[this.random.pickWeighted(STEP_WEIGHTS)](this.random.pickItem(this.devices));
    }
    await this.settle();
    return findViolations(this);
  }

  log(line) {
    this.trace.push(line);
  }

  async createTeam() {
    const { owner, device, logbookId } = await createWorkspace({ apiUrl: this.apiUrl });
    this.owner = Object.assign(owner, { access: { role: 'owner', logbookIds: null } });
    this.logbookIds = [logbookId, await addLogbook(device, 'Yard')];
    // Logbooks with an entry cannot be deleted, so these stay valid in a collaborator's access.
    for (const id of this.logbookIds) {
      await addEntry(device, id);
    }
    await device.syncSuccessfully();
    this.users = [owner];
    const testDevices = [device];
    const deviceCount = this.random.nextInteger(3, 5);
    while (testDevices.length < deviceCount) {
      const isSecondDevice = testDevices.length > 2 && this.random.nextBoolean();
      testDevices.push(
        await TestDevice.open(
          isSecondDevice ? this.random.pickItem(this.users) : await this.addUser(),
        ),
      );
    }
    this.devices = testDevices.map(
      (testDevice, index) =>
        new FaultyDevice(
          `device ${index} (user ${this.users.indexOf(testDevice.user)})`,
          testDevice,
          this,
        ),
    );
    this.editors = new Map(this.devices.map(faultyDevice => [faultyDevice, { entry: null }]));
  }

  pickAccess() {
    const role = this.random.pickWeighted({ admin: 4, member: 4, viewer: 1 });
    const isCollaborator = role !== 'admin' && this.random.nextBoolean(0.4);
    return { role, logbookIds: isCollaborator ? [this.random.pickItem(this.logbookIds)] : null };
  }

  async addUser() {
    const access = this.pickAccess();
    const user = Object.assign(await this.owner.addMember(access.role, access.logbookIds), {
      access,
    });
    this.log(`user ${this.users.push(user) - 1} joins as ${JSON.stringify(access)}`);
    return user;
  }

  async runUserAction(faultyDevice) {
    const { device, name } = faultyDevice;
    const action = this.random.pickItem(
      USER_ACTIONS.flatMap(([candidate, weight]) => Array(weight).fill(candidate)),
    );
    const context = await device.getContext();
    if (!context.workspace) {
      return;
    }
    const { random, ledger, users } = this;
    const actor = {
      context,
      device,
      random,
      ledger,
      users,
      editor: this.editors.get(faultyDevice),
    };
    this.log(`${name}: ${action.name}`);
    // A download of the action would take the place of the delayed message of a running sync.
    const sendWithFaults = device.sendRequest;
    device.sendRequest = config => faultyDevice.deliverRequest(config);
    try {
      await faultyDevice.runAction(() => action(actor));
    } catch (error) {
      if (!(error instanceof AppError || error instanceof CrashError)) {
        throw error;
      }
      this.log(`  not saved: ${error.code ?? 'crash'}`);
    } finally {
      device.sendRequest = sendWithFaults;
    }
  }

  advanceSync(faultyDevice) {
    this.log(`${faultyDevice.name}: sync`);
    return faultyDevice.advanceSync();
  }

  deliverLateRequests(faultyDevice) {
    this.log(`${faultyDevice.name}: ${faultyDevice.lateRequests.length} late requests arrive`);
    return faultyDevice.deliverLateRequests();
  }

  restartDevice({ name, device }) {
    this.log(`${name}: restart`);
    device.restart();
  }

  async changeAccess({ name, device: { user } }) {
    if (user === this.owner) {
      return;
    }
    const access = user.access && this.random.nextBoolean(0.25) ? null : this.pickAccess();
    this.log(`${name}: access becomes ${JSON.stringify(access)}`);
    if (!access) {
      await this.owner.removeMember(user);
    } else if (user.access) {
      await this.owner.setAccess(user, access.role, access.logbookIds);
    } else {
      await this.owner.readmitMember(user, access.role, access.logbookIds);
    }
    user.access = access;
  }

  /** Syncs every device without faults until a whole round writes nothing to the server. */
  async settle() {
    for (const faultyDevice of this.devices) {
      await faultyDevice.stopFaults();
    }
    for (let roundIndex = 0; roundIndex < MAX_SETTLE_ROUND_COUNT; roundIndex++) {
      const writeCount = this.ledger.writeCount;
      for (const { device } of this.devices) {
        await device.sync.syncNow();
      }
      if (this.ledger.writeCount === writeCount) {
        break;
      }
    }
    for (const { name, device } of this.devices) {
      const { error } = device.sync.status.getState();
      if (error) {
        this.ledger.violations.push(`${name} cannot sync: ${error.stack}`);
      }
    }
  }
}
