"""One email for all the tasks that someone was just given."""

from collections.abc import Sequence

from babel.dates import format_date

from jornada.auth.models import User
from jornada.mail.messages import EmailContent
from jornada.schema_types import Language
from jornada.tasks.models import Task
from jornada.tasks.schemas import TaskSchedule

MAX_LISTED_TASK_COUNT = 20
TEXTS = {
    "en": {
        "subject_one": "New task: {title}",
        "subject_many": "{count} new tasks in {workspace}",
        "heading_one": "You have a new task",
        "heading_many": "You have {count} new tasks",
        "intro": "{assigner} assigned this to you in {workspace}:",
        "task": "{title}. Due {due}.",
        "date_pattern": "EEEE d MMMM y",
        "time": "{date} at {time}",
        "more": "And {count} more.",
        "action_one": "Open the task",
        "action_many": "Open your tasks",
        "footnote": "You can turn these emails off in Jornada, under Settings, Notifications.",
    },
    "es": {
        "subject_one": "Nueva tarea: {title}",
        "subject_many": "{count} tareas nuevas en {workspace}",
        "heading_one": "Tienes una tarea nueva",
        "heading_many": "Tienes {count} tareas nuevas",
        "intro": "{assigner} te ha asignado esto en {workspace}:",
        "task": "{title}. Vence el {due}.",
        "date_pattern": "EEEE d 'de' MMMM 'de' y",
        "time": "{date}, {time}",
        "more": "Y {count} más.",
        "action_one": "Abrir la tarea",
        "action_many": "Ver tus tareas",
        "footnote": "Puedes desactivar estos correos en Jornada, en Ajustes, Notificaciones.",
    },
}


def describe_task(task: Task, language: Language) -> str:
    texts = TEXTS[language]
    schedule = TaskSchedule.model_validate(task.schedule)
    due = format_date(schedule.due_date, texts["date_pattern"], locale=language)
    if schedule.due_time is not None:
        due = texts["time"].format(date=due, time=schedule.due_time)
    return texts["task"].format(title=task.title, due=due)


def build_assignment_email(
    assignee: User, tasks: Sequence[Task], *, assigner_name: str, workspace_name: str, web_url: str
) -> EmailContent:
    texts = TEXTS[assignee.language]
    is_single = len(tasks) == 1
    form = "one" if is_single else "many"
    paragraphs = [texts["intro"].format(assigner=assigner_name, workspace=workspace_name)]
    paragraphs += [describe_task(task, assignee.language) for task in tasks[:MAX_LISTED_TASK_COUNT]]
    if len(tasks) > MAX_LISTED_TASK_COUNT:
        paragraphs.append(texts["more"].format(count=len(tasks) - MAX_LISTED_TASK_COUNT))
    return EmailContent(
        recipient=assignee.email,
        language=assignee.language,
        subject=texts[f"subject_{form}"].format(
            title=tasks[0].title, count=len(tasks), workspace=workspace_name
        ),
        heading=texts[f"heading_{form}"].format(count=len(tasks)),
        paragraphs=paragraphs,
        action_label=texts[f"action_{form}"],
        action_url=f"{web_url}/tasks/{tasks[0].id}" if is_single else f"{web_url}/tasks",
        footnote=texts["footnote"],
    )
