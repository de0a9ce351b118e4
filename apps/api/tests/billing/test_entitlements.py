from datetime import timedelta

import pytest

from tangent.billing.entitlements import expire_entitlements
from tangent.billing.models import Entitlement, Tier
from tangent.jobs import JOB_INTERVALS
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

EMAIL = "reader@example.com"


@pytest.fixture
def client(create_client):
    return create_client(email=EMAIL)


def test_expiry_job_stores_the_free_tier_and_keeps_the_expiry_time(client, runtime, clock):
    submit_receipt(client)
    clock.move_to(TRIAL_END)
    expire_entitlements(runtime)
    with runtime.open_session() as session:
        entitlement = session.get(Entitlement, client.user_id)
    assert (entitlement.tier, entitlement.expires_at) == (Tier.FREE, TRIAL_END)


def test_expiry_job_notifies_once(premium, runtime, clock):
    clock.move_to(MONTH_END)
    expire_entitlements(runtime)
    expire_entitlements(runtime)
    assert count_entitlement_events(runtime, premium.user_id) == 1


def test_expiry_job_leaves_active_entitlements(premium, runtime):
    expire_entitlements(runtime)
    assert get_tier(premium) == "premium"


def test_expiry_job_is_scheduled():
    assert expire_entitlements in JOB_INTERVALS


def test_renewal_after_the_expiry_job_leads_to_premium(client, runtime, clock):
    submit_receipt(client)
    clock.move_to(TRIAL_END)
    expire_entitlements(runtime)
    submit_receipt(client, **RENEWAL)
    assert get_tier(client) == "premium"


def test_grant_gives_premium_for_the_day_count(client, run_command):
    result = run_command("premium", "grant", "Reader@Example.com", "--days", "7")
    assert result.output == f"{EMAIL}: premium until 2030-03-08 12:00 UTC (source: operator)\n"
    assert get_expiry_time(client) == START_TIME + timedelta(days=7)


def test_grant_creates_a_missing_account(run_command, create_client):
    run_command("premium", "grant", EMAIL)
    assert get_tier(create_client(email=EMAIL)) == "premium"


def test_grant_and_revocation_publish_events(client, run_command, runtime):
    run_command("premium", "grant", EMAIL)
    run_command("premium", "revoke", EMAIL)
    assert count_entitlement_events(runtime, client.user_id) == 2


def test_shorter_grant_leaves_the_subscription_in_force(client, run_command):
    submit_receipt(client, **RENEWAL)
    run_command("premium", "grant", EMAIL, "--days", "1")
    assert (get_entitlement(client)["source"], get_expiry_time(client)) == ("store", MONTH_END)


def test_shorter_subscription_leaves_the_grant_in_force(client, run_command):
    run_command("premium", "grant", EMAIL)
    assert submit_receipt(client).json["entitlement"]["source"] == "operator"


def test_revocation_ends_a_grant(client, run_command):
    run_command("premium", "grant", EMAIL)
    assert run_command("premium", "revoke", EMAIL).output == f"{EMAIL}: free\n"
    assert get_tier(client) == "free"


def test_replayed_receipt_does_not_undo_a_revocation(client, run_command):
    submit_receipt(client)
    run_command("premium", "revoke", EMAIL)
    assert submit_receipt(client).json["entitlement"]["tier"] == "free"


def test_renewal_resumes_a_revoked_subscription(client, run_command):
    submit_receipt(client)
    run_command("premium", "revoke", EMAIL)
    assert submit_receipt(client, **RENEWAL).json["entitlement"]["tier"] == "premium"


def test_revocation_of_a_free_account_sets_no_expiry_time(client, run_command, runtime):
    run_command("premium", "revoke", EMAIL)
    with runtime.open_session() as session:
        assert session.get(Entitlement, client.user_id).expires_at is None


def test_status_prints_the_tier(client, run_command):
    submit_receipt(client)
    assert "trial until 2030-03-04 12:00 UTC" in run_command("premium", "status", EMAIL).output


@pytest.mark.parametrize(
    ("arguments", "expected_message"),
    [
        (("revoke", "nobody@example.com"), "No account has the address nobody@example.com."),
        (("status", "nobody@example.com"), "No account has the address nobody@example.com."),
        (("grant", "not-an-address"), "is not an email address"),
        (("grant", EMAIL, "--days", "0"), "not in the range"),
    ],
)
def test_invalid_arguments_are_refused(run_command, arguments, expected_message):
    result = run_command("premium", *arguments)
    assert result.exit_code != 0
    assert expected_message in result.output
