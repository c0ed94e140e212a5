from jornada.sync.definitions import EntityDefinition
from jornada.tasks.models import Task
from jornada.tasks.schemas import TaskRecord

TASK_ENTITY = EntityDefinition(
    entity_type="task",
    model=Task,
    record_schema=TaskRecord,
    filter_readable=lambda access: access.filter_logbooks(Task.logbook_id),
)
