"""An `AnswerGenerator` with fixed text, for work on screens that needs a predictable answer."""

from tangent.assistant.generator import AnswerRequest, GeneratedClaim

CANNED_TEXTS = (
    "Here is a good place to start.",
    "This one covers the same subject in another format.",
)


class CannedAnswerGenerator:
    """Cites the best passage of each of the first two item types."""

    def generate_answer(self, request: AnswerRequest) -> list[GeneratedClaim]:
        passage_ids_by_type: dict[str, int] = {}
        for passage in request.passages:
            passage_ids_by_type.setdefault(passage.item_type, passage.id)
        return [
            GeneratedClaim(text, [passage_id])
            for text, passage_id in zip(CANNED_TEXTS, passage_ids_by_type.values(), strict=False)
        ]
