import pytest

from tests.support import expire_premium


def test_interests_are_saved(learner):
    learner.patch("/me", json={"interests": ["art", "health", "business"]})

    assert learner.get("/me").json["interests"] == ["art", "health", "business"]


@pytest.mark.parametrize(
    "interests", [["art", "health"], ["art", "art", "health"], ["art", "health", "unknown"]]
)
def test_interests_need_three_distinct_known_topics(learner, interests):
    assert learner.patch("/me", json={"interests": interests}).status_code == 400


def test_display_name_is_trimmed(learner):
    assert learner.patch("/me", json={"displayName": " Reader "}).json["displayName"] == "Reader"


def test_role_cannot_be_set_through_the_profile(learner):
    assert learner.patch("/me", json={"role": "editor"}).json["role"] == "learner"


def test_early_access_follows_the_tier(runtime, premium):
    assert premium.get("/me").json["earlyAccessFeatures"] == ["daily_review"]

    expire_premium(runtime, premium.user_id)

    assert premium.get("/me").json["earlyAccessFeatures"] == []


def test_free_user_sees_the_early_access_features_of_premium(learner):
    assert learner.get("/me").json["premiumEarlyAccessFeatures"] == ["daily_review"]


def test_cli_sets_a_role(create_client, run_command):
    client = create_client(email="chief@example.com")

    run_command("users", "set-role", "Chief@Example.com", "editor")

    assert client.get("/me").json["role"] == "editor"
