from datetime import timedelta

import pytest
import time_machine

from tangent.clock import get_current_time
from tests.support import format_time, post_interaction, withdraw_stored_item


@pytest.fixture
def item_id(add_item):
    return add_item()


def list_kinds(client):
    return {row["kind"] for row in client.get("/library/changes").json["interactions"]}


def test_older_action_does_not_overwrite_a_newer_one(learner, item_id):
    post_interaction(learner, item_id, "like", active=False, at=format_time(minutes=-1))

    response = post_interaction(learner, item_id, "like", at=format_time(minutes=-2))

    assert response.json["active"] is False


def test_future_time_does_not_freeze_a_record(learner, item_id):
    post_interaction(learner, item_id, "like", at="9999-12-31T23:59:59-12:00")

    with time_machine.travel(get_current_time() + timedelta(seconds=1)):
        assert post_interaction(learner, item_id, "like", active=False).json["active"] is False


def test_replay_changes_nothing(learner, item_id):
    action_time = format_time(minutes=-1)
    post_interaction(learner, item_id, "save", at=action_time)
    expected = learner.get("/library/changes").json

    post_interaction(learner, item_id, "save", at=action_time)

    assert learner.get("/library/changes").json == expected


def test_older_position_does_not_overwrite_a_newer_one(learner, item_id):
    post_interaction(learner, item_id, "view", positionSec=60, at=format_time(minutes=-1))

    response = post_interaction(learner, item_id, "view", positionSec=9, at=format_time(minutes=-2))

    assert response.json["positionSec"] == 60


def test_opening_an_item_does_not_supersede_a_position(learner, item_id):
    post_interaction(learner, item_id, "view")

    response = post_interaction(learner, item_id, "view", positionSec=9, at=format_time(minutes=-2))

    assert response.json["positionSec"] == 9


@pytest.mark.parametrize(("progress", "is_complete"), [(0.89, False), (0.9, True)])
def test_progress_completes_an_item(learner, item_id, progress, is_complete):
    post_interaction(learner, item_id, "view", progress=progress)

    assert ("complete" in list_kinds(learner)) is is_complete


def test_save_made_offline_before_a_withdrawal_is_kept(runtime, learner, item_id):
    withdraw_stored_item(runtime, item_id)

    assert post_interaction(learner, item_id, "save", at=format_time(hours=-1)).status_code == 200


def test_withdrawn_item_cannot_be_saved_afterwards(runtime, learner, item_id):
    withdraw_stored_item(runtime, item_id)

    assert post_interaction(learner, item_id, "save").status_code == 404


def test_withdrawn_item_can_be_removed(runtime, learner, item_id):
    post_interaction(learner, item_id, "save")
    withdraw_stored_item(runtime, item_id)

    assert post_interaction(learner, item_id, "save", active=False).json["active"] is False


def test_draft_is_refused(learner, add_item):
    assert post_interaction(learner, add_item(is_published=False), "like").status_code == 404
