import json

import pytest

from tangent.generation.audio import create_silence, encode_aac
from tangent.generation.llm_generator import FALLBACK_NOTE
from tangent.sources.parsers.recordings import probe_recording
from tests.editor.support import fetch_item, fetch_segments
from tests.generation.samples import build_article


@pytest.fixture
def run_items(run_command):
    def run(*arguments):
        result = run_command("items", *arguments)
        assert result.exit_code == 0, result.output
        return result.stdout

    return run


def test_list_prints_matching_items(run_items, book_id, add_item):
    add_item()

    assert (
        run_items("list", "--status", "queue") == f"{book_id}  review     book     Three subjects\n"
    )


def test_show_prints_the_same_item_as_the_route(run_items, editor, book_id):
    assert json.loads(run_items("show", book_id)) == fetch_item(editor, book_id)


def test_show_previews_the_free_tier(run_items, book_id):
    preview = json.loads(run_items("show", book_id, "--as", "free"))

    assert preview["segments"]["lockedCounts"]["chapter"] == 1


def test_edit_changes_only_the_given_fields(run_items, editor, book_id):
    run_items("edit", book_id, "--hook", "Mine", "--topic", "art", "--featured")

    item = fetch_item(editor, book_id)
    assert (item["title"], item["teaserText"]) == ("Three subjects", "Mine")
    assert (item["topics"], item["featured"]) == (["art"], True)


def test_invalid_option_is_a_usage_error(run_command, book_id):
    result = run_command("items", "edit", book_id, "--topic", "cooking")

    assert (result.exit_code, "unknown topic" in result.output) == (2, True)


def test_status_commands_report_the_new_status(run_items, book_id):
    assert "(draft)" in run_items("set-status", book_id, "draft")
    assert "(published)" in run_items("publish", book_id)
    assert "(withdrawn)" in run_items("withdraw", book_id)


def test_generate_discards_edits_only_when_told(run_command, run_items, editor, book_id):
    expected_summary = fetch_item(editor, book_id)["summary"]
    run_items("edit", book_id, "--summary", "Mine")

    assert run_command("items", "generate", book_id).exit_code == 1
    run_items("generate", book_id, "--edits", "discard")

    assert fetch_item(editor, book_id)["summary"] == expected_summary


def test_failed_generation_exits_with_an_error(run_command, generator, book_id):
    generator.on_content = lambda _: 1 / 0

    result = run_command("items", "generate", book_id)

    assert (result.exit_code, "Couldn't generate" in result.output) == (1, True)


def test_segment_commands_change_the_list(run_items, editor, book_id):
    run_items("add-segment", book_id, "chapter", "--title", "Mine", "--body", "Text.")
    first_id, *other_ids = [chapter["id"] for chapter in fetch_segments(editor, book_id, "chapter")]
    run_items("delete-segment", book_id, first_id)
    run_items("edit-segment", book_id, other_ids[0], "--title", "Bread")
    run_items("reorder-segments", book_id, "chapter", *reversed(other_ids))

    titles = [chapter["title"] for chapter in fetch_segments(editor, book_id, "chapter")]
    assert titles == ["Mine", "Sailing", "Bread"]


def test_narration_commands_set_each_chapter(run_items, editor, book_id, tmp_path):
    encode_aac(create_silence(5), tmp_path / "recording.m4a")
    chapter_ids = [chapter["id"] for chapter in fetch_segments(editor, book_id, "chapter")]

    run_items("upload-narration", book_id, chapter_ids[0], str(tmp_path / "recording.m4a"))
    run_items("narrate", book_id)
    run_items("remove-narration", book_id, chapter_ids[2])

    assert [c["durationSec"] for c in fetch_segments(editor, book_id, "chapter")] == [5, 2, None]


def test_delete_removes_an_item_with_a_queued_job(run_items, book_id):
    run_items("delete", book_id)

    assert run_items("list") == ""


def test_transcript_prints_one_line_for_each_segment(run_items, podcast_id):
    assert len(run_items("transcript", podcast_id).splitlines()) == 120


def test_related_prints_connected_items(run_items, podcast_id, add_item):
    expected_id = add_item(title="Telescope, galaxy, comet and orbit", topics=["science"])

    assert run_items("related", podcast_id).split()[0] == expected_id


def test_publish_prints_what_the_item_is_missing(run_items, book_id):
    assert "No narration for 3 of 3 chapters." in run_items("publish", book_id)


def test_narration_is_probed_without_the_write_lock(
    run_items, editor, book_id, tmp_path, monkeypatch
):
    encode_aac(create_silence(1), tmp_path / "recording.m4a")
    chapter_id = fetch_segments(editor, book_id, "chapter")[0]["id"]

    def edit_and_probe(*arguments):
        editor.patch(f"/admin/items/{book_id}", json={"title": "Edited meanwhile"})
        return probe_recording(*arguments)

    monkeypatch.setattr("tangent.editor.narration.probe_recording", edit_and_probe)

    run_items("upload-narration", book_id, chapter_id, str(tmp_path / "recording.m4a"))

    assert fetch_item(editor, book_id)["title"] == "Edited meanwhile"


def test_fallback_note_lasts_until_a_generation_without_it(
    run_items, editor, generator, import_item
):
    item_id = import_item(build_article(), notes=["From the import."])
    messages = []

    for notes in ([FALLBACK_NOTE], []):
        generator.on_content = lambda content, notes=notes: content.notes.extend(notes)
        run_items("generate", item_id)
        messages.append([note["message"] for note in fetch_item(editor, item_id)["notes"]])

    assert messages == [["From the import.", FALLBACK_NOTE], ["From the import."]]
