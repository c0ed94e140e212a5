"""The development entry point of the worker and the scheduler."""

from jornada.worker import create_worker
from jornada_dev.environment import create_services, create_settings, get_data_directory

settings = create_settings()
celery = create_worker(settings, create_services(settings, get_data_directory()))
