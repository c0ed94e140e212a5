from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from jornada.database import Base, JsonObject, get_current_time


class SupportMessage(Base):
    """One message in the conversation between `user_id` and the support staff."""

    __tablename__ = "support_messages"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    is_reply: Mapped[bool]
    author_name: Mapped[str]
    text: Mapped[str]
    # A `TrainingDetails`, on a message that the training form sent.
    training: Mapped[JsonObject | None]
    # Whether the other side has opened the conversation since the message arrived.
    is_read: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
