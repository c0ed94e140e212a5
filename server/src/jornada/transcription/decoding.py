"""Decodes any recording to the one format that the speech engines take."""

from pathlib import Path

import av

from jornada.limits import MAX_AUDIO_DURATION_MS

SAMPLE_RATE = 16_000
BYTES_PER_SAMPLE = 2
BYTES_PER_SECOND = SAMPLE_RATE * BYTES_PER_SAMPLE
# A recorder stops a little after the limit, and an encoder pads the last frame.
DURATION_TOLERANCE_SECONDS = 5
MAX_PCM_BYTES = (MAX_AUDIO_DURATION_MS // 1000 + DURATION_TOLERANCE_SECONDS) * BYTES_PER_SECOND
# Excludes playlist formats, which would make FFmpeg open the files and URLs that they name.
OPEN_OPTIONS = {"format_whitelist": "mov,matroska,ogg,wav,mp3,aac,flac"}


class UnreadableAudioError(Exception):
    pass


class AudioTooLongError(Exception):
    pass


def decode_audio(audio_path: Path) -> bytes:
    """Return 16-bit mono PCM at `SAMPLE_RATE`. It counts samples, since a browser's WebM has no duration."""
    pcm = bytearray()
    resampler = av.AudioResampler(format="s16", layout="mono", rate=SAMPLE_RATE)
    try:
        with av.open(str(audio_path), options=OPEN_OPTIONS) as container:
            if not container.streams.audio:
                raise UnreadableAudioError(f"{audio_path.name} has no audio stream.")
            for frame in container.decode(audio=0):
                pcm += join_samples(resampler.resample(frame))
                if len(pcm) > MAX_PCM_BYTES:
                    raise AudioTooLongError(f"{audio_path.name} is longer than {MAX_AUDIO_DURATION_MS} ms.")
            pcm += join_samples(resampler.resample(None))
    except av.FFmpegError as error:
        raise UnreadableAudioError(f"{audio_path.name} cannot be decoded: {error.strerror}") from error
    if not pcm:
        raise UnreadableAudioError(f"{audio_path.name} has no samples.")
    return bytes(pcm)


def join_samples(frames: list[av.AudioFrame]) -> bytes:
    """Return the samples of mono `frames`, without the padding of their buffers."""
    return b"".join(bytes(frame.planes[0])[: frame.samples * BYTES_PER_SAMPLE] for frame in frames)


def split_pcm(pcm: bytes, chunk_bytes: int) -> list[bytes]:
    return [pcm[offset : offset + chunk_bytes] for offset in range(0, len(pcm), chunk_bytes)]
