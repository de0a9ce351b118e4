from concurrent.futures import ThreadPoolExecutor
from dataclasses import replace
from datetime import UTC, datetime, timedelta
from threading import Barrier

import pytest
import time_machine

from tangent.assistant.generator import ExtractiveAnswerGenerator
from tests.assistant.support import QUESTION, get_quota, get_reply, post_ask, refine_reply

pytestmark = pytest.mark.usefixtures("catalog")


class WorkerKilled(BaseException):
    """Skips `except Exception` clauses, as the death of a process does."""


class HookedGenerator(ExtractiveAnswerGenerator):
    hook = None

    def generate_answer(self, request):
        if self.hook:
            self.hook()
        return super().generate_answer(request)


@pytest.fixture
def services(services):
    return replace(services, answer_generator=HookedGenerator())


def spend_questions(client, count):
    for _ in range(count):
        get_reply(client)


def post_concurrently(app, client, bodies):
    barrier = Barrier(len(bodies))

    def post(body):
        barrier.wait()
        return app.test_client().post("/ai/ask", json=body, environ_base=client.environ_base)

    with ThreadPoolExecutor(len(bodies)) as executor:
        return list(executor.map(post, bodies))


def raise_error(error):
    raise error


def test_counter_decreases_with_each_question(learner):
    assert [get_reply(learner)["quota"]["questionsRemaining"] for _ in range(5)] == [4, 3, 2, 1, 0]


def test_sixth_question_is_refused(learner):
    spend_questions(learner, 5)
    response = post_ask(learner, text=QUESTION)
    assert (response.status_code, response.json["error"]["code"]) == (402, "question_limit")
    assert get_quota(learner)["questionsRemaining"] == 0


@pytest.mark.parametrize("refinement", ["shorter", "deeper", "specific"])
def test_refinement_counts_as_a_question(learner, refinement):
    assert refine_reply(learner, get_reply(learner), refinement)["quota"]["questionsRemaining"] == 3


def test_roadmap_has_its_own_allowance(learner):
    quota = get_reply(learner, roadmap=True)["quota"]
    assert (quota["questionsRemaining"], quota["roadmapsRemaining"]) == (5, 0)


def test_second_roadmap_is_refused(learner):
    get_reply(learner, roadmap=True)
    response = post_ask(learner, text=QUESTION, roadmap=True)
    assert (response.status_code, response.json["error"]["code"]) == (402, "roadmap_limit")


@pytest.mark.parametrize("is_roadmap", [False, True])
def test_no_match_costs_nothing(learner, is_roadmap):
    expected = get_quota(learner)
    assert get_reply(learner, "sourdough", roadmap=is_roadmap)["quota"] == expected


def test_premium_is_unlimited(premium):
    spend_questions(premium, 6)
    assert get_quota(premium)["questionsRemaining"] is None


def test_quota_resets_at_utc_midnight(create_client):
    with time_machine.travel(datetime(2030, 1, 1, 23, 59, tzinfo=UTC)) as clock:
        client = create_client()
        spend_questions(client, 5)
        assert get_quota(client)["resetsAt"] == "2030-01-02T00:00:00Z"
        clock.shift(timedelta(minutes=1))
        assert get_reply(client)["quota"]["questionsRemaining"] == 4


def test_twenty_concurrent_questions_yield_five_answers(app, learner):
    responses = post_concurrently(app, learner, [{"text": QUESTION}] * 20)
    assert sorted(response.status_code for response in responses) == [200] * 5 + [402] * 15
    assert len(learner.get("/ai/threads").json["items"]) == 5
    assert get_quota(learner)["questionsRemaining"] == 0


def test_retry_returns_the_stored_answer_after_the_last_question(learner):
    spend_questions(learner, 4)
    assert get_reply(learner, requestId="last") == get_reply(learner, requestId="last")


@pytest.mark.parametrize("spent_count", [0, 4])
def test_concurrent_retries_cost_one_question(app, learner, spent_count):
    spend_questions(learner, spent_count)
    responses = post_concurrently(app, learner, [{"text": QUESTION, "requestId": "same"}] * 8)
    assert len({response.json["message"]["id"] for response in responses}) == 1
    assert get_quota(learner)["questionsRemaining"] == 4 - spent_count


def test_request_ids_are_per_user(learner, premium):
    assert (
        get_reply(learner, requestId="1")["threadId"]
        != get_reply(premium, requestId="1")["threadId"]
    )


def test_failure_is_refunded_and_stores_nothing(learner, services):
    spend_questions(learner, 4)
    services.answer_generator.hook = lambda: raise_error(RuntimeError())
    assert post_ask(learner, text=QUESTION).status_code == 500
    services.answer_generator.hook = None
    assert get_reply(learner)["quota"]["questionsRemaining"] == 0
    assert len(learner.get("/ai/threads").json["items"]) == 5


def test_reservation_of_a_killed_worker_expires(learner, services):
    spend_questions(learner, 4)
    services.answer_generator.hook = lambda: raise_error(WorkerKilled())
    with pytest.raises(WorkerKilled):
        post_ask(learner, text=QUESTION)
    services.answer_generator.hook = None
    with time_machine.travel(datetime.now(UTC) + timedelta(seconds=31)):
        assert post_ask(learner, text=QUESTION).status_code == 200


def test_write_lock_is_free_during_generation(learner, services, add_item):
    item_ids = []
    services.answer_generator.hook = lambda: item_ids.append(add_item())
    get_reply(learner)
    assert len(item_ids) == 1
