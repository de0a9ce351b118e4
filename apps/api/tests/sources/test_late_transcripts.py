"""Episodes whose transcript becomes available after their import."""

from datetime import timedelta

import pytest
import time_machine

from tangent.clock import get_current_time
from tangent.editor.regeneration import run_generation_jobs
from tangent.sources.following import TRANSCRIPT_RETRY_PERIOD, refresh_due_feeds
from tangent.sources.jobs import run_queued_imports
from tests.generation.samples import build_recording
from tests.sources.builders import (
    FEED_URL,
    build_captions,
    build_entry,
    build_feed,
    build_transcript_tag,
)

TRANSCRIPT_URL = "https://example.com/1.vtt"
LINES = [line.text for line in build_recording().transcript]


@pytest.fixture
def item_path(console, fetcher):
    """The admin route of a followed feed's episode, whose transcript was unreachable."""
    fetcher.responses[FEED_URL] = build_feed(build_entry(1, build_transcript_tag(TRANSCRIPT_URL)))
    console.import_episodes(FEED_URL, [0], follow=True)
    return f"/admin/items/{console.list_items()[0].id}"


def run_jobs_after(runtime, delay):
    with time_machine.travel(get_current_time() + delay):
        refresh_due_feeds(runtime)
        run_queued_imports(runtime)
        run_generation_jobs(runtime)


def test_episode_can_be_picked_again(console, editor, item_path):
    job = console.import_link(FEED_URL)

    (episode,) = editor.get(f"/admin/imports/{job['id']}/episodes").json["items"]

    assert not episode["isImported"]


def test_second_import_adds_the_transcript_and_keeps_edits(
    console, editor, runtime, fetcher, item_path
):
    editor.patch(item_path, json={"summary": "Mine"})
    fetcher.responses[TRANSCRIPT_URL] = build_captions(*LINES)

    console.import_episodes(FEED_URL, [0])
    run_generation_jobs(runtime)

    item = editor.get(item_path).json
    assert (len(console.list_items()), item["transcriptLineCount"]) == (1, len(LINES))
    assert {segment["kind"] for segment in item["segments"]} == {"key_moment", "insight"}
    assert (item["summary"], item["notes"]) == ("Mine", [])


def test_added_transcript_follows_the_free_tier_rules(console, editor, learner, fetcher, item_path):
    item_id = editor.post(f"{item_path}/publish").json["id"]
    fetcher.responses[TRANSCRIPT_URL] = build_captions(*LINES)

    console.import_episodes(FEED_URL, [0])

    assert len(learner.get(f"/items/{item_id}/segments").json["items"]) == len(LINES) // 5


def test_unchanged_feed_is_retried_until_the_transcript_arrives(
    editor, runtime, fetcher, item_path
):
    run_jobs_after(runtime, timedelta(hours=2))
    fetcher.responses[TRANSCRIPT_URL] = build_captions(*LINES)

    run_jobs_after(runtime, timedelta(hours=4))

    assert editor.get(item_path).json["transcriptLineCount"] == len(LINES)


def test_retries_end_after_the_retry_period(runtime, fetcher, item_path):
    fetcher.requests.clear()

    run_jobs_after(runtime, TRANSCRIPT_RETRY_PERIOD)

    assert [request.url for request in fetcher.requests] == [FEED_URL]
