import pytest
from pydantic import BaseModel

from tangent.llm import LlmClient, LlmError
from tests.llm_server import MockLlmServer


class Summary(BaseModel):
    text: str


def generate_summary(server, api_key=None, timeout_sec=10):
    client = LlmClient(server.base_url, "local-model", api_key)
    return client.generate_json("Summarize.", "Some text", Summary, timeout_sec=timeout_sec)


def test_returns_validated_output():
    with MockLlmServer({"text": "Short."}) as server:
        assert generate_summary(server) == Summary(text="Short.")


def test_sends_output_schema():
    with MockLlmServer({"text": "Short."}) as server:
        generate_summary(server)
    schema = server.requests[0]["response_format"]["json_schema"]["schema"]
    assert schema == Summary.model_json_schema()


@pytest.mark.parametrize(("api_key", "expected"), [(None, None), ("key", "Bearer key")])
def test_sends_api_key_only_when_set(api_key, expected):
    with MockLlmServer({"text": "Short."}) as server:
        generate_summary(server, api_key)
    assert server.authorization_headers == [expected]


@pytest.mark.parametrize("reply", ["not json", '{"text": "trunc', {"other": 1}])
def test_rejects_invalid_output(reply):
    with MockLlmServer(reply) as server, pytest.raises(LlmError, match="Summary schema"):
        generate_summary(server)


def test_reports_error_status():
    with MockLlmServer(status=503) as server, pytest.raises(LlmError, match="503"):
        generate_summary(server)


def test_timeout_covers_slowly_streamed_response():
    with (
        MockLlmServer({"text": "Short."}, byte_interval_sec=0.05) as server,
        pytest.raises(LlmError, match="timeout_sec"),
    ):
        generate_summary(server, timeout_sec=0.3)
