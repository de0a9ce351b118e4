from collections import Counter

import pytest

from tangent.catalog.drafts import SegmentDraft
from tangent.catalog.types import ItemType, SegmentKind
from tests.support import build_segment_drafts, expire_premium, withdraw_stored_item


def count_readable_segments(client, item_id):
    segments = client.get(f"/items/{item_id}/segments").json["items"]
    return Counter(segment["kind"] for segment in segments if segment["body"] is not None)


@pytest.fixture
def podcast_id(add_item):
    return add_item(
        type=ItemType.PODCAST,
        segments=[
            *build_segment_drafts(SegmentKind.KEY_MOMENT, 8),
            *build_segment_drafts(SegmentKind.INSIGHT, 4),
            *build_segment_drafts(SegmentKind.TRANSCRIPT_LINE, 54),
        ],
    )


@pytest.fixture
def book_id(add_item):
    return add_item(
        type=ItemType.BOOK,
        segments=[
            *build_segment_drafts(SegmentKind.CHAPTER, 4),
            *build_segment_drafts(SegmentKind.TAKEAWAY, 5),
            *(
                SegmentDraft(SegmentKind.CHAPTER_HIGHLIGHT, "Quote", chapter_order=order)
                for order in range(4)
            ),
        ],
    )


def test_free_podcast_share(learner, podcast_id):
    expected = {"key_moment": 3, "insight": 2, "transcript_line": 10}

    assert count_readable_segments(learner, podcast_id) == expected


def test_locked_segments_are_counted(learner, podcast_id):
    locked_counts = learner.get(f"/items/{podcast_id}/segments").json["lockedCounts"]

    assert locked_counts == {"key_moment": 5, "insight": 2, "transcript_line": 44}


def test_transcript_lock_time_is_the_start_of_the_first_locked_line(learner, premium, add_item):
    lines = [
        SegmentDraft(SegmentKind.TRANSCRIPT_LINE, "Line", start_sec=index * 5)
        for index in range(10)
    ]
    url = f"/items/{add_item(type=ItemType.PODCAST, segments=lines)}/segments"

    assert learner.get(url).json["lockStartSeconds"] == {"transcript_line": 10}
    assert premium.get(url).json["lockStartSeconds"] == {}


def test_short_transcript_has_one_free_line(learner, add_item):
    lines = build_segment_drafts(SegmentKind.TRANSCRIPT_LINE, 3)
    item_id = add_item(type=ItemType.PODCAST, segments=lines)

    assert count_readable_segments(learner, item_id) == {"transcript_line": 1}


def test_free_book_share(learner, book_id):
    expected = {"chapter": 2, "takeaway": 2, "chapter_highlight": 2}

    assert count_readable_segments(learner, book_id) == expected


def test_locked_chapter_shows_its_title_and_no_text(learner, book_id):
    response = learner.get(f"/items/{book_id}/segments")

    assert "chapter title 3" in response.text
    assert "chapter body 3" not in response.text


def test_free_video_share(learner, add_item):
    kinds = (SegmentKind.BREAKDOWN, SegmentKind.INSIGHT, SegmentKind.TRANSCRIPT_LINE)
    segments = [draft for kind in kinds for draft in build_segment_drafts(kind, 10)]
    item_id = add_item(type=ItemType.VIDEO, segments=segments)

    assert count_readable_segments(learner, item_id) == {"breakdown": 2, "insight": 2}


def test_wiki_is_free(learner, add_item):
    item_id = add_item(segments=build_segment_drafts(SegmentKind.SECTION, 9))

    assert count_readable_segments(learner, item_id) == {"section": 9}


def test_premium_chapter_locks_its_highlights(learner, add_item):
    segments = [
        SegmentDraft(SegmentKind.CHAPTER, "Text", premium=True),
        SegmentDraft(SegmentKind.CHAPTER_HIGHLIGHT, "Quote", chapter_order=0),
    ]
    item_id = add_item(type=ItemType.BOOK, segments=segments)

    assert count_readable_segments(learner, item_id) == {}


def test_premium_reads_everything(premium, podcast_id):
    assert count_readable_segments(premium, podcast_id).total() == 66


def test_segments_lock_when_premium_expires(runtime, premium, podcast_id):
    expire_premium(runtime, premium.user_id)

    assert count_readable_segments(premium, podcast_id).total() == 15


@pytest.mark.parametrize("suffix", ["", "/segments", "/related"])
def test_withdrawn_item_is_no_longer_available(runtime, learner, podcast_id, suffix):
    withdraw_stored_item(runtime, podcast_id)

    response = learner.get(f"/items/{podcast_id}{suffix}")

    assert (response.status_code, response.json["error"]["message"]) == (404, "No longer available")


def test_draft_is_not_served(learner, add_item):
    assert learner.get(f"/items/{add_item(is_published=False)}").status_code == 404
