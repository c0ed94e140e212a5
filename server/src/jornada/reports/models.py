from sqlalchemy.orm import Mapped

from jornada.database import SyncedRow


class ReportTemplate(SyncedRow):
    __tablename__ = "report_templates"

    name: Mapped[str]
