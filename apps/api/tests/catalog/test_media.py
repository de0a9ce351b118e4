from datetime import timedelta

import pytest
import time_machine

from tangent.catalog.types import ItemType, SegmentKind
from tangent.clock import get_current_time
from tests.support import build_segment_drafts, withdraw_stored_item

AUDIO_BYTES = bytes(range(100))


@pytest.fixture(autouse=True)
def write_media(settings):
    (settings.media_directory / "audio.m4a").write_bytes(AUDIO_BYTES)


@pytest.fixture
def podcast_id(add_item):
    return add_item(type=ItemType.PODCAST, media_url="audio.m4a")


@pytest.fixture
def media_url(learner, podcast_id):
    return learner.get(f"/media/{podcast_id}").json["url"]


@pytest.fixture
def chapter_ids(add_item, premium):
    chapters = build_segment_drafts(SegmentKind.CHAPTER, 3, media_url="audio.m4a")
    book_id = add_item(type=ItemType.BOOK, segments=chapters)
    return [segment["id"] for segment in premium.get(f"/items/{book_id}/segments").json["items"]]


def test_signed_url_needs_no_token(anonymous, media_url):
    response = anonymous.get(media_url)

    assert (response.data, response.mimetype) == (AUDIO_BYTES, "audio/mp4")


def test_range_request(anonymous, media_url):
    response = anonymous.get(media_url, headers={"Range": "bytes=10-19"})

    assert (response.status_code, response.data) == (206, AUDIO_BYTES[10:20])


def test_url_expires(anonymous, media_url):
    with time_machine.travel(get_current_time() + timedelta(hours=2, seconds=2)):
        assert anonymous.get(media_url).status_code == 403


def test_altered_url_is_refused(anonymous, media_url):
    assert anonymous.get(media_url.replace("/files/", "/files/x")).status_code == 403


def test_url_stops_working_when_the_item_is_withdrawn(runtime, anonymous, podcast_id, media_url):
    withdraw_stored_item(runtime, podcast_id)

    assert anonymous.get(media_url).status_code == 404


def test_publisher_audio_is_a_redirect(learner, add_item):
    item_id = add_item(type=ItemType.PODCAST, media_url="https://example.com/1.mp3?a=b")

    response = learner.get(learner.get(f"/media/{item_id}").json["url"])

    assert response.location == "https://example.com/1.mp3?a=b"


def test_narration_is_as_locked_as_its_chapter(learner, chapter_ids):
    statuses = [learner.get(f"/media/{chapter_id}").status_code for chapter_id in chapter_ids]

    assert statuses == [200, 200, 402]


def test_premium_gets_every_narration(premium, chapter_ids):
    assert premium.get(premium.get(f"/media/{chapter_ids[2]}").json["url"]).data == AUDIO_BYTES


def test_only_an_editor_gets_unpublished_media(learner, editor, add_item):
    path = f"/media/{add_item(type=ItemType.PODCAST, media_url='audio.m4a', is_published=False)}"

    assert (learner.get(path).status_code, editor.get(path).status_code) == (404, 200)


def test_stored_cover_is_served(settings, learner, anonymous, add_item):
    (settings.media_directory / "cover.png").write_bytes(b"image")
    item_id = add_item(cover_url="cover.png")

    assert anonymous.get(learner.get(f"/items/{item_id}").json["coverUrl"]).data == b"image"


@pytest.mark.parametrize(("chapter_sec", "expected"), [(60, 120), (None, None)])
def test_book_duration_is_that_of_its_narration(learner, add_item, chapter_sec, expected):
    chapters = build_segment_drafts(SegmentKind.CHAPTER, 2, duration_sec=chapter_sec)
    book_id = add_item(type=ItemType.BOOK, segments=chapters)

    assert learner.get(f"/items/{book_id}").json["durationSec"] == expected
