from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import inspect

from tangent.catalog.types import SegmentKind
from tangent.jobs import JOB_INTERVALS
from tangent.users.deletion import purge_deleted_users
from tests.billing.support import submit_receipt
from tests.support import build_segment_drafts, format_time

EMAIL = "leaving@example.com"
PRIVATE_TEXT = "private-text"

# Tables that the purge leaves alone because no row belongs to a user.
SHARED_TABLES = {
    "alembic_version",
    "content_items",
    "followed_feeds",
    "import_jobs",
    "item_edits",
    "item_jobs",
    "item_sources",
    "item_vectors",
    "relations",
    "search_blocks",
    "search_documents",
    "search_posting_lists",
    "search_sentences",
    "search_terms",
    "segments",
    "source_keys",
    "uploaded_narrations",
    # Hashes only; deleted after a day.
    "sign_in_codes",
    # Hashes only; enforces one trial per store account.
    "used_trials",
}


def find_unpurged_tables(engine):
    """Return the tables that no chain of `ON DELETE CASCADE` links to `users`."""
    inspector = inspect(engine)
    names = set(inspector.get_table_names())
    purged_names = {"users"}
    while child_names := {
        name
        for name in names - purged_names
        for key in inspector.get_foreign_keys(name)
        if key["referred_table"] in purged_names and key["options"].get("ondelete") == "CASCADE"
    }:
        purged_names |= child_names
    return names - purged_names


def dump_database(runtime):
    with runtime.engine.connect() as connection:
        return "\n".join(
            str(connection.exec_driver_sql(f'SELECT * FROM "{name}"').all())
            for name in inspect(connection).get_table_names()
        )


def store_user_data(client, item_id):
    segment_id = client.get(f"/items/{item_id}/segments").json["items"][0]["id"]
    highlight = {"itemId": item_id, "segmentId": segment_id, "text": "section body 0"}
    responses = [
        client.patch("/me", json={"displayName": PRIVATE_TEXT}),
        client.get("/feed"),
        client.post("/interactions", json={"itemId": item_id, "kind": "save"}),
        client.post(
            "/highlights",
            json={
                **highlight,
                "id": str(uuid4()),
                "note": PRIVATE_TEXT,
                "updatedAt": format_time(),
            },
        ),
        client.post("/ai/ask", json={"text": PRIVATE_TEXT}),
        client.put(
            "/collections", json={"id": str(uuid4()), "name": PRIVATE_TEXT, "itemIds": [item_id]}
        ),
    ]
    assert [response.status_code for response in responses] == [200] * len(responses)


@pytest.fixture
def item_id(add_item):
    return add_item(segments=build_segment_drafts(SegmentKind.SECTION, 1))


@pytest.fixture
def client(create_client, item_id):
    client = create_client(email=EMAIL)
    store_user_data(client, item_id)
    return client


def test_every_table_is_purged_or_declared_shared(runtime):
    assert find_unpurged_tables(runtime.engine) == SHARED_TABLES, (
        "A table with user data needs an ON DELETE CASCADE foreign key (`UserId`). "
        "Add any other table to SHARED_TABLES."
    )


@pytest.mark.parametrize("column", ["user_id TEXT", "user_id TEXT REFERENCES users (id)"])
def test_table_without_a_cascade_is_detected(runtime, column):
    with runtime.engine.begin() as connection:
        connection.exec_driver_sql(f"CREATE TABLE bookmarks ({column})")
    assert "bookmarks" in find_unpurged_tables(runtime.engine)


def test_shared_tables_have_no_user_column(runtime):
    inspector = inspect(runtime.engine)
    column_names = {
        column["name"] for name in SHARED_TABLES for column in inspector.get_columns(name)
    }
    assert not column_names & {"user_id", "email", "auth_id"}


def test_deletion_ends_every_session(client, create_client):
    other_device = create_client(email=EMAIL)
    assert client.delete("/me").status_code == 204
    assert (client.get("/me").status_code, other_device.get("/me").status_code) == (401, 401)


@pytest.mark.parametrize("is_purged", [False, True])
def test_other_devices_learn_of_the_deletion(client, create_client, runtime, is_purged):
    other_device = create_client(email=EMAIL)
    client.delete("/me")
    if is_purged:
        purge_deleted_users(runtime)
    assert other_device.get("/me").json["error"]["code"] == "account_deleted"


def test_revoked_session_is_not_reported_as_a_deletion(client):
    client.post("/auth/logout")
    assert client.get("/me").json["error"]["code"] == "invalid_token"


def test_deletion_removes_the_address_before_the_purge(client, runtime):
    client.delete("/me")
    assert EMAIL not in dump_database(runtime)


def test_purge_leaves_nothing_of_the_user(client, runtime):
    submit_receipt(client)
    identifying_values = [client.user_id, EMAIL, PRIVATE_TEXT, "subscription-1", "store-account-1"]
    client.delete("/me")
    purge_deleted_users(runtime)
    database_text = dump_database(runtime)
    assert [value for value in identifying_values if value in database_text] == []


def test_purge_keeps_other_users(client, learner, item_id, runtime):
    store_user_data(learner, item_id)
    client.delete("/me")
    purge_deleted_users(runtime)
    assert len(learner.get("/highlights").json["items"]) == 1


def test_purge_is_scheduled_at_least_daily():
    assert JOB_INTERVALS[purge_deleted_users] <= timedelta(days=1)


@pytest.mark.parametrize("is_purged", [False, True])
def test_same_address_signs_up_empty(client, anonymous, mailer, runtime, is_purged):
    client.delete("/me")
    if is_purged:
        purge_deleted_users(runtime)
    anonymous.post("/auth/code/request", json={"email": EMAIL})
    sign_in = anonymous.post(
        "/auth/code/verify", json={"email": EMAIL, "code": mailer.codes[EMAIL]}
    )
    headers = {"Authorization": f"Bearer {sign_in.json['token']}"}
    assert sign_in.json["user"]["id"] != client.user_id
    assert sign_in.json["user"]["interests"] == []
    assert anonymous.get("/highlights", headers=headers).json["items"] == []
    assert anonymous.get("/collections", headers=headers).json["items"] == []


def test_deletion_needs_a_signed_in_user(anonymous):
    assert anonymous.delete("/me").status_code == 401
