from jornada.reports.models import ReportTemplate
from jornada.reports.template_schemas import ReportTemplateRecord
from jornada.sync.definitions import EntityDefinition

REPORT_TEMPLATE_ENTITY = EntityDefinition(
    entity_type="report_template",
    model=ReportTemplate,
    record_schema=ReportTemplateRecord,
    filter_readable=lambda access: ReportTemplate.workspace_id == access.workspace_id,
)
