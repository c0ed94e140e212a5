from datetime import datetime
from uuid import UUID

from sqlalchemy import Text
from sqlalchemy.orm import Mapped, mapped_column

from jornada.database import JsonObject, SyncedRow
from jornada.signatures.schemas import SignatureState


class Signature(SyncedRow):
    __tablename__ = "signatures"

    entry_id: Mapped[UUID] = mapped_column(index=True)
    logbook_id: Mapped[UUID]
    state: Mapped[SignatureState] = mapped_column(Text)
    signer_id: Mapped[UUID]
    is_guest: Mapped[bool] = mapped_column(default=False)
    requester_id: Mapped[UUID | None]
    created_at: Mapped[datetime]
    typed_name: Mapped[str | None]
    signed_at: Mapped[datetime | None]
    image: Mapped[JsonObject | None]
    version_id: Mapped[UUID | None]
    entry_version: Mapped[int | None]
    snapshot: Mapped[JsonObject | None]
    snapshot_sha256: Mapped[str | None]
    decline_reason: Mapped[str | None]
