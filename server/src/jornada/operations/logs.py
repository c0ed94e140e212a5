"""One JSON object per line on standard error, for this package's logs and for its libraries'."""

import logging

import structlog
from structlog.typing import Processor

from jornada.settings import Settings


def configure_logging(settings: Settings) -> None:
    shared_processors: list[Processor] = [
        structlog.contextvars.merge_contextvars,
        structlog.stdlib.add_log_level,
        structlog.processors.TimeStamper(fmt="iso"),
        # A plain traceback: local variables can hold tokens and users' text.
        structlog.processors.format_exc_info,
    ]
    structlog.configure(
        processors=[*shared_processors, structlog.stdlib.ProcessorFormatter.wrap_for_formatter],
        logger_factory=structlog.stdlib.LoggerFactory(),
        wrapper_class=structlog.make_filtering_bound_logger(settings.log_level),
    )
    handler = logging.StreamHandler()
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(
            processor=structlog.processors.JSONRenderer(), foreign_pre_chain=shared_processors
        )
    )
    logging.basicConfig(handlers=[handler], level=settings.log_level, force=True)
    # Uvicorn's access log prints query strings, which hold search terms and signed links.
    logging.getLogger("uvicorn.access").disabled = True
    logging.getLogger("uvicorn").handlers = [handler]
