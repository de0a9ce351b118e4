"""One user writes through every route; another then tries each of the first user's ids."""

import re

import pytest
from sqlalchemy import select

from tangent.billing.models import Tier
from tangent.migrations import load_metadata
from tests.guards.operations import OPERATIONS

PRIVATE_TEXT = "stoicism confidential"
ID_PATTERN = re.compile(r'"(?:id|\w+Id)":"([\w-]+)"')
SESSION_ENDING_ROUTES = {"POST /auth/logout", "DELETE /me"}
LEARNER_OPERATIONS = [
    operation
    for operation in OPERATIONS
    if operation.specification["security"]
    and not operation.path.startswith("/admin")
    and str(operation) not in SESSION_ENDING_ROUTES
]


@pytest.fixture
def owner(create_client):
    return create_client(tier=Tier.PREMIUM)


@pytest.fixture
def owner_ids(owner, known_values):
    """Create the owner's data and return the ids in the responses."""
    values = {"itemId": known_values["itemId"], "text": PRIVATE_TEXT, "note": PRIVATE_TEXT}
    responses = [
        operation.send_request(owner, {**values, "roadmap": is_roadmap}, PRIVATE_TEXT)
        for operation in LEARNER_OPERATIONS
        if operation.method in ("POST", "PUT")
        for is_roadmap in (False, True)
    ]
    return {value for response in responses for value in ID_PATTERN.findall(response.text)}


def send_with_each_id(client, ids, item_id):
    """Call every route with each of `ids` in each of its id fields."""
    responses = []
    for operation in LEARNER_OPERATIONS:
        values = {"itemId": item_id, "text": "stoicism"}
        responses.append(operation.send_request(client, values))
        id_names = [name for name in operation.fields if re.search("^id$|Id$|^cursor$", name)]
        responses += [
            operation.send_request(client, {**values, name: value})
            for name in id_names
            for value in ids
        ]
    return [response for response in responses if response.mimetype != "text/event-stream"]


def read_all_rows(runtime):
    with runtime.open_session() as session:
        return {
            (table.name, repr(row))
            for table in load_metadata().sorted_tables
            for row in session.execute(select(table))
        }


def test_owner_reads_own_text(owner, owner_ids, known_values):
    responses = [
        operation.send_request(owner, known_values)
        for operation in LEARNER_OPERATIONS
        if operation.method == "GET" and operation.path != "/events"
    ]

    paths = {response.request.path for response in responses if PRIVATE_TEXT in response.text}

    assert paths >= {"/highlights", "/collections", "/ai/threads", "/library/changes"}


def test_other_user_reads_none_of_it(premium, owner_ids, known_values):
    responses = send_with_each_id(premium, owner_ids, known_values["itemId"])

    assert [response.request for response in responses if "confidential" in response.text] == []


def test_other_user_changes_none_of_it(runtime, premium, owner_ids, known_values):
    expected_rows = {row for row in read_all_rows(runtime) if premium.user_id not in row[1]}

    send_with_each_id(premium, owner_ids, known_values["itemId"])

    assert expected_rows - read_all_rows(runtime) == set()
