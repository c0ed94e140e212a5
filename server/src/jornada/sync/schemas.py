"""The bodies of `POST /sync/push` and `GET /sync/pull`."""

from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, SkipValidation

from jornada.activity.schemas import ActivityRecord, NotificationChange, NotificationRecord
from jornada.comments.schemas import CommentChange, CommentRecord
from jornada.entries.schemas import ConflictRecord, EntryChange, EntryRecord
from jornada.errors import ErrorBody
from jornada.limits import MAX_PUSH_CHANGE_COUNT
from jornada.logbooks.schemas import LogbookChange, LogbookRecord
from jornada.media.schemas import MediaRecord
from jornada.reports.template_schemas import ReportTemplateChange, ReportTemplateRecord
from jornada.schema_types import Schema
from jornada.signatures.schemas import SignatureChange, SignatureRecord
from jornada.tags.schemas import TagChange, TagRecord
from jornada.tasks.schemas import TaskChange, TaskRecord
from jornada.workspaces.schemas import MemberRecord, WorkspaceView

EntityType = Literal[
    "member",
    "logbook",
    "tag",
    "entry",
    "conflict",
    "media",
    "comment",
    "signature",
    "task",
    "report_template",
    "activity",
    "notification",
]
Change = Annotated[
    LogbookChange
    | TagChange
    | EntryChange
    | CommentChange
    | SignatureChange
    | TaskChange
    | ReportTemplateChange
    | NotificationChange,
    Field(discriminator="operation"),
]
ChangedRecord = (
    LogbookRecord
    | TagRecord
    | EntryRecord
    | CommentRecord
    | SignatureRecord
    | TaskRecord
    | ReportTemplateRecord
    | NotificationRecord
)


class PushRequest(Schema):
    workspace_id: UUID
    # `parse_change` validates each one, so that an invalid change fails alone.
    changes: list[SkipValidation[Change]] = Field(max_length=MAX_PUSH_CHANGE_COUNT)


class ChangeResult(Schema):
    change_id: UUID
    # 500 is an unexpected failure of this change alone. The device keeps the change pending.
    status: Literal[200, 402, 403, 409, 422, 424, 500]
    error: ErrorBody | None
    # The server copy after the whole batch. None if there is none that the caller may read.
    record: ChangedRecord | None


class PushResponse(Schema):
    results: list[ChangeResult]


class RecordSet(Schema):
    """Server copies by entity type."""

    member: list[MemberRecord]
    logbook: list[LogbookRecord]
    tag: list[TagRecord]
    entry: list[EntryRecord]
    conflict: list[ConflictRecord]
    media: list[MediaRecord]
    comment: list[CommentRecord]
    signature: list[SignatureRecord]
    task: list[TaskRecord]
    report_template: list[ReportTemplateRecord]
    activity: list[ActivityRecord]
    notification: list[NotificationRecord]


class TombstoneRecord(Schema):
    entity_type: EntityType
    entity_id: UUID
    changed_at: int


class PullResponse(Schema):
    workspace: WorkspaceView
    records: RecordSet
    tombstones: list[TombstoneRecord]
    next_since: str
    has_more: bool
    # The number of entries in a pull from the start, for its progress bar. None on later pages.
    total_entry_count: int | None
