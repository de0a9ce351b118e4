from dataclasses import replace

import pytest

from tangent.catalog.drafts import ItemDraft
from tangent.catalog.types import ItemStatus
from tangent.database import generate_id
from tangent.editor.intake import store_imported_item
from tangent.generation.drafts import complete_draft
from tangent.generation.extractive import ExtractiveGenerator
from tests.editor.support import ScriptedGenerator, SilentSynthesizer
from tests.generation.samples import build_book, build_recording


@pytest.fixture
def synthesizer():
    return SilentSynthesizer()


@pytest.fixture
def generator():
    return ScriptedGenerator()


@pytest.fixture
def services(services, synthesizer, generator):
    return replace(services, speech_synthesizer=synthesizer, content_generator=generator)


@pytest.fixture
def import_item(runtime):
    """Return a function that generates and stores a source, and returns the item's id."""

    def store_source(source, status=ItemStatus.REVIEW, notes=()):
        draft = ItemDraft(source.type, source.title, generate_id())
        draft = complete_draft(draft, source, ExtractiveGenerator().generate_content(source))
        with runtime.open_transaction() as session:
            return store_imported_item(session, draft, source, status, notes).id

    return store_source


@pytest.fixture
def book_id(import_item):
    return import_item(build_book(40))


@pytest.fixture
def podcast_id(import_item):
    return import_item(build_recording())
