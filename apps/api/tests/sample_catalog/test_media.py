from pathlib import PurePosixPath

import av
import numpy as np
import pytest

from dev.catalog.loader import MEDIA_DIRECTORY, MEDIA_PREFIX
from dev.catalog.sources import read_sources
from tangent.catalog.types import ItemType, SegmentKind
from tangent.generation.audio import SAMPLE_RATE, compute_waveform_peaks, decode_audio
from tests.sample_catalog.samples import parametrize_drafts, select_segments

MAX_MEDIA_BYTES = 35_000_000
RECORDINGS = [recording for source in read_sources() for recording in source.recordings]


def get_media_path(media_url):
    return MEDIA_DIRECTORY / PurePosixPath(media_url).relative_to(MEDIA_PREFIX)


def probe_duration_sec(media_url):
    with av.open(get_media_path(media_url)) as container:
        return container.duration / av.time_base


def measure_peak(clip, start_sec, end_sec):
    samples = clip.samples[round(start_sec * SAMPLE_RATE) : round(end_sec * SAMPLE_RATE)]
    return np.abs(samples.astype(int)).max()


def decode_frame(container, time_sec):
    container.seek(round(time_sec * av.time_base))
    frame = next(frame for frame in container.decode(video=0) if frame.time >= time_sec)
    return frame.to_ndarray(format="gray").astype(int)


def test_media_fits_the_size_limit():
    assert sum(path.stat().st_size for path in MEDIA_DIRECTORY.iterdir()) <= MAX_MEDIA_BYTES


def test_media_directory_holds_only_the_recordings():
    assert set(MEDIA_DIRECTORY.iterdir()) == {recording.media_path for recording in RECORDINGS}


def test_media_was_generated_from_the_current_text():
    assert [recording.file_name for recording in RECORDINGS if not recording.is_up_to_date()] == []


def test_media_metadata_precedes_the_samples():
    for recording in RECORDINGS:
        content = recording.media_path.read_bytes()
        assert content.index(b"moov") < content.index(b"mdat"), recording.file_name


@parametrize_drafts(ItemType.PODCAST)
def test_podcast_lasts_three_to_five_minutes(draft):
    assert 180 <= draft.duration_sec <= 300


@parametrize_drafts(ItemType.PODCAST, ItemType.VIDEO)
def test_item_duration_matches_its_media(draft):
    assert probe_duration_sec(draft.media_url) == pytest.approx(draft.duration_sec, abs=0.7)


@parametrize_drafts(ItemType.BOOK)
def test_chapter_durations_match_their_narration(draft):
    for chapter in select_segments(draft, SegmentKind.CHAPTER):
        assert probe_duration_sec(chapter.media_url) == pytest.approx(chapter.duration_sec, abs=0.7)


@parametrize_drafts(ItemType.PODCAST, ItemType.VIDEO)
def test_each_transcript_line_starts_between_silence_and_speech(draft):
    clip = decode_audio(get_media_path(draft.media_url))

    for line in select_segments(draft, SegmentKind.TRANSCRIPT_LINE)[1:]:
        assert measure_peak(clip, line.start_sec - 0.2, line.start_sec - 0.05) < 100, line.body
        assert measure_peak(clip, line.start_sec, line.start_sec + 0.6) > 3000, line.body


@parametrize_drafts(ItemType.PODCAST)
def test_waveform_peaks_match_the_audio(draft):
    clip = decode_audio(get_media_path(draft.media_url))

    assert compute_waveform_peaks(clip) == pytest.approx(draft.waveform_peaks, abs=0.05)


@parametrize_drafts(ItemType.VIDEO)
def test_slide_changes_at_each_breakdown_section(draft):
    with av.open(get_media_path(draft.media_url)) as container:
        for section in select_segments(draft, SegmentKind.BREAKDOWN)[1:]:
            previous_frame = decode_frame(container, section.start_sec - 1)
            first_frame = decode_frame(container, section.start_sec)
            assert np.abs(first_frame - previous_frame).mean() > 5, section.title
