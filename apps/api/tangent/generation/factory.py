"""The choice of `ContentGenerator` from the settings."""

from tangent.generation.extractive import ExtractiveGenerator
from tangent.generation.llm_generator import LlmGenerator
from tangent.generation.types import ContentGenerator
from tangent.llm import create_llm_client
from tangent.settings import Settings


def create_content_generator(settings: Settings) -> ContentGenerator:
    client = create_llm_client(settings)
    return LlmGenerator(client, settings.llm_context_tokens) if client else ExtractiveGenerator()
