"""Due times and repeats, shared with the app through `contracts/recurrence.json`."""

from datetime import UTC, datetime, time, timedelta
from uuid import UUID, uuid5
from zoneinfo import ZoneInfo

from jornada.tasks.schemas import LATEST_TASK_DATE, TaskRepeat, TaskSchedule

END_OF_DAY = "23:59:59.999"
ONE_DAY = timedelta(days=1)


def get_due_at(schedule: TaskSchedule) -> datetime:
    """A time that daylight saving skips moves forward; a time that it repeats is the first one."""
    due_time = time.fromisoformat(schedule.due_time or END_OF_DAY)
    return datetime.combine(schedule.due_date, due_time, ZoneInfo(schedule.time_zone)).astimezone(UTC)


def get_next_schedule(schedule: TaskSchedule, repeat: TaskRepeat, closed_at: datetime) -> TaskSchedule | None:
    """Return the first occurrence after both `schedule` and `closed_at`, or None if the series ends."""
    closed_date = closed_at.astimezone(ZoneInfo(schedule.time_zone)).date()
    due_date = max(schedule.due_date + ONE_DAY, closed_date)
    while due_date <= (repeat.end_date or LATEST_TASK_DATE):
        start_date = schedule.start_date and schedule.start_date + (due_date - schedule.due_date)
        candidate = schedule.model_copy(update={"start_date": start_date, "due_date": due_date})
        if due_date.isoweekday() in repeat.weekdays and get_due_at(candidate) > closed_at:
            return candidate
        due_date += ONE_DAY
    return None


def get_successor_id(task_id: UUID) -> UUID:
    return uuid5(task_id, "successor")
