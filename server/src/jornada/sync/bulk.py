"""Set-based reads and writes, whose statement count does not depend on the row count."""

from collections.abc import Sequence
from functools import cache
from typing import Any

from sqlalchemy import Executable, Select, Uuid, bindparam, func, literal_column, select, text, true
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Session

from jornada.database import WorkspaceRow


def filter_by_ids(query: Select[*tuple[Any, ...]], model: type[WorkspaceRow]) -> Select[*tuple[Any, ...]]:
    """Restrict `query` to the rows that the parameters `workspace_id` and `ids` name.

    The lateral join makes one key lookup per ID. With `id = ANY(ids)`, PostgreSQL scans the whole
    workspace whenever its statistics underestimate that workspace's size.
    """
    requested_id = func.unnest(bindparam("ids", type_=ARRAY(Uuid))).table_valued("id").render_derived()
    is_requested = (model.workspace_id == bindparam("workspace_id")) & (model.id == requested_id.c.id)
    row = query.where(is_requested).limit(literal_column("1")).lateral()
    return select(row).join_from(requested_id, row, true())


def insert_rows(session: Session, model: type[WorkspaceRow], rows: Sequence[Any]) -> None:
    """Insert `rows`: dictionaries or dataclasses with a value for each column that is not nullable."""
    if rows:
        session.execute(build_insert(model, replaces_rows=False), {"rows": rows})


def upsert_rows(session: Session, model: type[WorkspaceRow], rows: Sequence[Any]) -> None:
    """Insert `rows` like `insert_rows`, replacing stored rows that have the same key."""
    if rows:
        session.execute(build_insert(model, replaces_rows=True), {"rows": rows})


@cache
def build_insert(model: type[WorkspaceRow], *, replaces_rows: bool) -> Executable:
    table_name = model.__tablename__
    names = [f'"{column.name}"' for column in model.__table__.columns if column.computed is None]
    statement = (
        f"INSERT INTO {table_name} ({', '.join(names)}) "
        f"SELECT {', '.join(names)} FROM jsonb_populate_recordset(NULL::{table_name}, :rows)"
    )
    if replaces_rows:
        assignments = ", ".join(f"{name} = excluded.{name}" for name in names)
        statement += f" ON CONFLICT (workspace_id, id) DO UPDATE SET {assignments}"
    return text(statement).bindparams(bindparam("rows", type_=JSONB))
