from collections.abc import Collection
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, Uuid, any_, literal
from sqlalchemy.dialects.postgresql import ARRAY


def is_any_of(column: SQLColumnExpression[Any], ids: Collection[UUID]) -> ColumnElement[bool]:
    """Return `column IN ids` with one array parameter, which is cheap for thousands of `ids`."""
    return column == any_(literal(list(ids), ARRAY(Uuid)))
