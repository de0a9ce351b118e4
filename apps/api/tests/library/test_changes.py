from tests.support import post_interaction, withdraw_stored_item


def get_changes(client, cursor=""):
    return client.get("/library/changes", query_string={"cursor": cursor}).json


def test_only_changes_after_the_cursor_are_sent_with_their_cards(learner, add_item):
    post_interaction(learner, add_item(), "save")
    cursor = get_changes(learner)["cursor"]
    item_id = add_item()
    post_interaction(learner, item_id, "like")

    changes = get_changes(learner, cursor)

    assert [row["itemId"] for row in changes["interactions"]] == [item_id]
    assert [card["id"] for card in changes["items"]] == [item_id]


def test_withdrawal_sends_the_card_again(runtime, learner, add_item):
    item_id = add_item()
    post_interaction(learner, item_id, "save")
    cursor = get_changes(learner)["cursor"]

    withdraw_stored_item(runtime, item_id)

    assert [card["available"] for card in get_changes(learner, cursor)["items"]] == [False]


def test_pages_cover_every_change(learner, add_item, monkeypatch):
    monkeypatch.setattr("tangent.library.changes.PAGE_SIZE", 2)
    item_ids = [add_item() for _ in range(5)]
    for item_id in item_ids:
        post_interaction(learner, item_id, "save")

    changes = {"cursor": "", "hasMore": True}
    received_ids = []
    while changes["hasMore"]:
        changes = get_changes(learner, changes["cursor"])
        received_ids += [row["itemId"] for row in changes["interactions"]]

    assert received_ids == item_ids


def test_cursor_from_before_a_restored_backup_gets_everything(learner, add_item):
    post_interaction(learner, add_item(), "save")

    assert len(get_changes(learner, "999.999")["interactions"]) == 1
