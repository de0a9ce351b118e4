import pytest

from tests.feed.support import get_feed, list_ids
from tests.support import post_interaction


@pytest.fixture
def item_ids(add_item):
    return [add_item(title=f"Subject{index % 7} item{index}") for index in range(65)]


def test_scroll_returns_each_item_once_despite_likes_and_publishing(learner, add_item, item_ids):
    page = get_feed(learner)
    received_ids = [card["id"] for card in page["items"]]
    while page["nextCursor"]:
        post_interaction(learner, received_ids[-1], "like")
        item_ids.append(add_item())
        page = get_feed(learner, cursor=page["nextCursor"])
        received_ids += [card["id"] for card in page["items"]]

    assert sorted(received_ids) == sorted(item_ids)


@pytest.mark.usefixtures("item_ids")
def test_cursor_can_be_retried(learner):
    cursor = get_feed(learner, cursor=get_feed(learner)["nextCursor"])["nextCursor"]

    assert set(list_ids(learner, cursor=cursor)) == set(list_ids(learner, cursor=cursor))


@pytest.mark.usefixtures("item_ids")
def test_refresh_moves_seen_cards_behind_the_rest_on_every_page(learner):
    seen_ids = list_ids(learner)

    first_page = get_feed(learner, seen=",".join(seen_ids))
    second_page_ids = list_ids(learner, cursor=first_page["nextCursor"])

    assert set(seen_ids).isdisjoint([card["id"] for card in first_page["items"]] + second_page_ids)


@pytest.mark.usefixtures("item_ids")
def test_cursor_of_another_user_is_refused(learner, premium):
    cursor = get_feed(learner)["nextCursor"]

    assert premium.get("/feed", query_string={"cursor": cursor}).status_code == 400


def test_query_count_does_not_grow_with_the_page(learner, add_item, record_queries):
    query_counts = []
    for added_count in (1, 25):
        for _ in range(added_count):
            add_item()
        get_feed(learner)
        with record_queries() as statements:
            get_feed(learner)
        query_counts.append(len(statements))

    assert query_counts[0] == query_counts[1]
