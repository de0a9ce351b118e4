import pytest

from tangent.text.terms import extract_terms


@pytest.mark.parametrize(
    "variants",
    [
        "stoicism Stoic Stoics",
        "Buddhism Buddhist",
        "café cafe",
        "Rome Romans",
        "colour color",
        "evolution evolved",
        "Zeno Zeno's Zeno’s",
        "write wrote written writing",
    ],
)
def test_variants_share_one_term(variants):
    assert len(set(extract_terms(variants))) == 1


def test_omits_stop_words_and_contractions():
    assert extract_terms("It's what we don't know about sleep") == ["know", "sleep"]


def test_omits_punctuation_and_emoji():
    assert extract_terms('"time" * (space) 🚀 -gravity_') == ["time", "space", "gravity"]


def test_keeps_other_scripts_and_numbers():
    assert extract_terms("فلسفة 1905") == ["فلسفة", "1905"]
