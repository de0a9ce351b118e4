from uuid import uuid4

import pytest

from tangent.catalog.types import ItemType, SegmentKind
from tests.support import build_segment_drafts, expire_premium, format_time


@pytest.fixture
def item_id(add_item):
    lines = build_segment_drafts(SegmentKind.TRANSCRIPT_LINE, 5, start_sec=12)
    return add_item(type=ItemType.PODCAST, title="Episode", segments=lines)


@pytest.fixture
def line_ids(premium, item_id):
    return [line["id"] for line in premium.get(f"/items/{item_id}/segments").json["items"]]


@pytest.fixture
def highlight(item_id, line_ids):
    return {
        "id": str(uuid4()),
        "itemId": item_id,
        "segmentId": line_ids[0],
        "text": "A passage",
        "updatedAt": format_time(minutes=-10),
    }


def save_highlight(client, highlight, **changes):
    return client.post("/highlights", json={**highlight, **changes})


def delete_highlight(client, highlight, action_time):
    return client.delete(f"/highlights/{highlight['id']}", query_string={"updatedAt": action_time})


def list_highlights(client):
    return client.get("/highlights").json["items"]


def test_highlight_is_listed_once_with_its_title_and_position(learner, highlight):
    save_highlight(learner, highlight)
    save_highlight(learner, highlight)

    rows = [(row["text"], row["itemTitle"], row["startSec"]) for row in list_highlights(learner)]

    assert rows == [("A passage", "Episode", 12)]


def test_last_write_wins_by_action_time(learner, highlight):
    save_highlight(learner, highlight, note="Newer", updatedAt=format_time(minutes=-1))

    assert save_highlight(learner, highlight, note="Older").json["note"] == "Newer"


def test_deletion_that_arrives_first_still_wins(learner, highlight):
    delete_highlight(learner, highlight, format_time(minutes=-1))

    assert save_highlight(learner, highlight).json["deleted"] is True


def test_edit_after_a_deletion_wins(learner, highlight):
    delete_highlight(learner, highlight, format_time(minutes=-20))

    save_highlight(learner, highlight)

    assert len(list_highlights(learner)) == 1


def test_deletion_before_an_edit_loses(learner, highlight):
    save_highlight(learner, highlight)

    assert delete_highlight(learner, highlight, format_time(minutes=-20)).json["deleted"] is False


@pytest.mark.parametrize(("length", "expected_status"), [(1000, 200), (1001, 400)])
def test_text_limit(learner, highlight, length, expected_status):
    assert save_highlight(learner, highlight, text="x" * length).status_code == expected_status


def test_locked_line_is_402(learner, highlight, line_ids):
    assert save_highlight(learner, highlight, segmentId=line_ids[4]).status_code == 402


def test_timestamp_is_saved_without_text(learner, highlight):
    saved = save_highlight(learner, highlight, segmentId=None, text="", startSec=200).json

    assert (saved["text"], saved["startSec"]) == ("", 200)


def test_highlight_made_offline_under_premium_is_kept(runtime, premium, highlight, line_ids):
    expire_premium(runtime, premium.user_id)

    assert save_highlight(premium, highlight, segmentId=line_ids[4]).status_code == 200


def test_locked_highlight_stays_editable_after_premium(runtime, premium, highlight, line_ids):
    highlight["segmentId"] = line_ids[4]
    save_highlight(premium, highlight)
    expire_premium(runtime, premium.user_id)

    response = save_highlight(premium, highlight, note="Later", updatedAt=format_time())

    assert response.json["note"] == "Later"


def test_removed_segment_does_not_lose_the_highlight(learner, highlight):
    assert save_highlight(learner, highlight, segmentId="removed").json["text"] == "A passage"


def test_same_id_from_another_user_changes_nothing(learner, premium, highlight):
    save_highlight(learner, highlight)

    delete_highlight(premium, highlight, format_time())

    assert len(list_highlights(learner)) == 1


def test_pages_cover_highlights_with_equal_times(learner, highlight):
    expected_ids = {save_highlight(learner, highlight, id=uuid4()).json["id"] for _ in range(55)}

    first_page = learner.get("/highlights").json
    second_page = learner.get(f"/highlights?cursor={first_page['nextCursor']}").json

    assert sorted(row["id"] for row in first_page["items"] + second_page["items"]) == sorted(
        expected_ids
    )
