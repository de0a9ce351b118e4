import re

import pytest
from pydantic.alias_generators import to_camel
from sqlalchemy import LargeBinary, inspect, select

from tangent.auth.models import AuthSession
from tangent.catalog.drafts import SegmentDraft
from tangent.catalog.types import ItemType, SegmentKind
from tangent.export.service import EXCLUDED_COLUMNS, find_owner_columns
from tests.billing.support import submit_receipt
from tests.support import build_segment_drafts, expire_premium
from tests.users.test_deletion import PRIVATE_TEXT, find_unpurged_tables, store_user_data

LOCKED_TEXT = "Stoicism is a school of philosophy that teaches how to live with calm and virtue."


@pytest.fixture
def item_id(add_item):
    return add_item(title="Stoicism", segments=build_segment_drafts(SegmentKind.SECTION, 1))


def list_owned_column_names():
    return {str(column) for table in find_owner_columns() for column in table.columns}


def test_every_purged_table_is_exported(learner, runtime):
    all_names = set(inspect(runtime.engine).get_table_names())
    purged_names = all_names - find_unpurged_tables(runtime.engine)
    assert set(learner.get("/me/export").json["tables"]) == set(map(to_camel, purged_names)), (
        "A table with user data needs a `user_id` column to be exported."
    )


def test_columns_named_like_secrets_are_excluded():
    pattern = re.compile(r"\.\w*(token|secret|hash|session|receipt)")
    assert set(filter(pattern.search, list_owned_column_names())) <= EXCLUDED_COLUMNS


def test_binary_columns_are_excluded():
    columns = [column for table in find_owner_columns() for column in table.columns]
    binary_names = {str(column) for column in columns if isinstance(column.type, LargeBinary)}
    assert binary_names <= EXCLUDED_COLUMNS


def test_excluded_columns_exist():
    assert list_owned_column_names() >= EXCLUDED_COLUMNS


def test_free_user_exports_own_data(learner, item_id):
    store_user_data(learner, item_id)
    export = learner.get("/me/export").json
    tables = export["tables"]
    assert [
        tables["users"][0]["displayName"],
        tables["highlights"][0]["note"],
        tables["collections"][0]["name"],
        tables["aiMessages"][0]["text"],
    ] == [PRIVATE_TEXT] * 4
    assert export["itemTitles"] == {item_id: "Stoicism"}


def test_other_users_data_is_absent(learner, premium, item_id):
    store_user_data(premium, item_id)
    text = learner.get("/me/export").text
    assert [value for value in (PRIVATE_TEXT, premium.user_id, item_id) if value in text] == []


def test_secrets_are_absent(learner, item_id, runtime):
    store_user_data(learner, item_id)
    submit_receipt(learner)
    highlight_id = learner.get("/highlights").json["items"][0]["id"]
    link = learner.post("/share-links", json={"itemId": item_id, "highlightId": highlight_id}).json
    with runtime.open_session() as session:
        secrets = [session.scalar(select(AuthSession.id)), link["token"], "subscription-1"]
    text = learner.get("/me/export").text
    assert [secret for secret in secrets if secret in text] == []


def test_locked_answer_text_is_absent_once_premium_ends(premium, add_item, runtime):
    transcript = [SegmentDraft(SegmentKind.TRANSCRIPT_LINE, LOCKED_TEXT, start_sec=0)]
    add_item(type=ItemType.VIDEO, title="Stoicism", segments=transcript)
    premium.post("/ai/ask", json={"text": "What is stoicism?"})
    assert LOCKED_TEXT in premium.get("/me/export").text

    expire_premium(runtime, premium.user_id)

    assert LOCKED_TEXT not in premium.get("/me/export").text
