"""The speech-to-text engines. Both run on the worker's CPU and contact no service."""

import io
import json
from functools import cached_property
from pathlib import Path

import pocketsphinx
import vosk

from jornada.services import Transcriber
from jornada.settings import Settings
from jornada.transcription.decoding import (
    BYTES_PER_SAMPLE,
    BYTES_PER_SECOND,
    SAMPLE_RATE,
    decode_audio,
    split_pcm,
)

# PocketSphinx holds the GIL for a whole utterance, which delays the renewal of the job's lease.
MAX_UTTERANCE_BYTES = 15 * BYTES_PER_SECOND
# The segmenter cuts off a quiet first or last word.
SEGMENT_PADDING_SECONDS = 0.3


class PocketSphinxTranscriber:
    """English, with the model that the package includes."""

    def transcribe_audio(self, audio_path: Path) -> str:
        utterances = split_utterances(decode_audio(audio_path))
        decoder = pocketsphinx.Decoder(samprate=SAMPLE_RATE, loglevel="FATAL")
        texts = []
        for utterance in utterances:
            decoder.start_utt()
            decoder.process_raw(utterance, full_utt=True)
            decoder.end_utt()
            if (hypothesis := decoder.hyp()) is not None:
                texts.append(hypothesis.hypstr)
        return join_texts(texts)


class VoskTranscriber:
    """The language of the model in `model_directory`, which loads on first use."""

    def __init__(self, model_directory: Path) -> None:
        self.model_directory = model_directory

    @cached_property
    def model(self) -> vosk.Model:
        vosk.SetLogLevel(-1)
        return vosk.Model(model_path=str(self.model_directory))

    def transcribe_audio(self, audio_path: Path) -> str:
        pcm = decode_audio(audio_path)
        recognizer = vosk.KaldiRecognizer(self.model, SAMPLE_RATE)
        results = []
        for chunk in split_pcm(pcm, BYTES_PER_SECOND // 4):
            has_utterance_ended = recognizer.AcceptWaveform(chunk)
            if has_utterance_ended:
                results.append(recognizer.Result())
        results.append(recognizer.FinalResult())
        return join_texts([json.loads(result)["text"] for result in results])


def split_utterances(pcm: bytes) -> list[bytes]:
    """Return the stretches of `pcm` that hold speech, none longer than `MAX_UTTERANCE_BYTES`."""
    segmenter = pocketsphinx.Segmenter(sample_rate=SAMPLE_RATE)
    # The segmenter drops speech that lasts until the last frame, so silence is appended.
    segments = segmenter.segment(io.BytesIO(pcm + bytes(BYTES_PER_SECOND)))
    utterances = []
    end_offset = 0
    for segment in segments:
        start_offset = max(end_offset, get_pcm_offset(segment.start_time - SEGMENT_PADDING_SECONDS))
        end_offset = get_pcm_offset(segment.end_time + SEGMENT_PADDING_SECONDS)
        utterances += split_pcm(pcm[start_offset:end_offset], MAX_UTTERANCE_BYTES)
    return utterances


def get_pcm_offset(seconds: float) -> int:
    return round(seconds * SAMPLE_RATE) * BYTES_PER_SAMPLE


def join_texts(texts: list[str]) -> str:
    text = " ".join(filter(None, texts))
    return text[:1].upper() + text[1:]


def create_transcribers(settings: Settings) -> dict[str, Transcriber]:
    """Return PocketSphinx for English, and Vosk for each configured language, English included."""
    transcribers: dict[str, Transcriber] = {"en": PocketSphinxTranscriber()}
    for language, model_directory in settings.vosk_model_directories.items():
        transcribers[language] = VoskTranscriber(model_directory)
    return transcribers
