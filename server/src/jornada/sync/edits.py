from jornada.database import SyncedRow
from jornada.schema_types import Schema
from jornada.workspaces.access import WriteContext


def apply_edits(context: WriteContext, row: SyncedRow, edits: Schema) -> None:
    """Set each column that `edits` holds a `FieldEdit` for. The last arrival wins."""
    for column_name, edit in edits:
        if edit is not None:
            setattr(row, column_name, edit.new_value)
    row.changed_at = context.clock.next_timestamp()
