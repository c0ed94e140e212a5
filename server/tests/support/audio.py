"""Recordings in the formats of phones and browsers."""

import wave
from io import BytesIO
from pathlib import Path

import av

from tests.support.media import build_reference

# Synthetic speech: "The concrete truck arrived this morning. We finished the work on the north bridge."
SPEECH_PATH = Path(__file__).parents[3] / "test" / "fixtures" / "speech.wav"
CODECS_BY_FORMAT = {"mp4": "aac", "webm": "libopus", "wav": "pcm_s16le"}


def encode_speech(container_format):
    output = BytesIO()
    # Like a browser's, a live WebM file states no duration.
    options = {"live": "1"} if container_format == "webm" else {}
    with av.open(SPEECH_PATH) as source, av.open(output, "w", container_format, options) as container:
        stream = container.add_stream(CODECS_BY_FORMAT[container_format], rate=48_000, layout="mono")
        for frame in [*source.decode(audio=0), None]:
            container.mux(stream.encode(frame))
    return output.getvalue()


def create_silence(duration_seconds, sample_rate=8000):
    output = BytesIO()
    with wave.open(output, "wb") as file:
        file.setparams((1, 2, sample_rate, 0, "NONE", ""))
        file.writeframes(bytes(2 * sample_rate * duration_seconds))
    return output.getvalue()


def build_audio_attachment(content, mime="audio/mp4"):
    return {
        **build_reference(content, mime),
        "type": "audio",
        "comment": "",
        "duration_ms": 5000,
        "waveform": [],
        "corrected_transcript": None,
    }
