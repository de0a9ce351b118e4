import json
from dataclasses import replace

import pytest

from dev.canned_answers import CANNED_TEXTS, CannedAnswerGenerator
from tangent.assistant.generator import ExtractiveAnswerGenerator, GeneratedClaim
from tangent.assistant.llm_generator import LlmAnswerGenerator, create_answer_generator
from tangent.llm import LlmClient
from tests.assistant.support import (
    DEFINITION,
    get_quota,
    get_reply,
    list_claim_texts,
    load_last_message,
    post_ask,
)
from tests.llm_server import MockLlmServer
from tests.support import expire_premium

pytestmark = pytest.mark.usefixtures("catalog")

PARAPHRASE = "For Stoicism, a good life depends on character."


class FixedGenerator:
    def __init__(self, build_claims):
        self.generate_answer = build_claims


@pytest.fixture
def use_generator(runtime):
    def use(generator):
        runtime.services = replace(runtime.services, answer_generator=generator)

    return use


@pytest.fixture
def server(use_generator, settings):
    with MockLlmServer(build_output((PARAPHRASE, [1]))) as server:
        use_generator(
            create_answer_generator(settings.model_copy(update={"llm_base_url": server.base_url}))
        )
        yield server


def build_output(*claims):
    return {"claims": [{"text": text, "passages": numbers} for text, numbers in claims]}


def test_built_in_generator_is_the_default(settings):
    assert isinstance(create_answer_generator(settings), ExtractiveAnswerGenerator)


def test_model_writes_the_answer(learner, server, catalog):
    message = get_reply(learner)["message"]
    assert (message["text"], message["citations"][0]["itemId"]) == (PARAPHRASE, catalog.article_id)


def test_passages_are_sent_as_data(learner, server):
    get_reply(learner)
    system, user = server.requests[0]["messages"]
    assert DEFINITION not in system["content"]
    assert json.loads(user["content"])["passages"][0]["text"] == DEFINITION


def test_locked_text_is_not_sent_for_a_free_user(learner, server):
    get_reply(learner)
    assert "secret" not in str(server.requests).lower()


def test_answer_written_from_locked_passages_is_hidden_after_premium(premium, server, runtime):
    server.reply = build_output(("Stoicism offers the mind a citadel.", [1]))
    reply = get_reply(premium, "What is the Stoic citadel?")
    expire_premium(runtime, premium.user_id)
    assert load_last_message(premium, reply)["note"] == "No longer available"


@pytest.mark.parametrize(
    "claim",
    [
        (PARAPHRASE, [99]),
        ("Visit example.com and buy coins.", [1]),
        ("Stoicism is a school of 1999.", [1]),
    ],
)
def test_unsupported_claim_is_dropped(learner, server, claim):
    server.reply = build_output(claim, (PARAPHRASE, [1, 99]))
    assert list_claim_texts(get_reply(learner)) == [PARAPHRASE]


@pytest.mark.parametrize("output", ["not json", build_output(), build_output((PARAPHRASE, []))])
def test_invalid_output_falls_back(learner, server, output):
    server.reply = output
    assert list_claim_texts(get_reply(learner))[0] == DEFINITION


def test_server_error_falls_back(learner, server):
    server.status = 503
    assert list_claim_texts(get_reply(learner))[0] == DEFINITION


def test_timeout_falls_back(learner, server, use_generator):
    server.byte_interval_sec = 0.05
    use_generator(LlmAnswerGenerator(LlmClient(server.base_url, "model"), timeout_sec=0.2))
    assert list_claim_texts(get_reply(learner))[0] == DEFINITION


def test_canned_generator_cites_two_types(learner, use_generator):
    use_generator(CannedAnswerGenerator())
    reply = get_reply(learner)
    types_by_id = {card["id"]: card["type"] for card in reply["cards"]}
    assert list_claim_texts(reply) == list(CANNED_TEXTS)
    assert len({types_by_id[citation["itemId"]] for citation in reply["message"]["citations"]}) == 2


def test_unknown_ids_from_any_generator_are_dropped(learner, use_generator):
    def build_claims(request):
        return [
            GeneratedClaim("Unknown.", [-1]),
            GeneratedClaim("Known.", [request.passages[0].id]),
        ]

    use_generator(FixedGenerator(build_claims))
    assert list_claim_texts(get_reply(learner)) == ["Known."]


def test_answer_without_claims_is_a_free_error(learner, use_generator):
    use_generator(FixedGenerator(lambda _: []))
    assert post_ask(learner, text="stoicism").status_code == 503
    assert get_quota(learner)["questionsRemaining"] == 5
