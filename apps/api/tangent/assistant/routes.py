from tangent.assistant import service, suggestions, threads
from tangent.assistant.schemas import (
    AskRequest,
    AskResponse,
    PageQuery,
    Roadmap,
    RoadmapList,
    SuggestionList,
    SuggestionQuery,
    Thread,
    ThreadList,
)
from tangent.http.context import UserContext
from tangent.http.router import Router

router = Router("assistant")


@router.post("/ai/ask", write_lock=False)
def ask_assistant(context: UserContext, body: AskRequest) -> AskResponse:
    """Answer a question, refine an answer or build a roadmap. 402 past the free tier's quota."""
    return service.answer_request(context, body)


@router.get("/ai/suggestions")
def list_suggestions(context: UserContext, query: SuggestionQuery) -> SuggestionList:
    """List prompts that have answers, from the user's interests or about one item."""
    return suggestions.list_suggestions(context, query.item_id)


@router.get("/ai/threads")
def list_threads(context: UserContext, query: PageQuery) -> ThreadList:
    """List the user's threads, most recently used first."""
    return threads.list_threads(context, query.cursor)


@router.get("/ai/threads/<thread_id>")
def get_thread(context: UserContext, thread_id: str) -> Thread:
    """Return a thread with its last 200 messages, oldest first, and their cards."""
    return threads.load_thread(context, thread_id)


@router.get("/ai/roadmaps")
def list_roadmaps(context: UserContext, query: PageQuery) -> RoadmapList:
    """List the user's roadmaps, newest first."""
    return threads.list_roadmaps(context, query.cursor)


@router.get("/ai/roadmaps/<roadmap_id>")
def get_roadmap(context: UserContext, roadmap_id: str) -> Roadmap:
    """Return a roadmap with the user's progress."""
    return threads.load_roadmap(context, roadmap_id)
