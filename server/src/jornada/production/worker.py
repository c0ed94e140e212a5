"""The production entry point of the worker and the scheduler: `celery --app jornada.production.worker`."""

from jornada.operations.logs import configure_logging
from jornada.production.environment import create_services, load_settings
from jornada.worker import create_worker

settings = load_settings()
configure_logging(settings)
celery = create_worker(settings, create_services(settings))
