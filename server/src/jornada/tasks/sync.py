from jornada.sync.definitions import EntityDefinition
from jornada.tasks.access import filter_readable_tasks
from jornada.tasks.changes import apply_task_change
from jornada.tasks.models import Task
from jornada.tasks.schemas import CreateTask, TaskRecord

TASK_ENTITY = EntityDefinition(
    entity_type="task",
    model=Task,
    record_schema=TaskRecord,
    filter_readable=filter_readable_tasks,
    apply_change=apply_task_change,
    get_parent_ids=lambda change: [change.fields.logbook_id] if isinstance(change, CreateTask) else [],
)
