"""Speech synthesis of a recording's script, with the measured start of each line."""

import re
import tomllib
from dataclasses import dataclass

import numpy as np

from dev.catalog.recordings import CATALOG_DIRECTORY, Recording
from dev.catalog.sources import NARRATOR
from tangent.generation.audio import AudioClip, concatenate_clips, create_silence
from tangent.generation.speech import SpeechSynthesizer, Voice

VOICES: dict[str, Voice] = {"Host": "rms", "Co-host": "slt", NARRATOR: "rms"}
LINE_PAUSE_SEC = 0.3
PASSAGE_PAUSE_SEC = 0.6
# Peak amplitude of every line, so that both voices are equally loud.
PEAK_AMPLITUDE = 26_000

_RESPELLINGS: dict[str, str] = tomllib.loads(
    (CATALOG_DIRECTORY / "pronunciations.toml").read_text("utf-8")
)
_RESPELLED_PHRASE = re.compile(rf"\b(?:{'|'.join(map(re.escape, _RESPELLINGS))})\b")


@dataclass(frozen=True, slots=True)
class Narration:
    clip: AudioClip
    # One list per passage, with the start of each of its lines.
    line_starts_sec: list[list[float]]


def synthesize_narration(recording: Recording, synthesizer: SpeechSynthesizer) -> Narration:
    """Synthesize each line separately, so that its start is the length of the audio before it."""
    clips: list[AudioClip] = []
    line_starts_sec: list[list[float]] = []
    for lines in recording.passages:
        line_starts_sec.append([])
        for line in lines:
            line_starts_sec[-1].append(round(sum(clip.duration_sec for clip in clips), 2))
            speech = synthesizer.synthesize_speech(respell_text(line.text), VOICES[line.speaker])
            clips += [_normalize_peak(speech), create_silence(LINE_PAUSE_SEC)]
        clips.append(create_silence(PASSAGE_PAUSE_SEC))
    return Narration(concatenate_clips(clips), line_starts_sec)


def respell_text(text: str) -> str:
    """Replace the phrases that flite mispronounces with their entries in pronunciations.toml."""
    return _RESPELLED_PHRASE.sub(lambda match: _RESPELLINGS[match[0]], text)


def _normalize_peak(clip: AudioClip) -> AudioClip:
    samples = clip.samples.astype(np.float64)
    return AudioClip((samples * PEAK_AMPLITUDE / np.abs(samples).max()).astype(np.int16))
