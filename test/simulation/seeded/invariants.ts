/** What must hold once every device has synced without faults. Each check returns its violations. */
import { isDeepStrictEqual } from 'node:util';

import { ENTITY_TYPES, getDefinition } from '../../../src/repositories/definitions';
import { computeSha256 } from '../support/TestDevice';

function listDuplicates(values) {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

/** Returns the server copies that the device holds: behind the outbox, or visible as they are. */
async function listServerCopies({ database }, entityType) {
  const rows = await database.query(
    `SELECT data FROM server_copies WHERE entity_type = ? UNION ALL
      SELECT data FROM ${getDefinition(entityType).table} WHERE id NOT IN (SELECT entity_id FROM outbox)`,
    [entityType],
  );
  return rows.map(row => JSON.parse(row.data));
}

async function checkConvergence({ name, device }, view) {
  const violations = [];
  for (const entityType of ENTITY_TYPES) {
    const copies = await listServerCopies(device, entityType);
    const expectedRecords = view?.[entityType] ?? [];
    for (const id of new Set([...copies, ...expectedRecords].map(record => record.id))) {
      const [actual, expected] = [copies, expectedRecords].map(records =>
        records.find(record => record.id === id),
      );
      if (!isDeepStrictEqual(actual, expected)) {
        violations.push(
          `${name} has ${entityType} ${JSON.stringify(actual)}, and the server ${JSON.stringify(expected)}.`,
        );
      }
    }
  }
  const { pendingCount } = await device.countUnsyncedRecords();
  return pendingCount > 0
    ? [...violations, `${name} has ${pendingCount} pending records.`]
    : violations;
}

/** Judges by the access that the simulation granted, so it does not trust the server's filters. */
function mayRead({ id: userId, access }, entityType, record) {
  const logbookId = entityType === 'logbook' ? record.id : record.logbook_id;
  if (!access || (logbookId && access.logbookIds && !access.logbookIds.includes(logbookId))) {
    return false;
  }
  const isAdmin = ['owner', 'admin'].includes(access.role);
  return (
    entityType !== 'task' || isAdmin || (access.role === 'member' && record.assignee_id === userId)
  );
}

async function checkAccess({ name, device }) {
  const violations = [];
  for (const entityType of ENTITY_TYPES) {
    const forbidden = (await listServerCopies(device, entityType)).filter(
      record => !mayRead(device.user, entityType, record),
    );
    violations.push(
      ...forbidden.map(
        ({ id }) => `${name} holds ${entityType} ${id}, which its user may not read.`,
      ),
    );
  }
  const orphans = await device.database.query(
    'SELECT id FROM entry_versions WHERE entry_id NOT IN (SELECT id FROM entries)',
  );
  return [
    ...violations,
    ...orphans.map(({ id }) => `${name} holds version ${id} of an entry that it lacks.`),
  ];
}

function checkUniqueness(view, versions) {
  const duplicates = [
    ...listDuplicates(
      view.entry.map(entry => `entry number ${entry.entry_number} of ${entry.logbook_id}`),
    ),
    ...listDuplicates(view.comment.map(comment => `comment ${comment.text}`)),
    ...listDuplicates(view.signature.flatMap(signature => signature.typed_name ?? [])),
    ...listDuplicates(view.task.flatMap(task => task.successor_id ?? [])),
    ...listDuplicates(
      versions
        .filter(version => version.applied)
        .map(version => `version ${version.version} of ${version.entry_id}`),
    ),
  ];
  const miscountedEntries = view.entry.filter(
    entry =>
      versions.filter(version => version.applied && version.entry_id === entry.id).length !==
      entry.version,
  );
  return [
    ...duplicates.map(duplicate => `The server has ${duplicate} twice.`),
    ...miscountedEntries.map(({ id, version }) => `Entry ${id} does not have ${version} versions.`),
  ];
}

async function checkDurability({ owner, ledger, devices }, view, versions) {
  const keptRows = [view, versions];
  const keptUploadIds = [];
  for (const { device } of devices) {
    keptRows.push(
      await device.database.query(`SELECT change FROM outbox WHERE state <> 'pending'`),
    );
    keptUploadIds.push(
      ...(await device.listProblems()).flatMap(({ uploads }) =>
        uploads.map(upload => upload.mediaId),
      ),
    );
  }
  const keptJson = JSON.stringify(keptRows);
  const violations = [...ledger.savedValues]
    .filter(value => !keptJson.includes(value))
    .map(value => `Value ${value} is lost.`);
  for (const [mediaId, sha256] of ledger.savedFiles) {
    const bytes = await owner.downloadMedia(mediaId).catch(() => null);
    if (!(bytes && (await computeSha256(bytes)) === sha256) && !keptUploadIds.includes(mediaId)) {
      violations.push(`File ${mediaId} is lost.`);
    }
  }
  return violations;
}

export async function findViolations(simulation) {
  const { owner, devices, ledger } = simulation;
  const views = new Map();
  for (const user of new Set(devices.map(({ device }) => device.user))) {
    views.set(user, user.access && (await user.loadView()));
  }
  const view = views.get(owner);
  const versions = [];
  for (const entry of view.entry) {
    versions.push(...(await owner.listVersions(entry.id)));
  }
  const violations = [
    ...ledger.violations,
    ...checkUniqueness(view, versions),
    ...(await checkDurability(simulation, view, versions)),
  ];
  for (const faultyDevice of devices) {
    violations.push(
      ...(await checkConvergence(faultyDevice, views.get(faultyDevice.device.user))),
      ...(await checkAccess(faultyDevice)),
    );
  }
  return violations;
}
