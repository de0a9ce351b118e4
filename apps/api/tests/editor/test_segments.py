import pytest

from tests.editor.support import (
    fetch_item,
    fetch_segments,
    get_error,
    patch_segment,
    save_highlight,
)


def reorder_segments(editor, item_id, segments):
    body = {"kind": segments[0]["kind"], "segmentIds": [segment["id"] for segment in segments]}
    return editor.put(f"/admin/items/{item_id}/segment-order", json=body)


def delete_segment(editor, item_id, segment):
    return editor.delete(f"/admin/items/{item_id}/segments/{segment['id']}")


def fetch_highlight(client):
    return client.get("/highlights").json["items"][0]


def test_premium_segment_is_withheld_from_free_users(editor, learner, book_id):
    editor.post(f"/admin/items/{book_id}/publish")
    takeaway = fetch_segments(editor, book_id, "takeaway")[0]

    patch_segment(editor, book_id, takeaway, premium=True)

    segments = learner.get(f"/items/{book_id}/segments").json["items"]
    assert takeaway["id"] not in [segment["id"] for segment in segments]


def test_edited_text_reaches_search(editor, learner, book_id):
    editor.post(f"/admin/items/{book_id}/publish")

    patch_segment(editor, book_id, fetch_segments(editor, book_id, "takeaway")[0], body="Lanterns.")

    assert [card["id"] for card in learner.get("/search?q=lantern").json["items"]] == [book_id]


def test_added_takeaway_goes_last(editor, book_id):
    editor.post(f"/admin/items/{book_id}/segments", json={"kind": "takeaway", "body": "Mine."})

    takeaway = fetch_segments(editor, book_id, "takeaway")[-1]
    assert (takeaway["order"], takeaway["body"]) == (6, "Mine.")


def test_key_moments_stay_in_time_order(editor, podcast_id):
    body = {"kind": "key_moment", "title": "Mine", "startSec": 100}
    editor.post(f"/admin/items/{podcast_id}/segments", json=body)
    first_moment = fetch_segments(editor, podcast_id, "key_moment")[0]

    patch_segment(editor, podcast_id, first_moment, startSec=300)

    moments = fetch_segments(editor, podcast_id, "key_moment")
    assert [moment["startSec"] for moment in moments] == [100, 200, 300, 400]


@pytest.mark.parametrize(
    ("body", "expected_code"),
    [
        ({"kind": "insight", "body": "Text"}, "invalid_request"),
        ({"kind": "takeaway", "body": " "}, "body_required"),
        ({"kind": "chapter", "body": "Text"}, "title_required"),
        ({"kind": "chapter_highlight", "body": "Text", "chapterOrder": 3}, "invalid_request"),
    ],
)
def test_invalid_segment_is_refused(editor, book_id, body, expected_code):
    response = editor.post(f"/admin/items/{book_id}/segments", json=body)

    assert get_error(response) == (400, expected_code)


def test_refused_edit_changes_nothing(editor, book_id):
    expected = fetch_item(editor, book_id)

    patch_segment(editor, book_id, expected["segments"][0], body="", premium=True)

    assert fetch_item(editor, book_id) == expected


def test_segment_of_another_item_is_not_found(editor, book_id, podcast_id):
    insight = fetch_segments(editor, podcast_id, "insight")[0]

    assert get_error(delete_segment(editor, book_id, insight)) == (404, "segment_not_found")


def test_free_limit_follows_the_new_order(editor, book_id):
    takeaways = fetch_segments(editor, book_id, "takeaway")[::-1]

    reorder_segments(editor, book_id, takeaways)

    free_ids = [s["id"] for s in fetch_segments(editor, book_id, "takeaway") if not s["locked"]]
    assert free_ids == [takeaway["id"] for takeaway in takeaways[:2]]


def test_reordering_a_stale_list_is_refused(editor, book_id):
    takeaways = fetch_segments(editor, book_id, "takeaway")

    assert get_error(reorder_segments(editor, book_id, takeaways[1:])) == (409, "segments_changed")


def test_deleted_chapter_takes_its_chapter_highlights_along(editor, book_id):
    highlights = fetch_segments(editor, book_id, "chapter_highlight")

    delete_segment(editor, book_id, fetch_segments(editor, book_id, "chapter")[0])

    remaining = fetch_segments(editor, book_id, "chapter_highlight")
    assert [(h["id"], h["chapterOrder"]) for h in remaining] == [
        (h["id"], h["chapterOrder"] - 1) for h in highlights[3:]
    ]


@pytest.mark.parametrize("is_deleted", [False, True])
def test_user_highlight_keeps_its_text(editor, learner, podcast_id, is_deleted):
    editor.post(f"/admin/items/{podcast_id}/publish")
    insight = fetch_segments(editor, podcast_id, "insight")[0]
    save_highlight(learner, podcast_id, insight)
    expected = fetch_highlight(learner)

    patch_segment(editor, podcast_id, insight, body="Rewritten.")
    if is_deleted:
        delete_segment(editor, podcast_id, insight)

    assert fetch_highlight(learner) == expected


def test_user_highlight_follows_its_reordered_chapter_to_other_devices(editor, learner, book_id):
    editor.post(f"/admin/items/{book_id}/publish")
    chapters = fetch_segments(editor, book_id, "chapter")
    save_highlight(learner, book_id, chapters[0])
    cursor = learner.get("/library/changes").json["cursor"]

    reorder_segments(editor, book_id, chapters[::-1])

    highlights = learner.get(f"/library/changes?cursor={cursor}").json["highlights"]
    assert [(h["segmentId"], h["chapterOrder"]) for h in highlights] == [(chapters[0]["id"], 2)]
