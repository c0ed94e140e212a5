"""Set-based reads and writes, whose statement count does not depend on the row count."""

from collections.abc import Sequence
from functools import cache
from typing import Any

from sqlalchemy import ColumnElement, Executable, Uuid, any_, bindparam, text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Session

from jornada.database import WorkspaceRow


def match_ids(model: type[WorkspaceRow]) -> ColumnElement[bool]:
    """Return the condition that selects rows by the parameters `workspace_id` and `ids`."""
    return (model.workspace_id == bindparam("workspace_id")) & (
        model.id == any_(bindparam("ids", type_=ARRAY(Uuid)))
    )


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
