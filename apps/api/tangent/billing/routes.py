from tangent.billing.receipts import apply_receipt
from tangent.billing.schemas import ReceiptSubmission
from tangent.database import begin_write
from tangent.http.context import UserContext
from tangent.http.router import Router
from tangent.users.schemas import Profile
from tangent.users.service import build_profile

router = Router("billing")


@router.post("/billing/receipts", write_lock=False)
def submit_receipt(context: UserContext, body: ReceiptSubmission) -> Profile:
    """Update the entitlement from a store receipt. A repeated or older receipt changes nothing."""
    # A verifier may call the store, so it runs before the write lock is taken.
    receipt = context.services.receipt_verifier.verify_receipt(body.receipt)
    begin_write(context.session)
    apply_receipt(context.session, context.user.entitlement, receipt, context.now)
    return build_profile(context, context.user)
