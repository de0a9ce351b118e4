"""Text-to-speech for lens narration."""

import shutil
import subprocess
import tempfile
import unicodedata
from pathlib import Path
from typing import Literal, Protocol

from tangent.generation.audio import AudioClip, decode_audio

Voice = Literal["rms", "slt", "awb"]

DEFAULT_VOICE: Voice = "rms"
SYNTHESIS_TIMEOUT_SEC = 120

# flite reads ASCII only.
_ASCII_PUNCTUATION = str.maketrans(
    {"‘": "'", "’": "'", "“": '"', "”": '"', "—": ", ", "–": "-", "…": "..."}
)


class SpeechError(Exception):
    """The synthesizer is not installed, failed or timed out."""


class SpeechSynthesizer(Protocol):
    def is_available(self) -> bool:
        """Return whether `synthesize_speech` can run on this server."""

    def synthesize_speech(self, text: str, voice: Voice = DEFAULT_VOICE) -> AudioClip:
        """Return `text` spoken in `voice`, or raise `SpeechError`."""


class FliteSynthesizer:
    """Runs the `flite` program. The text is passed in a file, never as an argument."""

    def __init__(self, executable: str = "flite") -> None:
        self._executable = executable

    def is_available(self) -> bool:
        return shutil.which(self._executable) is not None

    def synthesize_speech(self, text: str, voice: Voice = DEFAULT_VOICE) -> AudioClip:
        with tempfile.TemporaryDirectory() as directory:
            text_path = Path(directory, "speech.txt")
            wave_path = Path(directory, "speech.wav")
            text_path.write_bytes(_encode_ascii(text))
            command = [
                self._executable,
                "-voice",
                voice,
                "-f",
                str(text_path),
                "-o",
                str(wave_path),
            ]
            try:
                subprocess.run(
                    command, check=True, capture_output=True, timeout=SYNTHESIS_TIMEOUT_SEC
                )
            except (OSError, subprocess.SubprocessError) as error:
                raise SpeechError(f"{self._executable} failed: {error}") from error
            return decode_audio(wave_path)


def _encode_ascii(text: str) -> bytes:
    decomposed_text = unicodedata.normalize("NFKD", text.translate(_ASCII_PUNCTUATION))
    return f"{decomposed_text}\n".encode("ascii", errors="ignore")
