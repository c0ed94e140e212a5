from typing import Annotated, Literal

from pydantic import AfterValidator, Field

from jornada.media.schemas import MediaReference
from jornada.schema_types import HexColor, Name, Schema, ShortText
from jornada.sync.base_schemas import BaseChange, FieldEdit, NoFields, SyncedRecord

ReportColumn = Literal[
    "number",
    "date",
    "logbook",
    "title",
    "text",
    "kind",
    "author",
    "responsible",
    "tags",
    "supplier",
    "item",
    "quantity",
    "person",
    "progress",
    "amount",
    "photos",
    "signatures",
    "transcript",
]
Orientation = Literal["portrait", "landscape"]


def validate_columns(columns: list[ReportColumn]) -> list[ReportColumn]:
    if len(set(columns)) != len(columns):
        raise ValueError("columns contains a duplicate")
    return columns


ColumnList = Annotated[list[ReportColumn], Field(min_length=1), AfterValidator(validate_columns)]


class ReportTemplateFields(Schema):
    name: Name
    # Empty for the standard title in the requester's language.
    title: ShortText
    # None for the workspace's logo.
    logo: MediaReference | None
    columns: ColumnList
    header_color: HexColor
    orientation: Orientation


class ReportTemplateRecord(SyncedRecord, ReportTemplateFields):
    pass


class ReportTemplateEdits(Schema):
    name: FieldEdit[Name] | None = None
    title: FieldEdit[ShortText] | None = None
    logo: FieldEdit[MediaReference | None] | None = None
    columns: FieldEdit[ColumnList] | None = None
    header_color: FieldEdit[HexColor] | None = None
    orientation: FieldEdit[Orientation] | None = None


class CreateReportTemplate(BaseChange):
    entity_type: Literal["report_template"]
    operation: Literal["create_report_template"]
    fields: ReportTemplateFields


class UpdateReportTemplate(BaseChange):
    entity_type: Literal["report_template"]
    operation: Literal["update_report_template"]
    fields: ReportTemplateEdits


class DeleteReportTemplate(BaseChange):
    entity_type: Literal["report_template"]
    operation: Literal["delete_report_template"]
    fields: NoFields


ReportTemplateChange = CreateReportTemplate | UpdateReportTemplate | DeleteReportTemplate
