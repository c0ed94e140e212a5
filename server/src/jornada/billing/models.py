from sqlalchemy.orm import Mapped, mapped_column

from jornada.database import WorkspaceRow


class Purchase(WorkspaceRow):
    """Binds a store's purchase to the one workspace that it pays for."""

    __tablename__ = "purchases"

    store_purchase_id: Mapped[str] = mapped_column(unique=True)
