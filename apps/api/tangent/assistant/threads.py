"""Reading a user's threads and roadmaps."""

from typing import TypeVar

from sqlalchemy import Select, select

from tangent.assistant.models import AiMessage, AiThread
from tangent.assistant.presentation import MessagePresenter
from tangent.assistant.schemas import Roadmap, RoadmapList, Thread, ThreadList, ThreadSummary
from tangent.errors import NotFoundError
from tangent.http.context import UserContext

PAGE_SIZE = 30
MAX_THREAD_MESSAGE_COUNT = 200

RowT = TypeVar("RowT")


def get_thread(context: UserContext, thread_id: str) -> AiThread:
    thread = context.session.get(AiThread, thread_id)
    if thread is None or thread.user_id != context.user.id:
        raise NotFoundError("thread_not_found", "We couldn’t find that conversation.")
    return thread


def find_base_message(
    context: UserContext, thread_id: str | None, message_id: str | None
) -> AiMessage | None:
    """Return the message `message_id`, or else the thread's last answer if there is one."""
    query = select(AiMessage).where(AiMessage.user_id == context.user.id)
    if thread_id:
        query = select(AiMessage).where(AiMessage.thread_id == get_thread(context, thread_id).id)
    if message_id:
        message = context.session.scalar(query.where(AiMessage.id == message_id))
        if message is None:
            raise NotFoundError("message_not_found", "We couldn’t find that answer.")
        return message
    if thread_id is None:
        return None
    answers = query.where(AiMessage.answer.is_not(None))
    return context.session.scalar(answers.order_by(AiMessage.number.desc()).limit(1))


def list_threads(context: UserContext, cursor: str) -> ThreadList:
    query = (
        select(AiThread)
        .where(AiThread.user_id == context.user.id)
        .order_by(AiThread.updated_at.desc(), AiThread.id.desc())
    )
    threads, next_cursor = _load_page(context, query, cursor)
    summaries = [ThreadSummary.model_validate(thread) for thread in threads]
    return ThreadList(items=summaries, next_cursor=next_cursor)


def load_thread(context: UserContext, thread_id: str) -> Thread:
    summary = ThreadSummary.model_validate(get_thread(context, thread_id))
    newest_first = context.session.scalars(
        select(AiMessage)
        .where(AiMessage.thread_id == thread_id)
        .order_by(AiMessage.number.desc())
        .limit(MAX_THREAD_MESSAGE_COUNT)
    ).all()
    presenter = MessagePresenter(context, newest_first)
    messages = [presenter.build_message(message) for message in reversed(newest_first)]
    return Thread(**dict(summary), messages=messages, cards=presenter.list_cards(messages))


def list_roadmaps(context: UserContext, cursor: str) -> RoadmapList:
    query = _select_roadmaps(context).order_by(AiMessage.number.desc())
    messages, next_cursor = _load_page(context, query, cursor)
    presenter = MessagePresenter(context, messages)
    roadmaps = [presenter.build_roadmap(message) for message in messages]
    return RoadmapList(items=roadmaps, next_cursor=next_cursor)


def load_roadmap(context: UserContext, roadmap_id: str) -> Roadmap:
    message = context.session.scalar(_select_roadmaps(context).where(AiMessage.id == roadmap_id))
    if message is None:
        raise NotFoundError("roadmap_not_found", "We couldn’t find that roadmap.")
    return MessagePresenter(context, [message]).build_roadmap(message)


def _select_roadmaps(context: UserContext) -> Select[AiMessage]:
    return select(AiMessage).where(
        AiMessage.user_id == context.user.id, AiMessage.roadmap_title.is_not(None)
    )


def _load_page(
    context: UserContext, query: Select[RowT], cursor: str
) -> tuple[list[RowT], str | None]:
    offset = int(cursor)
    rows = list(context.session.scalars(query.offset(offset).limit(PAGE_SIZE + 1)))
    return rows[:PAGE_SIZE], str(offset + PAGE_SIZE) if len(rows) > PAGE_SIZE else None
