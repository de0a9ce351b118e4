"""The sample drafts, and helpers that select among them."""

import pytest

from dev.catalog.loader import load_sample_drafts

DRAFTS = load_sample_drafts()


def select_drafts(*item_types):
    return {item_id: draft for item_id, draft in DRAFTS.items() if draft.type in item_types}


def parametrize_drafts(*item_types):
    drafts = select_drafts(*item_types)
    return pytest.mark.parametrize("draft", drafts.values(), ids=drafts)


def select_segments(draft, kind):
    return [segment for segment in draft.segments if segment.kind is kind]
