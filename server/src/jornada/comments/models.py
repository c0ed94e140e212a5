from datetime import datetime
from uuid import UUID

from sqlalchemy import Text
from sqlalchemy.orm import Mapped, mapped_column

from jornada.comments.schemas import CommentTargetType
from jornada.database import SyncedRow


class Comment(SyncedRow):
    __tablename__ = "comments"

    logbook_id: Mapped[UUID]
    target_type: Mapped[CommentTargetType] = mapped_column(Text)
    target_id: Mapped[UUID] = mapped_column(index=True)
    author_id: Mapped[UUID]
    text: Mapped[str]
    mentioned_user_ids: Mapped[list[UUID]]
    created_at: Mapped[datetime]
