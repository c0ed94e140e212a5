import type { ChangeOf, EntityType, MediaReference, RecordOf } from '../../api/types';
import type { SqlRow } from '../../database/connection';

/** What a feature declares so that the sync engine can store and change its records. */
export interface RecordDefinition<Type extends EntityType> {
  table: string;
  /** Returns the table's own columns, besides those of every synced table. */
  getColumns?(record: RecordOf<Type>): SqlRow;
  /**
   * Predicts the record after a change of `userId`, without I/O. Null is a record that does not
   * exist. A record that the server has not seen has `changed_at` 0.
   */
  applyChange?(
    record: RecordOf<Type> | null,
    change: ChangeOf<Type>,
    userId: string,
  ): RecordOf<Type> | null;
  /** Returns the files that the change adds. They upload after the change is pushed. */
  listNewMedia?(change: ChangeOf<Type>): MediaReference[];
  /** Returns the records that the change needs. While one of them is held, the change waits. */
  listParentIds?(change: ChangeOf<Type>): string[];
}
