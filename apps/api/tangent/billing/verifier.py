"""The interface between the server and an app store."""

from typing import Protocol

from pydantic import AwareDatetime

from tangent.billing.models import BillingPeriod
from tangent.errors import InvalidRequestError
from tangent.http.schemas import Identifier, Schema


class VerifiedReceipt(Schema):
    """What the store states about a subscription."""

    # The same for the trial and every renewal. A purchase after a lapse has a new id.
    subscription_id: Identifier
    store_account_id: Identifier
    billing_period: BillingPeriod
    is_trial: bool
    will_renew: bool
    # The time of the subscription's first purchase.
    started_at: AwareDatetime
    # The end of the current period, or the time of a refund.
    expires_at: AwareDatetime
    # The time of the store's statement, which orders the receipts of one subscription.
    issued_at: AwareDatetime


class InvalidReceiptError(InvalidRequestError):
    def __init__(self) -> None:
        super().__init__("invalid_receipt", "We couldn't confirm that purchase with the store.")


class ReceiptVerifier(Protocol):
    def verify_receipt(self, receipt: str) -> VerifiedReceipt:
        """Raise `InvalidReceiptError`, or `UnavailableError` when the store does not answer."""


class RejectingReceiptVerifier:
    """The verifier of a server without a store."""

    def verify_receipt(self, receipt: str) -> VerifiedReceipt:
        raise InvalidReceiptError
