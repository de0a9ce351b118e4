"""One exchange with the assistant: idempotency, quota, generation and storage."""

from sqlalchemy import select

from tangent.assistant import quota
from tangent.assistant.answers import join_claims, list_item_ids
from tangent.assistant.models import AiMessage, AiThread, Allowance, Answer, MessageRole
from tangent.assistant.presentation import INTRODUCTION_TEXT, MessagePresenter
from tangent.assistant.questions import lacks_subject
from tangent.assistant.replies import Reply, generate_reply
from tangent.assistant.schemas import AskRequest, AskResponse
from tangent.assistant.threads import find_base_message, get_thread
from tangent.database import begin_write, generate_id
from tangent.http.context import UserContext

_MAX_THREAD_TITLE_LENGTH = 120


def answer_request(context: UserContext, request: AskRequest) -> AskResponse:
    """Reply to `request`. The write lock is taken before and after generation, never during it."""
    request_id = request.request_id or generate_id()
    message = _find_reply(context, request_id) or _create_reply(context, request, request_id)
    return _build_response(context, message)


def _create_reply(context: UserContext, request: AskRequest, request_id: str) -> AiMessage:
    session = context.session
    base_message = find_base_message(context, request.thread_id, request.message_id)
    thread_id = base_message.thread_id if base_message else request.thread_id
    earlier = _load_answer(context, base_message)
    allowance = Allowance.ROADMAP if request.roadmap else Allowance.QUESTION
    is_metered = not context.has_premium
    if is_metered:
        begin_write(session)
        # An earlier attempt may have finished, and spent the last unit, since the first check.
        if message := _find_reply(context, request_id):
            return message
        quota.reserve_quota(context, allowance, request_id)
        session.commit()
    try:
        reply = generate_reply(context, request, earlier)
        begin_write(session)
        quota.release_quota(context, request_id)
        message = _find_reply(context, request_id)
        if message is None:
            if is_metered and reply.has_match:
                quota.spend_quota(context, allowance)
            message = _store_exchange(context, request, request_id, thread_id, reply)
    except Exception:
        session.rollback()
        quota.release_quota(context, request_id)
        session.commit()
        raise
    session.commit()
    return message


def _find_reply(context: UserContext, request_id: str) -> AiMessage | None:
    return context.session.scalar(
        select(AiMessage).where(
            AiMessage.user_id == context.user.id, AiMessage.request_id == request_id
        )
    )


def _load_answer(context: UserContext, message: AiMessage | None) -> Answer | None:
    return MessagePresenter(context, [message]).get_visible_answer(message) if message else None


def _store_exchange(
    context: UserContext, request: AskRequest, request_id: str, thread_id: str | None, reply: Reply
) -> AiMessage:
    session = context.session
    if thread_id:
        thread = get_thread(context, thread_id)
    else:
        title = " ".join(reply.prompt.split())[:_MAX_THREAD_TITLE_LENGTH]
        thread = AiThread(user_id=context.user.id, title=title, created_at=context.now)
        session.add(thread)
    thread.updated_at = context.now
    session.flush()
    question = AiMessage(role=MessageRole.USER, text=reply.prompt)
    message = _build_reply_message(reply)
    message.request_id = request_id
    for row in (question, message):
        row.thread_id, row.user_id = thread.id, context.user.id
        row.refine, row.created_at = request.refinement, context.now
        session.add(row)
    session.flush()
    return message


def _build_reply_message(reply: Reply) -> AiMessage:
    message = AiMessage(role=MessageRole.ASSISTANT, suggestions=reply.suggestions)
    if reply.answer:
        message.text = join_claims(reply.answer.claims)
        message.item_ids = list_item_ids(reply.answer)
        message.answer = reply.answer.model_dump(mode="json")
    elif reply.roadmap:
        title, steps = reply.roadmap
        message.text = "Here’s your roadmap. It starts with an overview and goes deeper each step."
        message.item_ids = [item_id for step in steps for item_id in step.item_ids]
        message.roadmap = [step.model_dump() for step in steps]
        message.roadmap_title = title
    elif lacks_subject(reply.prompt):
        message.text = INTRODUCTION_TEXT
    else:
        invitation = "try one of these" if reply.suggestions else "check back soon"
        message.text = f"We couldn’t find enough about that. Put it another way, or {invitation}."
    return message


def _build_response(context: UserContext, stored: AiMessage) -> AskResponse:
    # Both messages of an exchange are inserted in one transaction, the question first.
    stored_question = context.session.get_one(AiMessage, stored.number - 1)
    presenter = MessagePresenter(context, [stored])
    message = presenter.build_message(stored)
    return AskResponse(
        thread_id=stored.thread_id,
        question=presenter.build_message(stored_question),
        message=message,
        cards=presenter.list_cards([message]),
        quota=quota.get_quota_status(
            context.session, context.user.id, context.now, has_premium=context.has_premium
        ),
    )
