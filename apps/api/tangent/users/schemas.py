from datetime import datetime
from typing import Annotated

from pydantic import AfterValidator, Field, StringConstraints

from tangent.assistant.quota import QuotaStatus
from tangent.billing.schemas import EntitlementStatus
from tangent.catalog.schemas import TopicId
from tangent.http.schemas import Schema
from tangent.users.models import Role

MIN_INTEREST_COUNT = 3
MAX_DISPLAY_NAME_LENGTH = 60


def validate_interests(topic_ids: list[str]) -> list[str]:
    distinct_ids = list(dict.fromkeys(topic_ids))
    if len(distinct_ids) < MIN_INTEREST_COUNT:
        raise ValueError(f"at least {MIN_INTEREST_COUNT} distinct topics are required")
    return distinct_ids


DisplayName = Annotated[
    str, StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_DISPLAY_NAME_LENGTH)
]
Interests = Annotated[list[TopicId], Field(max_length=100), AfterValidator(validate_interests)]


class ProfileUpdate(Schema):
    display_name: DisplayName | None = None
    interests: Interests | None = None


class Profile(Schema):
    id: str
    email: str
    display_name: str
    interests: list[str]
    role: Role
    created_at: datetime
    entitlement: EntitlementStatus
    quota: QuotaStatus
    early_access_features: list[str]
    premium_early_access_features: list[str] = Field(
        description="What `earlyAccessFeatures` holds with Premium, whatever the user's tier."
    )
