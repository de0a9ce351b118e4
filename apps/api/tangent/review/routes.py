from tangent.http.context import UserContext
from tangent.http.router import Router
from tangent.review import service
from tangent.review.schemas import ReviewList, ReviewRecord, ReviewRequest

router = Router("review")


@router.get("/reviews")
def list_reviews(context: UserContext) -> ReviewList:
    """List the latest review of each highlight. Needs early access to `daily_review`."""
    return service.list_reviews(context)


@router.put("/reviews")
def save_review(context: UserContext, body: ReviewRequest) -> ReviewRecord:
    """Store a review made with early access, and return the record that won by action time."""
    return service.save_review(context, body)
