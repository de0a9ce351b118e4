"""Failure, interruption, cancellation and progress of import jobs."""

import sqlite3
import threading
from contextlib import closing
from dataclasses import replace
from datetime import timedelta

import pytest
import time_machine
from sqlalchemy import select

from tangent.clock import get_current_time
from tangent.errors import UnavailableError
from tangent.events.models import Event, EventName
from tangent.generation.extractive import ExtractiveGenerator
from tangent.sources import leases, pipeline
from tangent.sources.jobs import delete_old_imports, run_queued_imports
from tangent.sources.leases import claim_job
from tangent.sources.pipeline import ImportPipeline
from tests.sources.builders import FIXTURES_URL, PROSE

ARTICLE_URL = "https://example.com/lamps.md"
ARTICLE = f"# Lamps\n\n{PROSE}"


@pytest.fixture
def job_id(editor, fetcher):
    fetcher.responses[ARTICLE_URL] = ARTICLE
    return editor.post("/admin/imports", json={"url": ARTICLE_URL}).json["id"]


def shift_time(**offset):
    return time_machine.travel(get_current_time() + timedelta(**offset))


def raise_error(error):
    def fail(*_arguments):
        raise error

    return fail


def test_failed_import_can_be_retried(console, editor, fetcher):
    job = console.import_link(ARTICLE_URL)
    assert (job["status"], job["failureReason"]) == ("failed", "Couldn't find the host.")
    fetcher.responses[ARTICLE_URL] = ARTICLE

    job = console.run_job(editor.post(f"/admin/imports/{job['id']}/retry"))

    assert (job["status"], job["failureReason"], job["title"]) == ("done", None, "Lamps")


def test_only_a_failed_import_can_be_retried(editor, job_id):
    assert editor.post(f"/admin/imports/{job_id}/retry").status_code == 409


def test_dismissing_a_failed_import_deletes_its_upload(console, editor):
    job = console.upload("notes.txt", b"Too short")

    editor.delete(f"/admin/imports/{job['id']}")

    assert console.list_jobs() == console.list_files() == []


def test_dismissing_a_running_import_stores_nothing(console, editor, runtime, job_id):
    lease = claim_job(runtime)
    editor.delete(f"/admin/imports/{job_id}")

    ImportPipeline(runtime, lease).run()

    assert console.list_items() == console.list_files() == []


def test_unexpected_error_leaves_no_item_and_no_media(console, monkeypatch):
    monkeypatch.setattr(pipeline, "store_keys", raise_error(RuntimeError("internal detail")))

    job = console.import_link(f"{FIXTURES_URL}/tides.m4a")

    assert job["failureReason"].startswith("Something went wrong on the server.")
    assert console.list_items() == []
    assert "media.m4a" not in console.list_files()


def test_import_killed_while_storing_resumes_after_its_lease(console, runtime, job_id, monkeypatch):
    with monkeypatch.context() as patch:
        patch.setattr(pipeline, "store_keys", raise_error(SystemExit()))
        with pytest.raises(SystemExit):
            run_queued_imports(runtime)
    run_queued_imports(runtime)
    assert console.list_items() == []

    with shift_time(minutes=1):
        run_queued_imports(runtime)

    assert [item.title for item in console.list_items()] == ["Lamps"]


def test_import_that_keeps_killing_the_worker_fails(console, runtime, job_id):
    for minutes in range(3):
        with shift_time(minutes=minutes):
            claim_job(runtime)

    with shift_time(minutes=3):
        run_queued_imports(runtime)

    assert "stopped several times" in console.list_jobs()[0]["failureReason"]


def test_worker_with_an_expired_lease_writes_nothing(console, runtime, job_id):
    expired_lease = claim_job(runtime)
    with shift_time(minutes=1):
        claim_job(runtime)

    ImportPipeline(runtime, expired_lease).run()

    assert console.list_items() == []


def test_write_lock_is_free_while_fetching(console, runtime, fetcher):
    def write_then_respond():
        with closing(sqlite3.connect(runtime.engine.url.database, timeout=0)) as connection:
            connection.execute("BEGIN IMMEDIATE")
        return ARTICLE

    fetcher.responses[ARTICLE_URL] = write_then_respond

    assert console.import_link(ARTICLE_URL)["status"] == "done"


def test_progress_is_published_in_order(runtime, job_id, monkeypatch):
    monkeypatch.setattr(leases, "_MIN_PROGRESS_INTERVAL_SEC", 0)

    run_queued_imports(runtime)

    with runtime.open_session() as session:
        query = select(Event.data).where(Event.name == EventName.IMPORT).order_by(Event.id)
        jobs = [data["job"] for data in session.scalars(query)]
    assert list(dict.fromkeys(job["status"] for job in jobs)) == ["queued", "running", "done"]
    assert {job["stepNumber"] for job in jobs} == {0, 1, 3, 4}
    assert [job["progress"] for job in jobs] == sorted(job["progress"] for job in jobs)


def test_cleanup_deletes_finished_jobs_and_keeps_failed_ones(console, editor, runtime, job_id):
    console.upload("notes.txt", b"Too short")

    with shift_time(days=2):
        delete_old_imports(runtime)

    assert editor.get(f"/admin/imports/{job_id}").status_code == 404
    assert console.list_files() == ["file-notes.txt"]


def test_lease_renewal_continues_after_a_busy_database(runtime, job_id, monkeypatch):
    monkeypatch.setattr("tangent.leases._RENEWAL_INTERVAL_SEC", 0.001)
    lease = claim_job(runtime)
    attempts = threading.Semaphore(0)

    def fail_renewal():
        attempts.release()
        raise UnavailableError("database_unavailable", "Busy")

    monkeypatch.setattr(lease, "open_transaction", fail_renewal)

    with lease.keep_alive():
        assert [attempts.acquire(timeout=5) for _ in range(2)] == [True, True]


def test_duplicate_of_an_item_deleted_meanwhile_stores_nothing(console, job_id, monkeypatch):
    monkeypatch.setattr(ImportPipeline, "_is_imported", lambda *_: True)

    run_queued_imports(console.runtime)

    assert (console.list_items(), console.list_jobs()[0]["status"]) == ([], "failed")


def test_generator_notes_reach_the_editor(console, job_id, editor, monkeypatch):
    generate_content = ExtractiveGenerator.generate_content
    monkeypatch.setattr(
        ExtractiveGenerator,
        "generate_content",
        lambda *arguments: replace(generate_content(*arguments), notes=["Check this."]),
    )

    run_queued_imports(console.runtime)

    notes = editor.get(f"/admin/items/{console.list_items()[0].id}").json["notes"]
    assert "Check this." in [note["message"] for note in notes]
