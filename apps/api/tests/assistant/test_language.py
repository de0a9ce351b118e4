import pytest

from tangent.assistant.questions import AnswerType, parse_question
from tangent.assistant.quoting import build_quotation, has_loose_reference
from tangent.search.documents import Sentence


def quote_last(*texts):
    return build_quotation(len(texts) - 1, dict(enumerate(map(Sentence, texts))))


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Explain stoicism simply", ["stoicism"]),
        ("Can you tell me about GPS in plain English, please?", ["gps"]),
        ("Explain evolution like I’m five", ["evolution"]),
        ("How does GPS work?", ["gps"]),
        ("What are the key ideas of Walden?", ["walden"]),
        ("What are simple machines?", ["simple", "machines"]),
        ("What is dark matter?", ["dark", "matter"]),
        ("Why does sleep matter?", ["sleep"]),
    ],
)
def test_instruction_words_are_not_search_words(text, expected):
    assert parse_question(text).search_words == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("When did Rome fall?", AnswerType.DATE),
        ("How long does a habit take?", AnswerType.QUANTITY),
        ("Who founded it?", AnswerType.PERSON),
        ("Who was Marcus Aurelius?", AnswerType.DESCRIPTION),
        ("Where is Walden Pond?", AnswerType.PLACE),
        ("Why do we sleep?", AnswerType.REASON),
        ("How do I focus?", AnswerType.ADVICE),
    ],
)
def test_answer_type(text, expected):
    assert parse_question(text).answer_type is expected


def test_dependent_sentence_is_quoted_with_its_antecedent():
    texts = ["Seneca was an adviser to Nero.", "He wrote many letters on ethics."]
    assert quote_last(*texts) == texts


def test_opening_connective_is_removed():
    assert quote_last("However, sleep repairs the body.") == ["Sleep repairs the body."]


@pytest.mark.parametrize(
    "text", ["He wrote many letters on ethics.", "Is sleep good for you?", "A view of Walden Pond"]
)
def test_sentence_that_cannot_stand_alone_is_not_quoted(text):
    assert quote_last(text) is None


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("The effect is tiny on Earth.", True),
        ("Carol Dweck contrasts it with a fixed mindset.", True),
        ("The boundary of a black hole is its horizon.", False),
        ("The press is a machine for copying.", False),
    ],
)
def test_loose_reference(text, expected):
    assert has_loose_reference(text, {"press"}) is expected


def test_unlocked_sentence_does_not_quote_a_locked_antecedent():
    sentences = [
        Sentence("Seneca advised Nero for years.", is_locked=True),
        Sentence("He wrote many letters too."),
    ]
    assert build_quotation(1, dict(enumerate(sentences))) is None
