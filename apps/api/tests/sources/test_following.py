from datetime import timedelta

import pytest
import time_machine

from tangent.clock import get_current_time
from tangent.sources.errors import HttpStatusError
from tangent.sources.following import refresh_due_feeds
from tangent.sources.jobs import run_queued_imports
from tests.sources.builders import FEED_URL, build_entry, build_feed


@pytest.fixture
def feed_id(console, editor, fetcher):
    """A followed feed with two episodes, of which the first is imported."""
    fetcher.responses[FEED_URL] = build_feed(build_entry(1), build_entry(2))
    console.import_episodes(FEED_URL, [0], follow=True)
    fetcher.requests.clear()
    return editor.get("/admin/feeds").json["items"][0]["id"]


def run_jobs_after(runtime, hours):
    with time_machine.travel(get_current_time() + timedelta(hours=hours)):
        refresh_due_feeds(runtime)
        run_queued_imports(runtime)


def test_only_new_episodes_arrive_as_drafts(console, runtime, fetcher, feed_id):
    fetcher.responses[FEED_URL] = build_feed(*map(build_entry, (3, 1, 2)))

    run_jobs_after(runtime, hours=2)

    items = [(item.title, item.status) for item in console.list_items()]
    assert items == [("Lesson 1", "review"), ("Lesson 3", "draft")]


def test_feed_is_not_fetched_before_it_is_due(runtime, fetcher, feed_id):
    run_jobs_after(runtime, hours=0.5)

    assert fetcher.requests == []


def test_later_checks_are_conditional(console, runtime, fetcher, feed_id):
    run_jobs_after(runtime, hours=2)
    run_jobs_after(runtime, hours=4)

    assert fetcher.requests[-1].validators.etag is not None
    assert len(console.list_items()) == 1


def test_moved_audio_of_an_imported_episode_is_followed(console, runtime, fetcher, feed_id):
    fetcher.responses[FEED_URL] = build_feed(build_entry(1, url="https://new.example/1.mp3"))

    run_jobs_after(runtime, hours=2)

    assert [item.media_url for item in console.list_items()] == ["https://new.example/1.mp3"]


def test_failure_is_shown_and_retry_after_delays_the_next_check(editor, runtime, fetcher, feed_id):
    fetcher.responses[FEED_URL] = HttpStatusError("The host is busy.", retry_after_sec=86_400)

    run_jobs_after(runtime, hours=2)
    run_jobs_after(runtime, hours=12)

    assert len(fetcher.requests) == 1
    assert editor.get("/admin/feeds").json["items"][0]["failureReason"] == "The host is busy."


def test_editor_can_have_a_feed_checked_now(editor, runtime, fetcher, feed_id):
    editor.post(f"/admin/feeds/{feed_id}/refresh")

    run_jobs_after(runtime, hours=0)

    assert len(fetcher.requests) == 1


def test_unfollowed_feed_is_not_fetched(editor, runtime, fetcher, feed_id):
    editor.delete(f"/admin/feeds/{feed_id}")

    run_jobs_after(runtime, hours=2)

    assert fetcher.requests == []


def test_uploaded_feed_cannot_be_followed(console, editor):
    job = console.upload("feed.xml", build_feed(build_entry()).encode())

    selection = {"indexes": [0], "follow": True}
    response = editor.post(f"/admin/imports/{job['id']}/episodes", json=selection)

    assert response.json["error"]["code"] == "feed_without_link"
