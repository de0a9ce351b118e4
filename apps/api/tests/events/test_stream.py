from contextlib import ExitStack

import pytest

from tangent.events.models import EventName
from tangent.events.service import publish_event
from tangent.runtime import Runtime
from tests.support import post_interaction, withdraw_stored_item

HEARTBEAT = b":\n\n"


@pytest.fixture
def open_stream(monkeypatch):
    monkeypatch.setattr("tangent.events.stream.POLL_INTERVAL_SEC", 0)
    with ExitStack() as stack:

        def open_for_client(client):
            messages = stack.enter_context(client.get("/events")).iter_encoded()
            assert next(messages) == HEARTBEAT
            return messages

        yield open_for_client


def test_library_change_reaches_only_its_owner(learner, premium, add_item, open_stream):
    item_id = add_item()
    own_stream, other_stream = open_stream(learner), open_stream(premium)

    post_interaction(learner, item_id, "save")

    assert next(own_stream) == b'event: library\ndata: {"revision": 1}\n\n'
    assert next(other_stream) == HEARTBEAT


def test_withdrawal_in_another_process_is_sent(settings, services, learner, add_item, open_stream):
    item_id = add_item()
    stream = open_stream(learner)

    withdraw_stored_item(Runtime(settings, services), item_id)

    assert item_id.encode() in next(stream)


def test_import_events_reach_editors_only(runtime, learner, editor, open_stream):
    learner_stream, editor_stream = open_stream(learner), open_stream(editor)

    with runtime.open_transaction() as session:
        publish_event(session, EventName.IMPORT, {})

    assert next(learner_stream) == HEARTBEAT
    assert next(editor_stream).startswith(b"event: import")


def test_stream_ends_at_sign_out(learner, open_stream):
    stream = open_stream(learner)

    learner.post("/auth/logout")

    assert list(stream) == []


def test_streams_are_capped_and_other_requests_are_not(settings, learner, premium, open_stream):
    settings.max_event_streams = 1
    open_stream(learner)

    assert (premium.get("/events").status_code, premium.get("/me").status_code) == (429, 200)


def test_closed_stream_frees_its_slot(settings, learner, open_stream):
    settings.max_event_streams = 1
    learner.get("/events").close()

    assert next(open_stream(learner)) == HEARTBEAT
