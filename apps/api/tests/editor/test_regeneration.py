from datetime import timedelta

import pytest
import time_machine

from tangent.catalog.types import ItemStatus
from tangent.clock import get_current_time
from tangent.editor.regeneration import run_generation_jobs
from tangent.leases import LEASE_DURATION, MAX_ATTEMPT_COUNT
from tests.editor.support import (
    fetch_item,
    fetch_segments,
    get_error,
    patch_segment,
    save_highlight,
)
from tests.generation.samples import build_article


def rewrite_content(content):
    content.teaser_text, content.summary = "New hook", "New summary"
    for index, segment in enumerate(content.segments):
        segment.body = f"New body {index}"


def kill_worker(_content):
    raise SystemExit


def request_generation(editor, item_id, **body):
    return editor.post(f"/admin/items/{item_id}/generate", json=body)


def run_killed_worker(runtime):
    with pytest.raises(SystemExit):
        run_generation_jobs(runtime)


@pytest.fixture
def regenerate(editor, runtime, generator):
    generator.on_content = rewrite_content

    def run(item_id, **body):
        assert request_generation(editor, item_id, **body).status_code == 200
        run_generation_jobs(runtime)
        return fetch_item(editor, item_id)

    return run


def test_generated_draft_moves_to_review(regenerate, import_item):
    item = regenerate(import_item(build_article(), ItemStatus.DRAFT))

    assert (item["status"], item["summary"], item["jobs"]) == ("review", "New summary", [])


def test_only_the_requested_part_is_replaced(regenerate, editor, podcast_id):
    expected = {**fetch_item(editor, podcast_id), "summary": "New summary"}

    assert regenerate(podcast_id, parts=["summary"]) == expected


def test_part_of_another_item_type_is_refused(editor, podcast_id):
    assert request_generation(editor, podcast_id, parts=["chapter"]).status_code == 400


def test_edits_need_a_decision(editor, podcast_id):
    editor.patch(f"/admin/items/{podcast_id}", json={"teaserText": "Mine"})
    patch_segment(editor, podcast_id, fetch_segments(editor, podcast_id, "insight")[0], body="Mine")

    response = request_generation(editor, podcast_id)

    assert get_error(response) == (409, "has_edits")
    assert "hook, insights" in response.json["error"]["message"]


def test_kept_edits_survive_while_the_rest_is_replaced(regenerate, editor, podcast_id):
    editor.patch(f"/admin/items/{podcast_id}", json={"teaserText": "Mine"})

    item = regenerate(podcast_id, edits="keep")

    assert (item["teaserText"], item["summary"]) == ("Mine", "New summary")
    assert item["editedParts"] == ["teaser_text"]


def test_discarded_edits_are_replaced(regenerate, editor, podcast_id):
    editor.patch(f"/admin/items/{podcast_id}", json={"teaserText": "Mine"})

    item = regenerate(podcast_id, edits="discard")

    assert (item["teaserText"], item["editedParts"]) == ("New hook", [])


def test_edit_made_during_generation_survives(regenerate, generator, editor, podcast_id):
    path = f"/admin/items/{podcast_id}"
    generator.on_content = lambda _: editor.patch(path, json={"summary": "Mine"})

    assert regenerate(podcast_id, edits="discard")["summary"] == "Mine"


def test_premium_choice_survives(regenerate, editor, book_id):
    patch_segment(editor, book_id, fetch_segments(editor, book_id, "takeaway")[0], premium=True)

    regenerate(book_id)

    takeaway = fetch_segments(editor, book_id, "takeaway")[0]
    assert (takeaway["body"], takeaway["premium"]) == ("New body 0", True)


def test_deleted_chapter_returns_when_edits_are_discarded(regenerate, editor, book_id):
    chapters = fetch_segments(editor, book_id, "chapter")
    editor.delete(f"/admin/items/{book_id}/segments/{chapters[0]['id']}")

    regenerate(book_id, edits="discard")

    new_chapters = fetch_segments(editor, book_id, "chapter")
    assert [chapter["title"] for chapter in new_chapters] == ["Astronomy", "Baking", "Sailing"]
    assert [chapter["id"] for chapter in new_chapters[1:]] == [c["id"] for c in chapters[1:]]


def test_generator_reads_the_corrected_transcript(regenerate, generator, editor, podcast_id):
    line = editor.get(f"/admin/items/{podcast_id}/transcript").json["items"][0]
    patch_segment(editor, podcast_id, line, body="Corrected.")

    regenerate(podcast_id)

    assert generator.sources[0].transcript[0].text == "Corrected."


def test_user_highlight_still_opens_its_chapter(regenerate, editor, learner, book_id):
    editor.post(f"/admin/items/{book_id}/publish")
    save_highlight(learner, book_id, fetch_segments(editor, book_id, "chapter")[1])
    expected = learner.get("/highlights").json

    regenerate(book_id)

    assert learner.get("/highlights").json == expected
    assert fetch_segments(editor, book_id, "chapter")[1]["id"] == expected["items"][0]["segmentId"]


def test_item_without_an_imported_source_cannot_be_generated(editor, add_item):
    assert get_error(request_generation(editor, add_item())) == (409, "no_source")


def test_second_request_is_refused_while_a_job_is_queued(editor, podcast_id):
    request_generation(editor, podcast_id)

    assert get_error(request_generation(editor, podcast_id)) == (409, "already_generating")


def test_running_job_shows_its_step_in_the_list(regenerate, generator, editor, podcast_id):
    rows = []
    generator.on_content = lambda _: rows.extend(editor.get("/admin/items").json["items"])

    regenerate(podcast_id)

    assert [(job["status"], job["message"]) for job in rows[0]["jobs"]] == [
        ("running", "Finding key moments")
    ]


def test_failed_job_changes_nothing_and_can_be_retried(regenerate, generator, editor, podcast_id):
    old_segments = fetch_item(editor, podcast_id)["segments"]
    generator.on_content = lambda _: 1 / 0

    item = regenerate(podcast_id)

    assert (item["jobs"][0]["status"], item["segments"]) == ("failed", old_segments)
    generator.on_content = rewrite_content
    assert regenerate(podcast_id)["jobs"] == []


def test_job_of_a_killed_worker_resumes_after_its_lease(runtime, generator, editor, podcast_id):
    request_generation(editor, podcast_id)
    generator.on_content = kill_worker
    run_killed_worker(runtime)
    generator.on_content = rewrite_content

    run_generation_jobs(runtime)
    assert fetch_item(editor, podcast_id)["summary"] != "New summary"
    with time_machine.travel(get_current_time() + LEASE_DURATION + timedelta(seconds=1)):
        run_generation_jobs(runtime)
    assert fetch_item(editor, podcast_id)["summary"] == "New summary"


def test_job_that_keeps_killing_workers_fails(runtime, generator, editor, podcast_id):
    request_generation(editor, podcast_id)
    generator.on_content = kill_worker

    with time_machine.travel(get_current_time()) as clock:
        for _ in range(MAX_ATTEMPT_COUNT):
            run_killed_worker(runtime)
            clock.shift(LEASE_DURATION * 2)
        run_generation_jobs(runtime)

    assert fetch_item(editor, podcast_id)["jobs"][0]["status"] == "failed"
