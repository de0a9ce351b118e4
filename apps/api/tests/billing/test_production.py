import pytest

from tangent.production import load_production_configuration
from tests.billing.support import RENEWAL, get_tier, submit_receipt

ENVIRONMENT = {
    "SECRET_KEY": "production-secret-key-of-32-characters",
    "TERMS_URL": "https://example.com/terms",
    "PRIVACY_URL": "https://example.com/privacy",
    "SMTP_HOST": "smtp.example.com",
    "SMTP_SENDER": "tangent@example.com",
}


@pytest.fixture
def services(monkeypatch, tmp_path):
    monkeypatch.chdir(tmp_path)
    for name, value in ENVIRONMENT.items():
        monkeypatch.setenv(name, value)
    return load_production_configuration()[1]


@pytest.mark.parametrize("fields", [{}, RENEWAL])
def test_fake_store_receipt_is_rejected(learner, fields):
    response = submit_receipt(learner, **fields)
    assert (response.status_code, response.json["error"]["code"]) == (400, "invalid_receipt")
    assert get_tier(learner) == "free"


def test_profile_update_cannot_set_the_entitlement(learner):
    learner.patch("/me", json={"entitlement": {"tier": "premium", "expiresAt": "2099-01-01"}})
    assert get_tier(learner) == "free"
