"""Client for the operator's OpenAI-compatible chat server, such as llama.cpp or Ollama."""

import asyncio
from typing import TypeVar

import httpx
from pydantic import BaseModel, Field, ValidationError

from tangent.settings import Settings

OutputT = TypeVar("OutputT", bound=BaseModel)


class LlmError(Exception):
    """The server failed, exceeded the timeout or returned output that violates the schema."""


class _Message(BaseModel):
    content: str


class _Choice(BaseModel):
    message: _Message


class _Completion(BaseModel):
    choices: list[_Choice] = Field(min_length=1)


class LlmClient:
    """Requests schema-constrained JSON. `base_url` includes the version: http://host:8080/v1."""

    def __init__(self, base_url: str, model: str, api_key: str | None = None) -> None:
        self._url = f"{base_url.rstrip('/')}/chat/completions"
        self._model = model
        self._headers = {"Authorization": f"Bearer {api_key}"} if api_key else {}
        self._ssl_context = httpx.create_ssl_context()

    def generate_json(
        self,
        system_prompt: str,
        user_prompt: str,
        output_type: type[OutputT],
        *,
        timeout_sec: float,
        max_tokens: int = 1024,
    ) -> OutputT:
        """Return the model's reply as `output_type` within `timeout_sec`, or raise LlmError."""
        body: dict[str, object] = {
            "model": self._model,
            "messages": [
                {"role": "system", "content": system_prompt},
                {"role": "user", "content": user_prompt},
            ],
            "response_format": {
                "type": "json_schema",
                "json_schema": {
                    "name": output_type.__name__,
                    "schema": output_type.model_json_schema(),
                },
            },
            "temperature": 0,
            "max_tokens": max_tokens,
            "stream": False,
        }
        try:
            # httpx timeouts apply to each read, so only cancellation bounds the total duration.
            content = asyncio.run(asyncio.wait_for(self._post_request(body), timeout_sec))
            completion = _Completion.model_validate_json(content)
            return output_type.model_validate_json(completion.choices[0].message.content)
        except TimeoutError as error:
            raise LlmError(f"No complete response within timeout_sec={timeout_sec}") from error
        except httpx.HTTPError as error:
            raise LlmError(f"Chat completion request failed: {error}") from error
        except ValidationError as error:
            raise LlmError(f"Response does not match the {error.title} schema") from error

    async def _post_request(self, body: dict[str, object]) -> bytes:
        async with httpx.AsyncClient(timeout=None, verify=self._ssl_context) as client:
            response = await client.post(self._url, json=body, headers=self._headers)
            return response.raise_for_status().content


def create_llm_client(settings: Settings) -> LlmClient | None:
    """Return None when the operator has configured no server."""
    if settings.llm_base_url is None:
        return None
    api_key = settings.llm_api_key.get_secret_value() if settings.llm_api_key else None
    return LlmClient(settings.llm_base_url, settings.llm_model, api_key)
