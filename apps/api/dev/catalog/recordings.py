"""The script of each media file, and the measurements stored when the file is generated."""

import hashlib
from dataclasses import dataclass
from pathlib import Path

from pydantic import BaseModel

CATALOG_DIRECTORY = Path(__file__).parent
MEDIA_DIRECTORY = CATALOG_DIRECTORY / "media"
TIMINGS_DIRECTORY = CATALOG_DIRECTORY / "timings"


class Timing(BaseModel):
    # `Recording.script_digest` at the time of generation.
    script_digest: str
    duration_sec: float
    # One list per passage, with the start of each of its lines.
    line_starts_sec: list[list[float]]
    waveform_peaks: list[float] | None = None


@dataclass(frozen=True, slots=True)
class ScriptLine:
    speaker: str
    text: str


@dataclass(frozen=True, slots=True)
class Recording:
    """One media file and its spoken lines, grouped by passage."""

    file_name: str
    passages: list[list[ScriptLine]]

    @property
    def media_path(self) -> Path:
        return MEDIA_DIRECTORY / self.file_name

    @property
    def timing_path(self) -> Path:
        return (TIMINGS_DIRECTORY / self.file_name).with_suffix(".json")

    @property
    def script_digest(self) -> str:
        script = "\n\n".join(
            "\n".join(f"{line.speaker}: {line.text}" for line in lines) for lines in self.passages
        )
        return hashlib.sha256(script.encode()).hexdigest()

    def read_timing(self) -> Timing:
        return Timing.model_validate_json(self.timing_path.read_bytes())

    def is_up_to_date(self) -> bool:
        """Return whether the media file exists and was generated from the current script."""
        return (
            self.media_path.exists()
            and self.timing_path.exists()
            and self.read_timing().script_digest == self.script_digest
        )
