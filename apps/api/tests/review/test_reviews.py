from uuid import uuid4

from tests.support import expire_premium, format_time

HIGHLIGHT_ID = str(uuid4())


def put_review(client, recall_count=1, **offset):
    review = {
        "highlightId": HIGHLIGHT_ID,
        "recallCount": recall_count,
        "reviewedOn": "2026-03-10",
        "reviewedAt": format_time(**offset),
    }
    return client.put("/reviews", json=review)


def assert_needs_early_access(response):
    assert (response.status_code, response.json["error"]["code"]) == (402, "early_access")


def test_latest_review_replaces_the_previous_one(premium):
    put_review(premium, 1, days=-3)
    latest = put_review(premium, 2).json
    assert premium.get("/reviews").json["items"] == [latest]


def test_older_review_loses(premium):
    put_review(premium, 2)
    assert put_review(premium, 0, hours=-1).json["recallCount"] == 2


def test_free_user_is_refused(learner):
    assert_needs_early_access(learner.get("/reviews"))
    assert_needs_early_access(put_review(learner, days=-1))


def test_premium_user_is_refused_when_the_feature_is_not_listed(premium, settings):
    settings.early_access_features.clear()
    assert_needs_early_access(premium.get("/reviews"))
    assert_needs_early_access(put_review(premium))


def test_review_queued_before_expiry_is_accepted(premium, runtime):
    expire_premium(runtime, premium.user_id)
    assert put_review(premium, hours=-1).status_code == 200


def test_review_made_after_expiry_is_refused(premium, runtime):
    expire_premium(runtime, premium.user_id)
    assert_needs_early_access(put_review(premium))
