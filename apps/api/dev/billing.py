"""The server's side of the app's fake store."""

from pydantic import ValidationError

from tangent.billing.verifier import InvalidReceiptError, VerifiedReceipt


class FakeReceiptVerifier:
    """Accepts unsigned receipts: a `VerifiedReceipt` as JSON."""

    def verify_receipt(self, receipt: str) -> VerifiedReceipt:
        try:
            return VerifiedReceipt.model_validate_json(receipt)
        except ValidationError:
            raise InvalidReceiptError from None
