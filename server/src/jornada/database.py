"""Declarative bases of the PostgreSQL tables."""

from datetime import UTC, datetime
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, DateTime, ForeignKey, Index, MetaData, Text, Uuid, event
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import DeclarativeBase, Mapped, Mapper, mapped_column

JsonObject = dict[str, Any]


def get_current_time() -> datetime:
    return datetime.now(UTC)


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
        }
    )
    type_annotation_map = {  # noqa: RUF012
        str: Text,
        datetime: DateTime(timezone=True),
        JsonObject: JSONB(none_as_null=True),
        list[JsonObject]: JSONB,
        list[UUID]: ARRAY(Uuid),
        list[str]: ARRAY(Text),
    }


class WorkspaceRow(Base):
    """A row of one workspace. Devices choose IDs, so an ID is unique only within its workspace."""

    __abstract__ = True

    workspace_id: Mapped[UUID] = mapped_column(
        ForeignKey("workspaces.id", ondelete="CASCADE"), primary_key=True, sort_order=-2
    )
    id: Mapped[UUID] = mapped_column(primary_key=True, sort_order=-1)


class SyncedRow(WorkspaceRow):
    """A row that devices pull. Every write sets `changed_at` from the locked `WorkspaceClock`."""

    __abstract__ = True

    changed_at: Mapped[int] = mapped_column(BigInteger)


@event.listens_for(SyncedRow, "after_mapper_constructed", propagate=True)
def add_pull_index(mapper: Mapper[SyncedRow], row_class: type[SyncedRow]) -> None:
    Index(None, mapper.columns.workspace_id, mapper.columns.changed_at)
