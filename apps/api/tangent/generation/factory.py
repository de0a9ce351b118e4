"""The choice of `ContentGenerator` from the settings."""

from tangent.generation.extractive import ExtractiveGenerator
from tangent.generation.llm_generator import LlmGenerator
from tangent.generation.types import ContentGenerator
from tangent.llm import LlmClient
from tangent.settings import Settings


def create_content_generator(settings: Settings) -> ContentGenerator:
    if settings.llm_base_url is None:
        return ExtractiveGenerator()
    api_key = settings.llm_api_key.get_secret_value() if settings.llm_api_key else None
    client = LlmClient(settings.llm_base_url, settings.llm_model, api_key)
    return LlmGenerator(client, settings.llm_context_tokens)
