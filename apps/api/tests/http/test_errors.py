import pytest
from openapi_pydantic import OpenAPI

from tangent.http.openapi import build_openapi_document
from tangent.production import load_production_configuration
from tangent.routers import ROUTERS


def test_unknown_route_uses_the_error_format(anonymous):
    assert anonymous.get("/missing").json["error"]["code"] == "not_found"


def test_malformed_json_is_400(learner):
    assert learner.patch("/me", data="{").json["error"]["code"] == "invalid_request"


def test_validation_message_names_the_field(learner):
    response = learner.post("/interactions", json={"itemId": "x", "kind": "like", "progress": 2})

    assert response.json["error"]["message"].startswith("progress:")


def test_oversized_body_is_413(learner):
    assert learner.patch("/me", json={"displayName": "x" * 300_000}).status_code == 413


def test_unexpected_error_rolls_back_and_hides_its_text(learner, monkeypatch):
    def raise_error(*_arguments):
        raise RuntimeError("internal detail")

    with monkeypatch.context() as patch:
        patch.setattr("tangent.users.service.build_profile", raise_error)
        response = learner.patch("/me", json={"displayName": "Changed"})

    assert response.status_code == 500
    assert "internal detail" not in response.text
    assert learner.get("/me").json["displayName"] != "Changed"


def test_openapi_document_is_valid_with_unique_operation_ids():
    document = build_openapi_document(ROUTERS)
    operation_ids = [
        operation["operationId"]
        for path in document["paths"].values()
        for operation in path.values()
    ]

    assert OpenAPI.model_validate(document).paths
    assert len(operation_ids) == len(set(operation_ids))


def test_production_refuses_to_start_without_its_settings(tmp_path, monkeypatch):
    monkeypatch.chdir(tmp_path)
    monkeypatch.delenv("SECRET_KEY", raising=False)
    monkeypatch.delenv("SMTP_HOST", raising=False)

    with pytest.raises(SystemExit) as exit_info:
        load_production_configuration()

    assert "SECRET_KEY" in str(exit_info.value)
    assert "SMTP_HOST" in str(exit_info.value)
