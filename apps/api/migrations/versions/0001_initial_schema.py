"""Initial schema."""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "content_items",
        sa.Column("number", sa.Integer(), nullable=False),
        sa.Column("id", sa.String(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "podcast", "book", "video", "wiki", name="itemtype", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "draft",
                "review",
                "published",
                "withdrawn",
                name="itemstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("featured", sa.Boolean(), nullable=False),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.Column("published_at", sa.DateTime(), nullable=True),
        sa.Column("withdrawn_at", sa.DateTime(), nullable=True),
        sa.Column("title", sa.String(), nullable=False),
        sa.Column("topics", sa.JSON(), nullable=False),
        sa.Column("teaser_text", sa.String(), nullable=False),
        sa.Column("creator", sa.String(), nullable=True),
        sa.Column("duration_sec", sa.Integer(), nullable=True),
        sa.Column("read_minutes", sa.Integer(), nullable=True),
        sa.Column("cover_url", sa.String(), nullable=True),
        sa.Column("media_url", sa.String(), nullable=True),
        sa.Column("source_ref", sa.String(), nullable=False),
        sa.Column("source_name", sa.String(), nullable=True),
        sa.Column("source_url", sa.String(), nullable=True),
        sa.Column("license_name", sa.String(), nullable=True),
        sa.Column("license_url", sa.String(), nullable=True),
        sa.Column("summary", sa.String(), nullable=False),
        sa.Column("waveform_peaks", sa.JSON(none_as_null=True), nullable=True),
        sa.PrimaryKeyConstraint("number", name=op.f("pk_content_items")),
        sa.UniqueConstraint("id", name=op.f("uq_content_items_id")),
        sa.UniqueConstraint("source_ref", name=op.f("uq_content_items_source_ref")),
        sqlite_autoincrement=True,
    )
    with op.batch_alter_table("content_items", schema=None) as batch_op:
        batch_op.create_index(batch_op.f("ix_content_items_revision"), ["revision"], unique=False)
        batch_op.create_index(
            batch_op.f("ix_content_items_status_featured_published_at"),
            ["status", "featured", "published_at"],
            unique=False,
        )
        batch_op.create_index(
            batch_op.f("ix_content_items_status_number"), ["status", "number"], unique=False
        )

    op.create_table(
        "followed_feeds",
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("url", sa.String(), nullable=False),
        sa.Column("title", sa.String(), nullable=False),
        sa.Column("cover_url", sa.String(), nullable=True),
        sa.Column("etag", sa.String(), nullable=True),
        sa.Column("last_modified", sa.String(), nullable=True),
        sa.Column("checked_at", sa.DateTime(), nullable=False),
        sa.Column("next_check_at", sa.DateTime(), nullable=False),
        sa.Column("failure_reason", sa.String(), nullable=True),
        sa.Column("seen_keys", sa.JSON(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_followed_feeds")),
        sa.UniqueConstraint("url", name=op.f("uq_followed_feeds_url")),
    )
    op.create_table(
        "search_blocks",
        sa.Column("block", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("item_count", sa.Integer(), nullable=False),
        sa.Column("free_length", sa.Integer(), nullable=False),
        sa.Column("full_length", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("block", name=op.f("pk_search_blocks")),
    )
    op.create_table(
        "search_documents",
        sa.Column("item_number", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("item_id", sa.String(), nullable=False),
        sa.Column(
            "item_type",
            sa.Enum(
                "podcast", "book", "video", "wiki", name="itemtype", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("title", sa.String(), nullable=False),
        sa.Column("metadata_term_ids", sa.LargeBinary(), nullable=False),
        sa.Column("signature", sa.LargeBinary(), nullable=False),
        sa.Column("layout", sa.LargeBinary(), nullable=False),
        sa.Column("sentence_term_ids", sa.LargeBinary(), nullable=False),
        sa.PrimaryKeyConstraint("item_number", name=op.f("pk_search_documents")),
    )
    op.create_table(
        "search_posting_lists",
        sa.Column("block", sa.Integer(), nullable=False),
        sa.Column("term_id", sa.Integer(), nullable=False),
        sa.Column("postings", sa.LargeBinary(), nullable=False),
        sa.PrimaryKeyConstraint("block", "term_id", name=op.f("pk_search_posting_lists")),
        sqlite_with_rowid=False,
    )
    op.create_table(
        "search_sentences",
        sa.Column(
            "id",
            sa.BigInteger().with_variant(sa.Integer(), "sqlite"),
            autoincrement=False,
            nullable=False,
        ),
        sa.Column("text", sa.String(), nullable=False),
        sa.Column("is_locked", sa.Boolean(), nullable=False),
        sa.Column("is_heading", sa.Boolean(), nullable=False),
        sa.Column("is_key", sa.Boolean(), nullable=False),
        sa.Column("segment_id", sa.String(), nullable=True),
        sa.Column("segment_kind", sa.String(), nullable=True),
        sa.Column("start_sec", sa.Double(), nullable=True),
        sa.Column("chapter_number", sa.Integer(), nullable=True),
        sa.Column("section_title", sa.String(), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_search_sentences")),
    )
    op.create_table(
        "search_terms",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("text", sa.String(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_search_terms")),
        sa.UniqueConstraint("text", name=op.f("uq_search_terms_text")),
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("email_hash", sa.String(), nullable=False),
        sa.Column("client_hash", sa.String(), nullable=False),
        sa.Column("code_hash", sa.String(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sign_in_codes")),
    )
    with op.batch_alter_table("sign_in_codes", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_sign_in_codes_client_hash"), ["client_hash"], unique=False
        )
        batch_op.create_index(
            batch_op.f("ix_sign_in_codes_email_hash"), ["email_hash"], unique=False
        )

    op.create_table(
        "used_trials",
        sa.Column("store_account_hash", sa.String(), nullable=False),
        sa.Column("trial_hash", sa.String(), nullable=False),
        sa.PrimaryKeyConstraint("store_account_hash", name=op.f("pk_used_trials")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("auth_id", sa.String(), nullable=False),
        sa.Column("display_name", sa.String(), nullable=False),
        sa.Column("interests", sa.JSON(), nullable=False),
        sa.Column(
            "role",
            sa.Enum("learner", "editor", name="role", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("library_revision", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.Column("deleted_at", sa.DateTime(), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("auth_id", name=op.f("uq_users_auth_id")),
    )
    op.create_table(
        "activity_spans",
        sa.Column("user_id", sa.String(), nullable=False),
        sa.Column("started_at", sa.DateTime(), nullable=False),
        sa.Column("ended_at", sa.DateTime(), nullable=False),
        sa.Column("duration_ms", sa.Integer(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("item_id", sa.String(), nullable=False),
        sa.ForeignKeyConstraint(
            ["item_id"], ["content_items.id"], name=op.f("fk_activity_spans_item_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_activity_spans_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "started_at", name=op.f("pk_activity_spans")),
    )
    with op.batch_alter_table("activity_spans", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_activity_spans_user_id_date_duration_ms"),
            ["user_id", "date", "duration_ms"],
            unique=False,
        )

    op.create_table(
        "ai_threads",
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("user_id", sa.String(), nullable=False),
        sa.Column("title", sa.String(), nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.Column("updated_at", sa.DateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_ai_threads_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_ai_threads")),
    )
    with op.batch_alter_table("ai_threads", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_ai_threads_user_id_updated_at_id"),
            ["user_id", "updated_at", "id"],
            unique=False,
        )

    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("user_id", sa.String(), nullable=False),
        sa.Column("expires_at", sa.DateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_auth_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    with op.batch_alter_table("auth_sessions", schema=None) as batch_op:
        batch_op.create_index(batch_op.f("ix_auth_sessions_user_id"), ["user_id"], unique=False)

    op.create_table(
        "collections",
        sa.Column("user_id", sa.String(), nullable=False),
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("item_ids", sa.JSON(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("sequence_number", sa.Integer(), nullable=False),
        sa.Column("updated_at", sa.DateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_collections_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_collections")),
    )
    op.create_table(
        "daily_goals",
        sa.Column("user_id", sa.String(), nullable=False),
        sa.Column("minutes", sa.Integer(), nullable=True),
        sa.Column("updated_at", sa.DateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_daily_goals_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_daily_goals")),
    )
    op.create_table(
        "entitlements",
        sa.Column("user_id", sa.String(), nullable=False),
        sa.Column(
            "tier",
            sa.Enum("free", "trial", "premium", name="tier", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("expires_at", sa.DateTime(), nullable=True),
        sa.Column(
            "source",
            sa.Enum("store", "operator", name="entitlementsource", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "billing_period",
            sa.Enum("month", "year", name="billingperiod", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("will_renew", sa.Boolean(), nullable=False),
        sa.Column("updated_at", sa.DateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_entitlements_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_entitlements")),
    )
    op.create_table(
        "events",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column(
            "name",
            sa.Enum(
                "entitlement",
                "library",
                "item",
                "import",
                name="eventname",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("user_id", sa.String(), nullable=True),
        sa.Column("data", sa.JSON(), nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_events_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_events")),
        sqlite_autoincrement=True,
    )
    op.create_table(
        "feed_scrolls",
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("user_id", sa.String(), nullable=False),
        sa.Column("served_numbers", sa.LargeBinary(), nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_feed_scrolls_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_feed_scrolls")),
    )
    with op.batch_alter_table("feed_scrolls", schema=None) as batch_op:
        batch_op.create_index(batch_op.f("ix_feed_scrolls_user_id"), ["user_id"], unique=False)

    op.create_table(
        "highlight_reviews",
        sa.Column("user_id", sa.String(), nullable=False),
        sa.Column("highlight_id", sa.String(), nullable=False),
        sa.Column("recall_count", sa.Integer(), nullable=False),
        sa.Column("reviewed_on", sa.Date(), nullable=False),
        sa.Column("reviewed_at", sa.DateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_highlight_reviews_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "highlight_id", name=op.f("pk_highlight_reviews")),
    )
    op.create_table(
        "highlights",
        sa.Column("user_id", sa.String(), nullable=False),
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("deleted", sa.Boolean(), nullable=False),
        sa.Column("item_id", sa.String(), nullable=True),
        sa.Column("segment_id", sa.String(), nullable=True),
        sa.Column("start_sec", sa.Double(), nullable=True),
        sa.Column("chapter_order", sa.Integer(), nullable=True),
        sa.Column("text", sa.String(), nullable=False),
        sa.Column("note", sa.String(), nullable=True),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.Column("updated_at", sa.DateTime(), nullable=False),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["item_id"], ["content_items.id"], name=op.f("fk_highlights_item_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_highlights_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_highlights")),
    )
    with op.batch_alter_table("highlights", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_highlights_user_id_deleted_created_at_id"),
            ["user_id", "deleted", "created_at", "id"],
            unique=False,
        )
        batch_op.create_index(
            batch_op.f("ix_highlights_user_id_item_id"), ["user_id", "item_id"], unique=False
        )
        batch_op.create_index(
            batch_op.f("ix_highlights_user_id_revision"), ["user_id", "revision"], unique=False
        )

    op.create_table(
        "import_jobs",
        sa.Column("number", sa.Integer(), nullable=False),
        sa.Column("id", sa.String(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "queued",
                "running",
                "awaiting_selection",
                "done",
                "failed",
                name="importstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "item_status",
            sa.Enum(
                "draft",
                "review",
                "published",
                "withdrawn",
                name="itemstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "type",
            sa.Enum(
                "podcast", "book", "video", "wiki", name="itemtype", native_enum=False, length=32
            ),
            nullable=True,
        ),
        sa.Column("title", sa.String(), nullable=False),
        sa.Column("cover_url", sa.String(), nullable=True),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.Column("url", sa.String(), nullable=True),
        sa.Column("transcript_url", sa.String(), nullable=True),
        sa.Column("file_name", sa.String(), nullable=True),
        sa.Column("episode", sa.JSON(none_as_null=True), nullable=True),
        sa.Column("feed_episodes", sa.JSON(none_as_null=True), nullable=True),
        sa.Column("step_number", sa.Integer(), nullable=False),
        sa.Column("step_label", sa.String(), nullable=True),
        sa.Column("progress", sa.Double(), nullable=False),
        sa.Column("failure_reason", sa.String(), nullable=True),
        sa.Column("notes", sa.JSON(), nullable=False),
        sa.Column("item_id", sa.String(), nullable=True),
        sa.Column("is_duplicate", sa.Boolean(), nullable=False),
        sa.Column("lease_token", sa.String(), nullable=True),
        sa.Column("lease_expires_at", sa.DateTime(), nullable=True),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["item_id"],
            ["content_items.id"],
            name=op.f("fk_import_jobs_item_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("number", name=op.f("pk_import_jobs")),
        sa.UniqueConstraint("id", name=op.f("uq_import_jobs_id")),
    )
    with op.batch_alter_table("import_jobs", schema=None) as batch_op:
        batch_op.create_index(batch_op.f("ix_import_jobs_status"), ["status"], unique=False)

    op.create_table(
        "interactions",
        sa.Column("user_id", sa.String(), nullable=False),
        sa.Column("item_id", sa.String(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "view",
                "like",
                "hide",
                "save",
                "complete",
                "share",
                name="interactionkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("item_number", sa.Integer(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("at", sa.DateTime(), nullable=False),
        sa.Column("progress", sa.Double(), nullable=True),
        sa.Column("position_sec", sa.Double(), nullable=True),
        sa.Column("segment_id", sa.String(), nullable=True),
        sa.Column("progress_at", sa.DateTime(), nullable=True),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["item_id"], ["content_items.id"], name=op.f("fk_interactions_item_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_interactions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "item_id", "kind", name=op.f("pk_interactions")),
    )
    with op.batch_alter_table("interactions", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_interactions_user_id_revision_kind_active_item_number"),
            ["user_id", "revision", "kind", "active", "item_number"],
            unique=False,
        )

    op.create_table(
        "item_edits",
        sa.Column("item_id", sa.String(), nullable=False),
        sa.Column(
            "part",
            sa.Enum(
                "teaser_text",
                "summary",
                "topics",
                "key_moment",
                "breakdown",
                "insight",
                "takeaway",
                "chapter",
                name="generatedpart",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["item_id"],
            ["content_items.id"],
            name=op.f("fk_item_edits_item_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("item_id", "part", name=op.f("pk_item_edits")),
    )
    op.create_table(
        "item_jobs",
        sa.Column("item_id", sa.String(), nullable=False),
        sa.Column(
            "task",
            sa.Enum("generate", "narrate", name="itemtask", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "queued", "running", "failed", name="itemjobstatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("parts", sa.JSON(), nullable=False),
        sa.Column("message", sa.String(), nullable=False),
        sa.Column("progress", sa.Double(), nullable=False),
        sa.Column("queued_at", sa.DateTime(), nullable=False),
        sa.Column("lease_token", sa.String(), nullable=True),
        sa.Column("lease_expires_at", sa.DateTime(), nullable=True),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["item_id"], ["content_items.id"], name=op.f("fk_item_jobs_item_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("item_id", "task", name=op.f("pk_item_jobs")),
    )
    op.create_table(
        "item_sources",
        sa.Column("item_id", sa.String(), nullable=False),
        sa.Column("notes", sa.JSON(), nullable=False),
        sa.Column("content", sa.String(), nullable=False),
        sa.ForeignKeyConstraint(
            ["item_id"],
            ["content_items.id"],
            name=op.f("fk_item_sources_item_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("item_id", name=op.f("pk_item_sources")),
    )
    op.create_table(
        "item_vectors",
        sa.Column("item_number", sa.Integer(), nullable=False),
        sa.Column("topic_mask", sa.Integer(), nullable=False),
        sa.Column("terms", sa.LargeBinary(), nullable=False),
        sa.Column("has_stale_relations", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["item_number"],
            ["content_items.number"],
            name=op.f("fk_item_vectors_item_number"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("item_number", name=op.f("pk_item_vectors")),
    )
    with op.batch_alter_table("item_vectors", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_item_vectors_has_stale_relations"), ["has_stale_relations"], unique=False
        )

    op.create_table(
        "quota_reservations",
        sa.Column("user_id", sa.String(), nullable=False),
        sa.Column("request_id", sa.String(), nullable=False),
        sa.Column(
            "allowance",
            sa.Enum("question", "roadmap", name="allowance", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("expires_at", sa.DateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_quota_reservations_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", "request_id", name=op.f("pk_quota_reservations")),
    )
    op.create_table(
        "quotas",
        sa.Column("user_id", sa.String(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("ai_questions", sa.Integer(), nullable=False),
        sa.Column("roadmaps", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_quotas_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "date", name=op.f("pk_quotas")),
    )
    op.create_table(
        "relations",
        sa.Column("from_item_id", sa.String(), nullable=False),
        sa.Column("to_item_id", sa.String(), nullable=False),
        sa.Column("weight", sa.Double(), nullable=False),
        sa.ForeignKeyConstraint(
            ["from_item_id"],
            ["content_items.id"],
            name=op.f("fk_relations_from_item_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["to_item_id"],
            ["content_items.id"],
            name=op.f("fk_relations_to_item_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("from_item_id", "to_item_id", name=op.f("pk_relations")),
    )
    with op.batch_alter_table("relations", schema=None) as batch_op:
        batch_op.create_index(batch_op.f("ix_relations_to_item_id"), ["to_item_id"], unique=False)

    op.create_table(
        "segments",
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("item_id", sa.String(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "key_moment",
                "insight",
                "transcript_line",
                "chapter",
                "chapter_highlight",
                "takeaway",
                "breakdown",
                "section",
                name="segmentkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("order", sa.Integer(), nullable=False),
        sa.Column("premium", sa.Boolean(), nullable=False),
        sa.Column("locked", sa.Boolean(), nullable=False),
        sa.Column("start_sec", sa.Double(), nullable=True),
        sa.Column("speaker", sa.String(), nullable=True),
        sa.Column("level", sa.Integer(), nullable=True),
        sa.Column("chapter_order", sa.Integer(), nullable=True),
        sa.Column("media_url", sa.String(), nullable=True),
        sa.Column("duration_sec", sa.Integer(), nullable=True),
        sa.Column("title", sa.String(), nullable=True),
        sa.Column("body", sa.String(), nullable=False),
        sa.ForeignKeyConstraint(
            ["item_id"], ["content_items.id"], name=op.f("fk_segments_item_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_segments")),
    )
    with op.batch_alter_table("segments", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_segments_item_id_kind_order"), ["item_id", "kind", "order"], unique=False
        )

    op.create_table(
        "source_keys",
        sa.Column("key", sa.String(), nullable=False),
        sa.Column("item_id", sa.String(), nullable=False),
        sa.ForeignKeyConstraint(
            ["item_id"],
            ["content_items.id"],
            name=op.f("fk_source_keys_item_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("key", name=op.f("pk_source_keys")),
    )
    with op.batch_alter_table("source_keys", schema=None) as batch_op:
        batch_op.create_index(batch_op.f("ix_source_keys_item_id"), ["item_id"], unique=False)

    op.create_table(
        "store_subscriptions",
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("user_id", sa.String(), nullable=False),
        sa.Column(
            "tier",
            sa.Enum("free", "trial", "premium", name="tier", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "billing_period",
            sa.Enum("month", "year", name="billingperiod", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("will_renew", sa.Boolean(), nullable=False),
        sa.Column("expires_at", sa.DateTime(), nullable=False),
        sa.Column("issued_at", sa.DateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_store_subscriptions_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_store_subscriptions")),
    )
    with op.batch_alter_table("store_subscriptions", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_store_subscriptions_user_id"), ["user_id"], unique=False
        )

    op.create_table(
        "ai_messages",
        sa.Column("number", sa.Integer(), nullable=False),
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("thread_id", sa.String(), nullable=False),
        sa.Column("user_id", sa.String(), nullable=False),
        sa.Column("request_id", sa.String(), nullable=True),
        sa.Column(
            "role",
            sa.Enum("user", "assistant", name="messagerole", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "refine",
            sa.Enum(
                "none",
                "shorter",
                "deeper",
                "specific",
                name="refinement",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.Column("text", sa.String(), nullable=False),
        sa.Column("item_ids", sa.JSON(), nullable=False),
        sa.Column("answer", sa.JSON(none_as_null=True), nullable=True),
        sa.Column("roadmap", sa.JSON(none_as_null=True), nullable=True),
        sa.Column("roadmap_title", sa.String(), nullable=True),
        sa.Column("suggestions", sa.JSON(), nullable=False),
        sa.ForeignKeyConstraint(
            ["thread_id"],
            ["ai_threads.id"],
            name=op.f("fk_ai_messages_thread_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_ai_messages_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("number", name=op.f("pk_ai_messages")),
        sa.UniqueConstraint("id", name=op.f("uq_ai_messages_id")),
        sa.UniqueConstraint(
            "user_id", "request_id", name=op.f("uq_ai_messages_user_id_request_id")
        ),
    )
    with op.batch_alter_table("ai_messages", schema=None) as batch_op:
        batch_op.create_index(batch_op.f("ix_ai_messages_thread_id"), ["thread_id"], unique=False)
        batch_op.create_index(
            batch_op.f("ix_ai_messages_user_id_roadmap_title"),
            ["user_id", "roadmap_title"],
            unique=False,
        )

    op.create_table(
        "downloads",
        sa.Column("auth_session_id", sa.String(), nullable=False),
        sa.Column("item_id", sa.String(), nullable=False),
        sa.Column("user_id", sa.String(), nullable=False),
        sa.Column("local_path", sa.String(), nullable=False),
        sa.Column("bytes", sa.Integer(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "queued",
                "downloading",
                "done",
                "failed",
                "expired",
                name="downloadstate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("validated_at", sa.DateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["auth_session_id"],
            ["auth_sessions.id"],
            name=op.f("fk_downloads_auth_session_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["item_id"], ["content_items.id"], name=op.f("fk_downloads_item_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_downloads_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("auth_session_id", "item_id", name=op.f("pk_downloads")),
    )
    with op.batch_alter_table("downloads", schema=None) as batch_op:
        batch_op.create_index(batch_op.f("ix_downloads_user_id"), ["user_id"], unique=False)

    op.create_table(
        "highlight_links",
        sa.Column("token", sa.String(), nullable=False),
        sa.Column("user_id", sa.String(), nullable=False),
        sa.Column("highlight_id", sa.String(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id", "highlight_id"],
            ["highlights.user_id", "highlights.id"],
            name=op.f("fk_highlight_links_user_id_highlight_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("token", name=op.f("pk_highlight_links")),
        sa.UniqueConstraint(
            "user_id", "highlight_id", name=op.f("uq_highlight_links_user_id_highlight_id")
        ),
    )
    op.create_table(
        "uploaded_narrations",
        sa.Column("segment_id", sa.String(), nullable=False),
        sa.Column("is_outdated", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["segment_id"],
            ["segments.id"],
            name=op.f("fk_uploaded_narrations_segment_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("segment_id", name=op.f("pk_uploaded_narrations")),
    )
