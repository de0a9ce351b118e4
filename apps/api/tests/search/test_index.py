import pytest
from sqlalchemy import select

from tangent.catalog.drafts import SegmentDraft
from tangent.catalog.models import ContentItem
from tangent.catalog.publishing import load_segments, publish_item, refresh_item
from tangent.catalog.service import get_item
from tangent.catalog.types import ItemType, SegmentKind
from tangent.search import index
from tangent.search.models import SearchBlock
from tests.search.support import search_items, search_titles
from tests.support import withdraw_stored_item


@pytest.fixture
def podcast_id(add_item):
    texts = ["Tea came from China.", *["More talk."] * 3, "Matcha is powdered tea."]
    lines = [SegmentDraft(SegmentKind.TRANSCRIPT_LINE, t, start_sec=i) for i, t in enumerate(texts)]
    moment = SegmentDraft(
        SegmentKind.KEY_MOMENT, "Origins.", title="Secret", start_sec=0, premium=True
    )
    return add_item(title="Leaves", type=ItemType.PODCAST, segments=[*lines, moment])


def test_draft_is_not_found(learner, add_item):
    add_item(title="Gravity", is_published=False)
    assert search_titles(learner, "gravity") == []


def test_withdrawal_removes_only_that_item(learner, add_item, runtime):
    add_item(title="Gravity waves")
    withdraw_stored_item(runtime, add_item(title="Gravity wells"))
    assert search_titles(learner, "gravity wells") == ["Gravity waves"]


def test_withdrawal_restores_corpus_statistics(podcast_id, runtime):
    withdraw_stored_item(runtime, podcast_id)
    with runtime.open_session() as session:
        block = session.scalars(select(SearchBlock)).one()
    assert (block.item_count, block.free_length, block.full_length) == (0, 0, 0)


def test_republished_item_is_found(learner, podcast_id, runtime):
    withdraw_stored_item(runtime, podcast_id)
    with runtime.open_transaction() as session:
        publish_item(session, get_item(session, podcast_id))
    assert search_titles(learner, "tea") == ["Leaves"]


def test_edit_replaces_indexed_text(learner, podcast_id, runtime):
    with runtime.open_transaction() as session:
        item = get_item(session, podcast_id)
        item.title = "Brewing"
        refresh_item(session, item)
    assert (search_titles(learner, "leaves"), search_titles(learner, "brew")) == ([], ["Brewing"])


def test_rolled_back_publication_is_not_indexed(learner, add_item, runtime):
    item_id = add_item(title="Gravity", is_published=False)
    with runtime.open_session() as session:
        publish_item(session, get_item(session, item_id))
    assert search_titles(learner, "gravity") == []


def test_finds_items_in_every_block(learner, add_item, runtime):
    add_item(title="Gravity waves")
    item_id = add_item(title="Gravity wells", is_published=False)
    with runtime.open_transaction() as session:
        get_item(session, item_id).number = 1000
        session.flush()
        publish_item(session, session.get(ContentItem, 1000))
    assert sorted(search_titles(learner, "gravity")) == ["Gravity waves", "Gravity wells"]


@pytest.mark.parametrize("query", ["matcha", "matca", "match"])
def test_locked_text_matches_only_with_premium(learner, premium, podcast_id, query):
    assert (search_titles(learner, query), search_titles(premium, query)) == ([], ["Leaves"])


def test_free_passage_is_unlocked_although_locked_text_matches_better(learner, podcast_id):
    assert search_items(learner, "tea powdered")[0]["passage"]["text"] == "Tea came from China."


def test_unlocked_line_hides_title_of_locked_key_moment(learner, podcast_id):
    assert search_items(learner, "china")[0]["passage"]["sectionTitle"] is None


def test_segment_marked_premium_stops_matching(learner, podcast_id, runtime):
    with runtime.open_transaction() as session:
        item = get_item(session, podcast_id)
        for segment in load_segments(session, item):
            segment.premium = True
        refresh_item(session, item)
    assert search_titles(learner, "china") == []


def test_reindex_command_restores_missing_item(learner, podcast_id, runtime, run_command):
    with runtime.open_transaction() as session:
        index.remove_item(session, get_item(session, podcast_id))
    run_command("search", "reindex")
    assert search_titles(learner, "tea") == ["Leaves"]
