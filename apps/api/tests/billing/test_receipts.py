from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta, timezone

import pytest

from tangent.billing.schemas import MAX_RECEIPT_LENGTH
from tangent.users.deletion import purge_deleted_users
from tests.billing.support import (
    MONTH_END,
    RENEWAL,
    START_TIME,
    TRIAL_END,
    count_entitlement_events,
    get_entitlement,
    get_expiry_time,
    get_tier,
    submit_receipt,
)

NEXT_DAY = START_TIME + timedelta(days=1)


def test_trial_receipt_returns_the_profile_on_the_trial_tier(learner):
    assert submit_receipt(learner).json["entitlement"] == {
        "tier": "trial",
        "expiresAt": "2030-03-04T12:00:00Z",
        "source": "store",
        "billingPeriod": "month",
        "willRenew": True,
    }


def test_trial_is_limited_to_three_days(learner):
    submit_receipt(learner, expiresAt=MONTH_END)
    assert get_expiry_time(learner) == TRIAL_END


def test_renewal_leads_to_premium(learner, clock):
    submit_receipt(learner)
    clock.move_to(TRIAL_END)
    submit_receipt(learner, **RENEWAL)
    assert (get_tier(learner), get_expiry_time(learner)) == ("premium", MONTH_END)


def test_cancellation_keeps_access_until_the_period_ends(learner, clock):
    submit_receipt(learner)
    submit_receipt(learner, willRenew=False, issuedAt=NEXT_DAY)
    clock.move_to(TRIAL_END - timedelta(microseconds=1))
    entitlement = get_entitlement(learner)
    assert (entitlement["tier"], entitlement["willRenew"]) == ("trial", False)


def test_tier_is_free_at_the_instant_of_expiry_without_the_job(learner, clock):
    submit_receipt(learner)
    clock.move_to(TRIAL_END)
    assert get_entitlement(learner) == {
        "tier": "free",
        "expiresAt": None,
        "source": None,
        "billingPeriod": None,
        "willRenew": False,
    }


def test_refund_ends_access(learner, clock):
    submit_receipt(learner)
    clock.move_to(NEXT_DAY)
    submit_receipt(learner, expiresAt=NEXT_DAY, issuedAt=NEXT_DAY)
    assert get_tier(learner) == "free"


def test_replayed_receipt_extends_nothing(learner, clock):
    submit_receipt(learner)
    clock.move_to(NEXT_DAY)
    assert submit_receipt(learner).status_code == 200
    assert get_expiry_time(learner) == TRIAL_END


def test_older_receipt_does_not_undo_a_refund(learner, clock):
    clock.move_to(NEXT_DAY)
    submit_receipt(learner, expiresAt=NEXT_DAY, issuedAt=NEXT_DAY)
    submit_receipt(learner)
    assert get_tier(learner) == "free"


def test_only_a_new_receipt_publishes_an_event(learner, runtime):
    submit_receipt(learner)
    submit_receipt(learner)
    assert count_entitlement_events(runtime, learner.user_id) == 1


@pytest.mark.parametrize("fields", [{}, RENEWAL])
def test_subscription_does_not_unlock_a_second_account(learner, create_client, fields):
    other_client = create_client()
    submit_receipt(learner)
    response = submit_receipt(other_client, **fields)
    assert (response.status_code, response.json["error"]["code"]) == (409, "subscription_in_use")
    assert (get_tier(learner), get_tier(other_client)) == ("trial", "free")


def test_concurrent_submissions_unlock_one_account(create_client):
    clients = [create_client() for _ in range(6)]
    with ThreadPoolExecutor(len(clients)) as executor:
        status_codes = [response.status_code for response in executor.map(submit_receipt, clients)]
    assert sorted(status_codes) == [200, 409, 409, 409, 409, 409]


def test_new_purchase_of_a_store_account_unlocks_another_account(learner, create_client, clock):
    submit_receipt(learner)
    clock.move_to(TRIAL_END)
    other_client = create_client()
    submit_receipt(other_client, subscriptionId="subscription-2", **RENEWAL)
    assert (get_tier(learner), get_tier(other_client)) == ("free", "premium")


def test_last_ending_subscription_is_in_force(learner):
    submit_receipt(learner, subscriptionId="subscription-2", storeAccountId="other", **RENEWAL)
    submit_receipt(learner)
    assert (get_tier(learner), get_expiry_time(learner)) == ("premium", MONTH_END)


@pytest.mark.parametrize("subscription_id", ["subscription-1", "subscription-2"])
def test_second_trial_of_a_store_account_is_refused(learner, clock, subscription_id):
    submit_receipt(learner)
    clock.move_to(TRIAL_END)
    response = submit_receipt(
        learner,
        subscriptionId=subscription_id,
        startedAt=TRIAL_END,
        expiresAt=MONTH_END,
        issuedAt=TRIAL_END,
    )
    assert (response.status_code, response.json["error"]["code"]) == (409, "trial_used")
    assert get_tier(learner) == "free"


def test_same_trial_is_recognized_in_another_time_zone(learner):
    submit_receipt(learner)
    started_at = START_TIME.astimezone(timezone(timedelta(hours=2)))
    assert submit_receipt(learner, startedAt=started_at, issuedAt=NEXT_DAY).status_code == 200


def test_trial_stays_used_after_account_deletion(learner, create_client, runtime):
    submit_receipt(learner)
    learner.delete("/me")
    purge_deleted_users(runtime)
    response = submit_receipt(create_client(), subscriptionId="subscription-2")
    assert response.json["error"]["code"] == "trial_used"


def test_subscription_of_a_deleted_account_can_be_restored(learner, create_client):
    submit_receipt(learner, **RENEWAL)
    learner.delete("/me")
    assert submit_receipt(create_client(), **RENEWAL).json["entitlement"]["tier"] == "premium"


def test_early_access_follows_the_tier(learner, clock, settings):
    assert submit_receipt(learner).json["earlyAccessFeatures"] == settings.early_access_features
    clock.move_to(TRIAL_END)
    assert learner.get("/me").json["earlyAccessFeatures"] == []


def test_featured_limit_follows_the_tier(learner, add_item, clock):
    for _ in range(5):
        add_item(featured=True)
    submit_receipt(learner)
    assert len(learner.get("/feed/featured").json["items"]) == 5
    clock.move_to(TRIAL_END)
    assert len(learner.get("/feed/featured").json["items"]) == 3


@pytest.mark.parametrize(
    ("receipt", "expected_code"),
    [
        ("not a receipt", "invalid_receipt"),
        ("{}", "invalid_receipt"),
        ("", "invalid_request"),
        (None, "invalid_request"),
        pytest.param("x" * (MAX_RECEIPT_LENGTH + 1), "invalid_request", id="too long"),
    ],
)
def test_malformed_receipt_is_refused(learner, receipt, expected_code):
    response = learner.post("/billing/receipts", json={"receipt": receipt})
    assert (response.status_code, response.json["error"]["code"]) == (400, expected_code)


def test_receipt_needs_a_signed_in_user(anonymous):
    assert submit_receipt(anonymous).status_code == 401
