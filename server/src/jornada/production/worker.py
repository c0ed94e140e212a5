"""The production entry point of the worker and the scheduler: `celery --app jornada.production.worker`."""

from celery.signals import setup_logging

from jornada.operations.logs import configure_logging
from jornada.production.environment import create_services, load_settings
from jornada.worker import create_worker

settings = load_settings()
celery = create_worker(settings, create_services(settings))


@setup_logging.connect
def replace_celery_logging(**options: object) -> None:
    configure_logging(settings)
