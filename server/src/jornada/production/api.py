"""The production entry point of the API: `uvicorn jornada.production.api:app`."""

from jornada.app import create_app
from jornada.operations.logs import configure_logging
from jornada.production.environment import create_services, load_settings

settings = load_settings()
configure_logging(settings)
app = create_app(settings, create_services(settings))
