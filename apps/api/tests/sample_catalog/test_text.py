import re
from collections import Counter

import pytest

from tangent.catalog.topics import TOPIC_NAMES
from tangent.catalog.types import ItemType, SegmentKind
from tests.sample_catalog.samples import DRAFTS, parametrize_drafts, select_drafts, select_segments


@pytest.mark.parametrize(
    ("item_type", "min_count"),
    [(ItemType.PODCAST, 8), (ItemType.BOOK, 12), (ItemType.VIDEO, 6), (ItemType.WIKI, 22)],
)
def test_each_type_has_its_minimum_item_count(item_type, min_count):
    assert len(select_drafts(item_type)) >= min_count


def test_items_use_only_known_topics():
    assert {topic for draft in DRAFTS.values() for topic in draft.topics} <= set(TOPIC_NAMES)


@pytest.mark.parametrize("topic", TOPIC_NAMES)
def test_each_topic_has_three_media_types(topic):
    assert len({draft.type for draft in DRAFTS.values() if topic in draft.topics}) >= 3


def test_stoicism_has_all_media_types():
    item_types = {draft.type for draft in DRAFTS.values() if "Stoic" in draft.summary}

    assert item_types == set(ItemType)


def test_featured_items_have_all_media_types():
    assert {draft.type for draft in DRAFTS.values() if draft.featured} == set(ItemType)


def test_no_segment_text_is_repeated():
    body_counts = Counter(segment.body for draft in DRAFTS.values() for segment in draft.segments)

    assert [body for body, count in body_counts.items() if count > 1] == []


@parametrize_drafts(ItemType.PODCAST)
def test_podcast_has_key_moments_insights_and_two_speakers(draft):
    lines = select_segments(draft, SegmentKind.TRANSCRIPT_LINE)

    assert len(select_segments(draft, SegmentKind.KEY_MOMENT)) == 8
    assert len(select_segments(draft, SegmentKind.INSIGHT)) == 4
    assert {line.speaker for line in lines} == {"Host", "Co-host"}


@parametrize_drafts(ItemType.VIDEO)
def test_video_has_a_breakdown_insights_and_a_transcript(draft):
    assert len(select_segments(draft, SegmentKind.BREAKDOWN)) >= 4
    assert len(select_segments(draft, SegmentKind.INSIGHT)) >= 4
    assert select_segments(draft, SegmentKind.TRANSCRIPT_LINE)


@parametrize_drafts(ItemType.BOOK)
def test_book_has_chapters_and_takeaways(draft):
    assert len(select_segments(draft, SegmentKind.CHAPTER)) >= 4
    assert len(select_segments(draft, SegmentKind.TAKEAWAY)) == 5


@parametrize_drafts(ItemType.BOOK)
def test_each_chapter_contains_its_highlights_without_markers(draft):
    highlights = select_segments(draft, SegmentKind.CHAPTER_HIGHLIGHT)

    for order, chapter in enumerate(select_segments(draft, SegmentKind.CHAPTER)):
        bodies = [highlight.body for highlight in highlights if highlight.chapter_order == order]
        assert bodies
        assert all(body in chapter.body for body in bodies)
        assert "==" not in chapter.body


@parametrize_drafts(ItemType.WIKI)
def test_article_has_an_untitled_introduction_and_three_sections(draft):
    introduction, *sections = draft.segments

    assert (introduction.title, introduction.level) == (None, 1)
    assert len(sections) >= 3
    assert all(section.title and section.level == 2 for section in sections)


@parametrize_drafts(ItemType.WIKI)
def test_article_links_to_other_sample_items(draft):
    urls = {url for section in draft.segments for url in re.findall(r"\]\((.+?)\)", section.body)}
    expected_urls = {
        f"tangent://item/{item_id}" for item_id, other in DRAFTS.items() if other is not draft
    }

    assert urls
    assert urls <= expected_urls
