import json
import wave

import pytest
import vosk

from jornada.transcription.decoding import (
    BYTES_PER_SECOND,
    AudioTooLongError,
    UnreadableAudioError,
    decode_audio,
)
from jornada.transcription.engines import (
    MAX_UTTERANCE_BYTES,
    PocketSphinxTranscriber,
    VoskTranscriber,
    create_transcribers,
    split_utterances,
)
from tests.support.audio import SPEECH_PATH, create_silence, encode_speech
from tests.support.media import create_image


@pytest.fixture
def write_clip(tmp_path):
    def write(content):
        path = tmp_path / "clip"
        path.write_bytes(content)
        return path

    return write


@pytest.mark.parametrize("container_format", ["mp4", "webm", "wav"])
def test_pocketsphinx_recognises_speech(write_clip, container_format):
    transcript = PocketSphinxTranscriber().transcribe_audio(write_clip(encode_speech(container_format)))

    assert "north bridge" in transcript


def test_silence_gives_an_empty_transcript(write_clip):
    assert PocketSphinxTranscriber().transcribe_audio(write_clip(create_silence(3))) == ""


def test_long_speech_without_pauses_is_split_into_bounded_utterances():
    one_second_of_speech = decode_audio(SPEECH_PATH)[BYTES_PER_SECOND // 2 :][:BYTES_PER_SECOND]
    pcm = one_second_of_speech * 40

    utterances = split_utterances(pcm)

    assert max(map(len, utterances)) == MAX_UTTERANCE_BYTES
    assert b"".join(utterances) == pcm


def test_webm_without_a_duration_decodes_to_its_whole_length(write_clip):
    with wave.open(str(SPEECH_PATH)) as file:
        expected_seconds = file.getnframes() / file.getframerate()

    pcm = decode_audio(write_clip(encode_speech("webm")))

    assert len(pcm) / BYTES_PER_SECOND == pytest.approx(expected_seconds, abs=0.1)


@pytest.mark.parametrize(
    "content",
    [b"not audio", create_image(), encode_speech("mp4")[:2000], create_silence(0)],
    ids=["text", "mislabelled photo", "truncated", "no samples"],
)
def test_damaged_file_is_unreadable(write_clip, content):
    with pytest.raises(UnreadableAudioError):
        decode_audio(write_clip(content))


def test_playlist_is_not_followed(write_clip, tmp_path):
    (tmp_path / "other.wav").write_bytes(SPEECH_PATH.read_bytes())

    with pytest.raises(UnreadableAudioError):
        decode_audio(write_clip(b"ffconcat version 1.0\nfile other.wav\n"))


def test_recording_past_the_limit_is_refused(write_clip):
    with pytest.raises(AudioTooLongError):
        decode_audio(write_clip(create_silence(11 * 60)))


def test_only_english_has_an_engine_by_default(settings):
    transcribers = create_transcribers(settings.model_copy(update={"vosk_model_directories": {}}))

    assert {language: type(engine) for language, engine in transcribers.items()} == {
        "en": PocketSphinxTranscriber
    }


def test_vosk_serves_each_configured_language(settings, tmp_path):
    directories = {"en": tmp_path / "english", "es": tmp_path / "spanish"}

    transcribers = create_transcribers(settings.model_copy(update={"vosk_model_directories": directories}))

    assert {language: engine.model_directory for language, engine in transcribers.items()} == directories


def test_vosk_fails_on_a_directory_without_a_model(tmp_path):
    with pytest.raises(Exception, match="Failed to create a model"):
        VoskTranscriber(tmp_path).transcribe_audio(SPEECH_PATH)


class TwoUtteranceRecognizer:
    """Stands in for `vosk.KaldiRecognizer`, because the package includes no model."""

    def __init__(self, model, sample_rate):
        self.chunk_count = 0

    def AcceptWaveform(self, chunk):  # noqa: N802
        self.chunk_count += 1
        return self.chunk_count == 2

    def Result(self):  # noqa: N802
        return json.dumps({"text": "llegó el hormigón"})

    def FinalResult(self):  # noqa: N802
        return json.dumps({"text": "a las siete"})


def test_vosk_joins_every_utterance(monkeypatch, tmp_path):
    monkeypatch.setattr(vosk, "Model", lambda model_path: object())
    monkeypatch.setattr(vosk, "KaldiRecognizer", TwoUtteranceRecognizer)

    assert VoskTranscriber(tmp_path).transcribe_audio(SPEECH_PATH) == "Llegó el hormigón a las siete"
