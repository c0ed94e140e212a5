"""The development entry point of the API."""

from jornada.app import create_app
from jornada.operations.logs import configure_logging
from jornada_dev.environment import create_services, create_settings, get_data_directory
from jornada_dev.router import router

settings = create_settings()
configure_logging(settings)
app = create_app(settings, create_services(settings, get_data_directory()))
app.include_router(router)
