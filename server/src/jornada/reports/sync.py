from jornada.media.registration import register_media
from jornada.media.schemas import MediaReference
from jornada.reports.models import ReportTemplate
from jornada.reports.template_schemas import (
    CreateReportTemplate,
    DeleteReportTemplate,
    ReportTemplateChange,
    ReportTemplateRecord,
    UpdateReportTemplate,
)
from jornada.sync.definitions import EntityDefinition, add_tombstone
from jornada.sync.missing_records import build_missing_record_error
from jornada.workspaces.access import WriteContext


def apply_template_change(context: WriteContext, change: ReportTemplateChange) -> None:
    context.access.require_permission("manage_templates")
    template = context.session.get(ReportTemplate, (context.access.workspace_id, change.entity_id))
    match change:
        case CreateReportTemplate() if template is None:
            template = ReportTemplate(workspace_id=context.access.workspace_id, id=change.entity_id)
            write_fields(context, template, change.fields.model_dump(mode="json"))
        case UpdateReportTemplate():
            if template is None:
                raise build_missing_record_error(context, change.entity_id)
            edits = change.fields.model_dump(mode="json")
            write_fields(context, template, {name: edit["new_value"] for name, edit in edits.items() if edit})
        case DeleteReportTemplate() if template is not None:
            context.session.delete(template)
            add_tombstone(context, "report_template", template.id)


def write_fields(context: WriteContext, template: ReportTemplate, values: dict[str, object]) -> None:
    if logo := values.get("logo"):
        register_media(context, MediaReference.model_validate(logo), "logo", owner_id=template.id)
    for name, value in values.items():
        setattr(template, name, value)
    template.changed_at = context.clock.next_timestamp()
    context.session.add(template)


REPORT_TEMPLATE_ENTITY = EntityDefinition(
    entity_type="report_template",
    model=ReportTemplate,
    record_schema=ReportTemplateRecord,
    filter_readable=lambda access: ReportTemplate.workspace_id == access.workspace_id,
    apply_change=apply_template_change,
)
