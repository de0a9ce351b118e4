"""Mono PCM audio: decoding, AAC encoding and waveform peaks."""

from collections.abc import Sequence
from dataclasses import dataclass
from pathlib import Path

import av
import numpy as np
from numpy.typing import NDArray

SAMPLE_RATE = 16_000
AAC_BIT_RATE = 32_000
WAVEFORM_PEAK_COUNT = 64


@dataclass(frozen=True, slots=True)
class AudioClip:
    """Mono 16-bit samples at `SAMPLE_RATE`."""

    samples: NDArray[np.int16]

    @property
    def duration_sec(self) -> float:
        return len(self.samples) / SAMPLE_RATE


def create_silence(duration_sec: float) -> AudioClip:
    return AudioClip(np.zeros(round(duration_sec * SAMPLE_RATE), dtype=np.int16))


def concatenate_clips(clips: Sequence[AudioClip]) -> AudioClip:
    return AudioClip(np.concatenate([create_silence(0).samples, *(c.samples for c in clips)]))


def decode_audio(path: Path) -> AudioClip:
    """Decode the first audio stream of the file at `path`."""
    resampler = av.AudioResampler(format="s16", layout="mono", rate=SAMPLE_RATE)
    with av.open(str(path)) as container:
        frames = [
            resampled
            for frame in container.decode(audio=0)
            for resampled in resampler.resample(frame)
        ]
    frames.extend(resampler.resample(None))
    return concatenate_clips([AudioClip(f.to_ndarray()[0].astype(np.int16)) for f in frames])


def create_audio_frame(clip: AudioClip) -> av.AudioFrame:
    """Return `clip` as one PyAV frame; an encoder splits it into frames of its own size."""
    frame = av.AudioFrame.from_ndarray(clip.samples[np.newaxis], format="s16", layout="mono")
    frame.sample_rate = SAMPLE_RATE
    frame.pts = 0
    return frame


def encode_aac(clip: AudioClip, output_path: Path) -> None:
    """Write `clip` to `output_path` as an M4A file that can play while it downloads."""
    with av.open(str(output_path), "w", format="ipod", options={"movflags": "+faststart"}) as file:
        stream = file.add_stream("aac", rate=SAMPLE_RATE, layout="mono")
        stream.bit_rate = AAC_BIT_RATE
        file.mux(stream.encode(create_audio_frame(clip)))
        file.mux(stream.encode(None))


def compute_waveform_peaks(clip: AudioClip, peak_count: int = WAVEFORM_PEAK_COUNT) -> list[float]:
    """Return the RMS amplitude of `peak_count` equal intervals, scaled so the loudest is 1."""
    amplitudes = [
        float(np.sqrt(np.mean(np.square(interval, dtype=np.float64)))) if len(interval) else 0.0
        for interval in np.array_split(clip.samples, peak_count)
    ]
    max_amplitude = max(amplitudes) or 1.0
    return [round(amplitude / max_amplitude, 2) for amplitude in amplitudes]
