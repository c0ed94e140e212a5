const VALUE_PATTERN = /«\d+»/g;

/** What the app has told its users is saved. Each value is unique, so a search finds it anywhere. */
export class Ledger {
  valueCount = 0;
  savedValues = new Set();
  /** The SHA-256 of each saved file, by media ID. */
  savedFiles = new Map();
  /** The first final status that the server gave each change. */
  statusesByChangeId = new Map();
  /** Grows with each upload request, and each change that the server settles or finds invalid. */
  writeCount = 0;
  violations = [];

  createValue() {
    return `«${++this.valueCount}»`;
  }

  addContent(content) {
    JSON.stringify(content)
      .match(VALUE_PATTERN)
      ?.forEach(value => this.savedValues.add(value));
    content.attachments?.forEach(attachment => this.addFile(attachment));
  }

  addFile({ id, sha256 }) {
    this.savedFiles.set(id, sha256);
  }

  /** Forgets the values and files in `discarded`, which the user chose to give up. */
  removeDiscarded(discarded) {
    const json = JSON.stringify(discarded);
    json.match(VALUE_PATTERN)?.forEach(value => this.savedValues.delete(value));
    [...this.savedFiles.keys()]
      .filter(id => json.includes(id))
      .forEach(id => this.savedFiles.delete(id));
  }

  addPushResults(results) {
    for (const { change_id: changeId, status } of results) {
      const finalStatus = this.statusesByChangeId.get(changeId);
      this.writeCount += [402, 424].includes(status) ? 0 : 1;
      if (status === 500) {
        this.violations.push(`The server failed to apply change ${changeId}.`);
      } else if (finalStatus && finalStatus !== status) {
        this.violations.push(
          `A replay of change ${changeId} got status ${status}, not ${finalStatus}.`,
        );
      } else if ([200, 403, 409].includes(status)) {
        this.statusesByChangeId.set(changeId, status);
      }
    }
  }
}
