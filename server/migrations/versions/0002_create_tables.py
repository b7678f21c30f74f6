"""Create tables"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "outgoing_emails",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("recipient", sa.Text(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_outgoing_emails")),
    )
    op.create_index(op.f("ix_outgoing_emails_due_at"), "outgoing_emails", ["due_at"], unique=False)
    op.create_table(
        "rate_limit_counters",
        sa.Column("key_hash", sa.Text(), nullable=False),
        sa.Column("request_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key_hash", name=op.f("pk_rate_limit_counters")),
        prefixes=["UNLOGGED"],
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("password_hash", sa.Text(), nullable=True),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column("bio", sa.Text(), nullable=False),
        sa.Column(
            "region",
            sa.Enum(
                "seoul",
                "busan",
                "daegu",
                "incheon",
                "daejeon",
                "ulsan",
                "sejong",
                "gyeonggi",
                "gangwon",
                "chungbuk",
                "chungnam",
                "jeonbuk",
                "jeonnamGwangju",
                "gyeongbuk",
                "gyeongnam",
                "jeju",
                name="region",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("avatar_path", sa.Text(), nullable=True),
        sa.Column(
            "language",
            sa.Enum(
                "en", "ko", name="language", native_enum=False, create_constraint=True, length=40
            ),
            nullable=False,
        ),
        sa.Column("is_artist", sa.Boolean(), nullable=False),
        sa.Column(
            "role",
            sa.Enum(
                "member",
                "moderator",
                name="userrole",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "active",
                "hidden",
                "deletionRequested",
                name="userstatus",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("disabled_push_categories", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "search_text",
            sa.Text(),
            sa.Computed("lower(normalize(display_name, NFKC))", persisted=True),
            nullable=False,
        ),
        sa.Column("birth_year", sa.Integer(), nullable=True),
        sa.Column("guardian_consent", sa.Boolean(), nullable=False),
        sa.Column("guardian_email", sa.Text(), nullable=True),
        sa.Column("consent_withdrawn_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("follower_count", sa.Integer(), nullable=False),
        sa.Column("recent_sale_count", sa.Integer(), nullable=False),
        sa.Column("rating_sum", sa.Integer(), nullable=False),
        sa.Column("rating_count", sa.Integer(), nullable=False),
        sa.Column(
            "rating_avg",
            sa.Double(),
            sa.Computed(
                "rating_sum::double precision / nullif(rating_count, 0)::double precision",
                persisted=True,
            ),
            nullable=True,
        ),
        sa.Column("closure_requested_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deletion_requested_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("purged_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "(email IS NULL) = (purged_at IS NOT NULL)", name=op.f("ck_users_email_until_purged")
        ),
        sa.CheckConstraint("follower_count >= 0", name=op.f("ck_users_follower_count")),
        sa.CheckConstraint(
            "rating_sum BETWEEN rating_count AND rating_count * 5", name=op.f("ck_users_rating_sum")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_index(
        op.f("ix_users_avatar_path"),
        "users",
        ["avatar_path"],
        unique=False,
        postgresql_where=sa.text("avatar_path IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_users_closure_requested_at"),
        "users",
        ["closure_requested_at"],
        unique=False,
        postgresql_where=sa.text("closure_requested_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_users_deletion_requested_at"),
        "users",
        ["deletion_requested_at"],
        unique=False,
        postgresql_where=sa.text("deletion_requested_at IS NOT NULL AND purged_at IS NULL"),
    )
    op.create_index(
        "ix_users_popular",
        "users",
        ["follower_count", "recent_sale_count", "id"],
        unique=False,
        postgresql_where=sa.text("is_artist AND status = 'active'"),
    )
    op.create_index(
        "ix_users_search",
        "users",
        [sa.literal_column("get_search_tokens(search_text)")],
        unique=False,
        postgresql_using="gin",
        postgresql_where=sa.text("is_artist AND status = 'active'"),
    )
    op.create_table(
        "blocks",
        sa.Column("blocker_id", sa.Uuid(), nullable=False),
        sa.Column("blocked_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("blocker_id <> blocked_id", name=op.f("ck_blocks_distinct_parties")),
        sa.ForeignKeyConstraint(["blocked_id"], ["users.id"], name=op.f("fk_blocks_blocked_id")),
        sa.ForeignKeyConstraint(["blocker_id"], ["users.id"], name=op.f("fk_blocks_blocker_id")),
        sa.PrimaryKeyConstraint("blocker_id", "blocked_id", name=op.f("pk_blocks")),
    )
    op.create_index(op.f("ix_blocks_blocked_id"), "blocks", ["blocked_id"], unique=False)
    op.create_table(
        "commissions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("buyer_id", sa.Uuid(), nullable=False),
        sa.Column("artist_id", sa.Uuid(), nullable=False),
        sa.Column(
            "subject_type",
            sa.Enum(
                "person",
                "creature",
                "object",
                "other",
                name="subjecttype",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("ref_image_paths", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("size_note", sa.Text(), nullable=False),
        sa.Column("budget", sa.Integer(), nullable=False),
        sa.Column("deadline", sa.Date(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "sent",
                "accepted",
                "declined",
                "withdrawn",
                name="commissionstate",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("quoted_price", sa.Integer(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(state = 'accepted') = (quoted_price IS NOT NULL)",
            name=op.f("ck_commissions_accepted_quote"),
        ),
        sa.CheckConstraint("budget BETWEEN 1000 AND 100000000", name=op.f("ck_commissions_budget")),
        sa.CheckConstraint("buyer_id <> artist_id", name=op.f("ck_commissions_distinct_parties")),
        sa.CheckConstraint(
            "cardinality(ref_image_paths) <= 5", name=op.f("ck_commissions_image_count")
        ),
        sa.CheckConstraint(
            "quoted_price BETWEEN 1000 AND 100000000", name=op.f("ck_commissions_quoted_price")
        ),
        sa.ForeignKeyConstraint(["artist_id"], ["users.id"], name=op.f("fk_commissions_artist_id")),
        sa.ForeignKeyConstraint(["buyer_id"], ["users.id"], name=op.f("fk_commissions_buyer_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_commissions")),
    )
    op.create_index(
        op.f("ix_commissions_artist_id_created_at_id"),
        "commissions",
        ["artist_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_commissions_buyer_id_created_at_id"),
        "commissions",
        ["buyer_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_commissions_deadline"),
        "commissions",
        ["deadline"],
        unique=False,
        postgresql_where=sa.text("state = 'sent'"),
    )
    op.create_index(
        op.f("ix_commissions_ref_image_paths"),
        "commissions",
        ["ref_image_paths"],
        unique=False,
        postgresql_using="gin",
    )
    op.create_table(
        "conversations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("first_member_id", sa.Uuid(), nullable=False),
        sa.Column("second_member_id", sa.Uuid(), nullable=False),
        sa.Column("first_unread_count", sa.Integer(), nullable=False),
        sa.Column("second_unread_count", sa.Integer(), nullable=False),
        sa.Column("last_message_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "first_member_id < second_member_id", name=op.f("ck_conversations_member_order")
        ),
        sa.CheckConstraint(
            "first_unread_count >= 0 AND second_unread_count >= 0",
            name=op.f("ck_conversations_unread"),
        ),
        sa.ForeignKeyConstraint(
            ["first_member_id"], ["users.id"], name=op.f("fk_conversations_first_member_id")
        ),
        sa.ForeignKeyConstraint(
            ["second_member_id"], ["users.id"], name=op.f("fk_conversations_second_member_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_conversations")),
        sa.UniqueConstraint(
            "first_member_id",
            "second_member_id",
            name=op.f("uq_conversations_first_member_id_second_member_id"),
        ),
    )
    op.create_index(
        op.f("ix_conversations_first_member_id_last_message_at_id"),
        "conversations",
        ["first_member_id", "last_message_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_conversations_second_member_id_last_message_at_id"),
        "conversations",
        ["second_member_id", "last_message_at", "id"],
        unique=False,
    )
    op.create_table(
        "follows",
        sa.Column("artist_id", sa.Uuid(), nullable=False),
        sa.Column("follower_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("follower_id <> artist_id", name=op.f("ck_follows_distinct_parties")),
        sa.ForeignKeyConstraint(["artist_id"], ["users.id"], name=op.f("fk_follows_artist_id")),
        sa.ForeignKeyConstraint(["follower_id"], ["users.id"], name=op.f("fk_follows_follower_id")),
        sa.PrimaryKeyConstraint("artist_id", "follower_id", name=op.f("pk_follows")),
    )
    op.create_index(
        op.f("ix_follows_follower_id_created_at_artist_id"),
        "follows",
        ["follower_id", "created_at", "artist_id"],
        unique=False,
    )
    op.create_table(
        "media",
        sa.Column("path", sa.Text(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column(
            "purpose",
            sa.Enum(
                "work",
                "avatar",
                "chat",
                "commission",
                name="mediapurpose",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("width", sa.Integer(), nullable=False),
        sa.Column("height", sa.Integer(), nullable=False),
        sa.Column("placeholder_color", sa.Text(), nullable=False),
        sa.Column("colors", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("is_hidden", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("referenced_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_media_owner_id")),
        sa.PrimaryKeyConstraint("path", name=op.f("pk_media")),
    )
    op.create_index(
        "ix_media_last_use",
        "media",
        [sa.literal_column("coalesce(referenced_at, created_at)")],
        unique=False,
    )
    op.create_index(op.f("ix_media_owner_id"), "media", ["owner_id"], unique=False)
    op.create_table(
        "password_reset_codes",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_password_reset_codes_user_id")
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_password_reset_codes")),
    )
    op.create_table(
        "refresh_tokens",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("token_hash", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_refresh_tokens_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_refresh_tokens")),
        sa.UniqueConstraint("token_hash", name=op.f("uq_refresh_tokens_token_hash")),
    )
    op.create_index(
        op.f("ix_refresh_tokens_expires_at"), "refresh_tokens", ["expires_at"], unique=False
    )
    op.create_index(op.f("ix_refresh_tokens_user_id"), "refresh_tokens", ["user_id"], unique=False)
    op.create_table(
        "reports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "target_type",
            sa.Enum(
                "work",
                "message",
                "user",
                "rating",
                name="reporttargettype",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("target_id", sa.Uuid(), nullable=False),
        sa.Column("target_owner_id", sa.Uuid(), nullable=False),
        sa.Column("reporter_id", sa.Uuid(), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "inappropriate",
                "harassment",
                "scam",
                "copiedWork",
                "personalInformation",
                "childSafety",
                "spam",
                "other",
                name="reportcategory",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "open",
                "hidden",
                "dismissed",
                name="reportstate",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("resolved_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("snapshot_title", sa.Text(), nullable=True),
        sa.Column("snapshot_text", sa.Text(), nullable=False),
        sa.Column("snapshot_stars", sa.Integer(), nullable=True),
        sa.Column("snapshot_image_paths", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column(
            "restorable_work_status",
            sa.Enum(
                "draft",
                "active",
                "reserved",
                "sold",
                "ended",
                "withdrawn",
                "hidden",
                name="workstatus",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("is_restored", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["reporter_id"], ["users.id"], name=op.f("fk_reports_reporter_id")),
        sa.ForeignKeyConstraint(
            ["target_owner_id"], ["users.id"], name=op.f("fk_reports_target_owner_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reports")),
    )
    op.create_index(op.f("ix_reports_reporter_id"), "reports", ["reporter_id"], unique=False)
    op.create_index(
        op.f("ix_reports_resolved_at_id"), "reports", ["resolved_at", "id"], unique=False
    )
    op.create_index(
        op.f("ix_reports_snapshot_image_paths"),
        "reports",
        ["snapshot_image_paths"],
        unique=False,
        postgresql_using="gin",
    )
    op.create_index(
        op.f("ix_reports_state_created_at_id"),
        "reports",
        ["state", "created_at", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_reports_target_id"), "reports", ["target_id"], unique=False)
    op.create_index(
        op.f("ix_reports_target_id_reporter_id"),
        "reports",
        ["target_id", "reporter_id"],
        unique=True,
        postgresql_where=sa.text("state = 'open'"),
    )
    op.create_index(
        op.f("ix_reports_target_owner_id"), "reports", ["target_owner_id"], unique=False
    )
    op.create_table(
        "works",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("seller_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "draft",
                "active",
                "reserved",
                "sold",
                "ended",
                "withdrawn",
                "hidden",
                name="workstatus",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("published_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "painting",
                "photography",
                "sculpture",
                "craft",
                "other",
                name="category",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("medium", sa.Text(), nullable=False),
        sa.Column("width_cm", sa.Double(), nullable=True),
        sa.Column("height_cm", sa.Double(), nullable=True),
        sa.Column("depth_cm", sa.Double(), nullable=True),
        sa.Column("year", sa.Integer(), nullable=True),
        sa.Column(
            "region",
            sa.Enum(
                "seoul",
                "busan",
                "daegu",
                "incheon",
                "daejeon",
                "ulsan",
                "sejong",
                "gyeonggi",
                "gangwon",
                "chungbuk",
                "chungnam",
                "jeonbuk",
                "jeonnamGwangju",
                "gyeongbuk",
                "gyeongnam",
                "jeju",
                name="region",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("image_paths", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("colors", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column(
            "sale_type",
            sa.Enum(
                "fixed",
                "auction",
                name="saletype",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("price", sa.Integer(), nullable=True),
        sa.Column("start_price", sa.Integer(), nullable=True),
        sa.Column("min_increment", sa.Integer(), nullable=True),
        sa.Column("duration_days", sa.Integer(), nullable=True),
        sa.Column("ends_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("highest_offer", sa.Integer(), nullable=True),
        sa.Column("highest_bidder_id", sa.Uuid(), nullable=True),
        sa.Column("highest_bidder_maximum", sa.Integer(), nullable=True),
        sa.Column("bid_count", sa.Integer(), nullable=False),
        sa.Column("is_announcement_pending", sa.Boolean(), nullable=False),
        sa.Column("last_announced_follower_id", sa.Uuid(), nullable=True),
        sa.Column("is_price_drop_pending", sa.Boolean(), nullable=False),
        sa.Column(
            "current_price",
            sa.Integer(),
            sa.Computed(
                "CASE sale_type WHEN 'fixed' THEN price ELSE coalesce(highest_offer, start_price) END",
                persisted=True,
            ),
            nullable=True,
        ),
        sa.Column(
            "available_until",
            sa.DateTime(timezone=True),
            sa.Computed(
                "coalesce(ends_at, timezone('UTC', timezone('UTC', published_at) + '1000 years'))",
                persisted=True,
            ),
            nullable=True,
        ),
        sa.Column(
            "longer_side_cm",
            sa.Double(),
            sa.Computed("greatest(width_cm, height_cm)", persisted=True),
            nullable=True,
        ),
        sa.Column(
            "search_text",
            sa.Text(),
            sa.Computed(
                "lower(normalize(title || ' ' || medium || ' ' || description, NFKC))",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.CheckConstraint(
            "(highest_offer IS NULL) = (bid_count = 0)", name=op.f("ck_works_bid_count")
        ),
        sa.CheckConstraint("cardinality(image_paths) <= 10", name=op.f("ck_works_image_count")),
        sa.CheckConstraint(
            "min_increment BETWEEN 1000 AND 100000000", name=op.f("ck_works_min_increment")
        ),
        sa.CheckConstraint("price BETWEEN 1000 AND 100000000", name=op.f("ck_works_price")),
        sa.CheckConstraint(
            "start_price BETWEEN 1000 AND 100000000", name=op.f("ck_works_start_price")
        ),
        sa.ForeignKeyConstraint(
            ["highest_bidder_id"], ["users.id"], name=op.f("fk_works_highest_bidder_id")
        ),
        sa.ForeignKeyConstraint(["seller_id"], ["users.id"], name=op.f("fk_works_seller_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_works")),
    )
    op.create_index(
        "ix_works_announcement",
        "works",
        ["id"],
        unique=False,
        postgresql_where=sa.text("is_announcement_pending"),
    )
    op.create_index(
        op.f("ix_works_ends_at_id"),
        "works",
        ["ends_at", "id"],
        unique=False,
        postgresql_where=sa.text("status = 'active'"),
    )
    op.create_index(
        "ix_works_filter",
        "works",
        ["category", "region", "published_at", "id", "current_price"],
        unique=False,
        postgresql_where=sa.text("status = 'active'"),
    )
    op.create_index(
        op.f("ix_works_highest_bidder_id"),
        "works",
        ["highest_bidder_id"],
        unique=False,
        postgresql_where=sa.text("highest_bidder_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_works_image_paths"), "works", ["image_paths"], unique=False, postgresql_using="gin"
    )
    op.create_index(
        "ix_works_price_drop",
        "works",
        ["id"],
        unique=False,
        postgresql_where=sa.text("is_price_drop_pending"),
    )
    op.create_index(
        "ix_works_search",
        "works",
        [sa.literal_column("get_search_tokens(search_text)")],
        unique=False,
        postgresql_using="gin",
        postgresql_where=sa.text("status = 'active'"),
    )
    op.create_index(
        op.f("ix_works_seller_id_published_at_id"),
        "works",
        ["seller_id", "published_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_works_seller_id_status_created_at_id"),
        "works",
        ["seller_id", "status", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        "ix_works_sort_available_until",
        "works",
        [
            "available_until",
            "id",
            "category",
            "region",
            "sale_type",
            "current_price",
            "longer_side_cm",
        ],
        unique=False,
        postgresql_where=sa.text("status = 'active'"),
    )
    op.create_index(
        "ix_works_sort_current_price",
        "works",
        ["current_price", "id", "category", "region", "sale_type", "longer_side_cm"],
        unique=False,
        postgresql_where=sa.text("status = 'active'"),
    )
    op.create_index(
        "ix_works_sort_published_at",
        "works",
        [
            "published_at",
            "id",
            "category",
            "region",
            "sale_type",
            "current_price",
            "longer_side_cm",
        ],
        unique=False,
        postgresql_where=sa.text("status = 'active'"),
    )
    op.create_table(
        "messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("conversation_id", sa.Uuid(), nullable=False),
        sa.Column("sender_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Text(), nullable=False),
        sa.Column("text", sa.Text(), nullable=True),
        sa.Column("image_path", sa.Text(), nullable=True),
        sa.Column("is_hidden", sa.Boolean(), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "text IS NOT NULL OR image_path IS NOT NULL", name=op.f("ck_messages_content")
        ),
        sa.ForeignKeyConstraint(
            ["conversation_id"], ["conversations.id"], name=op.f("fk_messages_conversation_id")
        ),
        sa.ForeignKeyConstraint(
            ["image_path"], ["media.path"], name=op.f("fk_messages_image_path")
        ),
        sa.ForeignKeyConstraint(["sender_id"], ["users.id"], name=op.f("fk_messages_sender_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_messages")),
        sa.UniqueConstraint(
            "sender_id",
            "conversation_id",
            "client_id",
            name=op.f("uq_messages_sender_id_conversation_id_client_id"),
        ),
    )
    op.create_index(
        op.f("ix_messages_conversation_id_sent_at_id"),
        "messages",
        ["conversation_id", "sent_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_messages_image_path"),
        "messages",
        ["image_path"],
        unique=False,
        postgresql_where=sa.text("image_path IS NOT NULL"),
    )
    op.create_table(
        "offers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("work_id", sa.Uuid(), nullable=False),
        sa.Column("bidder_id", sa.Uuid(), nullable=False),
        sa.Column("amount", sa.Integer(), nullable=False),
        sa.Column("client_id", sa.Text(), nullable=True),
        sa.Column("result_json", sa.Text(), nullable=True),
        sa.Column("is_automatic", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("voided_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint("amount BETWEEN 1000 AND 100000000", name=op.f("ck_offers_amount")),
        sa.ForeignKeyConstraint(["bidder_id"], ["users.id"], name=op.f("fk_offers_bidder_id")),
        sa.ForeignKeyConstraint(["work_id"], ["works.id"], name=op.f("fk_offers_work_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_offers")),
        sa.UniqueConstraint(
            "bidder_id", "work_id", "client_id", name=op.f("uq_offers_bidder_id_work_id_client_id")
        ),
    )
    op.create_index(
        op.f("ix_offers_bidder_id_created_at_id"),
        "offers",
        ["bidder_id", "created_at", "id"],
        unique=False,
        postgresql_where=sa.text("voided_at IS NULL"),
    )
    op.create_index(op.f("ix_offers_work_id"), "offers", ["work_id"], unique=False)
    op.create_index(
        op.f("ix_offers_work_id_amount"),
        "offers",
        ["work_id", "amount"],
        unique=True,
        postgresql_where=sa.text("voided_at IS NULL"),
    )
    op.create_table(
        "push_tokens",
        sa.Column("token", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("refresh_token_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["refresh_token_id"],
            ["refresh_tokens.id"],
            name=op.f("fk_push_tokens_refresh_token_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_push_tokens_user_id")),
        sa.PrimaryKeyConstraint("token", name=op.f("pk_push_tokens")),
    )
    op.create_index(
        op.f("ix_push_tokens_refresh_token_id"), "push_tokens", ["refresh_token_id"], unique=False
    )
    op.create_index(op.f("ix_push_tokens_user_id"), "push_tokens", ["user_id"], unique=False)
    op.create_table(
        "saved_works",
        sa.Column("work_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_saved_works_user_id")),
        sa.ForeignKeyConstraint(["work_id"], ["works.id"], name=op.f("fk_saved_works_work_id")),
        sa.PrimaryKeyConstraint("work_id", "user_id", name=op.f("pk_saved_works")),
    )
    op.create_index(
        op.f("ix_saved_works_user_id_created_at_work_id"),
        "saved_works",
        ["user_id", "created_at", "work_id"],
        unique=False,
    )
    op.create_table(
        "transactions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("work_id", sa.Uuid(), nullable=True),
        sa.Column("commission_id", sa.Uuid(), nullable=True),
        sa.Column("buyer_id", sa.Uuid(), nullable=False),
        sa.Column("seller_id", sa.Uuid(), nullable=False),
        sa.Column("amount", sa.Integer(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "requested",
                "promised",
                "completed",
                "cancelled",
                "declined",
                name="transactionstate",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "decline_reason",
            sa.Enum(
                "seller",
                "expired",
                "otherBuyer",
                "unavailable",
                name="declinereason",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("cancel_reason", sa.Text(), nullable=True),
        sa.Column("cancelled_by_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("promised_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("buyer_completed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("seller_completed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("completed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("reminder_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "amount BETWEEN 1000 AND 100000000", name=op.f("ck_transactions_amount")
        ),
        sa.CheckConstraint("buyer_id <> seller_id", name=op.f("ck_transactions_distinct_parties")),
        sa.CheckConstraint(
            "work_id IS NULL OR commission_id IS NULL", name=op.f("ck_transactions_single_subject")
        ),
        sa.ForeignKeyConstraint(["buyer_id"], ["users.id"], name=op.f("fk_transactions_buyer_id")),
        sa.ForeignKeyConstraint(
            ["cancelled_by_id"], ["users.id"], name=op.f("fk_transactions_cancelled_by_id")
        ),
        sa.ForeignKeyConstraint(
            ["commission_id"], ["commissions.id"], name=op.f("fk_transactions_commission_id")
        ),
        sa.ForeignKeyConstraint(
            ["seller_id"], ["users.id"], name=op.f("fk_transactions_seller_id")
        ),
        sa.ForeignKeyConstraint(["work_id"], ["works.id"], name=op.f("fk_transactions_work_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_transactions")),
        sa.UniqueConstraint("commission_id", name=op.f("uq_transactions_commission_id")),
    )
    op.create_index(
        op.f("ix_transactions_buyer_id_created_at_id"),
        "transactions",
        ["buyer_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_transactions_buyer_id_seller_id"),
        "transactions",
        ["buyer_id", "seller_id"],
        unique=False,
        postgresql_where=sa.text("state IN ('requested', 'promised')"),
    )
    op.create_index(
        op.f("ix_transactions_created_at"),
        "transactions",
        ["created_at"],
        unique=False,
        postgresql_where=sa.text("state = 'requested'"),
    )
    op.create_index(
        op.f("ix_transactions_reminder_due_at"),
        "transactions",
        ["reminder_due_at"],
        unique=False,
        postgresql_where=sa.text("reminder_due_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_transactions_seller_id_created_at_id"),
        "transactions",
        ["seller_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_transactions_seller_id_state_completed_at"),
        "transactions",
        ["seller_id", "state", "completed_at"],
        unique=False,
    )
    op.create_index(op.f("ix_transactions_work_id"), "transactions", ["work_id"], unique=False)
    op.create_index(
        "uq_transactions_open_request",
        "transactions",
        ["work_id", "buyer_id"],
        unique=True,
        postgresql_where=sa.text("state IN ('requested', 'promised')"),
    )
    op.create_index(
        "uq_transactions_work_sale",
        "transactions",
        ["work_id"],
        unique=True,
        postgresql_where=sa.text("state IN ('promised', 'completed')"),
    )
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "purchaseRequested",
                "transactionPromised",
                "transactionDeclined",
                "transactionExpired",
                "transactionCancelled",
                "completionMarked",
                "completionReminder",
                "transactionCompleted",
                "ratingReceived",
                "firstOffer",
                "outbid",
                "leadRestored",
                "offerVoided",
                "auctionWon",
                "auctionLost",
                "auctionSold",
                "auctionUnsold",
                "auctionCancelled",
                "commissionReceived",
                "commissionAccepted",
                "commissionDeclined",
                "commissionWithdrawn",
                "newWork",
                "savedAuctionEnding",
                "savedPriceDropped",
                "workHidden",
                "messageHidden",
                "ratingHidden",
                "accountHidden",
                "contentRestored",
                "messageReceived",
                name="notificationtype",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("actor_id", sa.Uuid(), nullable=True),
        sa.Column("work_id", sa.Uuid(), nullable=True),
        sa.Column("transaction_id", sa.Uuid(), nullable=True),
        sa.Column("commission_id", sa.Uuid(), nullable=True),
        sa.Column("amount", sa.Integer(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("push_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("push_attempt_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["actor_id"], ["users.id"], name=op.f("fk_notifications_actor_id")),
        sa.ForeignKeyConstraint(
            ["commission_id"],
            ["commissions.id"],
            name=op.f("fk_notifications_commission_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["transaction_id"],
            ["transactions.id"],
            name=op.f("fk_notifications_transaction_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_notifications_user_id")),
        sa.ForeignKeyConstraint(
            ["work_id"], ["works.id"], name=op.f("fk_notifications_work_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
    )
    op.create_index(
        op.f("ix_notifications_actor_id"),
        "notifications",
        ["actor_id"],
        unique=False,
        postgresql_where=sa.text("actor_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_notifications_commission_id"),
        "notifications",
        ["commission_id"],
        unique=False,
        postgresql_where=sa.text("commission_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_notifications_push_due_at"),
        "notifications",
        ["push_due_at"],
        unique=False,
        postgresql_where=sa.text("push_due_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_notifications_transaction_id"),
        "notifications",
        ["transaction_id"],
        unique=False,
        postgresql_where=sa.text("transaction_id IS NOT NULL"),
    )
    op.create_index(
        "ix_notifications_unread",
        "notifications",
        ["user_id"],
        unique=False,
        postgresql_where=sa.text("read_at IS NULL"),
    )
    op.create_index(
        op.f("ix_notifications_user_id_created_at_id"),
        "notifications",
        ["user_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_notifications_work_id"),
        "notifications",
        ["work_id"],
        unique=False,
        postgresql_where=sa.text("work_id IS NOT NULL"),
    )
    op.create_table(
        "push_tickets",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("token", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["token"], ["push_tokens.token"], name=op.f("fk_push_tickets_token"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_push_tickets")),
    )
    op.create_index(
        op.f("ix_push_tickets_created_at"), "push_tickets", ["created_at"], unique=False
    )
    op.create_index(op.f("ix_push_tickets_token"), "push_tickets", ["token"], unique=False)
    op.create_table(
        "ratings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("transaction_id", sa.Uuid(), nullable=False),
        sa.Column("rater_id", sa.Uuid(), nullable=False),
        sa.Column("ratee_id", sa.Uuid(), nullable=False),
        sa.Column("stars", sa.Integer(), nullable=False),
        sa.Column("comment", sa.Text(), nullable=False),
        sa.Column("is_hidden", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("stars BETWEEN 1 AND 5", name=op.f("ck_ratings_stars")),
        sa.ForeignKeyConstraint(["ratee_id"], ["users.id"], name=op.f("fk_ratings_ratee_id")),
        sa.ForeignKeyConstraint(["rater_id"], ["users.id"], name=op.f("fk_ratings_rater_id")),
        sa.ForeignKeyConstraint(
            ["transaction_id"], ["transactions.id"], name=op.f("fk_ratings_transaction_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_ratings")),
        sa.UniqueConstraint(
            "transaction_id", "rater_id", name=op.f("uq_ratings_transaction_id_rater_id")
        ),
    )
    op.create_index(
        op.f("ix_ratings_ratee_id_created_at_id"),
        "ratings",
        ["ratee_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_ratings_rater_id"), "ratings", ["rater_id"], unique=False)


def downgrade() -> None:
    op.drop_table("ratings")
    op.drop_table("push_tickets")
    op.drop_table("notifications")
    op.drop_table("transactions")
    op.drop_table("saved_works")
    op.drop_table("push_tokens")
    op.drop_table("offers")
    op.drop_table("messages")
    op.drop_table("works")
    op.drop_table("reports")
    op.drop_table("refresh_tokens")
    op.drop_table("password_reset_codes")
    op.drop_table("media")
    op.drop_table("follows")
    op.drop_table("conversations")
    op.drop_table("commissions")
    op.drop_table("blocks")
    op.drop_table("users")
    op.drop_table("rate_limit_counters")
    op.drop_table("outgoing_emails")
