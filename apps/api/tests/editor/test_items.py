import re

import pytest

from tangent.catalog.types import ItemStatus, ItemType
from tangent.editor import views
from tangent.editor.routes import router
from tests.editor.support import fetch_item, fetch_note_codes, get_error
from tests.generation.samples import build_article, build_recording


def list_ids(client, path, **query):
    return [item["id"] for item in client.get(path, query_string=query).json["items"]]


@pytest.mark.parametrize("endpoint", router.endpoints, ids=lambda e: e.handler.__name__)
def test_every_route_refuses_a_learner(endpoint, premium):
    response = premium.open(re.sub("<.*?>", "id", endpoint.path), method=endpoint.method)

    assert response.status_code == 403


def test_queue_lists_drafts_and_items_in_review_newest_first(editor, import_item, add_item):
    draft_id = import_item(build_article(), ItemStatus.DRAFT)
    review_id = import_item(build_article())
    add_item()

    page = editor.get("/admin/items?status=queue").json

    assert [(row["id"], row["segmentCount"]) for row in page["items"]] == [
        (review_id, 2),
        (draft_id, 2),
    ]
    assert page["counts"] == {"draft": 1, "review": 1, "published": 1, "withdrawn": 0}


def test_title_filter_treats_wildcards_as_text(editor, add_item):
    expected_id = add_item(title="Give 100% always")
    add_item(title="Give 100 times")

    assert list_ids(editor, "/admin/items", q="give 100%") == [expected_id]


def test_cursor_continues_the_list(editor, add_item, monkeypatch):
    monkeypatch.setattr(views, "PAGE_SIZE", 2)
    item_ids = [add_item() for _ in range(3)]

    cursor = editor.get("/admin/items").json["nextCursor"]

    assert list_ids(editor, "/admin/items", cursor=cursor) == item_ids[:1]


def test_list_query_count_does_not_grow_with_the_page(editor, add_item, record_queries):
    query_counts = []
    for _ in range(3):
        add_item()
        with record_queries() as statements:
            editor.get("/admin/items")
        query_counts.append(len(statements))

    assert query_counts[1] == query_counts[2]


def test_item_is_available_only_while_published(editor, learner, podcast_id):
    statuses = [learner.get(f"/items/{podcast_id}").status_code]
    for action in ("publish", "withdraw", "publish"):
        editor.post(f"/admin/items/{podcast_id}/{action}")
        statuses.append(learner.get(f"/items/{podcast_id}").status_code)

    assert statuses == [404, 200, 404, 200]


def test_item_moves_between_draft_and_review(editor, podcast_id):
    assert editor.post(f"/admin/items/{podcast_id}/draft").json["status"] == "draft"
    assert editor.post(f"/admin/items/{podcast_id}/review").json["status"] == "review"


def test_published_item_cannot_become_a_draft(editor, add_item):
    assert get_error(editor.post(f"/admin/items/{add_item()}/draft")) == (409, "already_published")


def test_unknown_item_is_not_found(editor):
    assert editor.post("/admin/items/missing/publish").status_code == 404


def test_edit_reaches_the_feed(editor, learner, add_item):
    item_id = add_item()
    learner.get("/feed")

    editor.patch(f"/admin/items/{item_id}", json={"title": " New ", "teaserText": "Hook"})

    card = learner.get("/feed").json["items"][0]
    assert (card["title"], card["teaserText"]) == ("New", "Hook")


def test_edit_reaches_search(editor, learner, add_item):
    item_id = add_item()

    editor.patch(f"/admin/items/{item_id}", json={"title": "Lighthouses"})

    assert list_ids(learner, "/search", q="lighthouse") == [item_id]


def test_featured_item_joins_the_rail(editor, learner, add_item):
    item_id = add_item()

    editor.patch(f"/admin/items/{item_id}", json={"featured": True})

    assert list_ids(learner, "/feed/featured") == [item_id]


@pytest.mark.parametrize(
    "changes",
    [
        {"title": " "},
        {"topics": []},
        {"topics": ["cooking"]},
        {"summary": "x" * 2001},
        {"hook": "x"},
    ],
)
def test_invalid_edit_changes_nothing(editor, podcast_id, changes):
    expected = fetch_item(editor, podcast_id)

    response = editor.patch(f"/admin/items/{podcast_id}", json={"featured": True, **changes})

    assert response.status_code == 400
    assert fetch_item(editor, podcast_id) == expected


@pytest.mark.parametrize(("tier", "client_name"), [("free", "learner"), ("premium", "premium")])
def test_preview_equals_what_that_tier_later_receives(request, editor, book_id, tier, client_name):
    preview = editor.get(f"/admin/items/{book_id}/preview?tier={tier}").json

    editor.post(f"/admin/items/{book_id}/publish")

    client = request.getfixturevalue(client_name)
    assert preview["segments"] == client.get(f"/items/{book_id}/segments").json


def test_transcript_is_listed_apart_from_the_item(editor, podcast_id):
    lines = editor.get(f"/admin/items/{podcast_id}/transcript").json["items"]

    assert len(lines) == fetch_item(editor, podcast_id)["transcriptLineCount"] == 120


def test_unpublished_item_lists_its_future_connections(editor, import_item, add_item):
    title = "A comet in orbit, by telescope"
    expected_id = add_item(type=ItemType.VIDEO, title=title, topics=["science"])
    add_item(type=ItemType.VIDEO, title="Rye bread", topics=["health"])

    assert list_ids(editor, f"/admin/items/{import_item(build_article())}/related") == [expected_id]


def test_notes_say_what_an_episode_lacks(editor, import_item):
    item_id = import_item(build_recording([]))

    assert fetch_note_codes(editor, item_id) == ["no_transcript", "no_hook", "no_summary"]


def test_importer_notes_are_shown(editor, import_item):
    item_id = import_item(build_article(), notes=["Check the licence."])

    notes = fetch_item(editor, item_id)["notes"]
    assert notes == [{"code": "import", "message": "Check the licence."}]


def test_deleted_draft_leaves_no_row_or_file(editor, add_item, settings):
    path = settings.media_directory / "episode.m4a"
    path.touch()
    item_id = add_item(is_published=False, media_url=path.name)

    editor.delete(f"/admin/items/{item_id}")

    assert (list_ids(editor, "/admin/items"), path.exists()) == ([], False)


def test_published_item_cannot_be_deleted(editor, add_item):
    assert get_error(editor.delete(f"/admin/items/{add_item()}")) == (409, "already_published")
