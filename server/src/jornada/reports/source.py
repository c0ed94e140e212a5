"""Everything that the format writers read, from one snapshot and as the requester."""

from collections.abc import Callable, Iterator
from datetime import date, datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.orm import Session

from jornada.database import get_current_time
from jornada.media.keys import get_original_key
from jornada.reports.entries import ReportEntry, iterate_entries
from jornada.reports.formatting import Formatter
from jornada.reports.images import PreparedImage, prepare_graphic
from jornada.reports.labels import LABELS
from jornada.reports.models import Report
from jornada.reports.schemas import ReportDesign
from jornada.reports.scope import measure_scope, validate_scope
from jornada.reports.stock import StockBalance, load_stock_balances
from jornada.reports.totals import CurrencyTotal
from jornada.search.filtering import filter_documents
from jornada.search.schemas import EntryFilter
from jornada.services import FileStore
from jornada.workspaces.access import Access
from jornada.workspaces.models import Member, Workspace


class ReportSource:
    def __init__(
        self,
        session: Session,
        access: Access,
        report: Report,
        file_store: FileStore,
        record_progress: Callable[[float], None],
    ) -> None:
        self.session = session
        self.access = access
        self.file_store = file_store
        self.record_progress = record_progress
        self.format = report.format
        self.filter = EntryFilter.model_validate(report.filter)
        self.design = ReportDesign.model_validate(report.design)
        self.scope = measure_scope(session, access, self.filter, self.format)
        validate_scope(self.scope, self.format)
        self.workspace = session.get_one(Workspace, access.workspace_id)
        self.labels = LABELS[self.design.language]
        self.formatter = Formatter(self.design.language, self.workspace.currency)
        self.generated_at = self.to_workspace_time(get_current_time())
        members = session.execute(
            select(Member.id, Member.display_name).where(Member.workspace_id == access.workspace_id)
        )
        self.member_names: dict[str, str] = {str(member.id): member.display_name for member in members}

    def iterate_entries(self) -> Iterator[ReportEntry]:
        return iterate_entries(
            self.session,
            self.access.workspace_id,
            filter_documents(self.access, self.filter),
            includes_comments=self.design.includes_comments,
        )

    def load_stock_balances(self) -> list[StockBalance]:
        return load_stock_balances(self.session, self.access, self.filter)

    def read_media(self, media_id: UUID | str) -> bytes | None:
        """Return the file's bytes, or None if it has not been uploaded. Safe to call from any thread."""
        try:
            with self.file_store.open_file(
                get_original_key(self.access.workspace_id, UUID(str(media_id)))
            ) as stream:
                return stream.read()
        except FileNotFoundError:
            return None

    def load_logo(self) -> PreparedImage | None:
        logos = (prepare_graphic(self.read_media(logo_id)) for logo_id in self.design.logo_ids)
        return next(filter(None, logos), None)

    def get_member_name(self, user_id: UUID | str | None) -> str:
        return self.member_names.get(str(user_id), "")

    def get_logbook_name(self, logbook_id: UUID) -> str:
        return self.scope.logbook_names[logbook_id]

    def to_workspace_time(self, instant: datetime) -> datetime:
        return instant.astimezone(ZoneInfo(self.workspace.time_zone))

    def describe_logbooks(self) -> str:
        logbook_count = len(self.scope.logbook_names)
        return self.scope.logbook_name or self.labels["logbook_count"].format(count=logbook_count)

    def describe_scope(self) -> str:
        """Return the logbook and the period that the report covers."""
        start = self.filter.date_from or self.scope.first_date or self.generated_at.date()
        end = self.filter.date_to or self.scope.last_date or start
        return f"{self.describe_logbooks()} · {self.formatter.format_date_range(start, end)}"

    def describe_generation(self) -> str:
        time = self.formatter.format_timestamp(self.generated_at)
        return self.labels["generated"].format(
            time=time, time_zone=self.workspace.time_zone.replace("_", " ")
        )

    def describe_total(self, total: CurrencyTotal) -> str:
        return self.labels["total"].format(
            currency=total.currency,
            income=self.formatter.format_amount(total.income, total.currency),
            cost=self.formatter.format_amount(total.cost, total.currency),
        )

    def describe_stock(self) -> str:
        end = self.filter.date_to or max(self.generated_at.date(), self.scope.last_date or date.min)
        return self.labels["stock_note"].format(date=self.formatter.format_date(end))
