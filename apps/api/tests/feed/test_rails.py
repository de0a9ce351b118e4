import pytest

from tangent.catalog.service import get_item
from tangent.catalog.types import ItemType
from tangent.feed.relations import find_related_item_ids, refresh_relations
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
