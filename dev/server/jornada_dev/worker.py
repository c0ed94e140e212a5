"""The development entry point of the worker and the scheduler."""

from jornada.operations.logs import configure_logging
from jornada.worker import create_worker
from jornada_dev.environment import create_services, create_settings, get_data_directory

settings = create_settings()
configure_logging(settings)
celery = create_worker(settings, create_services(settings, get_data_directory()))
