"""Audio and video files: duration, tags, chapters, waveform and poster frame."""

from contextlib import suppress
from io import BytesIO
from itertools import islice
from pathlib import Path

import av
import numpy as np
from av.container import InputContainer
from av.stream import Disposition, Stream
from PIL import Image, ImageStat

from tangent.catalog.types import ItemType
from tangent.sources.errors import SourceError
from tangent.sources.parsers.chapters import build_markers
from tangent.sources.parsers.documents import ChapterMarker, Recording
from tangent.sources.parsers.text import normalize_text

_SUFFIXES_BY_DEMUXER = {
    "mp3": ".mp3", "mov": ".mp4", "aac": ".aac", "wav": ".wav", "flac": ".flac", "ogg": ".ogg",
    "matroska": ".webm",
}  # fmt: skip
# Playlist demuxers would open the other files and URLs that their input names.
_OPEN_OPTIONS = {"format_whitelist": ",".join(_SUFFIXES_BY_DEMUXER), "protocol_whitelist": "file"}
_PHONE_CODECS = ("h264", "hevc", "aac", "mp3", "flac", "pcm_")
_PEAK_COUNT = 96
_FRAMES_PER_PEAK = 12
_POSTER_POSITIONS = (0.1, 0.25, 0.5, 0)
_END_POSITION = 0.95
_MIN_POSTER_CONTRAST = 12


def probe_recording(path: Path, default_title: str) -> Recording:
    try:
        with av.open(str(path.resolve()), options=_OPEN_OPTIONS, metadata_errors="replace") as file:
            return _read_recording(file, default_title)
    except av.FFmpegError as error:
        raise SourceError("Couldn't read the audio or video file. It may be damaged.") from error


def _read_recording(container: InputContainer, default_title: str) -> Recording:
    pictures = [s for s in container.streams.video if s.disposition & Disposition.attached_pic]
    videos = [stream for stream in container.streams.video if stream not in pictures]
    if not container.duration or not (videos or container.streams.audio):
        raise SourceError("This file has no audio or video to play.")
    # Ogg files keep their tags on the stream, and the other formats on the container.
    tag_sets = [*(stream.metadata for stream in container.streams.audio), container.metadata]
    tags = {name.lower(): value for tag_set in tag_sets for name, value in tag_set.items()}
    suffix = _SUFFIXES_BY_DEMUXER[container.format.name.partition(",")[0]]
    if videos:
        cover_image = _extract_poster_frame(container, videos[0])
    else:
        cover_image = bytes(next(container.demux(pictures[0]))) if pictures else None
    return Recording(
        type=ItemType.VIDEO if videos else ItemType.PODCAST,
        title=normalize_text(tags.get("title", "")) or default_title,
        creator=normalize_text(tags.get("album") or tags.get("artist", "")) or None,
        description=normalize_text(tags.get("description") or tags.get("comment", "")),
        duration_sec=max(round(container.duration / av.time_base), 1),
        file_suffix=".m4a" if suffix == ".mp4" and not videos else suffix,
        markers=_list_markers(container),
        waveform_peaks=None if videos else _measure_peaks(container),
        cover_image=cover_image,
        notes=_list_playback_notes(container, [*videos[:1], *container.streams.audio[:1]]),
    )


def _list_playback_notes(container: InputContainer, streams: list[Stream]) -> list[str]:
    notes = [
        f"Some phones can't play {name}. Use MP3, or MP4 with H.264 and AAC."
        for stream in streams
        if not (name := stream.codec_context.codec.canonical_name).startswith(_PHONE_CODECS)
    ]
    _seek(container, _END_POSITION)
    if not any(packet.size for packet in islice(container.demux(streams), _FRAMES_PER_PEAK)):
        notes.append("The file ends before its stated length. It may be incomplete.")
    return notes


def _list_markers(container: InputContainer) -> list[ChapterMarker]:
    return build_markers(
        (float(chapter["start"] * time_base), chapter["metadata"].get("title", ""))
        for chapter in container.chapters()
        if (time_base := chapter["time_base"])
    )


def _seek(container: InputContainer, position: float) -> None:
    """Seek to the key frame before `position`, a share of the duration from 0 to 1."""
    container.seek(int((container.duration or 0) * position))


def _extract_poster_frame(container: InputContainer, stream: av.VideoStream) -> bytes | None:
    """Return an early frame that is not blank, as JPEG."""
    image: Image.Image | None = None
    for position in _POSTER_POSITIONS:
        _seek(container, position)
        target_sec = (container.duration or 0) * position / av.time_base
        frames = (frame for frame in container.decode(stream) if (frame.time or 0) >= target_sec)
        if frame := next(frames, None):
            image = frame.to_image().rotate(frame.rotation, expand=True)  # type: ignore[no-untyped-call]
            if ImageStat.Stat(image.convert("L")).stddev[0] >= _MIN_POSTER_CONTRAST:
                break
    if image is None:
        return None
    output = BytesIO()
    image.save(output, "JPEG", quality=95)
    return output.getvalue()


def _measure_peaks(container: InputContainer) -> list[float]:
    """Sample the loudness at equal intervals, so that the cost does not grow with the duration."""
    levels = np.zeros(_PEAK_COUNT)
    for index in range(_PEAK_COUNT):
        _seek(container, index / _PEAK_COUNT)
        # The first packet after a seek can be undecodable; that interval then counts as silent.
        with suppress(av.InvalidDataError):
            frames = islice(container.decode(audio=0), _FRAMES_PER_PEAK)
            levels[index] = max((frame.to_ndarray().std() for frame in frames), default=0)
    return [round(float(level), 2) for level in levels / (levels.max() or 1)]
