from typing import Literal

from jornada.sync.base_schemas import BaseChange, NoFields, SyncedRecord


class ReportTemplateRecord(SyncedRecord):
    name: str


class DeleteReportTemplate(BaseChange):
    entity_type: Literal["report_template"]
    operation: Literal["delete_report_template"]
    fields: NoFields


ReportTemplateChange = DeleteReportTemplate
