import pytest

from tangent.catalog.service import get_item
from tangent.catalog.types import ItemType
from tangent.feed.relations import RELATIONS_PER_TYPE, find_related_item_ids, refresh_relations
from tests.support import post_interaction, withdraw_stored_item


@pytest.fixture
def featured_ids(add_item):
    add_item()
    return [add_item(featured=True) for _ in range(5)]


def list_related_ids(client, item_id):
    return [card["id"] for card in client.get(f"/items/{item_id}/related").json["items"]]


@pytest.mark.usefixtures("featured_ids")
@pytest.mark.parametrize(("client_name", "expected"), [("learner", (3, 2)), ("premium", (5, 0))])
def test_featured_limit_follows_the_tier(request, client_name, expected):
    rail = request.getfixturevalue(client_name).get("/feed/featured").json

    assert (len(rail["items"]), rail["lockedCount"]) == expected


def test_featured_excludes_hidden_items(premium, featured_ids):
    post_interaction(premium, featured_ids[0], "hide")

    assert featured_ids[0] not in premium.get("/feed/featured").text


def test_article_connects_to_other_types_on_the_same_subject(runtime, learner, add_item):
    article_id = add_item(title="Stoicism")
    podcast_id = add_item(type=ItemType.PODCAST, title="Stoic mornings")
    add_item(title="Stoic logic")
    add_item(type=ItemType.PODCAST, title="Trolley problems")

    refresh_relations(runtime)

    assert list_related_ids(learner, article_id) == [podcast_id]


def test_older_article_gains_a_later_item(runtime, learner, add_item):
    article_id = add_item(title="Stoicism")
    refresh_relations(runtime)
    book_id = add_item(type=ItemType.BOOK, title="A Stoic handbook")

    refresh_relations(runtime)

    assert list_related_ids(learner, article_id) == [book_id]


def test_withdrawn_item_is_not_connected(runtime, learner, add_item):
    article_id = add_item(title="Stoicism")
    book_id = add_item(type=ItemType.BOOK, title="A Stoic handbook")
    refresh_relations(runtime)

    withdraw_stored_item(runtime, book_id)

    assert list_related_ids(learner, article_id) == []


def test_draft_has_connections_before_publication(runtime, add_item):
    article_id = add_item(title="Stoicism")
    draft_id = add_item(type=ItemType.BOOK, title="A Stoic handbook", is_published=False)

    with runtime.open_session() as session:
        assert find_related_item_ids(runtime, session, get_item(session, draft_id)) == [article_id]


def test_edit_keeps_the_connections_that_other_items_chose(runtime, editor, add_item):
    book_id = add_item(type=ItemType.BOOK, title="A Stoic handbook")
    article_ids = [add_item(title="Stoicism") for _ in range(RELATIONS_PER_TYPE + 2)]
    refresh_relations(runtime)

    editor.patch(f"/admin/items/{book_id}", json={"featured": True})
    refresh_relations(runtime)

    assert all(list_related_ids(editor, article_id) == [book_id] for article_id in article_ids)


def test_edit_that_changes_the_subject_ends_a_connection(runtime, editor, add_item):
    book_id = add_item(type=ItemType.BOOK, title="A Stoic handbook")
    article_id = add_item(title="Stoicism")
    refresh_relations(runtime)

    editor.patch(f"/admin/items/{book_id}", json={"title": "Trolley problems"})
    refresh_relations(runtime)

    assert list_related_ids(editor, article_id) == []


def test_one_common_word_does_not_connect_two_long_texts(runtime, learner, add_item):
    def build_summary(prefix):
        return " ".join(["garden", *(f"{prefix}{number}" for number in range(20))])

    article_id = add_item(title="Moss", summary=build_summary("a"))
    add_item(type=ItemType.BOOK, title="Tax", summary=build_summary("b"))

    refresh_relations(runtime)

    assert list_related_ids(learner, article_id) == []
