"""Rendering of SVG slides and their encoding, with narration, as H.264 video."""

import math
import subprocess
import tempfile
from bisect import bisect_right
from collections.abc import Iterator
from pathlib import Path
from typing import Any

import av
import numpy as np
from PIL import Image

from dev.catalog.narration import Narration
from dev.catalog.recordings import CATALOG_DIRECTORY
from tangent.generation.audio import AAC_BIT_RATE, SAMPLE_RATE, create_audio_frame

SLIDES_DIRECTORY = CATALOG_DIRECTORY / "slides"
SLIDE_WIDTH = 1280
SLIDE_HEIGHT = 720
FRAME_RATE = 15
CROSSFADE_SEC = 0.4
KEYFRAME_INTERVAL_SEC = 5
RENDER_TIMEOUT_SEC = 120


def render_slides(item_id: str, slide_count: int, chromium_executable: str) -> list[Image.Image]:
    """Rasterize `slides/<item_id>.svg`, whose `slide_count` slides are stacked vertically."""
    with tempfile.TemporaryDirectory() as directory:
        screenshot_path = Path(directory, "slides.png")
        command = [
            chromium_executable,
            "--headless",
            # Chromium's sandbox does not start in containers; the input is a repository file.
            "--no-sandbox",
            "--hide-scrollbars",
            f"--user-data-dir={directory}",
            # The viewport is shorter than the window, so one extra slide of height is requested.
            f"--window-size={SLIDE_WIDTH},{SLIDE_HEIGHT * (slide_count + 1)}",
            f"--screenshot={screenshot_path}",
            (SLIDES_DIRECTORY / f"{item_id}.svg").as_uri(),
        ]
        subprocess.run(command, check=True, capture_output=True, timeout=RENDER_TIMEOUT_SEC)
        screenshot = Image.open(screenshot_path).convert("RGB")
    return [
        screenshot.crop((0, index * SLIDE_HEIGHT, SLIDE_WIDTH, (index + 1) * SLIDE_HEIGHT))
        for index in range(slide_count)
    ]


def encode_video(slides: list[Image.Image], narration: Narration, output_path: Path) -> None:
    """Write an MP4 file that shows each slide during the passage with the same index."""
    with av.open(str(output_path), "w", options={"movflags": "+faststart"}) as file:
        video_stream = file.add_stream(
            "h264", rate=FRAME_RATE, options={"crf": "24", "preset": "veryfast"}
        )
        video_stream.width = SLIDE_WIDTH
        video_stream.height = SLIDE_HEIGHT
        video_stream.pix_fmt = "yuv420p"
        video_stream.gop_size = KEYFRAME_INTERVAL_SEC * FRAME_RATE
        audio_stream = file.add_stream("aac", rate=SAMPLE_RATE, layout="mono")
        audio_stream.bit_rate = AAC_BIT_RATE

        packets: list[av.Packet[Any]] = audio_stream.encode(create_audio_frame(narration.clip))
        packets += audio_stream.encode(None)
        for frame_index, frame in enumerate(_generate_frames(slides, narration)):
            frame.pts = frame_index
            packets += video_stream.encode(frame)
        packets += video_stream.encode(None)
        # Packets are interleaved by time so that playback can start during the download.
        file.mux(sorted(packets, key=_get_decode_time_sec))


def _generate_frames(slides: list[Image.Image], narration: Narration) -> Iterator[av.VideoFrame]:
    """Yield every frame. A crossfade ends when the next passage starts."""
    still_frames = [_convert_to_frame(slide) for slide in slides]
    next_starts_sec = [starts_sec[0] for starts_sec in narration.line_starts_sec[1:]] + [math.inf]
    for frame_index in range(round(narration.clip.duration_sec * FRAME_RATE)):
        time_sec = frame_index / FRAME_RATE
        index = bisect_right(next_starts_sec, time_sec)
        next_opacity = 1 - (next_starts_sec[index] - time_sec) / CROSSFADE_SEC
        if next_opacity > 0:
            yield _convert_to_frame(Image.blend(slides[index], slides[index + 1], next_opacity))
        else:
            yield still_frames[index]


def _convert_to_frame(image: Image.Image) -> av.VideoFrame:
    return av.VideoFrame.from_ndarray(np.asarray(image), format="rgb24").reformat(format="yuv420p")


def _get_decode_time_sec(packet: "av.Packet[Any]") -> float:
    return float((packet.dts or 0) * packet.time_base)
