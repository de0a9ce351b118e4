import numpy as np
import pytest

from tangent.generation.audio import (
    SAMPLE_RATE,
    AudioClip,
    compute_waveform_peaks,
    concatenate_clips,
    create_silence,
    decode_audio,
    encode_aac,
)
from tangent.generation.speech import FliteSynthesizer, SpeechError

TONE = AudioClip((8000 * np.sin(np.arange(SAMPLE_RATE) / 10)).astype(np.int16))

requires_flite = pytest.mark.skipif(not FliteSynthesizer().is_available(), reason="needs flite")


def test_encoded_audio_keeps_its_duration(tmp_path):
    encode_aac(TONE, tmp_path / "tone.m4a")

    assert decode_audio(tmp_path / "tone.m4a").duration_sec == pytest.approx(1, abs=0.1)


def test_encoded_audio_has_its_index_before_its_data(tmp_path):
    encode_aac(TONE, tmp_path / "tone.m4a")

    content = (tmp_path / "tone.m4a").read_bytes()
    assert content.index(b"moov") < content.index(b"mdat")


def test_waveform_peaks_follow_the_loudness():
    assert compute_waveform_peaks(concatenate_clips([create_silence(1), TONE]), 2) == [0, 1]


def test_waveform_of_empty_audio_is_flat():
    assert compute_waveform_peaks(create_silence(0), 2) == [0, 0]


@requires_flite
def test_flite_speaks_text_that_looks_like_options_or_shell_syntax(tmp_path):
    marker_path = tmp_path / "marker"

    clip = FliteSynthesizer().synthesize_speech(f"-lv “Café”; $(touch {marker_path})")

    assert clip.duration_sec > 1
    assert not marker_path.exists()


def test_missing_executable_is_unavailable_and_raises(tmp_path):
    synthesizer = FliteSynthesizer(str(tmp_path / "missing"))

    assert not synthesizer.is_available()
    with pytest.raises(SpeechError):
        synthesizer.synthesize_speech("Text")
