from io import BytesIO

import pytest
import time_machine

from tangent.clock import get_current_time
from tangent.editor import narration
from tangent.editor.narration import run_narration_jobs
from tangent.generation.audio import create_silence, encode_aac
from tangent.generation.speech import SpeechError
from tests.editor.support import (
    fetch_item,
    fetch_note_codes,
    fetch_segments,
    get_error,
    patch_segment,
)


@pytest.fixture
def chapter(editor, book_id):
    return fetch_segments(editor, book_id, "chapter")[0]


@pytest.fixture
def recording(tmp_path):
    encode_aac(create_silence(5), tmp_path / "recording.m4a")
    return (tmp_path / "recording.m4a").read_bytes()


@pytest.fixture
def upload(editor, book_id, chapter):
    path = f"/admin/items/{book_id}/segments/{chapter['id']}/narration"
    return lambda content: editor.put(path, data={"file": (BytesIO(content), "../name.m4a")})


def fetch_durations(editor, book_id):
    return [chapter["durationSec"] for chapter in fetch_segments(editor, book_id, "chapter")]


def list_files(settings):
    return list((settings.media_directory / narration.NARRATION_DIRECTORY).glob("*"))


def test_imported_book_is_narrated(runtime, editor, book_id):
    run_narration_jobs(runtime)

    item = fetch_item(editor, book_id)
    assert (fetch_durations(editor, book_id), item["jobs"], item["notes"]) == ([2, 2, 2], [], [])


def test_console_says_what_is_missing_without_a_synthesizer(runtime, synthesizer, editor, book_id):
    synthesizer.is_installed = False

    run_narration_jobs(runtime)

    item = fetch_item(editor, book_id)
    assert (item["jobs"], item["canNarrate"]) == ([], False)
    assert item["notes"][0]["message"].startswith("No narration for 3 of 3 chapters. Upload")
    assert get_error(editor.post(f"/admin/items/{book_id}/narrate")) == (409, "no_synthesizer")


def test_edited_chapter_is_narrated_again(runtime, synthesizer, editor, book_id, chapter):
    run_narration_jobs(runtime)

    patch_segment(editor, book_id, chapter, body="New text.")
    run_narration_jobs(runtime)

    assert synthesizer.scripts[3:] == ["Astronomy.\n\nNew text."]


def test_speech_for_replaced_text_is_not_stored(runtime, synthesizer, editor, book_id, chapter):
    synthesizer.on_call = lambda: patch_segment(editor, book_id, chapter, body="New text.")

    run_narration_jobs(runtime)

    assert synthesizer.scripts[1] == "Astronomy.\n\nNew text."


def test_retry_continues_after_the_finished_chapters(runtime, synthesizer, editor, book_id):
    def fail_second_call():
        if len(synthesizer.scripts) == 2:
            raise SpeechError

    synthesizer.on_call = fail_second_call
    run_narration_jobs(runtime)
    assert fetch_item(editor, book_id)["jobs"][0]["status"] == "failed"

    editor.post(f"/admin/items/{book_id}/narrate")
    run_narration_jobs(runtime)

    assert (len(synthesizer.scripts), fetch_durations(editor, book_id)) == (4, [2, 2, 2])


def test_learner_plays_the_uploaded_recording(editor, learner, book_id, chapter, upload, recording):
    upload(recording)
    editor.post(f"/admin/items/{book_id}/publish")

    with learner.get(learner.get(f"/media/{chapter['id']}").json["url"]) as response:
        assert response.data == recording


def test_recording_outlives_an_edit_with_a_note(
    runtime, editor, book_id, chapter, upload, recording
):
    upload(recording)

    patch_segment(editor, book_id, chapter, body="New text.")
    run_narration_jobs(runtime)

    assert fetch_durations(editor, book_id) == [5, 2, 2]
    assert fetch_note_codes(editor, book_id) == ["outdated_narration"]


def test_narration_can_be_removed(editor, book_id, chapter, upload, recording):
    upload(recording)

    editor.delete(f"/admin/items/{book_id}/segments/{chapter['id']}/narration")

    assert fetch_durations(editor, book_id)[0] is None


def test_file_that_is_not_audio_is_refused_and_not_kept(settings, upload):
    assert get_error(upload(b"not audio")) == (400, "unreadable_recording")
    assert list_files(settings) == []


def test_upload_past_the_limit_is_refused_unread(editor, book_id, chapter):
    response = editor.put(
        f"/admin/items/{book_id}/segments/{chapter['id']}/narration",
        content_type="multipart/form-data; boundary=x",
        environ_overrides={"CONTENT_LENGTH": str(narration.MAX_RECORDING_BYTES + 1)},
    )

    assert response.status_code == 413


def test_replaced_file_is_deleted_after_the_retention(runtime, settings, upload, recording):
    upload(recording)
    upload(recording)

    narration.delete_unused_narration_files(runtime)
    assert len(list_files(settings)) == 2
    with time_machine.travel(get_current_time() + narration.UNUSED_FILE_RETENTION * 2):
        narration.delete_unused_narration_files(runtime)
    assert len(list_files(settings)) == 1
