from jornada.services import Transcriber
from jornada.settings import Settings


def create_transcribers(settings: Settings) -> dict[str, Transcriber]:
    return {}
