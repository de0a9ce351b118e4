from datetime import UTC, datetime, timedelta

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from tests.support import format_time

NOON = datetime(2026, 3, 10, 12, tzinfo=UTC)
DATE = "2026-03-10"


@pytest.fixture
def item_id(add_item):
    return add_item()


def post_span(client, item_id, start_sec, end_sec, day_offset=0, **fields):
    origin = NOON + timedelta(days=day_offset)
    span = {
        "itemId": item_id,
        "date": origin.date().isoformat(),
        "startedAt": (origin + timedelta(seconds=start_sec)).isoformat(),
        "endedAt": (origin + timedelta(seconds=end_sec)).isoformat(),
    }
    return client.post("/activity/spans", json=span | fields)


def get_activity(client, since=DATE):
    return client.get("/activity", query_string={"since": since}).json


def list_intervals(client):
    return [
        tuple(
            int((datetime.fromisoformat(span[name]) - NOON).total_seconds())
            for name in ("startedAt", "endedAt")
        )
        for span in get_activity(client)["spans"]
    ]


def put_goal(client, minutes, **offset):
    return client.put(
        "/activity/goal", json={"minutes": minutes, "updatedAt": format_time(**offset)}
    )


def test_repeated_span_counts_once(learner, item_id):
    post_span(learner, item_id, 0, 60)
    post_span(learner, item_id, 0, 60)
    assert list_intervals(learner) == [(0, 60)]


def test_adjacent_spans_of_one_item_share_a_row(learner, item_id):
    post_span(learner, item_id, 0, 15)
    post_span(learner, item_id, 15, 30)
    assert list_intervals(learner) == [(0, 30)]


def test_two_devices_count_their_overlap_once(create_client, add_item):
    phone, tablet = (create_client(email="reader@example.com") for _ in range(2))
    post_span(tablet, add_item(), 30, 120)
    post_span(phone, add_item(), 0, 60)
    assert list_intervals(phone) == [(0, 60), (60, 120)]


def test_overlap_counts_once_across_time_zones(learner, item_id):
    post_span(learner, item_id, 0, 60)
    post_span(learner, item_id, 0, 60, date="2026-03-11")
    assert list_intervals(learner) == [(0, 60)]


@settings(
    max_examples=25, deadline=None, suppress_health_check=[HealthCheck.function_scoped_fixture]
)
@given(st.lists(st.tuples(st.integers(0, 40), st.integers(0, 15), st.booleans()), max_size=8))
def test_stored_spans_cover_each_recorded_second_once(create_client, add_item, spans):
    client, item_ids = create_client(), [add_item(), add_item()]
    for start_sec, duration_sec, item_index in spans:
        post_span(client, item_ids[item_index], start_sec, start_sec + duration_sec)

    stored = [second for start, end in list_intervals(client) for second in range(start, end)]

    expected = {second for start, length, _ in spans for second in range(start, start + length)}
    assert stored == sorted(expected)


def test_future_time_is_not_counted(learner, item_id):
    times = {"startedAt": format_time(hours=1), "endedAt": format_time(hours=2)}
    assert post_span(learner, item_id, 0, 0, **times).status_code == 204
    assert all(end - start <= 1 for start, end in list_intervals(learner))


@pytest.mark.parametrize("end_sec", [-1, 26 * 3600])
def test_span_with_an_invalid_duration_is_refused(learner, item_id, end_sec):
    assert post_span(learner, item_id, 0, end_sec).status_code == 400


def test_span_of_an_unpublished_item_is_refused(learner, add_item):
    assert post_span(learner, add_item(is_published=False), 0, 60).status_code == 404


def test_spans_before_since_are_not_listed(learner, item_id):
    post_span(learner, item_id, 0, 60, day_offset=-1)
    assert get_activity(learner)["spans"] == []


@pytest.mark.parametrize(
    ("seconds_by_day_offset", "expected"),
    [
        ({}, 0),
        ({0: 60, -1: 60, -2: 60, -4: 60}, 2),
        ({-2: 60}, 0),
        ({-1: 60, -2: 59, -3: 60}, 1),
    ],
)
def test_earlier_streak_ends_at_the_first_inactive_day(
    learner, item_id, seconds_by_day_offset, expected
):
    for day_offset, seconds in seconds_by_day_offset.items():
        post_span(learner, item_id, 0, seconds, day_offset)
    assert get_activity(learner)["earlierStreakDays"] == expected


def test_goal_is_null_until_chosen(learner):
    assert get_activity(learner)["goal"] is None


def test_goal_can_be_turned_off(learner):
    put_goal(learner, 30, hours=-1)
    put_goal(learner, None)
    assert get_activity(learner)["goal"]["minutes"] is None


def test_older_goal_loses(learner):
    put_goal(learner, 30)
    assert put_goal(learner, 10, hours=-1).json["minutes"] == 30


def test_goal_of_zero_minutes_is_refused(learner):
    assert put_goal(learner, 0).status_code == 400
