"""Chooses and generates the reply to one request: an answer, a refinement or a roadmap."""

from dataclasses import dataclass, field

from tangent.assistant.answers import compose_answer, deepen_answer, shorten_answer
from tangent.assistant.evidence import find_evidence, find_focused_evidence, find_follow_up_evidence
from tangent.assistant.models import Answer, Focus, Refinement
from tangent.assistant.questions import AnswerType, lacks_subject, parse_question
from tangent.assistant.roadmaps import RoadmapPlan, plan_roadmap
from tangent.assistant.schemas import AskRequest
from tangent.assistant.suggestions import ITEM_OVERVIEW_PROMPT, suggest_prompts
from tangent.catalog.service import get_published_item
from tangent.errors import ConflictError, InvalidRequestError
from tangent.http.context import UserContext
from tangent.search.postings import IndexReader

_NO_MATCH_SUGGESTION_COUNT = 3


@dataclass(frozen=True, slots=True)
class Reply:
    # The text of the user's message.
    prompt: str
    answer: Answer | None = None
    roadmap: RoadmapPlan | None = None
    suggestions: list[str] = field(default_factory=list)

    @property
    def has_match(self) -> bool:
        return self.answer is not None or self.roadmap is not None


def generate_reply(context: UserContext, request: AskRequest, earlier: Answer | None) -> Reply:
    """Reply to `request`. `earlier` is the answer that it refines or follows."""
    reader = IndexReader(context.session, include_locked=context.has_premium)
    if request.roadmap:
        reply = _build_roadmap(context, reader, request, earlier)
    elif request.refinement is Refinement.NONE:
        reply = _answer_question(context, reader, request, earlier)
    else:
        reply = _refine_answer(context, reader, request, _require_answer(earlier))
    if reply.has_match:
        return reply
    suggestions = suggest_prompts(context, reader, _NO_MATCH_SUGGESTION_COUNT)
    return Reply(reply.prompt, suggestions=[suggestion.text for suggestion in suggestions])


def _answer_question(
    context: UserContext, reader: IndexReader, request: AskRequest, earlier: Answer | None
) -> Reply:
    text = request.text or ITEM_OVERVIEW_PROMPT
    if lacks_subject(text):
        return Reply(text)
    generator = context.services.answer_generator
    if request.item_id:
        item = get_published_item(context.session, request.item_id)
        focus = Focus(subject=item.title, item_numbers=[item.number])
        evidence = find_focused_evidence(reader, text, focus)
    elif earlier:
        evidence = find_follow_up_evidence(reader, text, earlier.follow_up_focus)
    else:
        evidence = find_evidence(reader, text)
    question = parse_question(text)
    # "Tell me more" asks for nothing in particular, so it must not get the same answer again.
    asks_for_more = not question.search_words and question.answer_type is AnswerType.DESCRIPTION
    said_claims = earlier.claims if earlier and asks_for_more and not request.item_id else []
    return Reply(text, compose_answer(generator, evidence, text, said_claims))


def _refine_answer(
    context: UserContext, reader: IndexReader, request: AskRequest, earlier: Answer
) -> Reply:
    generator = context.services.answer_generator
    if request.refinement is Refinement.SHORTER:
        return Reply("Make it shorter", shorten_answer(earlier))
    if request.refinement is Refinement.DEEPER:
        return Reply("Go deeper", deepen_answer(reader, generator, earlier))
    aspect = request.text or next(iter(earlier.aspects), None)
    if aspect is None:
        raise InvalidRequestError("aspect_required", "Tell us which part you want to focus on.")
    evidence = find_focused_evidence(reader, aspect, earlier.follow_up_focus)
    return Reply(f"More specific: {aspect}", compose_answer(generator, evidence, aspect))


def _build_roadmap(
    context: UserContext, reader: IndexReader, request: AskRequest, earlier: Answer | None
) -> Reply:
    if request.text:
        topic = request.text
    elif request.item_id:
        topic = get_published_item(context.session, request.item_id).title
    else:
        topic = _require_answer(earlier).follow_up_focus.subject
    return Reply(f"Build a roadmap: {topic}", roadmap=plan_roadmap(context, reader, topic))


def _require_answer(answer: Answer | None) -> Answer:
    if answer is None:
        raise ConflictError(
            "no_answer", "There’s no answer here to build on. Ask a question first."
        )
    return answer
