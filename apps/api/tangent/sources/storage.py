"""The files of an import on the server's disk."""

import shutil
from collections.abc import Mapping
from io import BytesIO
from pathlib import Path
from typing import IO, Literal

from PIL import Image
from werkzeug.utils import secure_filename

from tangent.settings import Settings
from tangent.sources.parsers.detection import check_file_size

InputRole = Literal["file", "transcript", "chapters"]

INPUTS_DIRECTORY_NAME = "import-inputs"
_OUTPUTS_DIRECTORY_NAME = "imports"
_MAX_FILE_NAME_LENGTH = 100
_COVER_FORMATS = ("JPEG", "PNG", "WEBP", "GIF")
_MAX_COVER_SIZE = (1280, 1280)


class JobFiles:
    """A job's inputs, kept for retries until it succeeds, and its outputs, which the item owns."""

    def __init__(self, settings: Settings, job_id: str):
        self._media_directory = settings.media_directory
        self._input_directory = settings.media_directory / INPUTS_DIRECTORY_NAME / job_id
        self._output_directory = settings.media_directory / _OUTPUTS_DIRECTORY_NAME / job_id

    def save_inputs(self, uploads: Mapping[InputRole, tuple[str, IO[bytes]]]) -> None:
        """Store (file name, content) pairs: all of them, or none when one is refused."""
        try:
            for role, (file_name, content) in uploads.items():
                path = self.create_input_path(role, file_name)
                with path.open("wb") as file:
                    shutil.copyfileobj(content, file)
                check_file_size(path)
        except BaseException:
            self.delete_inputs()
            raise

    def create_input_path(self, role: InputRole, file_name: str) -> Path:
        self._input_directory.mkdir(parents=True, exist_ok=True)
        safe_name = secure_filename(file_name)[-_MAX_FILE_NAME_LENGTH:]
        return self._input_directory / f"{role}-{safe_name}"

    def find_input_path(self, role: InputRole) -> Path | None:
        return next(self._input_directory.glob(f"{role}-*"), None)

    def save_recording(self, path: Path, suffix: str) -> str:
        """Copy the recording at `path` to the outputs and return its `media_url`."""
        return self._build_media_url(
            shutil.copyfile(path, self._create_output_path(f"media{suffix}"))
        )

    def save_cover(self, content: bytes | None) -> str | None:
        """Store `content` as a JPEG and return its `cover_url`; None when it is not a bitmap."""
        try:
            image = Image.open(BytesIO(content or b""), formats=_COVER_FORMATS)
            image.thumbnail(_MAX_COVER_SIZE)
            cover = image.convert("RGB")
        except (OSError, ValueError, Image.DecompressionBombError):
            return None
        path = self._create_output_path("cover.jpg")
        cover.save(path, quality=85)
        return self._build_media_url(path)

    def delete_inputs(self) -> None:
        shutil.rmtree(self._input_directory, ignore_errors=True)

    def delete_outputs(self) -> None:
        shutil.rmtree(self._output_directory, ignore_errors=True)

    def _create_output_path(self, file_name: str) -> Path:
        self._output_directory.mkdir(parents=True, exist_ok=True)
        return self._output_directory / file_name

    def _build_media_url(self, path: Path) -> str:
        return path.relative_to(self._media_directory).as_posix()
