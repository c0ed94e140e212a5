from dataclasses import dataclass
from pathlib import Path


@dataclass(frozen=True)
class FixedTextTranscriber:
    """A `Transcriber` for tests that need a known transcript."""

    text: str

    def transcribe_audio(self, audio_path: Path) -> str:
        return self.text
