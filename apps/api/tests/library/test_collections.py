from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest

from tests.support import expire_premium, withdraw_stored_item


def save_collection(client, **fields):
    return client.put("/collections", json={"id": uuid4(), "name": "List", "itemIds": [], **fields})


def list_collections(client):
    return client.get("/collections").json["items"]


def test_items_keep_their_order_without_repeats(learner, add_item):
    first_id, second_id = add_item(), add_item()

    save_collection(learner, itemIds=[second_id, first_id, second_id])

    assert list_collections(learner)[0]["itemIds"] == [second_id, first_id]


def test_rename_at_the_free_limit(learner):
    collection_ids = [save_collection(learner).json["id"] for _ in range(3)]

    assert save_collection(learner, id=collection_ids[2], name="New").json["name"] == "New"


def test_concurrent_requests_create_three_free_collections(learner):
    with ThreadPoolExecutor(10) as executor:
        statuses = list(executor.map(lambda _: save_collection(learner).status_code, range(10)))

    assert sorted(statuses) == [200] * 3 + [402] * 7
    assert len(list_collections(learner)) == 3


@pytest.mark.parametrize(
    "fields", [{"name": "  "}, {"name": "x" * 61}, {"itemIds": [str(n) for n in range(201)]}]
)
def test_limits_on_name_and_items(learner, fields):
    assert save_collection(learner, **fields).status_code == 400


def test_oldest_three_stay_editable_after_premium_whatever_the_order(runtime, premium):
    collection_ids = [save_collection(premium).json["id"] for _ in range(4)]
    premium.put("/collections/order", json={"ids": collection_ids[::-1]})

    expire_premium(runtime, premium.user_id)

    assert [row["readOnly"] for row in list_collections(premium)] == [True, False, False, False]


def test_read_only_collection_refuses_edits(runtime, premium):
    collection_ids = [save_collection(premium).json["id"] for _ in range(4)]
    expire_premium(runtime, premium.user_id)

    response = save_collection(premium, id=collection_ids[3], name="New")

    assert response.json["error"]["code"] == "collection_read_only"


def test_withdrawn_item_stays_and_is_marked(runtime, learner, add_item):
    item_id = add_item()
    collection_id = save_collection(learner, itemIds=[item_id]).json["id"]
    withdraw_stored_item(runtime, item_id)

    save_collection(learner, id=collection_id, name="New", itemIds=[item_id])

    assert [card["available"] for card in learner.get("/collections").json["cards"]] == [False]


def test_draft_cannot_be_added(learner, add_item):
    assert save_collection(learner, itemIds=[add_item(is_published=False)]).status_code == 404


def test_delete(learner):
    learner.delete(f"/collections/{save_collection(learner).json['id']}")

    assert list_collections(learner) == []
